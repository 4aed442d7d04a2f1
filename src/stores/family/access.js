import { blockReasonOf, hidesStreams, maySee } from '../../rules/family/access';
import { needsPremium } from '../../rules/family/plan';
import { mutedTestFor } from '../../rules/feed/mutedWords';
import { memoLast } from '../../utils/memo';

// What a profile may see.
export function createAccess({ records, profiles, premium, screenTime }) {
  const isLocked = (profile) => needsPremium(profile, profiles.all(), premium.isActive());

  function blockReason() {
    const profile = profiles.active();
    return blockReasonOf({
      profile,
      wasKid: profiles.wasKid(),
      wasAdult: Boolean(profiles.activeId()) && !profiles.wasKid(),
      needsPremium: Boolean(profile) && isLocked(profile),
      isTimeUp: screenTime.isUp(),
    });
  }

  // All that `maySee` needs to know. It stays the same object until one of those things changes, and lists are
  // worked out afresh when it does.
  function makeViewer(profileId, isKid, isBlocked, hideShorts, hideMembersOnly, hideStreams) {
    const subscriptions = records.table('subscription', profileId);
    const isMuted = mutedTestFor([...records.table('muted', profileId).values()].map(({ text }) => text));
    return {
      ...{ profileId, isKid, isBlocked, hideShorts, hideMembersOnly, hideStreams, subscriptions, isMuted },
      hidesNoise:
        Boolean(isMuted) || [...subscriptions.values()].some((each) => hidesStreams(each, { hideStreams })),
      blocked: records.table('blocked', profileId),
      isSaved: (video) => records.table('later', profileId).has(video.id),
    };
  }
  const [activeAt, childAt] = [memoLast(makeViewer), memoLast(makeViewer)];
  function viewerOf(viewerAt, profileId, isKid, isBlocked) {
    const { hideShorts, hideMembersOnly, hideStreams } = profiles.preferencesFor(profileId);
    const revisions = ['subscription', 'blocked', 'muted'].map((kind) => records.revision(kind));
    return viewerAt(profileId, isKid, isBlocked, hideShorts, hideMembersOnly, hideStreams, ...revisions);
  }
  const viewer = () => viewerOf(activeAt, profiles.activeId(), profiles.isChild(), Boolean(blockReason()));

  return {
    isLocked,
    blockReason,
    viewer,
    usesPictures: () => Boolean(profiles.active()?.isKid) && profiles.preferences().style === 'pictures',
    mayPlay: (video) => maySee(video, viewer(), true),
    // For a parent who looks through what a child could watch.
    childViewer: (profileId) => viewerOf(childAt, profileId, true, false),
  };
}
