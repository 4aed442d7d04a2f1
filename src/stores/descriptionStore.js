import { createStore } from 'zustand/vanilla';
import { isText, mapOf } from '../utils/shape';

const isPage = mapOf(isText);

const descriptionKeyOf = ({ channelId, page }) => `descriptions/${channelId}/${page}`;

// Descriptions are most of a library's bytes, so they stay on disk and are read a page at a time.
export function createDescriptionStore({ vault }) {
  const store = createStore(() => ({ changedKey: null }));
  const readPages = (keys) => vault.read(keys, isPage);

  return {
    store,
    readPages,
    pageKeys: () => vault.keysUnder('descriptions/'),
    of: async (video) => (await readPages([descriptionKeyOf(video)]))[0]?.[video.id] ?? '',
    // `changes` are [video, text] pairs; no text removes it. The caller runs one update of a channel at a time.
    async prepare(changes) {
      const keys = [...new Set(changes.map(([video]) => descriptionKeyOf(video)))];
      const pages = new Map((await readPages(keys)).map((page, index) => [keys[index], { ...page }]));
      for (const [video, text] of changes) {
        const page = pages.get(descriptionKeyOf(video));
        if (text) page[video.id] = text;
        else delete page[video.id];
      }
      return () =>
        pages.forEach((page, key) => {
          vault.stage(key, () => (Object.keys(page).length ? page : undefined));
          store.setState({ changedKey: key });
        });
    },
    remove: (key) => vault.write(key, () => undefined),
  };
}
