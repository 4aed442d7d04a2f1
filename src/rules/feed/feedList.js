import { joinLists } from '../../utils/joinLists';
import { compareText, fold, searchWordsOf } from '../../utils/text';

export const NO_FOLDER = 'none';
// What the app calls it, folded. No folder may have that name.
export const NO_FOLDER_NAME = 'no folder';
// The views that list a kind of record, in the order that those were made.
export const NOTED_VIEWS = { later: 'later', history: 'opened' };

export const byName = (items) =>
  items
    .map((item) => [fold(item.name), item])
    .sort(([a, first], [b, second]) => compareText(a, b) || compareText(first.id, second.id))
    .map(([, item]) => item);

export function channelsMatching(channels, query) {
  const words = searchWordsOf(query);
  return words.length
    ? channels.filter(({ name, title }) => words.every((word) => fold(`${name}\n${title}`).includes(word)))
    : channels;
}

const reversals = new WeakMap();
export const reversed = (list) =>
  reversals.get(list) ?? reversals.set(list, list.slice().reverse()).get(list);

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

// `videos` are in the order shown, so in Watch Later "older" means saved earlier.
export function thisAndOlder(videos, video, isReversed) {
  const place = videos.findIndex(({ id }) => id === video.id);
  if (place < 0) return [];
  return isReversed ? videos.slice(0, place + 1) : videos.slice(place);
}

// Why a list is empty. "All caught up" is said only when no channel is in doubt, and there was something to watch.
export function emptyReason({
  view,
  isSearching,
  isOneFolder,
  hasChannels,
  isLoading,
  isFetching,
  isInDoubt,
  isQuiet,
}) {
  if (!hasChannels) return 'noChannels';
  if (isLoading) return 'loading';
  if (isSearching) return 'noMatch';
  if (isOneFolder) return 'folder';
  if (view !== 'unwatched' && view !== 'all') return view;
  if (isFetching) return 'loading';
  if (isInDoubt) return 'inDoubt';
  if (view === 'all') return 'noVideos';
  return isQuiet ? 'quiet' : 'caughtUp';
}
