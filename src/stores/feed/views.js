import countBy from 'lodash/countBy';
import { HISTORY_CAP } from '../../config/limits';
import { maySee } from '../../rules/family/access';
import { isNewTo, isWatched } from '../../rules/feed/unwatched';
import { videoFromNote } from '../../rules/feed/videos';
import { memoLast } from '../../utils/memo';
import { compareText } from '../../utils/text';
import { liveFilter, liveGroups, versionIn } from '../videos/liveList';

const NONE = [];

const isRecent = (video, viewer) =>
  maySee(video, viewer) && isNewTo(video, viewer.subscriptions.get(video.channelId));

// The active profile's views, newest first. Never stored: videos, subscriptions and marks are the truth.
export function createViews({ records, profiles, access, videos }) {
  const sorted = () => videos.store.getState().sorted;
  const index = () => videos.store.getState().index;

  // Gives a function that lists the videos whose record of this kind has changed since it was last called, or null
  // if any may have.
  function changesOf(kind) {
    let revision;
    return () => {
      const ids = records.changedSince(kind, revision);
      revision = records.revision(kind);
      return ids && ids.flatMap(index().copiesOf);
    };
  }

  // The stored videos that pass a test of the viewer. One that two channels list is shown once, as the first copy
  // that passes. So a test that depends on the channel belongs here, and not in a filter of another view.
  function viewOf(isShownTo, source = sorted) {
    const [shownIn, savedChanges] = [liveFilter(), changesOf('later')];
    const ruleAt = memoLast((viewer, channelId, { isFirstCopy }) => {
      const isShown = (video) => isShownTo(video, viewer, channelId);
      return (video) => isShown(video) && isFirstCopy(video, isShown);
    });
    return (channelId) => {
      const viewer = access.viewer();
      const rule = ruleAt(viewer, channelId, index(), index().repeatsRevision());
      return shownIn(source(), rule, viewer.hidesNoise ? savedChanges() : NONE);
    };
  }
  const all = viewOf((video, viewer) => maySee(video, viewer));
  const noise = viewOf((video, viewer) => !maySee(video, viewer) && maySee(video, viewer, true));
  const ofChannel = viewOf((video, viewer, id) => video.channelId === id && maySee(video, viewer));

  // Gives a function that narrows a list to the videos whose record of this kind passes a test.
  function narrowedBy(kind, keeps) {
    const [keptIn, changes] = [liveFilter(), changesOf(kind)];
    const ruleAt = memoLast((table) => (video) => keeps(table.get(video.id)));
    return (list) => keptIn(list, ruleAt(records.table(kind, profiles.activeId())), changes());
  }
  const unmarkedIn = narrowedBy('watched', (mark) => !isWatched(mark));
  // Marks come first, so that a follow or a new filter walks the backlog and not all that was ever watched.
  const backlog = viewOf(isRecent, () => unmarkedIn(sorted()));
  const unsavedIn = narrowedBy('later', (note) => !note);
  const unwatched = () => (profiles.preferences().hideSaved ? unsavedIn(backlog()) : backlog());
  const hasRecentAt = memoLast((list, viewer) => list.some((video) => isRecent(video, viewer)));

  function notedView(kind, cap) {
    const at = memoLast((viewer) =>
      [...records.table(kind, viewer.profileId)]
        .sort(([aId, a], [bId, b]) => b.at - a.at || compareText(aId, bId))
        .slice(0, cap)
        .map(
          ([id, note]) =>
            index()
              .copiesOf(id)
              .find(({ channelId }) => channelId === note.channelId) ?? videoFromNote(id, note),
        )
        .filter((video) => maySee(video, viewer)),
    );
    return () => at(access.viewer(), records.revision(kind), records.revision('later'), sorted());
  }

  const byChannel = liveGroups();
  const channelOf = (video) => video.channelId;
  // A video that two channels list has one row, and counts for both.
  const otherCopiesAt = memoLast((list, viewer) => {
    const isListed = (video) => versionIn(list, video);
    const copies = index()
      .repeated()
      .filter((each) => each.some(isListed))
      .flat();
    return countBy(
      copies.filter((copy) => !isListed(copy) && isRecent(copy, viewer)),
      channelOf,
    );
  });
  const unwatchedCountOf = (channelId) =>
    (byChannel(unwatched(), channelOf).get(channelId) ?? NONE).length +
    (otherCopiesAt(unwatched(), access.viewer())[channelId] ?? 0);

  return {
    all,
    ofChannel,
    // Whether anything has come since a week before its channel was followed, watched or not.
    hasRecent: () => hasRecentAt(sorted(), access.viewer()),
    unwatched,
    later: notedView('later', Infinity),
    history: notedView('opened', HISTORY_CAP),
    // What muted words and the stream filter hide from an adult.
    hidden: () => (access.viewer().hidesNoise ? noise() : NONE),
    unwatchedCountOf,
  };
}
