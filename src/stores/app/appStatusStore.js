import { MINUTE_MS } from '../../config/limits';

// Whether the app can draw (`isReady`), has read the whole library (`isLoaded`), is in front
// and has a network. `interruptions` counts the times that it left the
// front or lost the network, so that a request can tell whether it failed through no fault of its own.
export function createAppStatusStore({ services, makeStore }) {
  const store = makeStore({
    isReady: false,
    isLoaded: false,
    ticks: 0,
    fatalError: null,
    isOnline: true,
    isForeground: true,
    interruptions: 0,
  });
  const stops = new Set();
  let noteLoaded;
  const loaded = new Promise((resolve) => (noteLoaded = resolve));

  const setter = (name) => (value) => {
    const state = store.getState();
    if (state[name] === value) return;
    store.setState({ [name]: value, interruptions: state.interruptions + (value ? 0 : 1) });
  };

  // Repeats `action` for as long as the app runs, skipping the times when it is not in front.
  function everyInFront(ms, action) {
    const cancel = services.clock.after(ms, () => {
      stops.delete(cancel);
      everyInFront(ms, action);
      if (store.getState().isForeground) action();
    });
    stops.add(cancel);
  }

  return {
    store,
    get: store.getState,
    everyInFront,
    on: (name, value, action) =>
      store.subscribe((state, before) => state[name] === value && before[name] !== value && action()),
    setReady: () => store.setState({ isReady: true }),
    setLoaded() {
      store.setState({ isLoaded: true });
      noteLoaded();
    },
    whenLoaded: () => loaded,
    // Whatever depends on the time, such as a video's age, is worked out again at each tick.
    start() {
      const tick = () => store.setState(({ ticks }) => ({ ticks: ticks + 1 }));
      everyInFront(MINUTE_MS, tick);
      store.subscribe((state, before) => state.isForeground && !before.isForeground && tick());
    },
    setFatalError: (fatalError) => store.setState({ fatalError }),
    load() {
      stops.add(services.network.watch(setter('isOnline')));
      stops.add(services.device.watchForeground(setter('isForeground')));
    },
    stop: () => stops.forEach((stop) => stop()),
  };
}
