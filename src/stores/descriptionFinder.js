import chunk from 'lodash/chunk';
import { DESCRIPTION_PAGES_A_READ, SEARCH_CACHE_BYTES } from '../config/limits';
import { bytesOf, entryOf, finderOf, pack } from '../utils/searchText';

// Looks for a phrase in pages of descriptions. The first pages that it reads stay in memory, up to a limit, until
// `close`; the rest are read from disk for each phrase.
export function createDescriptionFinder(descriptions) {
  const cache = new Map();
  // For each page, a phrase that it lacks. Whatever is typed on from there need not be looked for in it.
  const misses = new Map();
  // A page that changes while it is being read is not remembered.
  const revisions = new Map();
  let cachedBytes = 0;
  const isFull = () => cachedBytes >= SEARCH_CACHE_BYTES;

  const stopWatching = descriptions.store.subscribe(({ changedPage }) => {
    if (cache.has(changedPage)) cachedBytes -= bytesOf(cache.get(changedPage));
    cache.delete(changedPage);
    misses.delete(changedPage);
    revisions.set(changedPage, (revisions.get(changedPage) ?? 0) + 1);
  });

  // Gives the ids found in memory, and for the other pages a list of steps that each read a few and give more.
  function find(needle, numbers) {
    const findIn = finderOf(needle);
    function idsIn(number, page) {
      const ids = findIn(page);
      if (needle && !ids.length) misses.set(number, needle);
      return ids;
    }
    async function read(some) {
      if (!needle && isFull()) return [];
      const before = some.map((number) => revisions.get(number));
      const pages = (await descriptions.entriesOn(some)).map(pack);
      return some.flatMap((number, index) => {
        if (revisions.get(number) !== before[index]) return findIn(pages[index]);
        if (!cache.has(number) && !isFull()) {
          cache.set(number, pages[index]);
          cachedBytes += bytesOf(pages[index]);
        }
        return idsIn(number, pages[index]);
      });
    }
    const open = numbers.filter((number) => !(misses.has(number) && needle.includes(misses.get(number))));
    const unread = open.filter((number) => !cache.has(number));
    return {
      ids: open.flatMap((number) => (cache.has(number) ? idsIn(number, cache.get(number)) : [])),
      steps: chunk(unread, DESCRIPTION_PAGES_A_READ).map((some) => () => read(some)),
    };
  }

  return {
    find,
    // Gives a test of one video, which knows only what is in memory.
    testFor(needle) {
      const findIn = finderOf(needle);
      return ({ id, descriptionPage }) =>
        cache.has(descriptionPage) && findIn(entryOf(cache.get(descriptionPage), id)).length > 0;
    },
    close: stopWatching,
  };
}
