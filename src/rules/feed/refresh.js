import sortBy from 'lodash/sortBy';
import {
  ALWAYS_ASKED,
  BACK_OFF_MS,
  DAY_MS,
  FAILING_AFTER,
  FEED_CACHED_MS,
  FORBIDDEN_RUN,
  PAGE_CHECK_EVERY_MS,
  PAGE_CHECKS_A_ROUND,
  REFRESH_EVERY_MS,
  UNCHECKED_AFTER_MS,
} from '../../config/limits';
import { gapStartOf } from './gaps';
import { newSince } from './unwatched';

export const fetchStateOf = (channel) =>
  channel.isGone ? 'gone' : channel.failCount >= FAILING_AFTER ? 'failing' : 'ok';

// A stamp from the future means that the clock was set back, and must not postpone anything.
export const hasElapsed = (since, span, now) => !since || now - since >= span || now < since;

// `statuses` are the round's answers so far, in the order that they came.
export const isForbidden = (statuses) =>
  statuses.length >= FORBIDDEN_RUN && statuses.slice(-FORBIDDEN_RUN).every((status) => status === 403);

export const backOffAfter = (backOff, now) => ({
  since: now,
  strikes: Math.min((backOff?.strikes ?? 0) + 1, BACK_OFF_MS.length),
});

export const isBackingOff = (backOff, now) =>
  Boolean(backOff) && !hasElapsed(backOff.since, BACK_OFF_MS[backOff.strikes - 1], now);

// Healthy feeds answer 404 for hours, so only the channel's page can tell. The longest unchecked go first.
export const pagesToCheck = (missingChannels, now) =>
  missingChannels
    .filter((channel) => hasElapsed(channel.pageCheckedAt, PAGE_CHECK_EVERY_MS, now))
    .sort((a, b) => (a.pageCheckedAt ?? 0) - (b.pageCheckedAt ?? 0))
    .slice(0, PAGE_CHECKS_A_ROUND);

export const uploadsADayIn = (dates, now) =>
  dates.length && (dates.length * DAY_MS) / Math.max(DAY_MS, now - Math.min(...dates));

// How many uploads a channel is expected to have had since it was last fetched. Every wait adds a little, so rounds
// that are cut short still reach a silent channel in time.
function expectedUploads({ lastFetchedAt, uploadsADay = 1 }, now) {
  if (!lastFetchedAt) return Number.MAX_VALUE;
  return (uploadsADay + 0.01) * (Math.abs(now - lastFetchedAt) + FEED_CACHED_MS);
}

// Which channels a round asks, the likeliest to have something new first. `kind` is 'all', 'automatic', or 'catchUp'
// for those that are stale or failed.
export function channelsToAsk(channels, kind, now) {
  const isDue = (channel, span) => channel.cause || hasElapsed(channel.lastFetchedAt, span, now);
  const isAsked = {
    all: () => true,
    automatic: (channel, place) => place < ALWAYS_ASKED || isDue(channel, FEED_CACHED_MS),
    catchUp: (channel) => !channel.isGone && isDue(channel, REFRESH_EVERY_MS),
  }[kind];
  return sortBy(channels, (channel) => -expectedUploads(channel, now))
    .filter(isAsked)
    .map(({ id }) => id);
}

// Why a channel may have uploads that the app does not hold, or null. `status` is its fetch state or 'needsPremium'.
export function doubtAbout({ channel, status, subscription }, now) {
  if (status === 'gone') return null;
  if (status === 'needsPremium') return status;
  if (channel.cause) return channel.cause;
  if (channel.knownFrom === undefined || hasElapsed(channel.lastFetchedAt, UNCHECKED_AFTER_MS, now))
    return 'unchecked';
  return gapStartOf(channel, newSince(subscription)) === null ? null : 'gap';
}
