import { SECOND_MS } from '../../config/limits';

// Starts and stops the app's parts. The first screen is drawn before the rest of the library is read, and only
// then is the network asked.
export function createLaunch({ services, log, storage, appStatus, records, videos, feed }, parts) {
  let isStopped = false;
  let noteDrawn;
  const drawn = new Promise((resolve) => (noteDrawn = resolve));

  function stop() {
    if (isStopped) return;
    isStopped = true;
    [...parts].reverse().forEach((part) => part.stop?.());
  }
  storage.store.subscribe(({ isTakenOver }) => isTakenOver && stop());

  async function load() {
    await storage.open();
    await Promise.all(parts.map((part) => part.load?.()));
    for (const part of parts) await part.afterLoad?.();
    // The list says when it has been drawn, but may not be the first screen.
    services.clock.after(SECOND_MS, noteDrawn);
    if (!feed.items().length) noteDrawn();
    const loading = videos.loadAll(drawn.then(records.loadAllMarks));
    appStatus.setReady();
    await loading;
    appStatus.setLoaded();
  }

  async function start() {
    try {
      await load();
    } catch (error) {
      return appStatus.setFatalError(log.asProblem(error, 'crash').code);
    }
    return isStopped || Promise.all(parts.map(async (part) => part.start?.())).catch(log.record);
  }

  return { start, stop, noteDrawn };
}
