import {
  BACK_OFF_MS,
  FAILING_AFTER,
  FORBIDDEN_RUN,
  OUTAGE_MIN_CHANNELS,
  PAGE_CHECK_EVERY_MS,
  PAGE_CHECKS_A_ROUND,
} from '../config/limits';

export const fetchStateOf = (channel) =>
  channel.isGone ? 'gone' : channel.failCount >= FAILING_AFTER ? 'failing' : 'ok';

// A stamp from the future means that the clock was set back, and must not postpone anything.
export const hasElapsed = (since, span, now) => !since || now - since >= span || now < since;

// `statuses` are the round's answers so far, in the order that they came.
export const isRateLimited = (statuses) =>
  statuses[statuses.length - 1] === 429 ||
  (statuses.length >= FORBIDDEN_RUN && statuses.slice(-FORBIDDEN_RUN).every((status) => status === 403));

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

// `statuses` are those of channels that are not gone.
export const isOutage = (statuses) =>
  statuses.length >= OUTAGE_MIN_CHANNELS &&
  statuses.filter((status) => status === 404 || status >= 500).length * 2 >= statuses.length;
