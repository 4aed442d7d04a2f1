import { isApproved } from '../../rules/family/access';
import { freeChannelIds } from '../../rules/family/plan';
import { firstAdultOf } from '../../rules/family/profiles';
import { byName, NO_FOLDER } from '../../rules/feed/feedList';
import { surplusOf } from '../../rules/feed/keeping';
import { fetchStateOf } from '../../rules/feed/refresh';
import { isNewTo } from '../../rules/feed/unwatched';
import { memoEach, memoLast } from '../../utils/memo';

// Questions about who follows what. Everything here is derived, and remembered until its inputs change.
export function createLibrary({ records, profiles, premium, channelInfo, videos }) {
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

  const foldersAt = memoEach((profileId) =>
    [...records.table('folder', profileId)]
      .map(([id, { name, order }]) => ({ id, name, order }))
      .sort((a, b) => a.order - b.order),
  );
  const foldersOf = (profileId) => foldersAt(profileId, records.revision('folder'));

  const channelsAt = memoEach((profileId, isKid) =>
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

  // Each profile that follows a channel, with its preferences and marks.
  const followersOf = (channelId) =>
    profiles
      .all()
      .filter(({ id }) => subscriptionsOf(id).has(channelId))
      .map(({ id }) => ({
        ...profiles.preferencesFor(id),
        subscription: subscriptionsOf(id).get(channelId),
        watched: records.table('watched', id),
        later: records.table('later', id),
        opened: records.table('opened', id),
      }));

  // While any record is unreadable, nobody can say what is unwanted.
  function purge() {
    const ids = followed();
    if (records.isReadable() && videos.store.getState().isLoaded) videos.keepOnly((id) => ids.has(id));
  }
  records.store.subscribe((state, before) => state.subscription !== before.subscription && purge());

  return {
    subscriptionsOf,
    followed,
    refreshable,
    nameOf,
    foldersOf,
    channelsOf,
    followersOf,
    isNew: (profileId, video) =>
      subscriptionsOf(profileId).has(video.channelId) &&
      isNewTo(video, subscriptionsOf(profileId).get(video.channelId)),
    start: purge,
    // A fetch that ends after the last unfollow leaves nothing behind.
    noteAbout: (id, changes) => followed().has(id) && channelInfo.update(id, changes),
    follows: (profileId, id) =>
      isApproved(subscriptionsOf(profileId).get(id), profiles.get(profileId)?.isKid),
    statusOf: (id) => (refreshable().has(id) ? fetchStateOf(channelInfo.get(id)) : 'needsPremium'),
    ingest: (channelId, entries, isArrival) =>
      videos.ingest(channelId, entries, {
        isArrival,
        isWanted: () => followed().has(channelId),
        surplusIn: (all) => (records.isReadable() ? surplusOf(all, followersOf(channelId)) : []),
      }),
  };
}
