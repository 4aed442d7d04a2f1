import { SECOND_TAP_MS } from '../../config/limits';

// The second tap of a double tap would land on whatever the first put under the finger, so it is ignored.
export function createTapGuard({ services }) {
  let changedAt = -Infinity;
  return {
    // `time` is the touch's own, which is right even when drawing the first tap's result held the second back.
    // A tap that moves nothing, such as a skip or a tick, `isRepeatable`: it does not hold back the next.
    accept(time = services.clock.steadyNow(), isRepeatable = false) {
      if (time >= changedAt && time - changedAt < SECOND_TAP_MS) return false;
      if (!isRepeatable) changedAt = time;
      return true;
    },
  };
}
