import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import {
  DESCRIPTION_PAGES_A_READ,
  SEARCH_PAUSE_MS,
  SEARCH_SCREENFUL,
  SEARCH_VIDEOS_A_STEP,
} from '../../config/limits';
import { reversed } from '../../rules/feed/feedList';
import { joinLists } from '../../utils/joinLists';
import { memoLast } from '../../utils/memo';
import { fold, foldedTitleOf, searchWordsOf } from '../../utils/text';
import { liveFilter } from '../videos/liveList';
import { createDescriptionCache } from './descriptionCache';

const IDLE = { query: '', phrase: '', matches: new Set(), isScanning: false };

// The search field, and the ids of the videos that match it: those that have every word, in any order, in their
// title, their channel's name or their description.
export function createSearchStore({
  services,
  makeStore,
  descriptions,
  records,
  videos,
  library,
  views,
  profiles,
  access,
}) {
  const store = makeStore(IDLE);
  let cache = null;
  // The last search that ran to its end. Typing on can only narrow it.
  let finished = null;
  let searched = null;
  let scans = 0;

  const openCache = () => (cache ??= createDescriptionCache(descriptions));
  const pause = (ms) => new Promise((resolve) => services.clock.after(ms, resolve));

  // An entry keeps what it has looked up, for the next key. The views decide which of the matches may be seen.
  function makeEntries(channels) {
    const names = new Map(channels.map(({ id, name, title }) => [id, fold(`${name}\n${title}`)]));
    return joinLists([videos.store.getState().sorted, views.later(), views.history()])
      .map((video) => ({ video, name: names.get(video.channelId), title: null, description: undefined }))
      .filter(({ name }) => name);
  }
  let entriesAt = memoLast(makeEntries);
  const entries = () =>
    entriesAt(
      library.channelsOf(profiles.activeId()),
      access.viewer(),
      videos.store.getState().texts,
      records.revision('later'),
      records.revision('opened'),
    );

  // Gives undefined if only a description that is not in memory could tell.
  function hasWords(entry, words, description = (entry.description ??= cache.textOf(entry.video))) {
    entry.title ??= foldedTitleOf(entry.video);
    for (const word of words) {
      if (!entry.title.includes(word) && !entry.name.includes(word) && !description?.includes(word))
        return description === undefined ? undefined : false;
    }
    return true;
  }

  // `isListed` tells the videos of a long list on screen. Once its matches fill the screen, the rest of the search
  // waits for a pause in typing.
  async function scan(query, { isListed, isReversed } = {}) {
    const scanning = ++scans;
    const words = searchWordsOf(query);
    const phrase = words.join(' ');
    if (!phrase) return store.setState({ ...IDLE, query });
    const texts = openCache();
    // When the same words are looked for again, their matches stay until the answer is whole.
    const earlier = store.getState().phrase === phrase ? store.getState().matches : [];
    const source = (searched = entries());
    const [found, unread] = [[], []];
    let shownAt;
    function show(isScanning) {
      const ids = found.map(({ video }) => video.id);
      const matches = new Set(isScanning ? [...earlier, ...ids] : ids);
      store.setState({ query, phrase, matches, isScanning });
      shownAt = services.clock.steadyNow();
    }

    const isNarrowing = finished?.source === source && phrase.startsWith(finished.phrase);
    const newestFirst = isNarrowing ? finished.found : source;
    const candidates = isReversed ? reversed(newestFirst) : newestFirst;
    let rowsToFill = isListed ? SEARCH_SCREENFUL : 0;
    for (let index = 0; index < candidates.length && scanning === scans; index++) {
      const entry = candidates[index];
      const isMatch = hasWords(entry, words);
      if (isMatch !== false) (isMatch ? found : unread).push(entry);
      if (isMatch && rowsToFill && isListed(entry.video) && --rowsToFill === 0) {
        show(true);
        await pause(unread.length ? 0 : SEARCH_PAUSE_MS);
      } else if (index % SEARCH_VIDEOS_A_STEP === SEARCH_VIDEOS_A_STEP - 1) {
        if (shownAt === undefined) show(true);
        await pause(0);
      }
    }
    if (scanning !== scans) return undefined;

    if (unread.length) show(true);
    const byPage = Object.values(groupBy(unread, ({ video }) => video.descriptionPage));
    for (const pages of chunk(byPage, DESCRIPTION_PAGES_A_READ)) {
      const read = await texts.read(pages.map(([{ video }]) => video.descriptionPage));
      if (scanning !== scans) return undefined;
      const more = pages.flatMap((page, index) =>
        page.filter((entry) => hasWords(entry, words, read[index].get(entry.video.id) ?? '')),
      );
      found.push(...more);
      if (more.length && services.clock.steadyNow() - shownAt >= SEARCH_PAUSE_MS) show(true);
    }
    finished = { source, phrase, found: intersection(newestFirst, found) };
    return show(false);
  }

  function close() {
    scans++;
    cache?.close();
    cache = finished = searched = null;
    entriesAt = memoLast(makeEntries);
    store.setState(IDLE);
  }

  profiles.onSwitch(close);
  for (const source of [videos, records]) {
    source.store.subscribe(
      () => store.getState().phrase && entries() !== searched && scan(store.getState().query),
    );
  }

  const ruleAt = memoLast((matches) => (video) => matches.has(video.id));

  return {
    store,
    setQuery: scan,
    close,
    isOn: () => Boolean(store.getState().phrase),
    release: () => !store.getState().query && close(),
    // For when the field gets the focus, so that the first key finds descriptions in memory.
    async readAhead() {
      const texts = openCache();
      const numbers = new Set(views.all().map((video) => video.descriptionPage));
      for (const some of chunk([...numbers].filter(Boolean), DESCRIPTION_PAGES_A_READ)) {
        if (texts !== cache || texts.isFull()) return;
        await texts.read(some.filter((number) => !texts.has(number)));
      }
    },
    // Gives a function that narrows a list to its matches, and remembers them.
    filter() {
      const matchesIn = liveFilter();
      return (list) => (store.getState().phrase ? matchesIn(list, ruleAt(store.getState().matches)) : list);
    },
  };
}
