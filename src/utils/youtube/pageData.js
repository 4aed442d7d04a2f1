import { decodeHTMLAttribute } from 'entities/decode';
import { Problem } from '../problem';
import { isText, parseJson } from '../validators';

// A page is a megabyte of which a few objects matter, so they are cut out by name and only they are parsed.
function objectAt(text, start) {
  const tokens = /"[^"\\]*(?:\\.[^"\\]*)*"|[{}]/g;
  tokens.lastIndex = start;
  let depth = 0;
  while (tokens.test(text)) {
    const last = text[tokens.lastIndex - 1];
    if (last === '{') depth++;
    else if (last === '}' && --depth === 0) return parseJson(text.slice(start, tokens.lastIndex));
  }
  return undefined;
}

const OBJECTS_MAX = 200;

export const objectsNamed = (text, name) =>
  [...text.matchAll(new RegExp(`"${name}":\\s*\\{`, 'g'))]
    .slice(0, OBJECTS_MAX)
    .map((match) => objectAt(text, match.index + match[0].length - 1))
    .filter(Boolean);

// Mobile pages hold their data as a string of \x escapes.
export const unescapeData = (html) =>
  html.replace(/(ytInitial\w+\s*=\s*)'(\\x7b[^']*)'/g, (match, name, data) =>
    name.concat(
      data.replace(
        /\\x([\da-f]{2})|\\(\\)/gi,
        (escape, hex, slash) => slash ?? String.fromCharCode(parseInt(hex, 16)),
      ),
    ),
  );

export function attributeOf(html, tag, marker, name) {
  const element = html.match(new RegExp(`<${tag}\\s[^<>]{0,2000}?${marker}(?:[^<>"]|"[^"]*"){0,2000}>`))?.[0];
  return decodeHTMLAttribute(element?.match(new RegExp(`\\s${name}="([^"]*)"`))?.[1] ?? '');
}

export const textOf = (node) => [node?.simpleText, node?.runs?.[0]?.text, node].find(isText) ?? '';
export const avatarOf = (url) => textOf(url).replace(/^\/\//, 'https://').replace(/=s\d+/, '=s176');
export const thumbnailOf = (node) => avatarOf(node?.thumbnail?.thumbnails?.[0]?.url);

// Called only when the page lacks what was wanted, since a healthy page may mention any of these.
export function failureOf(html) {
  const isWall =
    /class="[^"]*g-recaptcha|action="https:\/\/consent\.youtube\.com\/s/.test(html) ||
    objectsNamed(html, 'playabilityStatus').some(
      ({ status, reason }) => status === 'LOGIN_REQUIRED' && !/private/i.test(textOf(reason)),
    );
  if (isWall) return new Problem('refused');
  return new Problem(
    objectsNamed(html, 'alertRenderer').some((alert) => alert.type === 'ERROR') ? 'channelGone' : 'noChannel',
  );
}
