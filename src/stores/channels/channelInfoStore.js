import { CHANNEL_SHARDS } from '../../config/limits';
import { hashOf } from '../../utils/text';
import { isFlag, isNumber, isText, mapOf, optional, shape } from '../../utils/validators';

const UNKNOWN = { failCount: 0 };
const isTabRead = optional(shape({ at: isNumber, newestAt: isNumber, reachesTo: optional(isNumber) }));
const isInfo = shape({
  title: optional(isText),
  avatarUrl: optional(isText),
  lastFetchedAt: optional(isNumber),
  pageCheckedAt: optional(isNumber),
  failCount: isNumber,
  isGone: optional(isFlag),
  cause: optional(isText),
  isMembersDue: optional(isFlag),
  areStreamsKnown: optional(isFlag),
  uploadsADay: optional(isNumber),
  knownFrom: optional(isNumber),
  holeFrom: optional(isNumber),
  newestAt: optional(isNumber),
  hasLostUploads: optional(isFlag),
  videosTab: isTabRead,
  streamsTab: isTabRead,
});

// What this device knows of each channel: its name, its avatar and how fetching it has gone.
export function createChannelInfoStore({ makeStore, storage }) {
  const store = makeStore({ revision: 0, names: 0 });
  const shards = Array.from({ length: CHANNEL_SHARDS }, () => ({}));
  const infos = new Map();

  function put(id, info) {
    const number = hashOf(id) % CHANNEL_SHARDS;
    if (info) {
      infos.set(id, info);
      shards[number][id] = info;
    } else {
      infos.delete(id);
      delete shards[number][id];
    }
    return number;
  }
  const save = (number) =>
    storage.write(`channels/${number}`, () =>
      Object.keys(shards[number]).length ? shards[number] : undefined,
    );
  const get = (id) => infos.get(id) ?? UNKNOWN;

  // A refresh changes thousands, so updates are stored and shown together, by `announce`.
  const unsaved = new Set();
  let hasNewNames = false;
  function update(id, changes) {
    hasNewNames ||= 'title' in changes && changes.title !== get(id).title;
    unsaved.add(put(id, { ...get(id), ...changes }));
  }
  function announce() {
    if (!unsaved.size && !hasNewNames) return;
    unsaved.forEach(save);
    unsaved.clear();
    const names = hasNewNames ? 1 : 0;
    hasNewNames = false;
    store.setState((state) => ({ revision: state.revision + 1, names: state.names + names }));
  }

  return {
    store,
    get,
    update,
    announce,
    ids: () => [...infos.keys()],
    remove: (id) => save(put(id, undefined)),
    async load() {
      const values = await storage.read(storage.keysUnder('channels/'), mapOf(isInfo));
      for (const value of values) for (const [id, info] of Object.entries(value ?? {})) put(id, info);
      hasNewNames = true;
      announce();
    },
  };
}
