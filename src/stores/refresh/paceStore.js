import once from 'lodash/once';
import pLimit from 'p-limit';
import { FETCH_TIMEOUT_MS, FETCHES_AT_ONCE, HOUR_MS, PAGE_READS_AN_HOUR } from '../../config/limits';
import { backOffAfter, hasElapsed, isBackingOff } from '../../rules/feed/refresh';
import { Problem } from '../../utils/problem';
import { isNumber, listOf, optional, shape } from '../../utils/validators';

const isPace = shape({
  backOff: optional(shape({ since: isNumber, strikes: isNumber })),
  pageReads: listOf(isNumber),
});

// How much the app asks of YouTube: six requests at once, a back-off after a refusal, and one hourly budget for
// the pages that nobody asked for.
export function createPaceStore({ services, makeDeviceStore, appStatus }) {
  const pace = makeDeviceStore('refresh', { backOff: null, pageReads: [] }, isPace);
  const limiter = once(() => pLimit(FETCHES_AT_ONCE));
  const limit = (request) => limiter()(request);
  let isStopped = false;
  let stopWatching;

  const isWaiting = () => isBackingOff(pace.get().backOff, services.clock.now());
  const isReachable = () => !isStopped && appStatus.get().isOnline;
  const mayAsk = () => isReachable() && !isWaiting();
  const recentReads = () =>
    pace.get().pageReads.filter((time) => !hasElapsed(time, HOUR_MS, services.clock.now()));
  const pagesLeft = () => (mayAsk() ? PAGE_READS_AN_HOUR - recentReads().length : 0);

  // The refusals of requests that were already under way are one strike.
  function backOff() {
    const now = services.clock.now();
    if (hasElapsed(pace.get().backOff?.since, FETCH_TIMEOUT_MS, now))
      pace.set({ backOff: backOffAfter(pace.get().backOff, now) });
  }

  return {
    limit,
    isWaiting,
    isReachable,
    mayAsk,
    pagesLeft,
    backOff,
    endBackOff: () => pace.get().backOff && pace.set({ backOff: null }),
    // For what follows a round. Throws 'postponed' if YouTube is not to be asked by the time its turn comes.
    inTurn: (request) => limit(() => (mayAsk() ? request() : Promise.reject(new Problem('postponed')))),
    async readPage(request) {
      if (pagesLeft() <= 0) throw new Problem('postponed');
      pace.set({ pageReads: [...recentReads(), services.clock.now()] });
      try {
        return await limit(request);
      } catch (error) {
        // A bot check ends page reads for the hour. Feeds go on.
        if (error.code === 'refused')
          pace.set({ pageReads: Array(PAGE_READS_AN_HOUR).fill(services.clock.now()) });
        throw error;
      }
    },
    afterLoad() {
      stopWatching = services.platform.watchAnswers(({ status }) => status === 429 && backOff());
    },
    stop() {
      isStopped = true;
      stopWatching?.();
    },
  };
}
