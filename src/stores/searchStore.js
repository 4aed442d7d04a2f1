import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import { createStore } from 'zustand/vanilla';
import { DESCRIPTION_PAGES_A_READ, SEARCH_CACHE_BYTES } from '../config/limits';
import { memoLast } from '../utils/memo';
import { bytesOf, finderOf, pack } from '../utils/searchText';
import { fold } from '../utils/text';

const IDLE = { query: '', needle: '', described: new Set(), isScanning: false };

// The search field, and the ids of the videos whose description matches it. While the field is in use, folded
// descriptions are kept in memory up to a limit, the newest first; the rest are read from disk for each query.
export function createSearchStore({ descriptions, records, videos, views, profiles }) {
  const store = createStore(() => IDLE);
  const cache = new Map();
  // For each page, a phrase that it lacks. Whatever is typed on from there need not be looked for in it.
  const misses = new Map();
  let cachedBytes = 0;
  let isInUse = false;
  let scans = 0;
  let scanned;

  const pagesOf = memoLast((list) => [...new Set(list.map((video) => video.descriptionPage))]);

  function keep(number, page) {
    if (cache.has(number) || cachedBytes >= SEARCH_CACHE_BYTES) return;
    cache.set(number, page);
    cachedBytes += sumBy(page, bytesOf);
  }

  async function scan(query) {
    const scanning = ++scans;
    const needle = fold(query.trim());
    const holdsNeedle = finderOf(needle);
    const ids = new Set();
    function collect(number, page) {
      if (!needle) return;
      const found = page.filter(holdsNeedle);
      for (const { id } of found) ids.add(id);
      if (!found.length) misses.set(number, needle);
    }

    const unread = [];
    scanned = views.all();
    for (const number of pagesOf(scanned)) {
      if (!number || (misses.has(number) && needle.includes(misses.get(number)))) continue;
      if (cache.has(number)) collect(number, cache.get(number));
      else unread.push(number);
    }
    isInUse = true;
    store.setState({
      query,
      needle,
      described: unread.length ? new Set(ids) : ids,
      isScanning: Boolean(needle) && unread.length > 0,
    });

    for (const numbers of chunk(unread, DESCRIPTION_PAGES_A_READ)) {
      if (!needle && cachedBytes >= SEARCH_CACHE_BYTES) return;
      const changedMeanwhile = new Set();
      const stopWatching = descriptions.store.subscribe(({ changedPage }) =>
        changedMeanwhile.add(changedPage),
      );
      const pages = await descriptions.entriesOn(numbers).finally(stopWatching);
      if (!isInUse) return;
      numbers.forEach((number, index) => {
        const page = pages[index].map(([id, text]) => ({ id, ...pack(fold(text)) }));
        collect(number, page);
        if (changedMeanwhile.has(number)) misses.delete(number);
        else keep(number, page);
      });
      if (scanning !== scans) return;
      if (ids.size > store.getState().described.size) store.setState({ described: new Set(ids) });
    }
    if (store.getState().isScanning) store.setState({ isScanning: false });
  }

  function close() {
    scans++;
    isInUse = false;
    scanned = null;
    cache.clear();
    misses.clear();
    cachedBytes = 0;
    store.setState(IDLE);
  }

  descriptions.store.subscribe(({ changedPage }) => {
    cachedBytes -= sumBy(cache.get(changedPage), bytesOf);
    cache.delete(changedPage);
    misses.delete(changedPage);
  });
  profiles.onSwitch(close);
  const renew = () => scan(store.getState().query);
  for (const source of [videos, records])
    source.store.subscribe(() => store.getState().needle && views.all() !== scanned && renew());

  return {
    store,
    setQuery: scan,
    close,
    // Reads ahead, for when the field gets the focus.
    renew,
    release: () => !store.getState().query && close(),
  };
}
