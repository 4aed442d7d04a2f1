import trimEnd from 'lodash/trimEnd';
import Papa from 'papaparse';
import { brokenAt, refuseLongEntry, refuseManyEntries, refuseManyPieces } from './listGuards';

const WORD = /[^\s,;|"]+/;
const FILLED_LINE = /(?<![^\r\n])[ \t,;|"]*[^ \t,;|"\r\n][^\r\n]*/g;
const UP_TO_NEXT_QUOTE = /[^"]*"[^\r\n]*/y;
const FOLDED_ROW = /^UC[\w-]{22},http/;
const CHANNEL_IDS = /\bUC[\w-]{22}/g;

// Blank lines and title rows mislead Papa's own guess. The mark beside an id or an address cannot,
// unless it is a stray tab or ends the row.
const DELIMITER_CLUES = [
  /(?<![\w/=-])UC[\w-]{22}["' ]*(?:\t(?=[,;|]))?([,;\t|])(?=[ \t,;|]*[^\s,;|])/,
  /([,;\t|])\t?["' ]*UC[\w-]{22}/,
  /([,;\t|])["' ]*(?:https?:|www\.|youtube\.com|@)/,
  /[/@][^\s,;|"/@]+[" ]*([,;\t|])/,
];

function delimiterOf(text) {
  const clue = DELIMITER_CLUES.find((candidate) => candidate.test(text));
  return clue ? text.match(clue)[1] : ',';
}

// Gives null while a quoted cell is still open.
function cellsOf(row, delimiter) {
  refuseLongEntry(row);
  if (!row.includes('"')) return row.split(delimiter);
  const tight = trimEnd(row, ' \t;').replace(new RegExp(`(^|[${delimiter}]) +"(?!")`, 'g'), '$1"');
  const { data, errors } = Papa.parse(tight, { delimiter, newline: '\n' });
  const hasError = (code) => errors.some((error) => error.code === code);
  if (!hasError('MissingQuotes')) return data[0];
  // In `"Old Kiln" Diary` the quotes belong to the title.
  return hasError('InvalidQuotes') ? row.split(delimiter) : null;
}

// A spreadsheet that expects semicolons takes each of Takeout's rows for one cell, and saves it so.
const unfolded = (cell) => (FOLDED_ROW.test(cell) && cellsOf(cell, ',')) || [cell];

// The filled cells of each filled row. Rows are read one by one, so that a stray quote cannot swallow the
// next, and empty ones cost no memory.
export function readRows(text) {
  refuseManyPieces(text, WORD);
  const delimiter = delimiterOf(text);
  const lines = new RegExp(FILLED_LINE);
  const rest = new RegExp(UP_TO_NEXT_QUOTE);
  const rows = [];
  for (let line = lines.exec(text); line; line = lines.exec(text)) {
    let cells = cellsOf(line[0], delimiter);
    if (!cells) {
      rest.lastIndex = lines.lastIndex;
      const row = line[0] + (rest.exec(text)?.[0] ?? '');
      cells = cellsOf(row, delimiter);
      if (!cells || new Set(row.match(CHANNEL_IDS)).size > 1) throw brokenAt(text, line.index);
      lines.lastIndex = rest.lastIndex;
    }
    refuseManyEntries(
      rows.push(
        cells
          .filter(Boolean)
          .flatMap(unfolded)
          .map((cell) => cell.trim()),
      ),
    );
  }
  return rows;
}
