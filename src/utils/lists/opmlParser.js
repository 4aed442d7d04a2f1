import { decodeHTMLStrict } from 'entities/decode';
import { XMLParser } from 'fast-xml-parser';
import { Problem } from '../problem';
import {
  brokenAt,
  refuseDeepList,
  refuseLongEntry,
  refuseManyEntries,
  refuseManyIds,
  refuseManyPieces,
} from './listGuards';

const YOUTUBE_WRAPPER = 'youtube subscriptions';
const ADDRESS_ATTRIBUTES = ['xmlurl', 'htmlurl', 'url'];
// Padding would count against the length of an entry.
const LONG_SPACE = /(?<!\s)\s{200}\s*/g;
const lower = (name) => name.toLowerCase();

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  transformAttributeName: lower,
  processEntities: false,
  parseTagValue: false,
  jPath: false,
});

const keepLines = (text) => text.replace(/[^\n]+/g, '');
const escapeMarkup = (text) => text.replace(/[<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const TAG = /^<(\/?)(outline|body)(?:\s+[^\s="'/>]+(?:\s*=\s*(?:"[^"]*"|'[^']*'))?)*\s*(\/?)>/;
const HTML_TAG = /<\/?(?!outline\b|body\b)[a-z][a-z\d]*(?:\s+[\w-]+=(?:"[^"<>]*"|'[^'<>]*'))*\s*\/?>/gi;

// Readers write titles and descriptions into attributes without escaping them. A body holds nothing but
// outlines, so any other markup in it is such text. The head and any DOCTYPE are never parsed.
function repairedBody(text) {
  const plain = text.replace(/<!--[^]*?(?:-->|$)/g, keepLines);
  const start = plain.search(/<body[\s>/]/i);
  if (start < 0 || !/<opml[\s>]/i.test(plain)) throw new Problem('listNotOpml');
  const body = plain
    .slice(start)
    .replace(/<\/opml\s*>[^]*/i, '')
    .replace(HTML_TAG, escapeMarkup)
    .replace(/<(\/?(?:outline|body)\b)?/gi, (mark, name) => (name ? lower(mark) : '&lt;'))
    .replace(/&(?!#?\w{1,20};)/g, '&amp;');
  return keepLines(plain.slice(0, start)) + body;
}

// The parser takes a cut-off file for a whole one, and the library's validator doubles the time.
function checkTags(xml) {
  const open = [];
  let outlines = 0;
  for (const { 0: piece, index } of xml.matchAll(/<[^<]*/g)) {
    refuseLongEntry(piece);
    const [, isEnd, name, isEmpty] = piece.match(TAG) ?? [];
    if (!name || (isEnd && open.pop() !== name)) throw brokenAt(xml, index);
    if (isEnd) continue;
    refuseDeepList(open.length);
    if (name === 'outline') refuseManyEntries(++outlines);
    if (!isEmpty) open.push(name);
  }
  if (open.length) throw brokenAt(xml, xml.trimEnd().length);
}

function collect(nodes, folder, found) {
  for (const node of nodes.filter((candidate) => candidate.outline)) {
    const attribute = (name) => decodeHTMLStrict(node[':@']?.[name] ?? '').trim();
    const title = attribute('title') || attribute('text');
    const isGroup = node.outline.some((child) => child.outline) && !attribute('xmlurl');
    const addresses = ADDRESS_ATTRIBUTES.map(attribute).filter(Boolean);
    if (addresses.length && !isGroup) found.push({ addresses, title, ownTitle: attribute('text'), folder });
    const isFolder = isGroup && title && (lower(title) !== YOUTUBE_WRAPPER || attribute('type') === 'folder');
    collect(node.outline, isFolder ? title : folder, found);
  }
  return found;
}

// Gives every outline that has an address, with the name of its innermost group.
export function parseOpml(text) {
  refuseManyIds(text);
  refuseManyPieces(text, /[<&]|[^\s<&]+/);
  const xml = repairedBody(text.replace(LONG_SPACE, ' '));
  checkTags(xml);
  return collect(parser.parse(xml).find((node) => node.body)?.body ?? [], '', []);
}
