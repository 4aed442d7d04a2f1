import { createStore } from 'zustand/vanilla';
import { MINUTE_MS, REFRESH_EVERY_MS, SECOND_MS } from '../config/limits';
import { asProblem } from '../utils/problem';
import { createChannelInfoStore } from './channelInfoStore';
import { createChannelStore } from './channelStore';
import { createDescriptionStore } from './descriptionStore';
import { createFamilyStore } from './familyStore';
import { createFeedStore } from './feedStore';
import { createFirstScreenStore } from './firstScreenStore';
import { createLibraryStore } from './libraryStore';
import { createLockSettings } from './lockSettings';
import { createLockStore } from './lockStore';
import { createLookupStore } from './lookupStore';
import { createMarkStore } from './markStore';
import { createOverlayStore } from './overlayStore';
import { createPassStore, REFUSED } from './passStore';
import { createPlayerStore } from './playerStore';
import { createPremiumStore } from './premiumStore';
import { createPresenceStore } from './presenceStore';
import { createProfileStore } from './profileStore';
import { createRecordStore } from './recordStore';
import { createRefreshStore } from './refreshStore';
import { createSearchStore } from './searchStore';
import { createSyncStore } from './syncStore';
import { createTransferStore } from './transferStore';
import { createVault } from './vault';
import { createVideoStore } from './videoStore';
import { createViewStore } from './viewStore';

// In order: each is given those before it.
const STORES = {
  vault: createVault,
  presence: createPresenceStore,
  overlay: createOverlayStore,
  records: createRecordStore,
  lockSettings: createLockSettings,
  pass: createPassStore,
  premium: createPremiumStore,
  profiles: createProfileStore,
  lock: createLockStore,
  channelInfo: createChannelInfoStore,
  descriptions: createDescriptionStore,
  videos: createVideoStore,
  library: createLibraryStore,
  channels: createChannelStore,
  family: createFamilyStore,
  marks: createMarkStore,
  refresh: createRefreshStore,
  views: createViewStore,
  search: createSearchStore,
  feed: createFeedStore,
  firstScreen: createFirstScreenStore,
  lookup: createLookupStore,
  transfer: createTransferStore,
  sync: createSyncStore,
  player: createPlayerStore,
};

// Builds the stores over a set of services. `changes` ticks whenever anything that a screen shows may have changed.
export function createApp(services, { firstProfileName }) {
  const status = createStore(() => ({ isReady: false, problem: null }));
  const changes = createStore(() => ({ count: 0 }));
  const app = {
    services,
    firstProfileName,
    status,
    changes,
    isCheckOn: () => app.lockSettings.get().enabled || app.profiles.hasKid(),
    isAdult: () => ['adult', 'locked'].includes(app.profiles.standing()),
    asAdult:
      (action) =>
      (...args) =>
        app.isAdult() || app.pass.isOpen() ? action(...args) : REFUSED,
  };
  for (const [name, create] of Object.entries(STORES)) app[name] = create(app);
  const { vault, presence, profiles, premium, lock, videos, refresh, sync, firstScreen } = app;

  const stores = Object.keys(STORES)
    .filter((name) => name !== 'descriptions')
    .map((name) => app[name].store);
  for (const store of [
    ...stores,
    status,
    profiles.holder.store,
    premium.entitlement,
    lock.tries,
    sync.link,
  ]) {
    store?.subscribe(() => changes.setState(({ count }) => ({ count: count + 1 })));
  }
  app.setAsideUnreadable = async () => app.pass.guarded(vault.setAside)();
  profiles.onSwitch(app.overlay.clear);
  premium.store.subscribe(app.player.review);

  const stops = [
    app.player.close,
    app.pass.end,
    app.overlay.clear,
    refresh.stop,
    sync.stop,
    firstScreen.stop,
    vault.close,
  ];
  let isStopped = false;
  app.stop = () => {
    isStopped = true;
    stops.splice(0).forEach((stop) => stop?.());
  };
  vault.store.subscribe(({ isTakenOver }) => isTakenOver && app.stop());

  function whileInFront(ms, action) {
    let cancel;
    const wait = () => {
      cancel = services.clock.after(ms, () => {
        if (presence.get().isForeground) action();
        wait();
      });
    };
    wait();
    return () => cancel();
  }

  async function runInBackground() {
    app.library.purge();
    app.lockSettings.clearLeftovers();
    stops.push(
      changes.subscribe(firstScreen.saveSoon),
      whileInFront(MINUTE_MS, refresh.runIfStale),
      whileInFront(REFRESH_EVERY_MS, premium.check),
      presence.on('isForeground', true, () => [refresh.runIfStale(), premium.check(), sync.run()]),
      presence.on('isForeground', false, sync.runIfPending),
      presence.on('isOnline', true, () => [refresh.run(), premium.check(), sync.run()]),
      premium.store.subscribe(({ isPremium }) => isPremium && refresh.run()),
    );
    firstScreen.saveSoon();
    await Promise.all([
      refresh.run(),
      premium.check(),
      sync.run(),
      premium.watch().then((stop) => stops.push(stop)),
    ]);
  }

  const drawn = new Promise((resolve) => (app.noteDrawn = resolve));

  // Reads what the first screen needs. The rest is read once that has been drawn, and then the network is asked.
  app.start = async () => {
    try {
      await vault.open();
      stops.push(...presence.watch());
      const needed = [
        app.records,
        app.channelInfo,
        app.lockSettings,
        profiles.holder,
        premium,
        lock,
        refresh,
        sync,
        firstScreen,
      ];
      await Promise.all(needed.map((store) => store.load()));
      profiles.begin();
      app.feed.openDefaultView();
    } catch (error) {
      status.setState({ problem: asProblem(error, 'storageUnreadable').code });
      return;
    }
    stops.push(services.clock.after(SECOND_MS, app.noteDrawn));
    if (!app.feed.items().length) app.noteDrawn();
    const loading = videos.load(drawn);
    status.setState({ isReady: true });
    await loading;
    if (!isStopped) await runInBackground();
  };

  return app;
}
