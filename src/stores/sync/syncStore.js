import { HOUR_MS } from '../../config/limits';
import {
  SYNC_AFTER_EDIT_MS,
  SYNC_AFTER_POSITION_MS,
  SYNC_BYTES_AN_HOUR,
  SYNC_FILE_NAME,
  SYNC_PULL_EVERY_MS,
  SYNC_RETRY_MS,
  SYNC_SECOND_LOOK_MS,
  SYNC_STUCK_AFTER_MS,
  UNREADABLE_SYNCS_BEFORE_OFFER,
} from '../../config/syncLimits';
import { parseSyncFile, writeSyncFile } from '../../rules/sync/syncFile';
import { memoLast } from '../../utils/memo';
import { Problem } from '../../utils/problem';
import { isNumber, isText, mapOf, optional, shape } from '../../utils/validators';
import { createCloudFile } from './cloudFile';
import { createMergeRound } from './mergeRound';

const OFF = { folder: null, writer: '', seen: {}, syncedAt: 0, failingSince: null };
const isLink = shape({
  folder: optional(isText),
  writer: isText,
  seen: mapOf(isNumber),
  syncedAt: isNumber,
  failingSince: optional(isNumber),
});
const IDLE = { isPending: false, isAsked: false, cause: null, unreadableRuns: 0 };
// These are saved every few seconds while a video plays.
const TICKING = ['position', 'usage'];
const SECOND_LOOK = ['syncCutOff', 'syncDownloading'];

