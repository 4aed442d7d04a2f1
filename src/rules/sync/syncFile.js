import chunk from 'lodash/chunk';
import { FORMAT_VERSION } from '../../config/limits';
import { RECORD_MAX_DEPTH, RECORDS_A_LINE, SYNC_FILE_NAME, SYNC_MAX_BYTES } from '../../config/syncLimits';
import { joinLists } from '../../utils/joinLists';
import { Problem } from '../../utils/problem';
import { isNumber, mapOf, optional, parseJson, shape } from '../../utils/validators';
import { isValidRecord } from './records';

// The text of the sync file and of a backup: one JSON object, whose records are written in lines. A large file can
// then be read and written a line at a time, through `inSteps`, without holding up the screen.

const OPENING = ',"records":[';
const CLOSING = ']}';
const OWN_BEGINNINGS = ['version', 'writes', 'prunedThrough', 'records'].map((name) => `{"${name}":`);
const STEM = SYNC_FILE_NAME.replace('.json', '');

const isSyncFile = shape({
  version: (version) => version === FORMAT_VERSION,
  records: Array.isArray,
  writes: optional(mapOf(isNumber)),
  prunedThrough: optional(isNumber),
});

const isShallow = (value, levels = RECORD_MAX_DEPTH) =>
  typeof value !== 'object' ||
  value === null ||
  (levels > 0 && Object.values(value).every((inner) => isShallow(inner, levels - 1)));

// For text that is not JSON: whether it is what a write that was stopped would leave.
function isCutOff(text) {
  const start = text.slice(0, 100).replace(/[\s\0]/g, '');
  return OWN_BEGINNINGS.some((beginning) => start.startsWith(beginning) || beginning.startsWith(start));
}

// Undefined for a file that is not in such lines, as one from 0.1.0 is not.
async function parseByLines(text, inSteps) {
  const [first, ...lines] = text.split('\n');
  if (!first.endsWith(OPENING) || lines.pop() !== CLOSING) return undefined;
  const pieces = [];
  await inSteps(lines, (line) => pieces.push(parseJson(`[${line.replace(/^,/, '')}]`)), 1);
  const file = parseJson(first + CLOSING);
  return file && pieces.every(Boolean) ? { ...file, records: joinLists(pieces) } : undefined;
}

export function refuseLargeFile(size) {
  if (size > SYNC_MAX_BYTES) throw new Problem('syncTooLarge');
}

export async function parseSyncFile(padded, inSteps) {
  refuseLargeFile(padded.length);
  const text = padded.trim();
  const file = (await parseByLines(text, inSteps)) ?? parseJson(text);
  if (file === undefined && isCutOff(text)) throw new Problem('syncCutOff');
  if (file?.version > FORMAT_VERSION) throw new Problem('syncNewer');
  if (!isSyncFile(file)) throw new Problem('syncUnreadable');
  await inSteps(file.records, (record) => {
    if (!isValidRecord(record) || !isShallow(record)) throw new Problem('syncUnreadable');
  });
  return { ...file, writes: file.writes ?? {}, prunedThrough: file.prunedThrough ?? 0 };
}

export async function writeSyncFile({ records, ...rest }, inSteps) {
  const lines = [];
  await inSteps(chunk(records, RECORDS_A_LINE), (some) => lines.push(JSON.stringify(some).slice(1, -1)), 1);
  const head = JSON.stringify({ version: FORMAT_VERSION, ...rest }).slice(0, -1);
  return [head + OPENING, lines.join('\n,'), CLOSING].join('\n');
}

export const asideNameAt = (now) => `${STEM}-unreadable-${now}.json`;

// Each cloud has its own way of adding to the name: "… 2", "… (conflicted copy)", "….sync-conflict-…".
export const isConflictedCopy = (name) =>
  name !== SYNC_FILE_NAME &&
  name.startsWith(STEM) &&
  name.endsWith('.json') &&
  !name.startsWith(`${STEM}-unreadable-`);
