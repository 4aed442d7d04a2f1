import { PASS_IDLE_MS, SHEET_ANSWERS_WITHIN_MS, SHEET_OPENS_WITHIN_MS } from '../../config/limits';

export const REFUSED = 'refused';
const NOT_PASSED = { isPassed: false, mayChangePin: false, mustChoosePin: false, showsRecoveryCode: null };

// The one answer to "has the parent check been passed?". A pass is for one visit to one protected area, and lives
// in memory only. `showsRecoveryCode` is null until this visit has asked for the code or put it off.
export function createParentSessionStore({ services, makeStore, appStatus, overlay, parentLock, profiles }) {
  const { clock } = services;
  const store = makeStore({ visit: null, ...NOT_PASSED });
  let touchedAt;
  let cancelIdle;
  // The system's own sheet, such as a file picker, that this visit has opened.
  let sheet = null;

  // Timers stop in the background, the steady clock stops while a phone sleeps, and the other can be set back.
  const moment = () => ({ wall: clock.now(), steady: clock.steadyNow() });
  const msSince = ({ wall, steady }) => Math.max(Math.abs(clock.now() - wall), clock.steadyNow() - steady);

  const isCheckOn = () => parentLock.get().enabled || profiles.hasKid();
  const isOpen = () => !isCheckOn() || store.getState().isPassed;

  function end() {
    cancelIdle?.();
    sheet = null;
    if (!store.getState().isPassed) return;
    store.setState(NOT_PASSED);
    if (isCheckOn()) overlay.closePrompts();
  }

  function touch() {
    if (!store.getState().isPassed) return;
    touchedAt = moment();
    cancelIdle?.();
    cancelIdle = clock.after(PASS_IDLE_MS, end);
  }

  appStatus.on('isForeground', false, () => {
    const isSheetsDoing =
      sheet && !sheet.hasCovered && !sheet.answeredAt && msSince(sheet.openedAt) < SHEET_OPENS_WITHIN_MS;
    if (isSheetsDoing) sheet.hasCovered = true;
    else end();
  });
  // The pass goes on only for someone who comes straight back from the sheet.
  appStatus.on('isForeground', true, () => {
    const own = sheet;
    if (!own?.hasCovered || !store.getState().isPassed) return;
    if (
      msSince(touchedAt) >= PASS_IDLE_MS ||
      (own.answeredAt && msSince(own.answeredAt) > SHEET_ANSWERS_WITHIN_MS)
    )
      end();
    else clock.after(SHEET_ANSWERS_WITHIN_MS, () => sheet === own && !own.answeredAt && end());
  });

  const guardedUnless =
    (isFree) =>
    (action) =>
    (...args) =>
      isFree() || isOpen() ? action(...args) : REFUSED;

  return {
    store,
    end,
    stop: end,
    touch,
    isCheckOn,
    isOpen,
    isOpenFor: (area) => !isCheckOn() || (store.getState().isPassed && store.getState().visit?.area === area),
    visit: () => store.getState().visit,
    endPinChange: () => store.setState({ mayChangePin: false, mustChoosePin: false }),
    setShowsRecoveryCode: (showsRecoveryCode) => store.setState({ showsRecoveryCode }),
    // Gives the function to call on leaving.
    enter(area) {
      const visit = { area };
      end();
      store.setState({ visit, ...NOT_PASSED });
      return () => {
        if (store.getState().visit !== visit) return;
        end();
        store.setState({ visit: null });
      };
    },
    // An answer that is judged after its visit has ended, or with the app out of sight, opens nothing.
    grant(visit, rights) {
      if (!visit || visit !== store.getState().visit || !appStatus.get().isForeground) return;
      store.setState({ isPassed: true, ...rights });
      touch();
    },
    guardedUnless,
    guarded: guardedUnless(() => false),
    // For what an adult does freely and a child does not.
    guardedForChild: guardedUnless(() => !profiles.isChild()),
    // On Android a file picker, a share sheet or a purchase sends the app to the background. `show` must do
    // nothing but show that sheet.
    async duringSystemSheet(show) {
      const own = (sheet = { openedAt: moment() });
      try {
        return await show();
      } finally {
        own.answeredAt = moment();
      }
    },
  };
}
