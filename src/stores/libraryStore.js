import { isApproved, maySee } from '../rules/access';
import { byName, NO_FOLDER } from '../rules/feedList';
import { freeChannelIds } from '../rules/plan';
import { firstAdultOf } from '../rules/profiles';
import { fetchStateOf } from '../rules/refresh';
import { isNewTo, isWatched } from '../rules/unwatched';
import { surplusOf } from '../rules/videos';
import { memoLast } from '../utils/memo';

const oneForEachProfile = (compute) => {
  const memos = new Map();
  return (profileId, ...rest) =>
    (memos.get(profileId) ?? memos.set(profileId, memoLast(compute)).get(profileId))(profileId, ...rest);
};

// Questions about who follows what. Everything here is derived, and remembered until its inputs change.
export function createLibraryStore({ records, profiles, premium, channelInfo, videos }) {
  const subscriptionsOf = (profileId) => records.table('subscription', profileId);
  const revision = () => records.revision('subscription');

  const followedAt = memoLast(
    (all) => new Set(all.flatMap((profile) => [...subscriptionsOf(profile.id).keys()])),
  );
  const followed = () => followedAt(profiles.all(), revision());

  const freeAt = memoLast((all) => new Set(freeChannelIds(subscriptionsOf(firstAdultOf(all)?.id))));
  const refreshable = () => (premium.isActive() ? followed() : freeAt(profiles.all(), revision()));

  const titleOf = (profileId, id) =>
    channelInfo.get(id).title || subscriptionsOf(profileId).get(id)?.title || id;
  const nameOf = (profileId, id) => subscriptionsOf(profileId).get(id)?.customTitle || titleOf(profileId, id);

  const foldersAt = oneForEachProfile((profileId) =>
    [...records.table('folder', profileId)]
      .map(([id, { name, order }]) => ({ id, name, order }))
      .sort((a, b) => a.order - b.order),
  );
  const foldersOf = (profileId) => foldersAt(profileId, records.revision('folder'));

  const channelsAt = oneForEachProfile((profileId, isKid) =>
    byName(
      [...subscriptionsOf(profileId)]
        .filter(([, subscription]) => isApproved(subscription, isKid))
        .map(([id, { folderId, customTitle }]) => ({
          id,
          name: nameOf(profileId, id),
          title: titleOf(profileId, id),
          customTitle,
          folderId: records.table('folder', profileId).has(folderId) ? folderId : NO_FOLDER,
        })),
    ),
  );
  const channelsOf = (profileId) =>
    channelsAt(
      profileId,
      profiles.get(profileId)?.isKid,
      revision(),
      records.revision('folder'),
      channelInfo.store.getState().names,
    );

  const viewerAt = memoLast((profileId, standing, hideShorts, hideMembersOnly) => ({
    profileId,
    standing,
    hideShorts,
    hideMembersOnly,
    subscriptions: subscriptionsOf(profileId),
  }));
  function viewer() {
    const { hideShorts, hideMembersOnly } = profiles.preferences();
    return viewerAt(profiles.activeId(), profiles.standing(), hideShorts, hideMembersOnly, revision());
  }

  const isNeeded = (video) =>
    profiles.all().some(({ id }) => {
      const subscription = subscriptionsOf(id).get(video.channelId);
      const isUnwatched =
        subscription &&
        isNewTo(video, subscription) &&
        !isWatched(records.table('watched', id).get(video.id));
      return (
        isUnwatched || records.table('later', id).has(video.id) || records.table('opened', id).has(video.id)
      );
    });

  // While any record is unreadable, nobody can say what is unwanted.
  function purge() {
    const ids = followed();
    if (records.isComplete() && videos.store.getState().isLoaded) videos.keepOnly((id) => ids.has(id));
  }
  records.store.subscribe((state, before) => state.subscription !== before.subscription && purge());

  return {
    subscriptionsOf,
    followed,
    refreshable,
    nameOf,
    foldersOf,
    channelsOf,
    viewer,
    purge,
    maySee: (video) => maySee(video, viewer()),
    follows: (profileId, id) =>
      isApproved(subscriptionsOf(profileId).get(id), profiles.get(profileId)?.isKid),
    statusOf: (id) => (refreshable().has(id) ? fetchStateOf(channelInfo.get(id)) : 'needsPremium'),
    ingest: (channelId, entries, isArrival) =>
      videos.ingest(channelId, entries, {
        isArrival,
        isWanted: () => followed().has(channelId),
        surplusIn: (all) => (records.isComplete() ? surplusOf(all, isNeeded) : []),
      }),
  };
}
