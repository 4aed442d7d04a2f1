import { newestFirst } from '../../rules/feed/videos';

const NONE = [];

// Videos by id. Two channels can list one video, so an id can have several copies. That is rare, and so that a
// large library needs no array for each video, those ids are kept apart.
export function createVideoIndex(videos) {
  const singles = new Map();
  const repeats = new Map();
  let repeatsRevision = 0;

  const copiesOf = (id) => repeats.get(id) ?? (singles.has(id) ? [singles.get(id)] : NONE);

  function set(id, copies) {
    if (repeats.delete(id) || copies.length > 1) repeatsRevision++;
    singles.delete(id);
    if (copies.length > 1) repeats.set(id, copies.sort(newestFirst));
    else if (copies.length) singles.set(id, copies[0]);
  }

  // Gives whether it was added. A channel has one copy at most.
  function add(video) {
    const copies = copiesOf(video.id);
    if (!copies.length) singles.set(video.id, video);
    else if (copies.some(({ channelId }) => channelId === video.channelId)) return false;
    else set(video.id, [...copies, video]);
    return true;
  }
  videos.forEach(add);

  return {
    copiesOf,
    add,
    remove: (video) =>
      set(
        video.id,
        copiesOf(video.id).filter((copy) => copy !== video),
      ),
    // The copies of each video that has several.
    repeated: () => [...repeats.values()],
    // Grows whenever the answers of `isFirstCopy` may have changed.
    repeatsRevision: () => repeatsRevision,
    isFirstCopy: (video, isShown) =>
      !repeats.size || !repeats.has(video.id) || repeats.get(video.id).find(isShown) === video,
  };
}
