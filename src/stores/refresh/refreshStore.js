import without from 'lodash/without';
import { MINUTE_MS, OUTAGE_MIN_CHANNELS, REFRESH_EVERY_MS, RETRY_SOON_MS } from '../../config/limits';
import { channelsToAsk, hasElapsed } from '../../rules/feed/refresh';
import { createFollowUps } from './followUps';
import { createRound } from './round';

// When feeds are fetched, one round at a time. `isOutage` says that in the last round no channel answered.
// `arriving` holds the channels that were just followed and whose first videos are on their way.
export function createRefreshStore(app) {
  const { services, makeStore, log, appStatus, premium, pace, library, videos, channelInfo, intake, gaps } =
    app;
  const store = makeStore({ isRunning: false, hasRun: false, isOutage: false, arriving: [] });
  const progress = makeStore({ done: 0, total: 0 }, { isQuiet: true });
  const requests = makeStore({ count: 0 }, { isQuiet: true });
  const followUp = createFollowUps(app);
  let current = null;
  let latest = null;
  let lastFullRoundAt = 0;
  let isCatchUpDue = false;
  let retries = 0;
  let cancelRetry;

  const infoOf = (id) => ({ id, ...channelInfo.get(id) });

  function onProgress(counts) {
    progress.setState(counts);
    videos.publishSoon();
  }

  // Failures are counted only once the round shows whether they were the channels' own.
  function judge(round, { isPartial, isRetry }) {
    const failed = round.failed();
    // Asking only channels that had already failed says nothing about YouTube.
    const isTelling =
      !isPartial || store.getState().isOutage || failed.some((id) => !channelInfo.get(id).cause);
    const isSilent = failed.length > 0 && !round.hasAnswer() && isTelling;
    const isOutage = isSilent && failed.length >= OUTAGE_MIN_CHANNELS;
    for (const [id, cause] of round.results) {
      if (cause)
        library.noteAbout(id, { cause: cause === 'notAsked' ? (channelInfo.get(id).cause ?? cause) : cause });
    }
    if (!isOutage && !isRetry)
      failed.forEach((id) => library.noteAbout(id, { failCount: channelInfo.get(id).failCount + 1 }));
    if (round.isLimited()) pace.backOff();
    else if (round.hasAnswer() && !pace.isWaiting()) pace.endBackOff();
    const wasCutOff = !pace.isReachable() || [...round.results.values()].includes('interrupted');
    isCatchUpDue ||= wasCutOff;
    return isOutage;
  }

  // As behind a Wi-Fi sign-in page, which a person soon gets past.
  function retrySoon() {
    if (retries >= RETRY_SOON_MS.length) return;
    cancelRetry = services.clock.after(RETRY_SOON_MS[retries++], () => catchUp({ isRetry: true }));
  }

  async function runRound(round, { kind, isPartial, isRetry }) {
    cancelRetry?.();
    if (!isRetry) retries = 0;
    store.setState({ isRunning: true });
    const probes = pace.isWaiting() ? 1 : isRetry ? OUTAGE_MIN_CHANNELS : 0;
    await round.run(probes);
    const isOutage = judge(round, { isPartial, isRetry });
    const hasFailed = round.failed().length > 0 && !round.hasAnswer();
    if (isOutage || (hasFailed && kind === 'catchUp')) retrySoon();
    current = null;
    videos.publish();
    store.setState({ isRunning: false, hasRun: true, isOutage });
  }

  // Resolves when the follow-ups are done too. `only` narrows the round to some channels. A request during a round
  // adds to it whatever it lacks.
  async function run({
    isManual = false,
    only,
    kind = isManual || only ? 'all' : 'automatic',
    isRetry,
  } = {}) {
    if (isManual) requests.setState(({ count }) => ({ count: count + 1 }));
    if (!pace.isReachable() || (pace.isWaiting() && !isManual)) return store.setState({ hasRun: true });
    const channels = (only ?? [...library.refreshable()]).map(infoOf);
    const ids = channelsToAsk(channels, kind, services.clock.now());
    // Each retry probes with other channels, in case the first few are broken themselves.
    if (isRetry && ids.length) ids.push(...ids.splice(0, (retries * OUTAGE_MIN_CHANNELS) % ids.length));
    if (!only && kind !== 'catchUp') lastFullRoundAt = services.clock.now();
    if (current) {
      current.round.add(ids);
      return current.main;
    }
    const round = (latest = createRound(app, onProgress));
    round.add(ids);
    const isPartial = ids.length < library.refreshable().size;
    current = { round, main: runRound(round, { kind, isPartial, isRetry }) };
    await current.main;
    return followUp(round, () => latest === round);
  }

  function catchUp(options) {
    isCatchUpDue = !appStatus.get().isForeground;
    if (!isCatchUpDue) run({ ...options, kind: 'catchUp' });
  }

  function runIfDue() {
    if (hasElapsed(lastFullRoundAt, REFRESH_EVERY_MS, services.clock.now())) run();
    else if (isCatchUpDue && !current && pace.mayAsk()) catchUp();
  }

  return {
    store,
    progress,
    run,
    // For each time that a person asks for a refresh.
    onAsked: (action) => requests.subscribe(() => action()),
    mainRound: async () => current?.main,
    // Why the Feed as a whole is not up to date, or null.
    trouble() {
      if (!appStatus.get().isOnline) return 'offline';
      if (pace.isWaiting()) return 'limited';
      return store.getState().isOutage ? 'outage' : null;
    },
    runForUnfetched() {
      const only = [...library.refreshable()].filter((id) => !channelInfo.get(id).lastFetchedAt);
      return only.length ? run({ only }) : undefined;
    },
    // For a channel that was just followed, whose feed its preview has already fetched.
    async acceptFirstFeed(id, feed) {
      store.setState(({ arriving }) => ({ arriving: [...arriving, id] }));
      await intake.acceptFeed(id, feed, { isArrival: false }).catch(log.record);
      videos.publish();
      await gaps.fill(id, { isArrival: false });
      videos.publish();
      store.setState(({ arriving }) => ({ arriving: without(arriving, id) }));
    },
    start() {
      appStatus.everyInFront(MINUTE_MS, runIfDue);
      appStatus.on('isForeground', true, runIfDue);
      appStatus.on('isOnline', true, catchUp);
      premium.store.subscribe(({ isPremium }) => isPremium && catchUp());
      return run();
    },
    stop: () => cancelRetry?.(),
  };
}
