import { newestFirst } from './videos';

// Videos by id. Two channels can list one video, so an id can have several copies. That is rare, and so that a
// large library needs no array for each video, those ids are kept apart.
export function createVideoIndex(videos) {
  const singles = new Map();
  const repeats = new Map();
  let repeatsRevision = 0;

  const copiesOf = (id) => repeats.get(id) ?? (singles.has(id) ? [singles.get(id)] : []);

  function set(id, copies) {
    if (repeats.delete(id) || copies.length > 1) repeatsRevision++;
    singles.delete(id);
    if (copies.length > 1) repeats.set(id, copies.sort(newestFirst));
    else if (copies.length) singles.set(id, copies[0]);
  }

  function add(video) {
    if (singles.has(video.id) || repeats.has(video.id)) set(video.id, [...copiesOf(video.id), video]);
    else singles.set(video.id, video);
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
    // Grows whenever the answers of `isFirstCopy` may have changed.
    repeatsRevision: () => repeatsRevision,
    isFirstCopy: (video, isShown) =>
      !repeats.size || !repeats.has(video.id) || repeats.get(video.id).find(isShown) === video,
  };
}
