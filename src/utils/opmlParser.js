import { decodeHTMLStrict } from 'entities/decode';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { LIST_MAX_DEPTH } from '../config/limits';
import { Problem } from './problem';

const YOUTUBE_WRAPPER = 'youtube subscriptions';
const lower = (name) => name.toLowerCase();

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  transformAttributeName: lower,
  processEntities: false,
  parseTagValue: false,
});

const keepLines = (text) => text.replace(/[^\n]/g, '');
const escapeMarkup = (text) => text.replace(/[<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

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

function refuseDeepNesting(xml) {
  let depth = 0;
  for (const [tag] of xml.matchAll(/<\/?outline[^<]*/g)) {
    if (tag[1] === '/') depth--;
    else if (depth >= LIST_MAX_DEPTH) throw new Problem('listTooDeep', { max: LIST_MAX_DEPTH });
    else if (!tag.includes('/>')) depth++;
  }
}

function collect(nodes, folder, found) {
  for (const node of nodes.filter((candidate) => candidate.outline)) {
    const attribute = (name) => decodeHTMLStrict(node[':@']?.[name] ?? '').trim();
    const title = attribute('title') || attribute('text');
    const address = attribute('xmlurl');
    if (address) found.push({ address, title, ownTitle: attribute('text'), folder });
    const isWrapper = lower(title) === YOUTUBE_WRAPPER && attribute('type') !== 'folder';
    collect(node.outline, address || isWrapper || !title ? folder : title, found);
  }
  return found;
}

// Gives every outline that has a feed address, with the name of its innermost group.
export function parseOpml(text) {
  const xml = repairedBody(text);
  refuseDeepNesting(xml);
  const { err } = XMLValidator.validate(xml, { allowBooleanAttributes: true });
  if (err) throw new Problem('listBroken', { line: err.line });
  return collect(parser.parse(xml).find((node) => node.body)?.body ?? [], '', []);
}
