import { HISTORY_CAP } from '../config/limits';
import { maySee } from '../rules/access';
import { liveFilter } from '../rules/liveList';
import { isNewTo, isWatched } from '../rules/unwatched';
import { makeVideo } from '../rules/videos';
import { memoLast } from '../utils/memo';
import { compareText } from '../utils/text';

// The active profile's four views, newest first. Never stored: videos, subscriptions and marks are the truth.
export function createViewStore({ records, library, videos }) {
  const sorted = () => videos.store.getState().sorted;
  const index = () => videos.store.getState().index;
  const [allIn, recentIn, unwatchedIn] = [liveFilter(), liveFilter(), liveFilter()];

  // A video that two channels list is shown once.
  const allRule = memoLast((viewer, { isFirstCopy }) => {
    const isShown = (video) => maySee(video, viewer);
    return (video) => isShown(video) && isFirstCopy(video, isShown);
  });
  const all = () => allIn(sorted(), allRule(library.viewer(), index(), index().repeatsRevision()));

  const recentRule = memoLast(
    ({ subscriptions }) =>
      (video) =>
        isNewTo(video, subscriptions.get(video.channelId)),
  );
  const recent = () => recentIn(all(), recentRule(library.viewer()));

  const unwatchedRule = memoLast((marks) => (video) => !isWatched(marks.get(video.id)));
  let marksRevision;
  function unwatched() {
    const marked = records.changedSince('watched', marksRevision);
    marksRevision = records.revision('watched');
    const rule = unwatchedRule(records.table('watched', library.viewer().profileId));
    return unwatchedIn(recent(), rule, marked && marked.flatMap(index().copiesOf));
  }

  function notedView(kind, cap) {
    const at = memoLast((viewer) =>
      [...records.table(kind, viewer.profileId)]
        .sort(([aId, a], [bId, b]) => b.at - a.at || compareText(aId, bId))
        .slice(0, cap)
        .map(
          ([id, note]) =>
            videos.find(note.channelId, id) ?? makeVideo({ ...note, id, thumbnailUrl: '', durationSec: 0 }),
        )
        .filter((video) => maySee(video, viewer)),
    );
    return () => at(library.viewer(), records.revision(kind), sorted());
  }

  return {
    all,
    recent,
    unwatched,
    later: notedView('later', Infinity),
    history: notedView('opened', HISTORY_CAP),
  };
}
