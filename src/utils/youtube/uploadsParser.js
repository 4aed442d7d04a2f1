import uniqBy from 'lodash/uniqBy';
import { TITLE_MAX } from '../../config/limits';
import { VIDEO_ID } from '../../config/platform';
import { UNIT_MS } from '../format';
import { Problem } from '../problem';
import { clip } from '../text';
import { attributeOf, avatarOf, failureOf, objectsNamed, textOf, unescapeData } from './pageData';

const AGE = /(\d+) (second|minute|hour|day|week|month|year)s? ago/;
const LENGTH = /^\d+(:\d\d){1,2}$/;

// YouTube moves these objects about inside a lockup, so they are found by name.
function valuesNamed(node, name, found = []) {
  for (const [key, value] of Object.entries(node)) {
    if (key === name) found.push(value);
    else if (value && typeof value === 'object' && !/Command$|Button$|Context$/.test(key))
      valuesNamed(value, name, found);
  }
  return found;
}

// An age is rounded down, so it gives a span.
function ageIn(texts) {
  const [, count, unit] = texts.findLast((text) => AGE.test(text))?.match(AGE) ?? [];
  return unit ? { leastMs: count * UNIT_MS[unit], mostMs: (Number(count) + 1) * UNIT_MS[unit] } : null;
}

function readLockup({ contentId, contentImage, metadata }) {
  const badges = valuesNamed({ contentImage }, 'thumbnailBadgeViewModel').filter(Boolean);
  const labels = badges.map((badge) => textOf(badge.text));
  const parts = valuesNamed({ metadata }, 'metadataParts').flat();
  const isLive = badges.some(({ badgeStyle }) => badgeStyle === 'THUMBNAIL_OVERLAY_BADGE_STYLE_LIVE');
  const isUpcoming = labels.some((label) => /^(upcoming|premiere)/i.test(label));
  const length = labels.find((label) => LENGTH.test(label));
  return {
    id: contentId,
    title: clip(textOf(metadata?.lockupMetadataViewModel?.title?.content), TITLE_MAX),
    lengthSec: length ? length.split(':').reduce((total, part) => total * 60 + Number(part), 0) : 0,
    status: isUpcoming ? 'upcoming' : isLive ? 'live' : null,
    age: ageIn(parts.map((part) => textOf(part?.text?.content))),
    isMembersOnly: valuesNamed({ metadata }, 'badgeStyle').includes('BADGE_MEMBERS_ONLY'),
  };
}

// A channel's Videos or Live tab, or its long-form list. Gives its videos, newest first, and the channel's avatar.
export function parseUploadsPage(page) {
  const html = unescapeData(page);
  const lockups = objectsNamed(html, 'lockupViewModel').filter(({ contentId }) => VIDEO_ID.test(contentId));
  const videos = uniqBy(lockups.map(readLockup), 'id');
  if (!videos.length && failureOf(html).code === 'refused') throw new Problem('refused');
  // A page that names videos in markup that is not understood must not pass for an empty list.
  const isEmpty = html.includes('ytInitialData') && !/"(videoId|contentId)"/.test(html);
  if (!videos.some(({ title }) => title) && !isEmpty) throw new Problem('badAnswer');
  const [channel] = objectsNamed(html, 'channelMetadataRenderer');
  const avatarUrl =
    channel?.avatar?.thumbnails?.[0]?.url ?? attributeOf(html, 'meta', 'property="og:image"', 'content');
  return { videos, avatarUrl: avatarOf(avatarUrl) };
}
