import { decodeXML } from 'entities/decode';
import { XMLParser } from 'fast-xml-parser';
import { DESCRIPTION_MAX, FEED_MAX_TAGS, TITLE_MAX } from '../../config/limits';
import { CHANNEL_ID, VIDEO_ID } from '../../config/platform';
import { Problem } from '../problem';
import { clip, hashOf } from '../text';

// Entities are decoded below, in the few fields that are used, so a DOCTYPE can define none.
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  parseTagValue: false,
  processEntities: false,
  jPath: false,
  isArray: (name) => name === 'entry' || name === 'link',
});

const textOf = (node) => decodeXML((typeof node === 'string' ? node : node?.['#text']) ?? '');

function readEntry(entry) {
  const id = textOf(entry['yt:videoId']) || textOf(entry.id).replace('yt:video:', '');
  const publishedAt = Date.parse(textOf(entry.published));
  if (!VIDEO_ID.test(id) || Number.isNaN(publishedAt)) return null;
  const media = entry['media:group'];
  const thumbnail = media?.['media:thumbnail'];
  return {
    id,
    fingerprint: Number(entry['@fingerprint']),
    title: clip(textOf(entry.title), TITLE_MAX),
    publishedAt,
    description: clip(textOf(media?.['media:description']), DESCRIPTION_MAX),
    thumbnailUrl: textOf(thumbnail?.['@url']),
    isShort: (entry.link ?? []).some((link) => textOf(link['@href']).includes('/shorts/')),
    isVertical: Number(thumbnail?.['@height']) > Number(thumbnail?.['@width']),
    hasNoViews: media?.['media:community']?.['media:statistics']?.['@views'] === '0',
  };
}

// Only a legacy ?user= feed needs this: otherwise the channel is the one that was asked for.
const channelIdOf = (feed) =>
  [
    textOf(feed.author?.uri).split('/').pop(),
    textOf(feed['yt:channelId']),
    `UC${textOf(feed['yt:channelId'])}`,
  ].find((id) => CHANNEL_ID.test(id));

function readXml(xml) {
  if (xml.split('<', FEED_MAX_TAGS).length === FEED_MAX_TAGS) return undefined;
  try {
    return parser.parse(xml.trimStart(), true).feed;
  } catch {
    return undefined;
  }
}

// What changes for weeks without changing the video (the update time, the rating, any view count but 0), and what
// is never read.
const NOISE =
  /<(?:updated>[^<]*<\/updated|media:(?:title>[^<]*<\/media:title|(?:starRating|content) [^<>]*\/|statistics views="[1-9]\d*"\/)|author>\s*<name>[^<]*<\/name>\s*<uri>[^<]*<\/uri>\s*<\/author)>/g;

// Parsing is most of a refresh's work, and most entries are as they were. Those are cut out by fingerprint.
function withoutKnown(xml, fingerprints) {
  const start = xml.indexOf('<entry>');
  if (start < 0) return xml;
  const [, ...entries] = xml.slice(start).replace(NOISE, '').split('<entry>');
  return entries.reduce(
    (kept, text) => {
      const end = text.indexOf('</entry>') + '</entry>'.length;
      const fingerprint = hashOf(text.slice(0, end));
      return (
        kept +
        (fingerprints.has(fingerprint) ? text.slice(end) : `<entry fingerprint="${fingerprint}">${text}`)
      );
    },
    xml.slice(0, start),
  );
}

// `entries` leaves out those whose fingerprint is among `known`. `dates` are those of all of them.
export function parseFeed(xml, known = []) {
  const feed = readXml(withoutKnown(xml, new Set(known)));
  if (typeof feed !== 'object') throw new Problem('badAnswer');
  const entries = (feed.entry ?? []).map(readEntry).filter(Boolean);
  if (feed.entry && !entries.length && feed.entry.length === xml.match(/<entry[\s>]/g).length)
    throw new Problem('badAnswer');
  return {
    channelId: channelIdOf(feed),
    title: clip(textOf(feed.author?.name) || textOf(feed.title), TITLE_MAX),
    entries,
    dates: [...xml.slice(xml.search(/<entry[\s>]|$/)).matchAll(/<published>([^<]*)/g)]
      .map(([, date]) => Date.parse(date.trim()))
      .filter(Number.isFinite),
  };
}
