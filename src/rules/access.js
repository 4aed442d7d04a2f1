import { isShort } from './videos';

// Who is holding the device: 'adult', 'kid', 'locked' (an adult whose profile needs Premium) or 'askGrownUp'.
// `wasKid` is this device's own note, so nothing that happens to the profile elsewhere makes a child an adult.
export function standingOf({ profile, wasKid, needsPremium }) {
  if (!profile || (wasKid && !profile.isKid)) return 'askGrownUp';
  if (profile.isKid) return needsPremium ? 'askGrownUp' : 'kid';
  return needsPremium ? 'locked' : 'adult';
}

export const mayWatch = (standing) => standing === 'adult' || standing === 'kid';

export const isApproved = (subscription, isKid) =>
  Boolean(subscription) && (!isKid || subscription.addedByParent);

// The one answer to "may this profile see this video?", for every view, search, Next and the Player.
export const maySee = (video, { standing, subscriptions, hideShorts, hideMembersOnly }) =>
  mayWatch(standing) &&
  isApproved(subscriptions.get(video.channelId), standing === 'kid') &&
  !(hideShorts && isShort(video)) &&
  !(hideMembersOnly && video.isMembersOnly);
