import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { FETCHES_AT_ONCE, REFRESH_EVERY_MS } from '../config/limits';
import {
  backOffAfter,
  hasElapsed,
  isBackingOff,
  isOutage,
  isRateLimited,
  pagesToCheck,
} from '../rules/refresh';
import { changesFromMembers } from '../rules/videos';
import { isNumber, optional, shape } from '../utils/shape';
import { createDeviceValue } from './deviceValue';

const isPace = shape({ backOff: optional(shape({ since: isNumber, strikes: isNumber })) });
const GONE = ['channelGone', 'notFound'];

// Fetches feeds, one round at a time. `trouble` is null, 'outage', 'limited' or 'failed' (no feed answered).
// Progress changes a thousand times a round, so it has a store of its own.
export function createRefreshStore({ services, vault, presence, library, videos, channelInfo }) {
  const store = createStore(() => ({ isRunning: false, rounds: 0, trouble: null }));
  const progress = createStore(() => ({ done: 0, total: 0 }));
  const pace = createDeviceValue(vault, 'refresh', { backOff: null }, isPace);
  let limiter;
  const limit = (job) => (limiter ??= pLimit(FETCHES_AT_ONCE))(job);
  let running = null;
  let started = 0;
  let lastRoundAt = 0;
  let isStopped = false;

  const note = (id, changes) => library.followed().has(id) && channelInfo.update(id, changes);
  const mayAsk = (id) => !isStopped && presence.get().isOnline && library.refreshable().has(id);

  async function accept(id, feed, isArrival) {
    const added = await library.ingest(id, feed.entries, isArrival);
    const isMembersDue = added > 0 || Boolean(channelInfo.get(id).isMembersDue);
    note(id, {
      ...(feed.title && { title: feed.title }),
      lastFetchedAt: services.clock.now(),
      failCount: 0,
      isGone: false,
      isMembersDue,
    });
  }

  // Gives the answer's status (0 for none or a bad one), or undefined if it is not the channel's doing.
  async function fetchFeed(id, round) {
    let lapses;
    try {
      const xml = await limit(async () => {
        if (round.isLimited || !mayAsk(id)) return undefined;
        ({ lapses } = presence.get());
        const [answer] = await Promise.allSettled([services.platform.downloadFeed(id)]);
        round.statuses.push(answer.reason?.values?.status);
        round.isLimited ||= isRateLimited(round.statuses);
        if (answer.reason) throw answer.reason;
        return answer.value;
      });
      if (xml === undefined) return undefined;
      const known = videos.ofChannel(id).map((video) => video.fingerprint);
      await accept(id, services.platform.readFeed(xml, known), true);
      return 200;
    } catch (error) {
      const { isForeground, lapses: lapsesNow } = presence.get();
      return error.code === 'unreachable' && (lapsesNow !== lapses || !isForeground)
        ? undefined
        : (error.values?.status ?? 0);
    } finally {
      progress.setState(({ done }) => ({ done: done + 1 }));
      videos.publishSoon();
    }
  }

  async function checkPage({ id }) {
    const pageCheckedAt = services.clock.now();
    try {
      const { avatarUrl } = await limit(() => services.platform.channelPage('channel', id));
      note(id, { pageCheckedAt, isGone: false, avatarUrl });
    } catch (error) {
      note(id, { pageCheckedAt, ...(GONE.includes(error.code) && { isGone: true }) });
    }
  }

  // Failures are counted only once the round shows whether they were the channels' own.
  async function judge(results, round) {
    const missing = results
      .filter(({ status }) => status === 404)
      .map(({ id }) => ({ id, ...channelInfo.get(id) }));
    if (!round.isLimited) await Promise.all(pagesToCheck(missing, services.clock.now()).map(checkPage));
    const live = results.filter(({ id, status }) => status !== undefined && !channelInfo.get(id).isGone);
    if (isOutage(live.map(({ status }) => status))) return 'outage';
    const failed = live.filter(
      ({ status }) => status !== 200 && !(round.isLimited && (status === 403 || status === 429)),
    );
    failed.forEach(({ id }) => note(id, { failCount: channelInfo.get(id).failCount + 1 }));
    return failed.length > 0 && failed.length === live.length ? 'failed' : null;
  }

  // A failure here counts for nothing. A refusal or a new round ends it, and what is still due waits its turn.
  async function learnMembers(ids) {
    const during = started;
    let isRefused = false;
    const isDue = (id) =>
      channelInfo.get(id).isMembersDue || videos.ofChannel(id).some((video) => video.isMembersOnly);
    const learn = async (id) => {
      if (isRefused || during !== started || !mayAsk(id)) return;
      try {
        const members = await services.platform.members(id);
        await videos.update(id, (known) => changesFromMembers(known, members));
        note(id, { isMembersDue: false });
        videos.publishSoon();
      } catch (error) {
        isRefused ||= error.code === 'refused';
      }
    };
    await Promise.all(ids.filter(isDue).map((id) => limit(() => learn(id))));
    videos.publish();
  }

  async function runRound(ids, isProbe) {
    const round = { statuses: [], isLimited: false };
    const fetchAll = (some) =>
      Promise.all(some.map(async (id) => ({ id, status: await fetchFeed(id, round) })));
    progress.setState({ done: 0, total: ids.length });
    // While backing off, one feed is tried alone before the rest are troubled.
    const probe = await fetchAll(ids.slice(0, isProbe ? 1 : 0));
    round.isLimited ||= probe[0]?.status === 403;
    const results = [...probe, ...(await fetchAll(ids.slice(probe.length)))];
    const trouble = await judge(results, round);
    if (round.isLimited) pace.set({ backOff: backOffAfter(pace.get().backOff, services.clock.now()) });
    else if (pace.get().backOff && results.some(({ status }) => status === 200)) pace.set({ backOff: null });
    videos.publish();
    return round.isLimited ? 'limited' : trouble;
  }

  const finish = (trouble) =>
    store.setState(({ rounds }) => ({ isRunning: false, rounds: rounds + 1, trouble }));

  // Resolves when the members lists have been read too. `only` narrows the round to some channels.
  async function run({ isManual = false, only } = {}) {
    if (running) return only ? running.then(() => run({ only })) : running;
    const isWaiting = isBackingOff(pace.get().backOff, services.clock.now());
    if (!presence.get().isOnline) return finish(null);
    if (isWaiting && !isManual) return finish('limited');
    // The longest unfetched go first, so rounds that are cut short still reach every channel in time.
    const age = (id) => channelInfo.get(id).lastFetchedAt ?? 0;
    const ids = (only ?? [...library.refreshable()]).filter(mayAsk).sort((a, b) => age(a) - age(b));
    started++;
    if (!only) lastRoundAt = services.clock.now();
    running = runRound(ids, isWaiting).finally(() => (running = null));
    store.setState({ isRunning: true });
    const trouble = await running;
    finish(trouble);
    return trouble === 'limited' ? undefined : learnMembers(ids);
  }

  return {
    store,
    progress,
    run,
    accept,
    learnMembers,
    load: pace.load,
    mainRound: async () => running,
    runIfStale: () => hasElapsed(lastRoundAt, REFRESH_EVERY_MS, services.clock.now()) && run(),
    runForUnfetched() {
      const only = [...library.refreshable()].filter((id) => !channelInfo.get(id).lastFetchedAt);
      return only.length ? run({ only }) : undefined;
    },
    stop: () => (isStopped = true),
  };
}
