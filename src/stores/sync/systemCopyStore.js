import { SYSTEM_COPY_EVERY_MS, SYSTEM_COPY_MARKS_MAX } from '../../config/syncLimits';
import { isFlag, shape } from '../../utils/validators';

const LATEST = 'latest.json';
const FOUND = 'found.json';

// Neither system backs up the app's storage, so a recent backup is kept where they do. One that a new install finds
// is another phone's. It is moved out of the way and offered until it has been restored or deleted.
export function createSystemCopyStore(app) {
  const { services, makeStore, makeDeviceStore, log, appStatus, records, family, backup } = app;
  const store = makeStore({ isFound: false });
  const saved = makeDeviceStore('systemCopy', { isOwn: false }, shape({ isOwn: isFlag }));
  let copiedState = null;
  let turn = Promise.resolve();

  async function look() {
    const { systemBackup } = services;
    if (!saved.get().isOwn) {
      if (await systemBackup.has(LATEST)) await systemBackup.move(LATEST, FOUND);
      await saved.set({ isOwn: true });
    }
    if (await systemBackup.has(FOUND)) store.setState({ isFound: true });
  }

  async function copyIfChanged() {
    const state = records.store.getState();
    if (state === copiedState || !saved.get().isOwn || !records.isReadable() || family.isFreshInstall())
      return;
    await services.systemBackup.write(LATEST, await backup.makeText({ marksMax: SYSTEM_COPY_MARKS_MAX }));
    copiedState = state;
  }

  async function discard() {
    await services.systemBackup.remove(FOUND);
    store.setState({ isFound: false });
  }

  const inTurn = (job) => () => (turn = turn.then(job).catch(log.record));

  return {
    isFound: () => store.getState().isFound,
    discard: family.guardedUnlessFresh(inTurn(discard)),
    async restore() {
      const file = { size: 0, readText: () => services.systemBackup.read(FOUND) };
      if ((await backup.restoreFrom(file)) === true) await inTurn(() => copyIfChanged().then(discard))();
    },
    start() {
      if (!services.systemBackup) return undefined;
      appStatus.on('isForeground', false, inTurn(copyIfChanged));
      appStatus.everyInFront(SYSTEM_COPY_EVERY_MS, inTurn(copyIfChanged));
      return inTurn(look)();
    },
  };
}