// When the library is merged with the file in the person's own cloud, and how that is going. `cause` is why the last
// merge failed, and `isAsked` says that a person is waiting for this one.
export function createSyncStore(app) {
  const { services, makeStore, makeDeviceStore, log, appStatus, longWork, overlay } = app;
  const { records, profiles, parentSession, family, refresh } = app;
  const { clock } = services;
  const store = makeStore(IDLE);
  const link = makeDeviceStore('sync', OFF, isLink);
  let queue = Promise.resolve();
  let timer = null;
  let sentAt = -Infinity;
  let isStopped = false;

  const isOn = () => Boolean(link.get().folder) && !isStopped;
  const connectionAt = memoLast((place) => {
    const cloudFile = createCloudFile(app, place);
    return { cloudFile, merge: createMergeRound(app, link, cloudFile) };
  });
  const connection = () => connectionAt(link.get().folder, link.get().writer);

  function runAfter(ms) {
    const dueAt = clock.steadyNow() + ms;
    if (timer && timer.dueAt <= dueAt) return;
    timer?.cancel();
    timer = { dueAt, cancel: clock.after(ms, () => run()) };
  }

  function noteFailure(error) {
    const cause = log.asProblem(error, 'syncUnreachable').code;
    const unreadableRuns = cause === 'syncUnreadable' ? store.getState().unreadableRuns + 1 : 0;
    if (!link.get().failingSince) link.set({ failingSince: clock.now() });
    store.setState({ isPending: true, cause, unreadableRuns });
    runAfter(SECOND_LOOK.includes(cause) ? SYNC_SECOND_LOOK_MS : SYNC_RETRY_MS);
  }

  async function attempt(options) {
    if (!isOn()) return;
    const { writer } = link.get();
    const isWanted = () => isOn() && link.get().writer === writer;
    const hadEdits = store.getState().isPending;
    try {
      if (!appStatus.get().isOnline) throw new Problem('syncOffline');
      const isSynced = await connection().merge({ ...options, isWanted });
      if (!isWanted()) return;
      if (isSynced && hadEdits) sentAt = clock.steadyNow();
      if (isSynced) link.set({ syncedAt: clock.now(), failingSince: null });
      if (isSynced) store.setState({ isPending: Boolean(timer), cause: null, unreadableRuns: 0 });
    } catch (error) {
      if (isWanted()) noteFailure(error);
    }
  }

  function enqueue(options) {
    queue = queue.then(appStatus.whenLoaded).then(async () => {
      const before = records.revision('subscription');
      await attempt(options);
      if (records.revision('subscription') !== before) refresh.runForUnfetched();
    });
    return queue;
  }

  // Merges, and sends whatever is waiting.
  function run(options) {
    timer?.cancel();
    timer = null;
    return enqueue(options);
  }
  // Merges, and lets edits that are waiting for their time go on waiting.
  const pull = () => (timer && !store.getState().cause ? enqueue({ canWait: true }) : run());

  async function runAsked(options) {
    store.setState({ isAsked: true });
    await run(options);
    store.setState({ isAsked: false });
  }

  function waitAfter(edits) {
    const isAboutChild = ({ kind, profileId }) => kind === 'profile' || profiles.get(profileId)?.isKid;
    if (parentSession.isOpen() && edits.some(isAboutChild)) return SYNC_AFTER_EDIT_MS;
    const leastMs = edits.every(({ kind }) => TICKING.includes(kind))
      ? SYNC_AFTER_POSITION_MS
      : SYNC_AFTER_EDIT_MS;
    const spacingMs = (HOUR_MS * connection().cloudFile.size()) / SYNC_BYTES_AN_HOUR;
    return Math.max(leastMs, sentAt + spacingMs - clock.steadyNow());
  }

  records.store.subscribe(({ lastEdits }, before) => {
    if (!isOn() || lastEdits === before.lastEdits) return;
    runAfter(waitAfter(lastEdits));
    if (!store.getState().isPending) store.setState({ isPending: true });
  });

  // A picked file is about to be written, so it must be a sync file or empty.
  async function isFitPlace(place, how) {
    if (how !== 'file') return true;
    try {
      return await parseSyncFile(await services.syncFolder.read(place, SYNC_FILE_NAME), longWork.inSteps);
    } catch (error) {
      return ['syncCutOff', 'syncNewer'].includes(error.code);
    }
  }

  return {
    store,
    pull,
    run: () => runAsked(),
    hasSynced: () => Object.keys(link.get().seen).length > 0,
    start() {
      appStatus.on('isForeground', true, pull);
      appStatus.on('isForeground', false, () => store.getState().isPending && run());
      appStatus.on('isOnline', true, pull);
      appStatus.everyInFront(SYNC_PULL_EVERY_MS, pull);
      refresh.onAsked(pull);
      run();
    },
    stop: () => (isStopped = true),
    status() {
      const { isPending, isAsked, cause, unreadableRuns } = store.getState();
      const { folder, syncedAt } = link.get();
      const done = folder && services.syncFolder.isOnDevice(folder) ? 'onDevice' : 'synced';
      return {
        state: !folder ? 'off' : isAsked ? 'working' : isPending || !syncedAt ? 'pending' : done,
        cause,
        syncedAt,
        offersSetAside: Boolean(folder) && unreadableRuns >= UNREADABLE_SYNCS_BEFORE_OFFER,
      };
    },
    // Why sync has been failing for a day, or null.
    stuckCause() {
      const { failingSince } = link.get();
      return failingSince && clock.now() - failingSince >= SYNC_STUCK_AFTER_MS
        ? store.getState().cause
        : null;
    },
    // On Android, `how` is 'file' or 'folder'.
    turnOn: family.guardedUnlessFresh(async (how) => {
      const folder = await parentSession.duringSystemSheet(() => services.syncFolder.choose(how));
      if (!folder) return;
      if (!(await isFitPlace(folder, how))) return overlay.toast({ key: 'sync.wrongFile' });
      link.set({ folder, writer: services.crypto.uuid(), syncedAt: 0, failingSince: null });
      runAsked();
    }),
    // For a cloud that Android can pick a file from, but not a folder. Gives whether the parent may go on.
    shareEmptyFile: family.guardedUnlessFresh(async () => {
      const text = await writeSyncFile({ records: [] }, longWork.inSteps);
      return parentSession
        .duringSystemSheet(() => services.files.share(SYNC_FILE_NAME, text, 'application/json'))
        .then(
          () => family.isUnprotected() || parentSession.isOpen(),
          () => overlay.toast({ key: 'export.failed' }),
        );
    }),
    turnOff: family.guardedUnlessFresh(() => {
      link.set({ folder: null, failingSince: null });
      store.setState(IDLE);
    }),
    setAside: parentSession.guarded(() => runAsked({ setsAside: true })),
  };
}
