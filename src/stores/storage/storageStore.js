import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import { FORMAT_VERSION, SAVE_RETRY_MS, VALUES_A_WRITE } from '../../config/limits';
import { Problem } from '../../utils/problem';
import { parseJson } from '../../utils/validators';

const PREFIX = `v${FORMAT_VERSION}/`;

// A batch is not atomic on iOS, so contents are written before whatever refers to them.
const WRITE_ORDER = [
  /^descriptions\//,
  /^(videos|channels)\//,
  /^records\/.*\/(marks|channels)\//,
  /^records\//,
  /^/,
];

const combine = (a, b) => (a === undefined ? b : Array.isArray(a) ? [...a, ...b] : { ...a, ...b });

// The one reader and serial writer of stored JSON. A value that cannot be read is never written over: what would
// replace it goes to the same key with "~" added, and the two are combined whenever both can be read.
export function createStorageStore({ services, makeStore, log }) {
  const store = makeStore({ unreadable: [], hasUnsaved: false, isTakenOver: false });
  const stored = new Set();
  const unreadable = new Set();
  const pending = new Map();
  let writing = null;
  let cancelRetry;
  let isClosed = false;

  function copiesOf(key) {
    const copies = [];
    for (let copy = key; stored.has(copy) || stored.has(`${copy}~`); copy += '~')
      if (stored.has(copy)) copies.push(copy);
    return copies;
  }
  const readableCopiesOf = (key) => copiesOf(key).filter((copy) => !unreadable.has(copy));

  // One bad row fails every batch that is read along with it. A row that fails alone gives null.
  const getAlone = (key) => services.keyValue.get(PREFIX + key).catch(() => null);
  const getEach = (keys) =>
    services.keyValue.getMany(keys.map((key) => PREFIX + key)).catch(() => Promise.all(keys.map(getAlone)));

  async function read(keys, isValid) {
    const unsaved = keys.map((key) => pending.get(key));
    const copies = keys.map((key, index) => (unsaved[index] ? [] : readableCopiesOf(key)));
    const texts = copies.some((each) => each.length) ? await getEach(copies.flat()) : [];
    let next = 0;
    const readCopy = (copy) => {
      const text = texts[next++];
      const value = parseJson(text);
      if (text === undefined || isValid(value)) return value;
      unreadable.add(copy);
      store.setState({ unreadable: [...unreadable] });
      return undefined;
    };
    return keys.map((key, index) =>
      unsaved[index]
        ? unsaved[index]()
        : copies[index].map(readCopy).filter(Boolean).reduce(combine, undefined),
    );
  }

  async function writeBatch(batch) {
    const entries = [];
    const obsolete = [];
    for (const [key, valueOf] of batch) {
      const value = valueOf();
      let target = key;
      while (unreadable.has(target)) target += '~';
      if (value !== undefined) entries.push([target, JSON.stringify(value)]);
      obsolete.push(...readableCopiesOf(key).filter((copy) => value === undefined || copy !== target));
    }
    if (entries.length) await services.keyValue.setMany(entries.map(([key, text]) => [PREFIX + key, text]));
    entries.forEach(([key]) => stored.add(key));
    if (obsolete.length) await services.keyValue.removeMany(obsolete.map((key) => PREFIX + key));
    obsolete.forEach((key) => stored.delete(key));
    for (const [key, valueOf] of batch) if (pending.get(key) === valueOf) pending.delete(key);
  }

  // A batch that fails does not hold back the later ones: no room for descriptions must not cost a mark.
  async function writeAll() {
    const tried = new Set();
    const untried = () => [...pending].filter(([, valueOf]) => !tried.has(valueOf));
    for (let rest = untried(); rest.length && !isClosed; rest = untried()) {
      for (const pattern of WRITE_ORDER) {
        const [batch, later] = partition(rest, ([key]) => pattern.test(key));
        rest = later;
        batch.forEach(([, valueOf]) => tried.add(valueOf));
        for (const some of chunk(batch, VALUES_A_WRITE))
          if (!isClosed) await writeBatch(some).catch(log.record);
      }
    }
    writing = null;
    const hasUnsaved = pending.size > 0;
    if (hasUnsaved !== store.getState().hasUnsaved) store.setState({ hasUnsaved });
    cancelRetry?.();
    if (hasUnsaved && !isClosed) cancelRetry = services.clock.after(SAVE_RETRY_MS, flush);
  }

  // No timer is involved, since Android stops them in the background while a video can still end.
  const flush = () => (writing ??= Promise.resolve().then(writeAll));

  // `valueOf` is called when the write happens, so many changes cost one write. Undefined removes the key.
  const stage = (key, valueOf) => pending.set(key, () => valueOf());
  function write(key, valueOf) {
    stage(key, valueOf);
    flush();
  }

  let release;
  function close() {
    isClosed = true;
    cancelRetry?.();
    release?.();
  }

  return {
    store,
    read,
    write,
    // Waits for the next write or flush. For fetched data, which comes in many small pieces.
    stage,
    flush,
    stop: close,
    async open() {
      release = services.keyValue.claim(() => {
        close();
        store.setState({ isTakenOver: true });
      });
      const keys = await services.keyValue.keys().catch((error) => {
        throw log.asProblem(error, 'storageUnreadable');
      });
      if (keys.some((key) => Number(/^v(\d+)\//.exec(key)?.[1]) > FORMAT_VERSION))
        throw new Problem('newerData');
      for (const key of keys) if (key.startsWith(PREFIX)) stored.add(key.slice(PREFIX.length));
    },
    readText: async (key) => (stored.has(key) ? (await getEach([key]))[0] : undefined),
    keysUnder: (prefix) => [
      ...new Set(
        [...stored, ...pending.keys()]
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.replace(/~+$/, '')),
      ),
    ],
    hasUnreadable: (prefix) => [...unreadable].some((key) => key.startsWith(prefix)),
    // Whether every key that begins so is on disk, once the writer has had its turn.
    async isSaved(prefix = '') {
      await flush();
      return ![...pending.keys()].some((key) => key.startsWith(prefix));
    },
    // Moves unreadable values, byte for byte, to keys that are never read. A row that gives no bytes is only cleared.
    async setAside() {
      const keys = [...unreadable];
      const texts = await Promise.all(keys.map(getAlone));
      const kept = keys
        .map((key, index) => [`aside/${services.clock.now()}/${key}`, texts[index]])
        .filter(([, text]) => text);
      if (kept.length) await services.keyValue.setMany(kept);
      await services.keyValue.removeMany(keys.map((key) => PREFIX + key));
      keys.forEach((key) => stored.delete(key));
      unreadable.clear();
      store.setState({ unreadable: [] });
    },
  };
}
