import { CHANNEL_NAME_MAX, FOLDER_NAME_MAX } from '../../config/limits';
import { Problem } from '../problem';
import { cleanName } from '../text';
import { parseAddress } from '../youtube/linkParser';
import { parseCsv } from './csvParser';
import { parseJsonList } from './jsonParser';
import { refuseLargeList, refuseManyChannels } from './listGuards';
import { parseOpml } from './opmlParser';

export { refuseLargeList };

// A note or a code fence may stand above a list. A line of text can begin <https://…> or [A name](https://…).
const HEAD_LENGTH = 2000;
const XML_START = /^<(?!https?:)|<opml[\s>]/i;
const JSON_START = /^[ \t]*(?:\{\s*["}]|\[\s*[[{"]|\[\s*\]\s*$)/m;
const RICH_TEXT_START = '{\\rtf';
const REASONS = { video: 'video', clip: 'video', playlist: 'playlist' };

// Cleaning goes letter by letter, so what cannot fit is dropped first.
const nameOf = (text = '', max = CHANNEL_NAME_MAX) => cleanName(text.slice(0, 10 * max), max);

// Each reader gives { addresses, title, ownTitle, folder }, with the address that counts most first.
function read(text) {
  const body = text.trim();
  if (!body) throw new Problem('listEmpty');
  if (body.startsWith(RICH_TEXT_START)) throw new Problem('listUnknown');
  const head = body.slice(0, HEAD_LENGTH);
  if (XML_START.test(head)) return parseOpml(text);
  const jsonAt = head.search(JSON_START);
  return jsonAt < 0 ? parseCsv(text) : parseJsonList(body.slice(jsonAt).replace(/```$/, ''));
}

// An id saves a look-up, but a playlist's feed is not the channel whose page stands beside it.
function linkOf(addresses) {
  let first = null;
  for (const address of addresses) {
    const link = parseAddress(address);
    if (link?.kind === 'channel') return link;
    first ??= link;
    if (first?.kind === 'unsupported') break;
  }
  return first;
}

function reasonToLeaveOut(link) {
  if (!link) return 'notYouTube';
  if (link.kind === 'unsupported') return REASONS[link.value] ?? 'notYouTube';
  return REASONS[link.kind];
}

// Reads any list in docs/lists.md. Each entry has a `link` ({ kind, value }), names and a folder; duplicates
// stay in. `leftOut` has the { name, reason } of whatever is not a channel.
export function parseList(source) {
  refuseLargeList(source.length);
  const entries = [];
  const leftOut = [];
  const channels = new Set();
  for (const { addresses, title, ownTitle, folder } of read(source.replace(/^\ufeff+/, ''))) {
    const link = linkOf(addresses);
    const reason = reasonToLeaveOut(link);
    if (reason) leftOut.push({ name: nameOf(title) || nameOf(addresses[0]), reason });
    else {
      refuseManyChannels(channels.add(link.value).size);
      const customTitle = ownTitle === title ? '' : nameOf(ownTitle);
      entries.push({ link, title: nameOf(title), customTitle, folder: nameOf(folder, FOLDER_NAME_MAX) });
    }
  }
  return { entries, leftOut };
}
