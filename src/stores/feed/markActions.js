import { HISTORY_CAP } from '../../config/limits';
import { isWatched } from '../../rules/feed/unwatched';
import { noteOf } from '../../rules/feed/videos';
import { REFUSED } from '../family/parentSessionStore';

// A VideoState is a view over four records: watched, position, later and opened.
export function createMarkActions({ services, records, profiles, overlay }) {
  const recordOf = (kind, profileId, video) => records.table(kind, profileId).get(video.id);
  const edit = (kind, profileId, video, fields) => ({ kind, profileId, subject: video.id, fields });

  const stateOf = (video, profileId = profiles.activeId()) => ({
    watched: isWatched(recordOf('watched', profileId, video)),
    positionSec: recordOf('position', profileId, video)?.sec ?? 0,
    watchLater: Boolean(recordOf('later', profileId, video)),
  });

  // Only the values that are given change. "Unwatched" is a written false, so that it too wins a merge.
  function write(profileId, videos, { watched, watchedAt = services.clock.now(), positionSec }) {
    const mark = { watched, at: watched ? watchedAt : null };
    const position = positionSec ? { sec: positionSec } : null;
    const positions = records.table('position', profileId);
    const edits = [];
    for (const video of videos) {
      if (watched !== undefined) edits.push(edit('watched', profileId, video, mark));
      if (position || (positionSec === 0 && positions.has(video.id)))
        edits.push(edit('position', profileId, video, position));
    }
    return records.commit(edits);
  }

  function removeNotes(kind, videos, key) {
    const edits = videos.map((video) => edit(kind, profiles.activeId(), video, null));
    overlay.toast({ key, values: { count: edits.length }, undo: records.commit(edits) });
  }

  // No watched mark changes. A child's History is part of what a parent sees.
  const removeFromHistory = (videos) =>
    profiles.isChild() ? REFUSED : removeNotes('opened', videos, 'toast.forgotten');

  return {
    stateOf,
    write: (profileId, video, values) => write(profileId, [video], values),

    // `spared` is how many saved videos a bulk mark has left alone.
    setWatched(videos, watched, spared = 0) {
      const profileId = profiles.activeId();
      const marked = records.table('watched', profileId);
      const changing = videos.filter((video) => isWatched(marked.get(video.id)) !== watched);
      if (!changing.length) return;
      overlay.toast({
        key: spared ? 'toast.watchedSparing' : watched ? 'toast.watched' : 'toast.unwatched',
        values: { count: changing.length, spared },
        undo: write(profileId, changing, { watched, positionSec: watched ? 0 : undefined }),
      });
    },

    toggleLater(video) {
      const profileId = profiles.activeId();
      const isSaved = Boolean(recordOf('later', profileId, video));
      const note = isSaved ? null : noteOf(video, services.clock.now());
      overlay.toast({
        key: isSaved ? 'toast.unsaved' : 'toast.saved',
        undo: records.commit([edit('later', profileId, video, note)]),
      });
    },

    removeWatchedFromLater: (videos) =>
      removeNotes(
        'later',
        videos.filter((video) => stateOf(video).watched),
        'toast.unsavedMany',
      ),
    removeFromHistory,
    // Entries that a filter hides go too.
    clearHistory: () =>
      removeFromHistory([...records.table('opened', profiles.activeId()).keys()].map((id) => ({ id }))),
    openedAt: (video) => recordOf('opened', profiles.activeId(), video)?.at,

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
