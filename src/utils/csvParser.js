import Papa from 'papaparse';
import { CHANNEL_ID, channelUrl } from '../config/platform';
import { Problem } from './problem';

const DELIMITERS = [',', ';', '\t', '|'];
const isAddress = (cell) => /^(https?:\/\/|(www\.)?youtube\.com\/)/i.test(cell);

// Blank lines and title rows mislead Papa's own guess. The mark beside a channel id cannot.
const delimiterOf = (text) =>
  [
    text.match(/(?:^|[^\w/=-])UC[\w-]{22}["' ]*([,;\t|])/)?.[1],
    text.match(/([,;\t|])["' ]*UC[\w-]{22}/)?.[1],
  ].find(Boolean);

// Takeout translates its header and spreadsheets move columns, so cells are known by what they hold.
export function parseTakeoutCsv(text) {
  const { data, errors } = Papa.parse(text.replace(/\r\n?/g, '\n'), {
    delimiter: delimiterOf(text),
    delimitersToGuess: DELIMITERS,
  });
  const unclosed = errors.find((error) => error.code === 'MissingQuotes');
  if (unclosed) throw new Problem('listBroken', { line: unclosed.row + 1 });

  const entries = [];
  for (const row of data) {
    const cells = row.map((cell) => cell.trim()).filter(Boolean);
    const id = cells.find((cell) => CHANNEL_ID.test(cell));
    const link = cells.find(isAddress);
    const rest = cells.filter((cell) => cell !== id && cell !== link);
    const title = cells.slice(cells.indexOf(link) + 1).find((cell) => rest.includes(cell)) ?? rest[0] ?? '';
    if (id || link) entries.push({ address: id ? channelUrl(id) : link, title, ownTitle: '', folder: '' });
  }
  if (!entries.length) throw new Problem('listUnknown');
  return entries;
}
