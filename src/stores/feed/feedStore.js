import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';
import uniq from 'lodash/uniq';
import xor from 'lodash/xor';
import { SEARCH_LONG_LIST } from '../../config/limits';
import {
  emptyReason,
  groupingBy,
  NO_FOLDER,
  NOTED_VIEWS,
  reversed,
  withHeaders,
} from '../../rules/feed/feedList';
import { memoLast } from '../../utils/memo';
import { liveFilter, liveGroups, versionIn } from '../videos/liveList';

const NO_IDS = new Set();
const NONE = [];

// The Feed screen's list: a view or one channel, narrowed to a folder, searched, sorted and grouped. Uploads that
// arrive while it is scrolled are `held` back, so that nothing moves under a finger. `jump` asks the list to scroll
// to an id, or to the top. While a channel is open, `before` says what to go back to.
export function createFeedStore({
  makeStore,
  appStatus,
  records,
  profiles,
  access,
  family,
  library,
  views,
  videos,
  search,
  refresh,
  doubts,
}) {
  const store = makeStore({
    view: 'unwatched',
    folderId: null,
    channelId: null,
    before: null,
    held: NO_IDS,
    jump: null,
    collapsedInSearch: NONE,
  });
  // The first row on screen, or null at the top.
  let scrolledToId = null;

  const view = () => store.getState().view;
  const channels = () => library.channelsOf(profiles.activeId());
  // History is always last opened first, and a channel or a child's pictures newest first.
  const isArrangeable = () => view() !== 'history' && view() !== 'channel' && !access.usesPictures();
  const isReversed = () => isArrangeable() && profiles.preferences().sort === 'oldest';
  const isGrouped = () => isArrangeable() && profiles.preferences().grouping !== 'none';

  const folders = () => library.foldersOf(profiles.activeId());
  const folderGroupingAt = memoLast((...args) => groupingBy('folder', ...args));
  const foldersIn = liveGroups();
  const byFolder = () => foldersIn(views[view()](), folderGroupingAt(channels(), folders()).groupIdOf);
  // Only folders with a channel in them, so none for a child that an adult left behind.
  const chipsAt = memoLast((all, named) => {
    const used = new Set(all.map((channel) => channel.folderId));
    const chips = named.filter(({ id }) => used.has(id));
    return chips.length && used.has(NO_FOLDER) ? [...chips, { id: NO_FOLDER, name: '' }] : chips;
  });
  const chips = () => (view() === 'channel' ? NONE : chipsAt(channels(), folders()));
  const folderId = () => chips().find(({ id }) => id === store.getState().folderId)?.id ?? null;

  function unsearched() {
    if (view() === 'channel') return views.ofChannel(store.getState().channelId);
    return folderId() ? (byFolder().get(folderId()) ?? NONE) : views[view()]();
  }
  const [searchView, searchAll] = [search.filter(), search.filter()];
  const found = () => searchView(unsearched());
  const countBeyond = memoLast((inAll, inView) => differenceBy(inAll, inView, 'id').length);

  const unheldRule = memoLast((held) => (video) => !held.has(video.id));
  const unheldIn = liveFilter();
  function unheld() {
    const { held } = store.getState();
    return held.size ? unheldIn(found(), unheldRule(held)) : found();
  }

  const shown = () => (isReversed() ? reversed(unheld()) : unheld());

  // A search opens every group, and leaves the person's own choice as it was.
  const collapsed = () =>
    search.isOn() ? store.getState().collapsedInSearch : profiles.preferences().collapsedGroups;
  function setCollapsed(keys) {
    if (search.isOn()) store.setState({ collapsedInSearch: keys });
    else family.setPreference(profiles.activeId(), 'collapsedGroups', keys);
  }

  const groupingAt = memoLast(groupingBy);
  const grouping = () => groupingAt(profiles.preferences().grouping, channels(), folders());
  const groupsIn = liveGroups();
  const withHeadersAt = memoLast(withHeaders);
  function items() {
    if (!isGrouped()) return shown();
    const { groups, groupIdOf } = grouping();
    return withHeadersAt(groupsIn(unheld(), groupIdOf), groups, collapsed(), isReversed());
  }

  const toTop = (changes) => store.setState({ held: NO_IDS, jump: {}, ...changes });
  const NO_CHANNEL = { channelId: null, before: null };
  const openDefaultView = () =>
    toTop({ view: profiles.preferences().defaultView, folderId: null, ...NO_CHANNEL });

  function closeChannel() {
    const { before } = store.getState();
    if (!before) return;
    if (before.query) search.setQuery(before.query);
    toTop({ view: before.view, jump: { id: before.scrolledToId }, ...NO_CHANNEL });
  }
  records.store.subscribe(
    () =>
      view() === 'channel' &&
      !library.follows(profiles.activeId(), store.getState().channelId) &&
      closeChannel(),
  );

  videos.store.subscribe(({ arrived }, before) => {
    if (arrived === before.arrived || !arrived.length) return;
    if (scrolledToId && !NOTED_VIEWS[view()]) {
      store.setState(({ held }) => ({ held: new Set([...held, ...arrived]) }));
    }
  });
  search.store.subscribe(
    ({ phrase }, before) => phrase !== before.phrase && toTop({ collapsedInSearch: NONE }),
  );
  profiles.onSwitch(openDefaultView);

  function whyEmpty() {
    const { isRunning, hasRun, arriving } = refresh.store.getState();
    return emptyReason({
      view: view(),
      isSearching: search.isOn(),
      isOneFolder: Boolean(folderId()),
      hasChannels: channels().length > 0,
      isLoading: !appStatus.get().isLoaded || search.store.getState().isScanning,
      isFetching: isRunning || !hasRun || arriving.length > 0,
      isInDoubt: doubts.list().length > 0 || doubts.lost().length > 0,
      isQuiet: !views.hasRecent(),
    });
  }

  return {
    store,
    view,
    shown,
    items,
    isArrangeable,
    isGrouped,
    isReversed,
    afterLoad: openDefaultView,
    emptyReason: () => (items().length ? null : whyEmpty()),
    heldCount: () => found().length - unheld().length,
    matchCount: () => found().length,
    matchesOnlyInAll: () => countBeyond(searchAll(views.all()), found()),
    // The videos of the group that one is shown in, or all of them, in the order shown.
    groupOf(video) {
      if (!isGrouped()) return shown();
      const { groupIdOf } = grouping();
      return shown().filter((other) => groupIdOf(other) === groupIdOf(video));
    },
    // Gives a function that says where a video's group comes.
    groupRanks() {
      if (!isGrouped()) return () => 0;
      const { groups, groupIdOf } = grouping();
      const ranks = new Map(groups.map(({ id }, index) => [id, index]));
      return (video) => ranks.get(groupIdOf(video)) ?? 0;
    },
    // Only a long list has anything to gain from showing its first screen first, and a grouped one has no "top".
    type(query) {
      const list = unsearched();
      const isLong = !isGrouped() && !NOTED_VIEWS[view()] && list.length > SEARCH_LONG_LIST;
      const isListed = (video) => versionIn(list, video);
      return search.setQuery(query, isLong ? { isListed, isReversed: isReversed() } : {});
    },
    setView: (name) => toTop({ view: name, ...NO_CHANNEL }),
    // Of every folder, since that is what an offer of more in All has counted.
    showAll: () => toTop({ view: 'all', folderId: null, ...NO_CHANNEL }),
    // With nothing in the way of a channel that was just followed.
    showUnwatched() {
      search.close();
      toTop({ view: 'unwatched', folderId: null, ...NO_CHANNEL });
    },
    chips,
    folderId,
    countIn: (id) => (id ? (byFolder().get(id) ?? NONE) : views[view()]()).length,
    setFolder: (id) => toTop({ folderId: id }),
    // `tab` is the one to go back to.
    openChannel(channelId, tab = 'FeedTab') {
      const before = store.getState().before ?? {
        view: view(),
        scrolledToId,
        query: search.store.getState().query,
        tab,
      };
      search.close();
      toTop({ view: 'channel', channelId, before });
    },
    closeChannel,
    scrollToTop: () => toTop(),
    hasOpenGroup: () => items().some((item) => item.isHeader && !item.isCollapsed),
    collapseAll(isCollapsed) {
      const keys = grouping().groups.map(({ key }) => key);
      setCollapsed(isCollapsed ? uniq([...collapsed(), ...keys]) : difference(collapsed(), keys));
      toTop();
    },
    arrange(name, value) {
      family.setPreference(profiles.activeId(), name, value);
      if (name !== 'layout') toTop();
    },
    toggleGroup: (key) => setCollapsed(xor(collapsed(), [key])),
    jumpTo: (id) => store.setState({ jump: { id } }),
    setScrolledTo(id) {
      scrolledToId = id;
      if (!id && store.getState().held.size) store.setState({ held: NO_IDS });
    },
    showHeld() {
      const { held } = store.getState();
      const isHeld = (video) => held.has(video.id);
      store.setState({ held: NO_IDS });
      const first = items().find((item) =>
        item.isHeader ? item.isCollapsed && item.videos.some(isHeld) : isHeld(item),
      );
      store.setState({ jump: { id: first?.id } });
    },
  };
}
