import { createStore } from 'zustand/vanilla';
import {
  SYNC_AFTER_EDIT_MS,
  SYNC_AFTER_POSITION_MS,
  SYNC_FILE_NAME,
  SYNC_MAX_BYTES,
  SYNC_RETRY_MS,
  SYNC_TIMEOUT_MS,
  UNREADABLE_SYNCS_BEFORE_OFFER,
} from '../config/limits';
import { mergeWithFile, parseSyncFile } from '../rules/merge';
import { RECORD_KINDS } from '../rules/records';
import { asProblem, Problem } from '../utils/problem';
import { isNumber, isText, mapOf, optional, shape } from '../utils/shape';
import { withTimeout } from '../utils/timeout';
import { createDeviceValue } from './deviceValue';

const OFF = { folder: null, writer: '', seen: {}, syncedAt: 0 };
const isLink = shape({ folder: optional(isText), writer: isText, seen: mapOf(isNumber), syncedAt: isNumber });

// Merges the records with one file in the person's own cloud folder. `cause` is why the last merge failed.
export function createSyncStore({ services, vault, records, presence, pass, refresh }) {
  const store = createStore(() => ({ isPending: false, cause: null, unreadableRuns: 0 }));
  const link = createDeviceValue(vault, 'sync', OFF, isLink);
  let queue = Promise.resolve();
  // The file is mostly as this device left it, and then need not be parsed again.
  let last = null;
  let timer = null;
  let isStopped = false;

  const isOn = () => Boolean(link.get().folder) && !isStopped;
  const inTime = (job) => withTimeout(services.clock, SYNC_TIMEOUT_MS, job);
  const read = (folder) => inTime(async () => services.syncFolder.read(folder, SYNC_FILE_NAME));
  const write = (folder, name, text) => inTime(async () => services.syncFolder.write(folder, name, text));

  async function merge({ setsAside }) {
    const { folder, seen, writer } = link.get();
    if (!presence.get().isOnline) throw new Problem('syncOffline');
    const text = await read(folder);
    if (text?.length > SYNC_MAX_BYTES) throw new Problem('syncTooLarge');
    let file = null;
    try {
      if (text !== null) file = text === last?.text ? last.file : parseSyncFile(text);
    } catch (error) {
      if (!setsAside || error.code !== 'syncUnreadable') throw error;
      await write(folder, SYNC_FILE_NAME.replace('.json', `-unreadable-${services.clock.now()}.json`), text);
    }
    const sent = records.all();
    const merged = mergeWithFile({ local: sent, file, seen, writer, now: services.clock.now() });
    if (!isOn()) return;
    last = { file: merged.file, text: merged.isChanged ? JSON.stringify(merged.file) : text };
    if (merged.isChanged) await write(folder, SYNC_FILE_NAME, last.text);
    // What was seen is stored before any record stops being queued, or a kill could make one look deleted.
    if (!(await link.set({ seen: merged.seen, syncedAt: services.clock.now() })))
      throw new Problem('unsaved');
    records.settle({ ...merged, sent });
    if (merged.incoming.length) refresh.runForUnfetched();
  }

  function runAfter(ms) {
    const dueAt = services.clock.steadyNow() + ms;
    if (timer && timer.dueAt <= dueAt) return;
    timer?.cancel();
    timer = { dueAt, cancel: services.clock.after(ms, () => run()) };
  }

  function run(options = {}) {
    timer?.cancel();
    timer = null;
    queue = queue.then(async () => {
      if (!isOn()) return;
      try {
        await merge(options);
        store.setState({ isPending: Boolean(timer), cause: null, unreadableRuns: 0 });
      } catch (error) {
        const cause = asProblem(error, 'syncUnreachable').code;
        const unreadableRuns = cause === 'syncUnreadable' ? store.getState().unreadableRuns + 1 : 0;
        store.setState({ isPending: true, cause, unreadableRuns });
        runAfter(SYNC_RETRY_MS);
      }
    });
    return queue;
  }

  records.store.subscribe((state, before) => {
    if (!isOn() || state.edits === before.edits) return;
    const isPositionOnly = RECORD_KINDS.every((kind) => kind === 'position' || state[kind] === before[kind]);
    runAfter(isPositionOnly ? SYNC_AFTER_POSITION_MS : SYNC_AFTER_EDIT_MS);
    if (!store.getState().isPending) store.setState({ isPending: true });
  });

  return {
    store,
    link: link.store,
    load: link.load,
    run: () => run(),
    runIfPending: () => store.getState().isPending && run(),
    stop: () => (isStopped = true),
    status() {
      const { isPending, cause, unreadableRuns } = store.getState();
      const { folder, syncedAt } = link.get();
      const state = !folder ? 'off' : isPending || !syncedAt ? 'pending' : 'synced';
      return {
        state,
        cause,
        syncedAt,
        offersSetAside: Boolean(folder) && unreadableRuns >= UNREADABLE_SYNCS_BEFORE_OFFER,
      };
    },
    turnOn: pass.guarded(() =>
      pass.during(async () => {
        const folder = await services.syncFolder.choose();
        if (!folder) return;
        link.set({ folder, writer: services.crypto.uuid(), syncedAt: 0 });
        run();
      }),
    ),
    turnOff: pass.guarded(() => {
      last = null;
      link.set({ folder: null });
      store.setState({ isPending: false, cause: null, unreadableRuns: 0 });
    }),
    setAside: pass.guarded(() => run({ setsAside: true })),
  };
}
