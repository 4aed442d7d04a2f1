const { setImmediate } = require('node:timers');

// Lets every promise that can settle do so.
export async function settle() {
  for (let turn = 0; turn < 3; turn++) await new Promise((resolve) => setImmediate(resolve));
}

// `wall` is the device's clock, which a test may set. The steady one moves only with `advance`.
export function createFakeClock(wall) {
  let steady = 0;
  const timers = new Set();
  const clock = {
    wall,
    now: () => clock.wall,
    zone: 0,
    zoneOffsetMs: () => clock.zone,
    steadyNow: () => steady,
    after(ms, action) {
      const timer = { at: steady + ms, action };
      timers.add(timer);
      if (ms === 0) Promise.resolve().then(() => timers.delete(timer) && action());
      return () => timers.delete(timer);
    },
    async advance(ms) {
      const end = steady + ms;
      for (;;) {
        await settle();
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        const to = next?.at ?? end;
        clock.wall += to - steady;
        steady = to;
        if (!next) return;
        timers.delete(next);
        next.action();
      }
    },
    dropTimers: () => timers.clear(),
  };
  return clock;
}
