import { HISTORY_CAP } from '../config/limits';
import { isWatched } from '../rules/unwatched';
import { noteOf } from '../rules/videos';

// A VideoState is a view over four records: watched, position, later and opened.
export function createMarkStore({ services, records, profiles, overlay }) {
  const recordOf = (kind, profileId, video) => records.table(kind, profileId).get(video.id);
  const edit = (kind, profileId, video, fields) => ({ kind, profileId, subject: video.id, fields });

  const stateOf = (video, profileId = profiles.activeId()) => ({
    watched: isWatched(recordOf('watched', profileId, video)),
    positionSec: recordOf('position', profileId, video)?.sec ?? 0,
    watchLater: Boolean(recordOf('later', profileId, video)),
  });

  // Only the values that are given change. "Unwatched" is a written false, so that it too wins a merge.
  function editsFor(profileId, video, { watched, watchedAt = services.clock.now(), positionSec }) {
    const edits = [];
    if (watched !== undefined)
      edits.push(edit('watched', profileId, video, { watched, at: watched ? watchedAt : null }));
    if (positionSec !== undefined)
      edits.push(edit('position', profileId, video, positionSec ? { sec: positionSec } : null));
    return edits;
  }

  return {
    stateOf,
    write: (profileId, video, values) => records.commit(editsFor(profileId, video, values)),

    setWatched(videos, watched) {
      const profileId = profiles.activeId();
      const changing = videos.filter((video) => isWatched(recordOf('watched', profileId, video)) !== watched);
      if (!changing.length) return;
      const before = changing.map((video) => ({
        watched: !watched,
        watchedAt: recordOf('watched', profileId, video)?.at ?? undefined,
        positionSec: watched ? recordOf('position', profileId, video)?.sec : undefined,
      }));
      const watchedAt = services.clock.now();
      const valuesAt = (index) => ({ watched, watchedAt, positionSec: before[index].positionSec && 0 });
      records.commit(changing.flatMap((video, index) => editsFor(profileId, video, valuesAt(index))));
      overlay.toast({
        key: watched ? 'toast.watched' : 'toast.unwatched',
        values: { count: changing.length },
        undo: () =>
          records.commit(changing.flatMap((video, index) => editsFor(profileId, video, before[index]))),
      });
    },

    toggleLater(video) {
      const profileId = profiles.activeId();
      const before = recordOf('later', profileId, video) ?? null;
      records.commit([edit('later', profileId, video, before ? null : noteOf(video, services.clock.now()))]);
      overlay.toast({
        key: before ? 'toast.unsaved' : 'toast.saved',
        undo: () => records.commit([edit('later', profileId, video, before)]),
      });
    },

    // The cap removes only last-opened records, never a mark.
    noteOpened(profileId, video) {
      const others = [...records.table('opened', profileId)]
        .filter(([id]) => id !== video.id)
        .sort(([, a], [, b]) => b.at - a.at);
      const at = Math.max(services.clock.now(), (others[0]?.[1].at ?? 0) + 1);
      records.commit([
        edit('opened', profileId, video, noteOf(video, at)),
        ...others.slice(HISTORY_CAP - 1).map(([id]) => edit('opened', profileId, { id }, null)),
      ]);
    },
  };
}
