import { HISTORY_CAP } from '../../config/limits';
import { maySee } from '../../rules/family/access';
import { isNewTo, isWatched } from '../../rules/feed/unwatched';
import { videoFromNote } from '../../rules/feed/videos';
import { memoLast } from '../../utils/memo';
import { compareText } from '../../utils/text';
import { liveFilter, liveGroups } from '../videos/liveList';

const NONE = [];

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

  // The stored videos that pass a test of the viewer. One that two channels list is shown once.
  function viewOf(isShownTo) {
    const [shownIn, savedChanges] = [liveFilter(), changesOf('later')];
    const ruleAt = memoLast((viewer, { isFirstCopy }) => {
      const isShown = (video) => isShownTo(video, viewer);
      return (video) => isShown(video) && isFirstCopy(video, isShown);
    });
    return () => {
      const viewer = access.viewer();
      const rule = ruleAt(viewer, index(), index().repeatsRevision());
      return shownIn(sorted(), rule, viewer.hidesNoise ? savedChanges() : NONE);
    };
  }
  const all = viewOf((video, viewer) => maySee(video, viewer));
  const noise = viewOf((video, viewer) => !maySee(video, viewer) && maySee(video, viewer, true));

  const recentIn = liveFilter();
  const recentRule = memoLast(
    ({ subscriptions }) =>
      (video) =>
        isNewTo(video, subscriptions.get(video.channelId)),
  );
  const recent = () => recentIn(all(), recentRule(access.viewer()));

  // Gives a function that narrows a list to the videos whose record of this kind passes a test.
  function narrowedBy(kind, keeps) {
    const [keptIn, changes] = [liveFilter(), changesOf(kind)];
    const ruleAt = memoLast((table) => (video) => keeps(table.get(video.id)));
    return (list) => keptIn(list, ruleAt(records.table(kind, profiles.activeId())), changes());
  }
  const unwatchedIn = narrowedBy('watched', (mark) => !isWatched(mark));
  const unsavedIn = narrowedBy('later', (note) => !note);
  const unwatched = () =>
    profiles.preferences().hideSaved ? unsavedIn(unwatchedIn(recent())) : unwatchedIn(recent());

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

  return {
    all,
    recent,
    unwatched,
    later: notedView('later', Infinity),
    history: notedView('opened', HISTORY_CAP),
    // What muted words and the stream filter hide from an adult.
    hidden: () => (access.viewer().hidesNoise ? noise() : NONE),
    unwatchedOf: (channelId) => byChannel(unwatched(), channelOf).get(channelId) ?? NONE,
  };
}
