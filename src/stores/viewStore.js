import { HISTORY_CAP } from '../config/limits';
import { maySee } from '../rules/access';
import { withoutRepeats } from '../rules/feedList';
import { isNewTo, isWatched } from '../rules/unwatched';
import { makeVideo } from '../rules/videos';
import { memoLast } from '../utils/memo';
import { compareText } from '../utils/text';

// The active profile's four views, newest first. Never stored: videos, subscriptions and marks are the truth.
export function createViewStore({ records, library, videos }) {
  const sorted = () => videos.store.getState().sorted;

  const allAt = memoLast((list, viewer) => withoutRepeats(list.filter((video) => maySee(video, viewer))));
  const all = () => allAt(sorted(), library.viewer());

  const recentAt = memoLast((list, { subscriptions }) =>
    list.filter((video) => isNewTo(video, subscriptions.get(video.channelId))),
  );
  const recent = () => recentAt(all(), library.viewer());

  const unwatchedAt = memoLast((list, marks) => list.filter((video) => !isWatched(marks.get(video.id))));
  const unwatched = () =>
    unwatchedAt(recent(), records.table('watched', library.viewer().profileId), records.revision('watched'));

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
