import noop from 'lodash/noop';
import {
  DAY_MS,
  SAMPLE_EVERY_MS,
  SECOND_MS,
  SERVER_TIME_WAIT_MS,
  TIME_WARNING_SEC,
} from '../../config/limits';
import { withTimeout } from '../../utils/timeout';

// Counts a child's play in one session, from the page's own total, and keeps the page told when it must stop.
export function createTimeKeeper(
  { services, overlay, serverClock, screenTime },
  { profileId, video, command },
) {
  const { clock } = services;
  let playedMs = 0;
  let movingSince = null;
  let told = null;
  let hasWarned = false;

  // In the page's terms, where `playMs` includes what has been played.
  function forPage() {
    const allowance = screenTime.allowance();
    return (
      allowance && { playMs: Math.round(playedMs + allowance.playMs), forMs: Math.round(allowance.forMs) }
    );
  }
  const noteTold = (given) =>
    (told = given && { playMs: given.playMs, endsAt: clock.steadyNow() + given.forMs });

  return {
    // With a limit and no fresh word on the time, playing waits a moment for one. Null if it need not.
    waitForServerTime: () =>
      screenTime.needsServerTime()
        ? withTimeout(clock, SERVER_TIME_WAIT_MS, () => serverClock.ask(video.channelId)).catch(noop)
        : null,
    firstAllowance() {
      const given = forPage();
      noteTold(given);
      return given;
    },
    // After a change of limit, time from another device, or a new day.
    tellIfChanged() {
      const given = forPage();
      const differs = (a, b) => Math.min(a, b) < DAY_MS && Math.abs(a - b) > SECOND_MS;
      const isChanged =
        given && told
          ? differs(given.playMs, told.playMs) || differs(given.forMs, told.endsAt - clock.steadyNow())
          : given !== told;
      if (!isChanged) return;
      noteTold(given);
      command('allow', given);
    },
    hear(sample) {
      const sec = ((sample.playedMs ?? playedMs) - playedMs) / SECOND_MS;
      playedMs = Math.max(playedMs, sample.playedMs ?? 0);
      movingSince = sample.isMoving && !sample.isStopped ? clock.steadyNow() : null;
      if (sec > 0) screenTime.count(profileId, video, sec);
      if (!sample.isMoving) screenTime.save();
      if (hasWarned || !sample.isMoving || !(screenTime.lastAllowance()?.leftSec <= TIME_WARNING_SEC)) return;
      hasWarned = true;
      overlay.toast({ key: 'time.nearlyUp' });
    },
    // The part of a second since the last sample counts too.
    finish() {
      const sinceMs = movingSince === null ? 0 : Math.min(clock.steadyNow() - movingSince, SAMPLE_EVERY_MS);
      movingSince = null;
      if (sinceMs) screenTime.count(profileId, video, sinceMs / SECOND_MS);
      screenTime.save();
    },
  };
}
