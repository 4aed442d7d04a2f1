import { createStore } from 'zustand/vanilla';
import { createAppearanceStore } from './app/appearanceStore';
import { createAppStatusStore } from './app/appStatusStore';
import { createLaunch } from './app/launch';
import { createLogStore } from './app/logStore';
import { createLongWork } from './app/longWork';
import { createOverlayStore } from './app/overlayStore';
import { createTapGuard } from './app/tapGuard';
import { createChannelActions } from './channels/channelActions';
import { createChannelInfoStore } from './channels/channelInfoStore';
import { createLibrary } from './channels/library';
import { createLookupStore } from './channels/lookupStore';
import { createOlderVideosStore } from './channels/olderVideosStore';
import { createTransferStore } from './channels/transferStore';
import { createAccess } from './family/access';
import { createActivity } from './family/activity';
import { createFamilyActions } from './family/familyActions';
import { createMutedWordActions } from './family/mutedWordActions';
import { createParentCheckStore } from './family/parentCheckStore';
import { createParentLockStore } from './family/parentLockStore';
import { createParentSessionStore } from './family/parentSessionStore';
import { createPinOfferStore } from './family/pinOfferStore';
import { createPremiumStore } from './family/premiumStore';
import { createProfileStore } from './family/profileStore';
import { createScreenTimeStore } from './family/screenTimeStore';
import { createBulkActions } from './feed/bulkActions';
import { createDoubts } from './feed/doubts';
import { createFeedStore } from './feed/feedStore';
import { createFirstScreen } from './feed/firstScreen';
import { createMarkActions } from './feed/markActions';
import { createSearchStore } from './feed/searchStore';
import { createViews } from './feed/views';
import { createPlayerStore } from './player/playerStore';
import { createUpNext } from './player/upNext';
import { createGapFiller } from './refresh/gapFiller';
import { createIntake } from './refresh/intake';
import { createPaceStore } from './refresh/paceStore';
import { createRefreshStore } from './refresh/refreshStore';
import { createRowDetailsStore } from './refresh/rowDetailsStore';
import { createServerClockStore } from './refresh/serverClockStore';
import { keepOnDevice } from './storage/deviceStore';
import { createRecordStore } from './storage/recordStore';
import { createRepairActions } from './storage/repairActions';
import { createStorageStore } from './storage/storageStore';
import { createBackupStore } from './sync/backupStore';
import { createRecordIntake } from './sync/recordIntake';
import { createSyncStore } from './sync/syncStore';
import { createSystemCopyStore } from './sync/systemCopyStore';
import { createDescriptionStore } from './videos/descriptionStore';
import { createLengthStore } from './videos/lengthStore';
import { createVideoStore } from './videos/videoStore';

// The one list of the app's parts, in the order that they are made. Each is given those before it, and may have:
//   load       reads what the first screen needs
//   afterLoad  runs, in this order, once everything has loaded
//   start      begins its background work, once the whole library has been read
//   stop       ends that work
const PARTS = {
  log: createLogStore,
  storage: createStorageStore,
  appStatus: createAppStatusStore,
  longWork: createLongWork,
  overlay: createOverlayStore,
  taps: createTapGuard,
  serverClock: createServerClockStore,
  pace: createPaceStore,
  records: createRecordStore,
  parentLock: createParentLockStore,
  profiles: createProfileStore,
  parentSession: createParentSessionStore,
  parentCheck: createParentCheckStore,
  appearance: createAppearanceStore,
  repair: createRepairActions,
  premium: createPremiumStore,
  screenTime: createScreenTimeStore,
  access: createAccess,
  channelInfo: createChannelInfoStore,
  descriptions: createDescriptionStore,
  videos: createVideoStore,
  library: createLibrary,
  channels: createChannelActions,
  family: createFamilyActions,
  mutedWords: createMutedWordActions,
  activity: createActivity,
  marks: createMarkActions,
  lengths: createLengthStore,
  intake: createIntake,
  gaps: createGapFiller,
  refresh: createRefreshStore,
  rowDetails: createRowDetailsStore,
  olderVideos: createOlderVideosStore,
  views: createViews,
  doubts: createDoubts,
  search: createSearchStore,
  feed: createFeedStore,
  bulk: createBulkActions,
  firstScreen: createFirstScreen,
  lookup: createLookupStore,
  transfer: createTransferStore,
  recordIntake: createRecordIntake,
  sync: createSyncStore,
  backup: createBackupStore,
  systemCopy: createSystemCopyStore,
  pinOffer: createPinOfferStore,
  upNext: createUpNext,
  player: createPlayerStore,
};

// A part that asks for one further down the list fails here and now, not at its first use.
function makeParts(app) {
  for (const name of Object.keys(PARTS)) {
    const get = () => {
      throw new Error(`${name} is used before it is made: move it up the list of parts`);
    };
    Object.defineProperty(app, name, { get, configurable: true });
  }
  return Object.entries(PARTS).map(([name, create]) => {
    const value = create(app);
    Object.defineProperty(app, name, { value });
    return value;
  });
}

// Builds the app over a set of services. `changes` ticks whenever anything that a screen shows may have changed.
export function createApp(services, { firstProfileName }) {
  const changes = createStore(() => ({ count: 0 }));
  const deviceStores = [];

  // The one way to make a store. One that changes too often to redraw the app for `isQuiet`, and is read directly.
  function makeStore(initial, { isQuiet = false } = {}) {
    const store = createStore(() => initial);
    if (!isQuiet) store.subscribe(() => changes.setState(({ count }) => ({ count: count + 1 })));
    return store;
  }

  // The same, for state that this device keeps between launches.
  function makeDeviceStore(name, initial, isValid, options) {
    deviceStores.push(keepOnDevice(makeStore(initial, options), app.storage, name, isValid));
    return deviceStores[deviceStores.length - 1];
  }

  const app = { services, firstProfileName, changes, makeStore, makeDeviceStore };
  const parts = makeParts(app);
  return Object.assign(app, createLaunch(app, [...deviceStores, ...parts]));
}
