import { createStore } from 'zustand/vanilla';
import { PASS_IDLE_MS } from '../config/limits';

export const REFUSED = 'refused';
const NO_PASS = { isPassed: false, mayChangePin: false, mustChoosePin: false };

// The one answer to "has the parent check been passed?". A pass is for one visit to one protected area,
// and lives in memory only.
export function createPassStore({ services, presence, overlay, isCheckOn }) {
  const store = createStore(() => ({ visit: null, ...NO_PASS }));
  let cancelIdle;
  let jobs = 0;
  let isEndDue = false;

  function end() {
    cancelIdle?.();
    isEndDue = false;
    if (!store.getState().isPassed) return;
    store.setState(NO_PASS);
    if (isCheckOn()) overlay.closePrompts();
  }
  function endAfterJobs() {
    if (jobs) isEndDue = true;
    else end();
  }
  function touch() {
    if (!store.getState().isPassed) return;
    cancelIdle?.();
    cancelIdle = services.clock.after(PASS_IDLE_MS, endAfterJobs);
  }
  presence.on('isForeground', false, endAfterJobs);

  const isOpen = () => !isCheckOn() || store.getState().isPassed;

  return {
    store,
    end,
    touch,
    isOpen,
    isOpenFor: (area) => !isCheckOn() || (store.getState().isPassed && store.getState().visit?.area === area),
    visit: () => store.getState().visit,
    // Gives the function to call on leaving.
    enter(area) {
      const visit = { area };
      end();
      store.setState({ visit });
      return () => {
        if (store.getState().visit !== visit) return;
        end();
        store.setState({ visit: null });
      };
    },
    // An answer that is judged after its visit has ended opens nothing.
    grant(visit, rights) {
      if (!visit || visit !== store.getState().visit) return;
      store.setState({ isPassed: true, ...rights });
      touch();
    },
    guarded:
      (action) =>
      (...args) =>
        isOpen() ? action(...args) : REFUSED,
    // A file picker, a share sheet or a purchase sends the app to the background. Its job finishes first.
    async during(job) {
      jobs++;
      try {
        return await job();
      } finally {
        if (--jobs === 0 && isEndDue) end();
      }
    },
  };
}
