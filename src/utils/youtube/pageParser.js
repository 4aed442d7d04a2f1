import uniqBy from 'lodash/uniqBy';
import { DESCRIPTION_MAX } from '../../config/limits';
import { CHANNEL_ID } from '../../config/platform';
import { Problem } from '../problem';
import { clip } from '../text';
import {
  attributeOf,
  avatarOf,
  failureOf,
  objectsNamed,
  textOf,
  thumbnailOf,
  unescapeData,
} from './pageData';

const idIn = (text) => text.match(/(?:\/channel\/|channel_id=)(UC[\w-]{22})/)?.[1];
const idField = (html, name) => html.match(new RegExp(`"${name}":\\s*"(UC[\\w-]{22})"`))?.[1];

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
    description: clip(textOf(details.shortDescription), DESCRIPTION_MAX),
    publishedAt: Date.parse(html.match(/"(?:publish|upload)Date":\s*"([^"]{1,40})"/)?.[1]) || undefined,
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
