import { STEP_MS } from '../../config/limits';

// Lets long work give way to the screen. Android stops timers in the background, so there it runs straight through.
export function createLongWork({ services: { clock }, appStatus }) {
  let pausedAt = -Infinity;

  async function pause() {
    if (!appStatus.get().isForeground) return;
    const stops = [];
    await new Promise((resolve) =>
      stops.push(clock.after(0, resolve), appStatus.on('isForeground', false, resolve)),
    );
    stops.forEach((stop) => stop());
    pausedAt = clock.steadyNow();
  }

  return {
    pause,
    // Calls `action` with each item, and looks at the clock after every few.
    async inSteps(items, action, few = 200) {
      for (let index = 0; index < items.length; index++) {
        if (index % few === 0 && clock.steadyNow() - pausedAt >= STEP_MS) await pause();
        action(items[index]);
      }
    },
  };
}
