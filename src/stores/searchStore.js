import { createStore } from 'zustand/vanilla';
import { FIRST_SCREEN_ITEMS, SEARCH_GLANCE_VIDEOS, SEARCH_PAUSE_MS } from '../config/limits';
import { firstMatches } from '../rules/feedList';
import { liveFilter } from '../rules/liveList';
import { memoLast } from '../utils/memo';
import { needleOf } from '../utils/searchText';
import { fold } from '../utils/text';
import { createDescriptionFinder } from './descriptionFinder';

const IDLE = { query: '', needle: '', described: new Set(), isScanning: false, isGlance: false };

// The search field, and the videos that match it. `described` holds the ids whose description is known to.
// While typing goes on in a long list, only its first screen is worked out: a glance.
export function createSearchStore({ services, descriptions, records, videos, library, views, profiles }) {
  const store = createStore(() => IDLE);
  const foldedTitles = new WeakMap();
  let finder = null;
  let scanned = null;
  let scans = 0;
  let cancelPause;

  const openFinder = () => (finder ??= createDescriptionFinder(descriptions));
  const pagesOf = memoLast((list) => {
    const numbers = new Set();
    for (const video of list) numbers.add(video.descriptionPage);
    return [...numbers].filter(Boolean);
  });
  const foldedTitleOf = (video) =>
    foldedTitles.get(video) ?? foldedTitles.set(video, fold(video.title)).get(video);
  const namesAt = memoLast((channels) =>
    channels.map(({ id, name, title }) => [id, fold(`${name}\n${title}`)]),
  );
  const names = () => namesAt(library.channelsOf(profiles.activeId()));

  function ruleFor(needle, channelNames, isDescribed) {
    const named = new Set(channelNames.filter(([, name]) => name.includes(needle)).map(([id]) => id));
    return (video) =>
      named.has(video.channelId) || foldedTitleOf(video).includes(needle) || isDescribed(video);
  }
  const ruleAt = memoLast((needle, channelNames, described) =>
    ruleFor(needle, channelNames, ({ id }) => described.has(id)),
  );
  const glanceAt = memoLast((list, isReversed, needle) =>
    firstMatches(list, isReversed, ruleFor(needle, names(), openFinder().testFor(needle))),
  );

  function interrupt() {
    cancelPause?.();
    return ++scans;
  }

  async function scan(query) {
    const scanning = interrupt();
    const needle = needleOf(query);
    scanned = views.all();
    const { ids, steps } = openFinder().find(needle, pagesOf(scanned));
    // When the same phrase is looked for again, its matches stay until the answer is whole.
    const before = store.getState();
    const earlier = before.needle === needle && !before.isGlance ? before.described : [];
    let shownAt;
    function show(isScanning) {
      const described = new Set(isScanning ? [...earlier, ...ids] : ids);
      store.setState({ query, needle, described, isScanning, isGlance: false });
      shownAt = services.clock.steadyNow();
    }
    show(Boolean(needle) && steps.length > 0);
    for (const step of steps) {
      const more = await step();
      if (scanning !== scans) return;
      ids.push(...more);
      if (more.length && services.clock.steadyNow() - shownAt >= SEARCH_PAUSE_MS) show(true);
    }
    if (store.getState().isScanning) show(false);
  }
  const renew = () => scan(store.getState().query);

  function close() {
    interrupt();
    finder?.close();
    finder = scanned = null;
    store.setState(IDLE);
  }

  profiles.onSwitch(close);
  for (const source of [videos, records])
    source.store.subscribe(() => store.getState().needle && views.all() !== scanned && renew());

  return {
    store,
    setQuery: scan,
    close,
    // Reads ahead, for when the field gets the focus.
    renew,
    release: () => !store.getState().query && close(),

    // A key pressed over `list`. The whole search waits for a pause only if a glance fills the screen.
    type(query, list, isReversed) {
      const needle = needleOf(query);
      const isLong = needle && list.length > SEARCH_GLANCE_VIDEOS;
      if (!isLong || glanceAt(list, isReversed, needle).length < FIRST_SCREEN_ITEMS) return scan(query);
      interrupt();
      cancelPause = services.clock.after(SEARCH_PAUSE_MS, renew);
      return store.setState({ query, needle, isScanning: true, isGlance: true });
    },

    // Gives a function that narrows a list to its matches, and remembers them.
    filter() {
      const matchesIn = liveFilter();
      return (list, isReversed) => {
        const { needle, described, isGlance } = store.getState();
        if (!needle) return list;
        return isGlance
          ? glanceAt(list, isReversed, needle)
          : matchesIn(list, ruleAt(needle, names(), described));
      };
    },
  };
}
