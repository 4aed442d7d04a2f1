import trim from 'lodash/trim';
import uniq from 'lodash/uniq';
import { CHANNEL_ID } from '../../config/platform';
import { Problem } from '../problem';
import { findAddresses, parseAddress, withoutInvisible } from '../youtube/linkParser';
import { readRows } from './csvRows';
import { refuseManyEntries, refuseManyIds } from './listGuards';

const MAY_HOLD_ADDRESS = /[/@]|UC|www\./;
const LIST_NUMBER = /^\d+[.)] /;
const AROUND_TITLE = ' \t-–—:|•*()[]<>"\'';

const isId = (cell) => CHANNEL_ID.test(cell);
const isWebAddress = (cell) => /^(?:https?:\/\/|(?:www\.)?youtube\.com\/)\S*$/i.test(cell);

// A cell of digits is a row's number, unless there is no other.
const titleAmong = (cells) => cells.find((cell) => /\D/.test(cell)) ?? cells.find(Boolean) ?? '';

// Takeout translates its header and spreadsheets move columns, so cells are known by what they hold.
function readTakeoutRow(cells, id) {
  const page = cells.find(isWebAddress);
  const isAddress = (cell) => cell === id || cell === page;
  const next = cells[cells.findLastIndex(isAddress) + 1];
  return { addresses: [id], title: next || titleAmong(cells.filter((cell) => !isAddress(cell))) };
}

// A line that someone typed: one channel with its name, or several with none.
function readTypedRow(cells) {
  const found = uniq(cells.filter((cell) => MAY_HOLD_ADDRESS.test(cell)).flatMap(findAddresses));
  const onYouTube = found.length > 1 ? found.filter(parseAddress) : found;
  const addresses = onYouTube.length ? onYouTube : found;
  if (addresses.length !== 1) return addresses.map((address) => ({ addresses: [address], title: '' }));

  const [address] = addresses;
  const cell = cells.find((text) => text.includes(address));
  const beside = trim(cell.replace(LIST_NUMBER, '').replace(address, ''), AROUND_TITLE);
  const title = beside || titleAmong(cells.filter((text) => text !== cell && !isWebAddress(text)));
  return [{ addresses, title }];
}

// Takeout's subscriptions.csv, any table like it, and plain lines of links, handles or ids.
export function parseCsv(text) {
  refuseManyIds(text);
  const entries = [];
  for (const cells of readRows(text)) {
    const ids = cells.filter(isId);
    if (ids.length === 1) entries.push(readTakeoutRow(cells, ids[0]));
    else readTypedRow(cells.map(withoutInvisible)).forEach((entry) => entries.push(entry));
    refuseManyEntries(entries.length);
  }
  if (!entries.length) throw new Problem('listUnknown');
  return entries;
}
