import { FIRST_SCREEN_ITEMS, SEARCH_GLANCE_VIDEOS } from '../config/limits';
import { compareText, fold } from '../utils/text';
import { joinLists } from './liveList';

export const NO_FOLDER = 'none';

export const byName = (items) =>
  items
    .map((item) => [fold(item.name), item])
    .sort(([a, first], [b, second]) => compareText(a, b) || compareText(first.id, second.id))
    .map(([, item]) => item);

const reversals = new WeakMap();
export const reversed = (list) =>
  reversals.get(list) ?? reversals.set(list, list.slice().reverse()).get(list);

// A screenful of matches from the end of a list that is shown first, in the list's own order.
export function firstMatches(list, isReversed, isMatch) {
  const top = isReversed ? list.slice(-SEARCH_GLANCE_VIDEOS).reverse() : list.slice(0, SEARCH_GLANCE_VIDEOS);
  let room = FIRST_SCREEN_ITEMS;
  const matches = top.filter((video) => room > 0 && isMatch(video) && room--);
  return isReversed ? matches.reverse() : matches;
}

// `members` maps a group to its videos. `groups` fixes the order, so that marking a video never moves another
// group. Empty groups are left out.
export function withHeaders(members, groups, collapsedGroups, isReversed) {
  const collapsed = new Set(collapsedGroups);
  const pieces = [];
  for (const { id, key, name } of groups) {
    if (!members.get(id)?.length) continue;
    const videos = isReversed ? reversed(members.get(id)) : members.get(id);
    const isCollapsed = collapsed.has(key);
    pieces.push([{ isHeader: true, id: key, name, isCollapsed, videos }]);
    if (!isCollapsed) pieces.push(videos);
  }
  return joinLists(pieces);
}

export function groupingBy(grouping, channels, folders) {
  const keyed = (groups) => groups.map(({ id, name }) => ({ id, name, key: `${grouping}:${id}` }));
  if (grouping === 'channel') return { groups: keyed(channels), groupIdOf: (video) => video.channelId };
  const folderIds = new Map(channels.map((channel) => [channel.id, channel.folderId]));
  return {
    groups: keyed([...folders, { id: NO_FOLDER, name: '' }]),
    groupIdOf: (video) => folderIds.get(video.channelId),
  };
}

export const thisAndOlder = (videos, video) =>
  videos.filter((other) => other.publishedAt <= video.publishedAt);

// The video after `current` in a list as it once stood, passing over headers and what `isPlayable` refuses.
export function nextIn(items, current, isPlayable) {
  const start = items.findIndex((item) => item.id === current.id);
  for (let index = start + 1; start >= 0 && index < items.length; index++) {
    if (!items[index].isHeader && isPlayable(items[index])) return items[index];
  }
  return undefined;
}

// Why a list is empty. "All caught up" is said only when there is something to have caught up with.
export function emptyReason({ view, isSearching, hasChannels, isLoading, hasFailed, hasUnloaded, isQuiet }) {
  if (!hasChannels) return 'noChannels';
  if (isLoading) return 'loading';
  if (isSearching) return 'noMatch';
  if (view === 'later' || view === 'history') return view;
  if (hasFailed || hasUnloaded) return 'couldNotRefresh';
  if (view === 'all') return 'noVideos';
  return isQuiet ? 'quiet' : 'caughtUp';
}
