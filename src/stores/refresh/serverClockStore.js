import noop from 'lodash/noop';
import { CLOCK_SLACK_MS, SECOND_MS } from '../../config/limits';
import { isNumber, shape } from '../../utils/validators';

// The time by YouTube's Date header, which nobody holding the device can change. Between answers, and after a
// restart, it is the last known time plus steady time.
export function createServerClockStore({ services, makeStore, makeDeviceStore, appStatus }) {
  // Fresh until the app leaves the front, since the steady clock stops while a phone sleeps.
  const store = makeStore({ isFresh: false, corrections: 0 });
  const saved = makeDeviceStore('serverTime', { time: 0 }, shape({ time: isNumber }), { isQuiet: true });
  let offset = null;
  let stopWatching;

  const now = () => (offset === null ? services.clock.now() : offset + services.clock.steadyNow());
  const save = () => offset !== null && saved.set({ time: now() });

  function hear({ time }) {
    if (!time) return;
    const { isFresh, corrections } = store.getState();
    const ahead = time - now();
    // An answer from a cache carries an older date.
    const isAgreed = offset !== null && ahead < 2 * SECOND_MS && ahead > -CLOCK_SLACK_MS;
    if (isAgreed && isFresh) return;
    if (!isAgreed) offset = time - services.clock.steadyNow();
    save();
    store.setState({ isFresh: true, corrections: corrections + 1 });
  }

  appStatus.on('isForeground', false, () => {
    save();
    store.setState({ isFresh: false });
  });

  return {
    store,
    now,
    save,
    isFresh: () => store.getState().isFresh,
    // Any answer carries the time, a refusal too.
    ask: (channelId) => services.platform.downloadFeed(channelId).catch(noop),
    afterLoad() {
      if (saved.get().time) offset = saved.get().time - services.clock.steadyNow();
      stopWatching = services.platform.watchAnswers(hear);
    },
    stop: () => stopWatching?.(),
  };
}
