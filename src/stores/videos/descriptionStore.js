import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import { DESCRIPTION_PAGES_A_READ, VIDEOS_A_PAGE } from '../../config/limits';
import { isText, mapOf } from '../../utils/validators';

const PREFIX = 'descriptions/';
const isPage = mapOf(isText);
const nameOf = ({ channelId, id }) => `${channelId}/${id}`;

// Descriptions are most of a library's bytes, so they stay on disk and are read a page at a time. Pages fill in
// order of arrival, whatever the channel, so a refresh adds to the last one and rewrites no other. A video's
// `descriptionPage` says which is its own, and is 0 if it has none. The caller makes one change at a time.
export function createDescriptionStore({ makeStore, storage }) {
  const store = makeStore({ changedPage: 0 }, { isQuiet: true });
  let last;

  const readPages = async (numbers) =>
    (
      await storage.read(
        numbers.map((number) => PREFIX + number),
        isPage,
      )
    ).map((texts, index) => ({ number: numbers[index], texts: { ...texts } }));

  function put({ number, texts }, video, text) {
    if ((texts[nameOf(video)] ?? '') === text) return;
    if (text) texts[nameOf(video)] = text;
    else delete texts[nameOf(video)];
    storage.stage(PREFIX + number, () => (Object.keys(texts).length ? texts : undefined));
    store.setState({ changedPage: number });
  }

  function withRoom() {
    if (Object.keys(last.texts).length >= VIDEOS_A_PAGE) last = { number: last.number + 1, texts: {} };
    return last;
  }

  // Reads the pages that hold these videos. Gives a function that sets the text of one of them, or of a new video,
  // and gives its page. No text removes it.
  async function open(videos) {
    const numbers = new Set(videos.map((video) => video.descriptionPage));
    const read = await readPages([...numbers].filter((number) => number && number < last.number));
    const pages = new Map([...read, last].map((page) => [page.number, page]));
    return (video, text = '') => {
      if (!text && !video.descriptionPage) return 0;
      const page = pages.get(video.descriptionPage) ?? withRoom();
      put(page, video, text);
      return text ? page.number : 0;
    };
  }

  return {
    store,
    open,
    async loadLastPage() {
      const numbers = storage.keysUnder(PREFIX).map((key) => Number(key.slice(PREFIX.length)) || 0);
      [last] = await readPages([numbers.reduce((a, b) => Math.max(a, b), 1)]);
    },
    // Whether the app was closed with this video saved and its description not, as when storage is full.
    isLost: (video) =>
      video.descriptionPage >= last.number &&
      !(video.descriptionPage === last.number && last.texts[nameOf(video)]),
    of: async (video) =>
      (video.descriptionPage && (await readPages([video.descriptionPage]))[0].texts[nameOf(video)]) || '',
    // For each page, its [video id, text] pairs.
    entriesOn: async (numbers) =>
      (await readPages(numbers)).map(({ texts }) =>
        Object.entries(texts).map(([name, text]) => [name.split('/')[1], text]),
      ),
    // A few pages at a time, since these videos can be a whole library.
    async erase(videos) {
      for (const some of chunk(Object.values(groupBy(videos, 'descriptionPage')), DESCRIPTION_PAGES_A_READ)) {
        const setText = await open(some.flat());
        some.flat().forEach((video) => setText(video));
        await storage.flush();
      }
    },
  };
}
