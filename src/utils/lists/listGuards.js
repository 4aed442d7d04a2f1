import { MEGABYTE } from '../../config/limits';
import {
  LIST_MAX_BYTES,
  LIST_MAX_CHANNELS,
  LIST_MAX_DEPTH,
  LIST_MAX_ENTRIES,
  LIST_MAX_ENTRY_LENGTH,
  LIST_MAX_PIECES,
} from '../../config/listLimits';
import { Problem } from '../problem';

export function brokenAt(text, index) {
  let line = 1;
  for (let at = 0; at < index; at++) if (text[at] === '\n') line++;
  return new Problem('listBroken', { line });
}

export function refuseLargeList(bytes) {
  if (bytes > LIST_MAX_BYTES) throw new Problem('listTooLarge', { max: LIST_MAX_BYTES / MEGABYTE });
}

export function refuseDeepList(depth) {
  if (depth > LIST_MAX_DEPTH) throw new Problem('listTooDeep', { max: LIST_MAX_DEPTH });
}

export function refuseManyChannels(count) {
  if (count > LIST_MAX_CHANNELS) throw new Problem('listTooLong', { max: LIST_MAX_CHANNELS });
}

export function refuseManyEntries(count) {
  if (count > LIST_MAX_ENTRIES) throw new Problem('listOverfull');
}

export function refuseLongEntry(text) {
  if (text.length > LIST_MAX_ENTRY_LENGTH) throw new Problem('listOverfull');
}

// A parser makes an object of each piece, so 10 MB of tiny ones would fill a phone's memory.
export function refuseManyPieces(text, piece) {
  const pattern = new RegExp(piece, 'g');
  for (let count = 1; pattern.test(text); count++) {
    if (count > LIST_MAX_PIECES) throw new Problem('listOverfull');
  }
}

// Counted before parsing, so that an endless list is refused at once.
export function refuseManyIds(text) {
  const ids = new Set();
  for (const [id] of text.matchAll(/\bUC[\w-]{22}(?![\w-])/g)) refuseManyChannels(ids.add(id).size);
}
