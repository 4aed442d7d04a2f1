import { createStore } from 'zustand/vanilla';

// Whether the app is in front and has a network. `lapses` counts the times that either was lost,
// so that a request can tell whether it failed through no fault of its own.
export function createPresenceStore({ services }) {
  const store = createStore(() => ({ isOnline: true, isForeground: true, lapses: 0 }));

  const setter = (name) => (value) => {
    const state = store.getState();
    if (state[name] !== value) store.setState({ [name]: value, lapses: state.lapses + (value ? 0 : 1) });
  };

  return {
    store,
    get: store.getState,
    watch: () => [
      services.network.watch(setter('isOnline')),
      services.device.watchForeground(setter('isForeground')),
    ],
    on: (name, value, action) =>
      store.subscribe((state, before) => state[name] === value && before[name] !== value && action()),
  };
}
