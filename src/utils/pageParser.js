import { decodeHTMLAttribute } from 'entities/decode';
import uniqBy from 'lodash/uniqBy';
import { CHANNEL_ID } from '../config/platform';
import { Problem } from './problem';
import { isText, parseJson } from './shape';

// A page is a megabyte of which a few objects matter, so they are cut out by name and only they are parsed.
function objectAt(text, start) {
  const tokens = /"[^"\\]*(?:\\.[^"\\]*)*"|[{}]/g;
  tokens.lastIndex = start;
  let depth = 0;
  for (let token = tokens.exec(text); token; token = tokens.exec(text)) {
    if (token[0] === '{') depth++;
    else if (token[0] === '}' && --depth === 0) return parseJson(text.slice(start, tokens.lastIndex));
  }
  return undefined;
}

const OBJECTS_MAX = 50;

const objectsNamed = (text, name) =>
  [...text.matchAll(new RegExp(`"${name}":\\s*\\{`, 'g'))]
    .slice(0, OBJECTS_MAX)
    .map((match) => objectAt(text, match.index + match[0].length - 1))
    .filter(Boolean);

// Mobile pages hold their data as a string of \x escapes.
const unescapeData = (html) =>
  html.replace(/(ytInitial\w+\s*=\s*)'(\\x7b[^']*)'/g, (match, name, data) =>
    name.concat(
      data.replace(
        /\\x([\da-f]{2})|\\(\\)/gi,
        (escape, hex, slash) => slash ?? String.fromCharCode(parseInt(hex, 16)),
      ),
    ),
  );

function attributeOf(html, tag, marker, name) {
  const element = html.match(new RegExp(`<${tag}\\s[^<>]{0,2000}?${marker}(?:[^<>"]|"[^"]*"){0,2000}>`))?.[0];
  return decodeHTMLAttribute(element?.match(new RegExp(`\\s${name}="([^"]*)"`))?.[1] ?? '');
}

const idIn = (text) => text.match(/(?:\/channel\/|channel_id=)(UC[\w-]{22})/)?.[1];
const idField = (html, name) => html.match(new RegExp(`"${name}":\\s*"(UC[\\w-]{22})"`))?.[1];
const textOf = (node) => [node?.simpleText, node?.runs?.[0]?.text, node].find(isText) ?? '';
const avatarOf = (url) => textOf(url).replace(/^\/\//, 'https://').replace(/=s\d+/, '=s176');
const thumbnailOf = (node) => avatarOf(node?.thumbnail?.thumbnails?.[0]?.url);

// Called only when the page lacks what was wanted, since a healthy page may mention any of these.
function failureOf(html) {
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

export function parseChannelPage(page) {
  const html = unescapeData(page);
  const externalId = idField(html, 'externalId');
  const failure = externalId ? null : failureOf(html);
  const id =
    externalId ??
    idIn(attributeOf(html, 'link', 'rel="canonical"', 'href')) ??
    idIn(attributeOf(html, 'link', 'type="application/rss\\+xml"', 'href'));
  if (!id || failure?.code === 'channelGone') throw failure;
  return {
    id,
    title: attributeOf(html, 'meta', 'property="og:title"', 'content'),
    avatarUrl: avatarOf(attributeOf(html, 'meta', 'property="og:image"', 'content')),
  };
}

export function parseWatchPage(page) {
  const html = unescapeData(page);
  const details = objectsNamed(html, 'videoDetails').find((found) => found.videoId || found.channelId) ?? {};
  const id = CHANNEL_ID.test(details.channelId) ? details.channelId : idField(html, 'externalChannelId');
  if (!id) throw failureOf(html);
  const isUpcoming =
    details.isUpcoming === true ||
    objectsNamed(html, 'playabilityStatus')[0]?.status === 'LIVE_STREAM_OFFLINE';
  return {
    channel: {
      id,
      title: textOf(details.author),
      avatarUrl: thumbnailOf(objectsNamed(html, 'videoOwnerRenderer')[0]),
    },
    videoId: details.videoId,
    lengthSec: Number(details.lengthSeconds) || 0,
    isLive: !isUpcoming && (details.isLive === true || details.lengthSeconds === '0'),
    isUpcoming,
  };
}

export function parseSearchPage(page) {
  const html = unescapeData(page);
  const channels = objectsNamed(html, 'channelRenderer')
    .filter((found) => CHANNEL_ID.test(found.channelId))
    .map((found) => ({
      id: found.channelId,
      title: textOf(found.title),
      avatarUrl: thumbnailOf(found),
      // The handle and the subscriber count, in fields that are named for other things.
      details: [textOf(found.subscriberCountText), textOf(found.videoCountText)].filter(Boolean),
    }));
  if (!channels.length && failureOf(html).code === 'refused') throw new Problem('refused');
  return uniqBy(channels, 'id');
}
