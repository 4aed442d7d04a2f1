import { FETCHES_AT_ONCE, LISTS_INSIDE_A_ROUND, OUTAGE_MIN_CHANNELS } from '../../config/limits';
import { isForbidden } from '../../rules/feed/refresh';
import { Problem } from '../../utils/problem';
import { workThrough } from '../../utils/workThrough';

// More jobs than requests, so that the next download starts while a feed is being read.
const JOBS_AT_ONCE = 2 * FETCHES_AT_ONCE;
// Causes that say nothing about the channel.
const NOT_ITS_FAULT = ['notAsked', 'interrupted', 'limited', 'appError'];

// One round of feeds. `results` maps each channel to null if it answered, or else to the cause.
export function createRound({ services, log, appStatus, pace, library, channelInfo, intake }, onProgress) {
  const queue = [];
  const added = new Set();
  const results = new Map();
  const listsAsked = new Set();
  const statuses = [];
  let listsLeft = LISTS_INSIDE_A_ROUND;
  let isLimited = false;

  async function download(id) {
    if (isLimited || !pace.isReachable() || !library.refreshable().has(id)) throw new Problem('notAsked');
    const { interruptions } = appStatus.get();
    try {
      const xml = await services.platform.downloadFeed(id);
      statuses.push(200);
      return xml;
    } catch (error) {
      const status = error.values?.status;
      statuses.push(status);
      isLimited ||= status === 429 || isForbidden(statuses);
      const now = appStatus.get();
      const wasCutOff =
        error.code === 'unreachable' && (now.interruptions !== interruptions || !now.isForeground);
      throw wasCutOff ? new Problem('interrupted') : error;
    }
  }

  async function fetchFeed(id) {
    try {
      const xml = await pace.limit(() => download(id));
      const known = intake.fingerprintsOf(id);
      if (
        await intake.acceptFeed(id, services.platform.readFeed(xml, known), {
          mayWait: () => listsLeft-- > 0,
        })
      )
        listsAsked.add(id);
      results.set(id, null);
    } catch (error) {
      results.set(id, log.asProblem(error, 'appError').code);
    }
    isLimited ||= pace.isWaiting() && statuses.length > 1;
    onProgress({ done: results.size, total: added.size });
  }

  const fetchAll = (ids) => workThrough(ids, JOBS_AT_ONCE, fetchFeed);
  const hasAnswer = () => [...results.values()].includes(null);
  const failed = () =>
    [...results]
      .filter(([id, cause]) => cause && !NOT_ITS_FAULT.includes(cause) && !channelInfo.get(id).isGone)
      .map(([id]) => id);

  // Feeds fail often, so each gets a second try. If none has answered, a few stand for the rest.
  async function retry() {
    const again = failed().filter((id) => results.get(id) !== 'refused');
    if (!hasAnswer()) await fetchAll(again.splice(0, OUTAGE_MIN_CHANNELS));
    if (hasAnswer()) await fetchAll(again);
  }

  return {
    results,
    listsAsked,
    failed,
    hasAnswer,
    isLimited: () => isLimited,
    add(ids) {
      queue.push(...ids.filter((id) => !added.has(id)));
      ids.forEach((id) => added.add(id));
    },
    // With `probes`, that many feeds are asked first, and the rest only if one of them answers.
    async run(probes) {
      onProgress({ done: 0, total: added.size });
      await fetchAll(queue.splice(0, probes));
      if (probes && !hasAnswer()) {
        isLimited ||= statuses.includes(403);
        queue.splice(0).forEach((id) => results.set(id, 'notAsked'));
      } else {
        if (probes) pace.endBackOff();
        await fetchAll(queue);
        await retry();
        await fetchAll(queue);
      }
      if (!isLimited) return;
      for (const [id, cause] of results) if (cause === 'refused') results.set(id, 'limited');
    },
  };
}
