import noop from 'lodash/noop';
import { SYNC_FILE_NAME, SYNC_SECOND_LOOK_MS, SYNC_TIMEOUT_MS } from '../../config/syncLimits';
import { asideNameAt, isConflictedCopy, parseSyncFile, writeSyncFile } from '../../rules/sync/syncFile';
import { Problem } from '../../utils/problem';
import { withTimeout } from '../../utils/timeout';

// The sync file in one place, and its conflicted copies.
export function createCloudFile({ services, longWork: { inSteps } }, place) {
  const { clock } = services;
  const call = (method, ...args) =>
    withTimeout(clock, SYNC_TIMEOUT_MS, async () => services.syncFolder[method](place, ...args));
  // The file is mostly as this device left it, and then need not be parsed again.
  let last = null;
  // A read that found no whole file, which is believed only if the next finds the same.
  let doubted = null;

  function believeOnSecondLook(text, code, afterMs = 0) {
    if (doubted?.text === text && clock.steadyNow() - doubted.at >= afterMs) return;
    if (doubted?.text !== text) doubted = { text, at: clock.steadyNow() };
    throw new Problem(code);
  }

  async function parse(text, setsAside) {
    try {
      last = text === last?.text ? last : { text, file: await parseSyncFile(text, inSteps) };
      return last.file;
    } catch (error) {
      // Another device may be writing it just now.
      if (error.code === 'syncCutOff') believeOnSecondLook(text, error.code);
      else if (error.code !== 'syncUnreadable' || !setsAside) throw error;
      if (text.trim()) await call('write', asideNameAt(clock.now()), text);
      return null;
    }
  }

  return {
    size: () => last?.text.length ?? 0,
    // Gives the file, or null if a new one is to be started.
    async read({ setsAside }) {
      const text = await call('read', SYNC_FILE_NAME);
      // A file that iCloud has not listed yet looks absent.
      if (text === null && services.syncFolder.kind === 'iCloud')
        believeOnSecondLook(null, 'syncDownloading', SYNC_SECOND_LOOK_MS / 2);
      const file = text === null ? null : await parse(text, setsAside);
      doubted = null;
      return file;
    },
    async write(file) {
      const text = await writeSyncFile(file, inSteps);
      await call('write', SYNC_FILE_NAME, text);
      last = { text, file };
    },
    // Each as { name, file }. One that cannot be read is left alone.
    async readCopies() {
      const copies = [];
      for (const name of (await call('list')).filter(isConflictedCopy)) {
        const file = await call('read', name)
          .then((text) => parseSyncFile(text ?? '', inSteps))
          .catch(noop);
        if (file) copies.push({ name, file });
      }
      return copies;
    },
    removeCopy: (name) => call('remove', name),
  };
}
