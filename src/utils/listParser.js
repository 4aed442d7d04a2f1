import {
  CHANNEL_NAME_MAX,
  FOLDER_NAME_MAX,
  LIST_MAX_BYTES,
  LIST_MAX_CHANNELS,
  MEGABYTE,
} from '../config/limits';
import { parseTakeoutCsv } from './csvParser';
import { parseAddress } from './linkParser';
import { parseOpml } from './opmlParser';
import { Problem } from './problem';
import { cleanName } from './text';

const tooMany = () => new Problem('listTooLong', { max: LIST_MAX_CHANNELS });

export function refuseLargeList(bytes) {
  if (bytes > LIST_MAX_BYTES) throw new Problem('listTooLarge', { max: LIST_MAX_BYTES / MEGABYTE });
}

// Reads OPML or Takeout's CSV. Each entry has a `link` ({ kind, value }), names and a folder; duplicates stay in.
export function parseList(source) {
  refuseLargeList(source.length);
  const text = source.replace(/^\ufeff+/, '');
  if (!text.trim()) throw new Problem('listEmpty');
  if (text.startsWith('PK\x03\x04')) throw new Problem('listZipped');
  if (/[\0\ufffd]/.test(text)) throw new Problem('listNotUtf8');
  // Counted before parsing, so that an endless list is refused at once.
  if (new Set(text.match(/\bUC[\w-]{22}/g)).size > LIST_MAX_CHANNELS) throw tooMany();

  const found = text.trimStart().startsWith('<') ? parseOpml(text) : parseTakeoutCsv(text);
  const entries = found
    .map(({ address, title, ownTitle, folder }) => ({
      link: parseAddress(address),
      title: cleanName(title, CHANNEL_NAME_MAX),
      customTitle: ownTitle === title ? '' : cleanName(ownTitle, CHANNEL_NAME_MAX),
      folder: cleanName(folder, FOLDER_NAME_MAX),
    }))
    .filter(({ link }) => link && link.kind !== 'video');
  if (new Set(entries.map(({ link }) => link.value)).size > LIST_MAX_CHANNELS) throw tooMany();
  return { entries, notChannels: found.length - entries.length };
}
