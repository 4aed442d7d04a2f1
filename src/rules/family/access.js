import { isShort } from '../feed/videos';

// Whether whoever holds the device must be treated as a child. `wasKid` is this device's own note, so nothing that
// happens to the profile elsewhere makes a child an adult.
export const isChild = ({ profile, wasKid }) => !profile || wasKid || profile.isKid;

// Why the active profile may watch nothing just now, or null.
export function blockReasonOf({ profile, wasKid, wasAdult, needsPremium, isTimeUp }) {
  if (!profile) return wasAdult ? 'noProfile' : 'askGrownUp';
  if (wasKid && !profile.isKid) return 'askGrownUp';
  if (needsPremium) return profile.isKid ? 'askGrownUp' : 'needsPremium';
  return isTimeUp ? 'timeUp' : null;
}

export const isApproved = (subscription, isKid) =>
  Boolean(subscription) && (!isKid || subscription.addedByParent);

export const isHiddenKind = (video, { hideShorts, hideMembersOnly }) =>
  (hideShorts && isShort(video)) || (hideMembersOnly && video.isMembersOnly);

// A channel's own choice, if it has one, comes before the profile's.
export const hidesStreams = (subscription, preferences) =>
  subscription.hideStreams ?? preferences.hideStreams;

// Muted words and streams, unless an adult has saved the video.
const isNoise = (video, subscription, viewer) =>
  ((video.isStream && hidesStreams(subscription, viewer)) || Boolean(viewer.isMuted?.(video))) &&
  (viewer.isKid || !viewer.isSaved(video));

// The one answer to "may this profile see this video?", for every view, search, Next and the Player. An adult may
// ask to see what muted words and the stream filter hide: `withNoise`.
export function maySee(video, viewer, withNoise = false) {
  const subscription = viewer.subscriptions.get(video.channelId);
  if (viewer.isBlocked || !isApproved(subscription, viewer.isKid) || isHiddenKind(video, viewer))
    return false;
  if (viewer.isKid && viewer.blocked.has(video.id)) return false;
  return (withNoise && !viewer.isKid) || !isNoise(video, subscription, viewer);
}
