import { createStore } from 'zustand/vanilla';
import { emptyReason, groupingBy, reversed, withHeaders } from '../rules/feedList';
import { liveFilter, liveGroups } from '../rules/liveList';
import { memoLast } from '../utils/memo';

const NO_IDS = new Set();

// The Feed screen's list: a view, searched, sorted and grouped. Uploads that arrive while it is scrolled are
// `held` back, so that nothing moves under a finger. `jump` asks the list to scroll to an id, or to the top.
export function createFeedStore({ profiles, family, library, views, videos, search, refresh, channelInfo }) {
  const store = createStore(() => ({ view: 'unwatched', held: NO_IDS, jump: null }));
  let isScrolled = false;

  const view = () => store.getState().view;
  const channels = () => library.channelsOf(profiles.activeId());
  // History is always last opened first.
  const isArrangeable = () => view() !== 'history';
  const isReversed = () => isArrangeable() && profiles.preferences().sort === 'oldest';
  const isGrouped = () => isArrangeable() && profiles.preferences().grouping !== 'none';

  const [searchView, searchAll] = [search.filter(), search.filter()];
  const found = () => searchView(views[view()](), isReversed());

  const unheldRule = memoLast((held) => (video) => !held.has(video.id));
  const unheldIn = liveFilter();
  function unheld() {
    const { held } = store.getState();
    return held.size ? unheldIn(found(), unheldRule(held)) : found();
  }

  const shown = () => (isReversed() ? reversed(unheld()) : unheld());

  const groupingAt = memoLast(groupingBy);
  const groupsIn = liveGroups();
  const withHeadersAt = memoLast(withHeaders);
  function items() {
    const { grouping, collapsedGroups } = profiles.preferences();
    if (!isGrouped()) return shown();
    const { groups, groupIdOf } = groupingAt(grouping, channels(), library.foldersOf(profiles.activeId()));
    return withHeadersAt(groupsIn(unheld(), groupIdOf), groups, collapsedGroups, isReversed());
  }

  const toTop = (changes) => store.setState({ held: NO_IDS, jump: {}, ...changes });
  const openDefaultView = () => toTop({ view: profiles.preferences().defaultView });

  videos.store.subscribe(({ arrived }, before) => {
    if (arrived === before.arrived || !arrived.length) return;
    if (isScrolled && (view() === 'unwatched' || view() === 'all')) {
      store.setState(({ held }) => ({ held: new Set([...held, ...arrived]) }));
    }
  });
  search.store.subscribe(({ needle }, before) => needle !== before.needle && toTop());
  profiles.onSwitch(openDefaultView);

  function whyEmpty() {
    const { isRunning, rounds, trouble } = refresh.store.getState();
    const asked = channels().filter(({ id }) => library.statusOf(id) === 'ok');
    const unloaded = asked.filter(({ id }) => !channelInfo.get(id).lastFetchedAt).length;
    const isFromFeeds = view() === 'unwatched' || view() === 'all';
    const { needle, isScanning } = search.store.getState();
    const isWaiting = isFromFeeds && !needle && unloaded > 0 && (isRunning || !rounds);
    return emptyReason({
      view: view(),
      isSearching: Boolean(needle),
      hasChannels: channels().length > 0,
      isLoading: !videos.store.getState().isLoaded || isScanning || isWaiting,
      hasFailed: Boolean(trouble),
      hasUnloaded: unloaded > 0 || !channels().some(({ id }) => channelInfo.get(id).lastFetchedAt),
      isQuiet: views.recent().length === 0,
    });
  }

  return {
    store,
    view,
    shown,
    items,
    isArrangeable,
    openDefaultView,
    emptyReason: () => (items().length ? null : whyEmpty()),
    heldCount: () => found().length - unheld().length,
    matchesInAll: () => searchAll(views.all()).length,
    // The top of a grouped list can be any part of the view.
    type: (query) =>
      isGrouped() ? search.setQuery(query) : search.type(query, views[view()](), isReversed()),
    setView: (name) => toTop({ view: name }),
    arrange(name, value) {
      family.setPreference(profiles.activeId(), name, value);
      if (name !== 'layout') toTop();
    },
    toggleGroup(key) {
      const collapsed = profiles.preferences().collapsedGroups;
      const next = collapsed.includes(key) ? collapsed.filter((other) => other !== key) : [...collapsed, key];
      family.setPreference(profiles.activeId(), 'collapsedGroups', next);
    },
    setScrolled(value) {
      isScrolled = value;
      if (!value && store.getState().held.size) store.setState({ held: NO_IDS });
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
