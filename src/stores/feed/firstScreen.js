import isEqual from 'lodash/isEqual';
import { FIRST_SCREEN_ITEMS, SECOND_MS } from '../../config/limits';
import { isVideo } from '../../rules/feed/videos';
import { isNumber, isText, listOf, parseJson, shape } from '../../utils/validators';

const KEY = 'device/firstScreen';
const isCache = shape({ profileId: isText, view: isText, count: isNumber, videos: listOf(isVideo) });

// Launch reads the top of the last list, not every channel's videos. They pass through the same rules and the
// real marks as any others, so a stale or damaged cache can show too little for a moment, and nothing wrong.
export function createFirstScreen({
  services,
  changes,
  storage,
  records,
  profiles,
  feed,
  views,
  videos,
  search,
}) {
  let cache;
  let stopWatching;
  let cancelSave = null;
  const isLoaded = () => videos.store.getState().isLoaded;

  function save() {
    cancelSave = null;
    const view = feed.view();
    if (!isLoaded() || view !== profiles.preferences().defaultView || search.isOn() || feed.folderId())
      return;
    const top = feed.items().slice(0, FIRST_SCREEN_ITEMS);
    const next = {
      profileId: profiles.activeId(),
      view,
      count: views[view]().length,
      videos: top.map((item) => (item.isHeader ? item.videos[0] : item)),
    };
    if (isEqual(next, cache)) return;
    cache = next;
    storage.write(KEY, () => next);
  }

  return {
    start() {
      const saveSoon = () => (cancelSave ??= services.clock.after(SECOND_MS, save));
      stopWatching = changes.subscribe(saveSoon);
      saveSoon();
    },
    stop() {
      stopWatching?.();
      cancelSave?.();
    },
    // Damage here loses nothing, so it is neither reported nor kept.
    async load() {
      const found = parseJson(await storage.readText(KEY));
      if (isCache(found)) videos.preview((cache = found).videos);
    },
    afterLoad: () => records.loadMarksOf(cache?.videos ?? []),
    // Undefined while it is not yet known.
    countOf(view) {
      if (isLoaded()) return views[view]().length;
      return cache?.profileId === profiles.activeId() && cache.view === view ? cache.count : undefined;
    },
  };
}
