import { PATCH_MAX } from '../../config/limits';
import { newestFirst } from '../../rules/feed/videos';
import { joinLists } from '../../utils/joinLists';

// Lists of videos, newest first, that are patched instead of rebuilt. `steps` holds, for each list, the list that it
// was made from and the videos that differ, so a filter or a grouping of it need look at only those videos.
const steps = new WeakMap();
const NONE = [];

function placeOf(list, video) {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (newestFirst(list[middle], video) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const isSamePlace = (a, b) => a !== undefined && newestFirst(a, b) === 0;

export function versionIn(list, video) {
  const found = list[placeOf(list, video)];
  return isSamePlace(found, video) ? found : undefined;
}

// `versionOf` gives what now belongs in a touched video's place, if anything does.
export function patch(list, touched, versionOf) {
  const pieces = [];
  const changed = [];
  let from = 0;
  for (const video of [...touched].sort(newestFirst)) {
    if (isSamePlace(changed[changed.length - 1], video)) continue;
    const place = placeOf(list, video);
    const before = isSamePlace(list[place], video) ? list[place] : undefined;
    const after = versionOf(video);
    if (before === after) continue;
    pieces.push(list.slice(from, place), after ? [after] : NONE);
    from = before ? place + 1 : place;
    changed.push(video);
  }
  if (!changed.length) return list;
  const next = joinLists([...pieces, list.slice(from)]);
  // Only the last step is kept, or every list would hold all those before it.
  steps.delete(list);
  steps.set(next, { from: list, changed });
  return next;
}

function changesBetween(before, after) {
  if (before === after) return NONE;
  const step = steps.get(after);
  return step?.from === before ? step.changed : null;
}

// Gives a function of a list and a rule that remembers its result. `alsoTouched` are the videos for which the same
// rule may now answer otherwise, or null if any may. A list that was not made by `patch` may be in any order.
function live(build, update) {
  let last;
  return (source, rule, alsoTouched = NONE) => {
    const changed = last?.rule === rule && alsoTouched && changesBetween(last.source, source);
    const count = changed ? changed.length + alsoTouched.length : Infinity;
    if (count > PATCH_MAX) last = { source, rule, result: build(source, rule) };
    else if (count)
      last = { source, rule, result: update(last.result, [...changed, ...alsoTouched], source, rule) };
    return last.result;
  };
}

// The rule says whether a video is kept.
export const liveFilter = () =>
  live(
    (source, keeps) => source.filter(keeps),
    (list, touched, source, keeps) =>
      patch(list, touched, (video) => {
        const version = versionIn(source, video);
        return version && keeps(version) ? version : undefined;
      }),
  );

function groupBy(videos, groupIdOf) {
  const groups = new Map();
  for (const video of videos) {
    const id = groupIdOf(video);
    const group = groups.get(id);
    if (group) group.push(video);
    else groups.set(id, [video]);
  }
  return groups;
}

// The rule gives a video's group, which must follow from its channel. The result maps each group to its videos.
export const liveGroups = () =>
  live(groupBy, (before, touched, source, groupIdOf) => {
    const groups = new Map(before);
    for (const [id, videos] of groupBy(touched, groupIdOf)) {
      groups.set(
        id,
        patch(groups.get(id) ?? NONE, videos, (video) => versionIn(source, video)),
      );
    }
    return groups;
  });
