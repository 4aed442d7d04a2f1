import { OTHER_VIDEOS_KEPT } from '../../config/limits';
import { isHiddenKind } from '../family/access';
import { isNewTo, isWatched } from './unwatched';
import { newestFirst } from './videos';

// Only the filters for Shorts and members-only videos count here. A lapse of Premium, a time limit, a block or a
// muted word can end at any moment, and the videos must then be there.
const showsTo = (video, follower) =>
  follower.later.has(video.id) ||
  follower.opened.has(video.id) ||
  (isNewTo(video, follower.subscription) &&
    !isWatched(follower.watched.get(video.id)) &&
    !isHiddenKind(video, follower));

// The videos of one channel that need not be kept. It keeps whatever shows in the Unwatched, Watch Later or History
// of anyone who follows it, and its newest 200 others. Hidden ones never push ordinary ones out of those 200.
export function surplusOf(videos, followers) {
  if (videos.length <= OTHER_VIDEOS_KEPT) return [];
  const others = videos
    .filter((video) => !followers.some((follower) => showsTo(video, follower)))
    .sort(newestFirst);
  const ordinary = others.filter((video) => !followers.every((follower) => isHiddenKind(video, follower)));
  const kept = new Set(ordinary.slice(0, OTHER_VIDEOS_KEPT));
  return others.slice(OTHER_VIDEOS_KEPT).filter((video) => !kept.has(video));
}
