import sumBy from 'lodash/sumBy';
import { SEARCH_CACHE_BYTES } from '../../config/limits';
import { fold } from '../../utils/text';

// Descriptions folded for search, by page. The first pages that are read stay in memory, up to a limit, until `close`.
export function createDescriptionCache(descriptions) {
  const pages = new Map();
  // A page that changes while it is being read is not kept.
  const revisions = new Map();
  let bytes = 0;

  const stopWatching = descriptions.store.subscribe(({ changedPage }) => {
    bytes -= pages.get(changedPage)?.bytes ?? 0;
    pages.delete(changedPage);
    revisions.set(changedPage, (revisions.get(changedPage) ?? 0) + 1);
  });

  return {
    close: stopWatching,
    has: (number) => pages.has(number),
    isFull: () => bytes >= SEARCH_CACHE_BYTES,
    // Undefined if it is not in memory.
    textOf(video) {
      if (!video.descriptionPage) return '';
      const page = pages.get(video.descriptionPage);
      return page && (page.texts.get(video.id) ?? '');
    },
    // Gives each page's texts, by video id.
    async read(numbers) {
      const before = numbers.map((number) => revisions.get(number));
      return (await descriptions.entriesOn(numbers)).map((entries, index) => {
        const texts = new Map(entries.map(([id, text]) => [id, fold(text)]));
        const number = numbers[index];
        if (revisions.get(number) === before[index] && !pages.has(number) && bytes < SEARCH_CACHE_BYTES) {
          pages.set(number, { texts, bytes: 2 * sumBy(entries, ([, text]) => text.length) });
          bytes += pages.get(number).bytes;
        }
        return texts;
      });
    },
  };
}
