import chunk from 'lodash/chunk';
import { createStore } from 'zustand/vanilla';
import { SEARCH_CACHE_CHARS } from '../config/limits';
import { fold } from '../utils/text';

const PAGES_A_READ = 40;
const IDLE = { query: '', needle: '', described: new Set(), isScanning: false };

// The search field, and the ids of the videos whose description matches it. While the field is in use, folded
// descriptions are kept in memory up to a limit; the rest are read from disk for each query.
export function createSearchStore({ descriptions, library, profiles }) {
  const store = createStore(() => IDLE);
  const cache = new Map();
  let cachedChars = 0;
  let isInUse = false;
  let scans = 0;

  const sizeOf = (page) => page.reduce((total, [, text]) => total + text.length, 0);

  function collect(page, needle, ids) {
    if (needle) for (const [id, text] of page) if (text.includes(needle)) ids.add(id);
  }

  async function scan(query) {
    const scanning = ++scans;
    const needle = fold(query.trim());
    const ids = new Set();
    const { subscriptions } = library.viewer();
    const unread = descriptions
      .pageKeys()
      .filter((key) => !cache.has(key) && subscriptions.has(key.split('/')[1]));
    isInUse = true;
    cache.forEach((page) => collect(page, needle, ids));
    store.setState({
      query,
      needle,
      described: new Set(ids),
      isScanning: Boolean(needle) && unread.length > 0,
    });

    for (const keys of chunk(unread, PAGES_A_READ)) {
      const pages = await descriptions.readPages(keys);
      if (!isInUse) return;
      keys.forEach((key, index) => {
        const page = Object.entries(pages[index] ?? {}).map(([id, text]) => [id, fold(text)]);
        collect(page, needle, ids);
        if (cache.has(key) || cachedChars >= SEARCH_CACHE_CHARS) return;
        cache.set(key, page);
        cachedChars += sizeOf(page);
      });
      if (scanning !== scans || (!needle && cachedChars >= SEARCH_CACHE_CHARS)) return;
      if (ids.size > store.getState().described.size) store.setState({ described: new Set(ids) });
    }
    if (store.getState().isScanning) store.setState({ isScanning: false });
  }

  function close() {
    scans++;
    isInUse = false;
    cache.clear();
    cachedChars = 0;
    store.setState(IDLE);
  }

  descriptions.store.subscribe(({ changedKey }) => {
    cachedChars -= sizeOf(cache.get(changedKey) ?? []);
    cache.delete(changedKey);
  });
  profiles.onSwitch(close);

  return {
    store,
    setQuery: scan,
    close,
    // Reads ahead on focus, and again when a refresh has brought new descriptions.
    renew: () => scan(store.getState().query),
    release: () => !store.getState().query && close(),
  };
}
