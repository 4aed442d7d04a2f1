import { createHash } from 'node:crypto';
import { createStandIn } from '../dev/standIn';
import { PLATFORM_ORIGIN } from '../src/config/platform';
import { createPlatformService } from '../src/services/platformService';
import { createSandboxBilling } from '../src/services/sandboxBilling';
import { createApp } from '../src/stores/createApp';
import { Problem } from '../src/utils/problem';
import { createFakeClock, settle } from './fakeClock';
import { createCloud, createSyncServices } from './fakeCloud';
import { createFakeKeyValue } from './fakeKeyValue';

export const NOW = Date.UTC(2027, 0, 15, 12);
export { settle };
export const idsOf = (videos) => videos.map(({ id }) => id);

function createSignal(value) {
  const listeners = new Set();
  const signal = {
    value,
    set(next) {
      signal.value = next;
      listeners.forEach((listener) => listener(next));
    },
    watch(listener) {
      listeners.add(listener);
      listener(signal.value);
      return () => listeners.delete(listener);
    },
  };
  return signal;
}

// A phone: the real stores, parsers and sandbox over in-memory services and the stand-in platform.
// What a restart would keep is kept across `launch`.
export function createPhone({
  name = 'a',
  standIn = createStandIn({ now: NOW }),
  cloud = createCloud(),
} = {}) {
  const clock = createFakeClock(NOW);
  // YouTube's clock keeps up with the phone's, unless a test gives the phone's a `skew`.
  standIn.now = () => clock.wall - phone.skew;
  const [online, foreground, pip] = [createSignal(true), createSignal(true), createSignal(false)];
  const [secrets, purchases] = [new Map(), new Map()];
  const calls = [];
  const noting =
    (call, result) =>
    (...args) =>
      calls.push([call, ...args]) && result;
  const holding = (call) => noting(call, noting(`release ${call}`));
  let counter = 0;

  function getText(url) {
    if (!online.value) return Promise.reject(new Problem('unreachable'));
    phone.mostAtOnce = Math.max(phone.mostAtOnce, ++phone.inFlight);
    return new Promise((resolve, reject) => {
      const cancel = clock.after(15000, () => reject(new Problem('unreachable')));
      standIn
        .answer(url.slice(PLATFORM_ORIGIN.length), { base: PLATFORM_ORIGIN })
        .then(({ status = 200, body, date }) => {
          cancel();
          resolve({ status, text: body, url, date });
        });
    }).finally(() => phone.inFlight--);
  }

  const services = {
    clock,
    keyValue: createFakeKeyValue(),
    network: online,
    ...createSyncServices(cloud, name),
    platform: createPlatformService({
      getText,
      endpoints: { base: PLATFORM_ORIGIN, playerOrigin: 'https://app.test' },
    }),
    billing: createSandboxBilling({
      clock,
      shelf: { getItem: (key) => purchases.get(key), setItem: (key, value) => purchases.set(key, value) },
    }),
    keystore: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => secrets.set(key, value),
      remove: async (key) => secrets.delete(key),
    },
    biometrics: { isAvailable: async () => true, authenticate: async () => false },
    crypto: {
      uuid: () => `${name}-${++counter}`,
      randomBelow: (limit) => createHash('sha256').update(`${++counter}`).digest().readUInt32BE() % limit,
      hash: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    errors: { print: (error) => phone.errors.push(error), watchUncaught: () => () => {} },
    files: { pick: async () => null, share: noting('shareFile', Promise.resolve()) },
    device: {
      watchForeground: foreground.watch,
      locale: () => ({ region: 'DE', language: 'de' }),
      readClipboard: async () => phone.clipboard,
      tick: noting('tick'),
      openLink: noting('openLink'),
      shareLink: noting('shareLink', 'shared'),
    },
    screen: {
      pipKind: () => 'activity',
      tvKind: () => 'cast',
      playsInBackground: () => true,
      watchPip: pip.watch,
      enterPip: noting('enterPip'),
      openCastSettings: noting('openCastSettings', Promise.resolve()),
      setAppearance: noting('setAppearance'),
      holdAutoPip: holding('autoPip'),
      holdAwake: holding('awake'),
      holdLandscape: holding('landscape'),
      holdBackgroundAudio: holding('audio'),
    },
  };

  const phone = {
    ...{ services, standIn, cloud, clock, online, foreground, pip, secrets, purchases, calls },
    ...{ disk: services.keyValue, inFlight: 0, mostAtOnce: 0, clipboard: '', errors: [], skew: 0 },
    // The process before is killed: it gets no chance to save.
    async launch({ isDrawn = true } = {}) {
      phone.app?.storage.stop();
      phone.app?.stop();
      clock.dropTimers();
      phone.disk.writesLeft = Infinity;
      phone.app = createApp(services, { firstProfileName: 'Me' });
      phone.app.start();
      if (isDrawn) phone.app.noteDrawn();
      await settle();
      return phone.app;
    },
    restart: () => settle().then(phone.launch),
    async follow(handle, profileId = phone.app.profiles.activeId()) {
      const { lookup } = phone.app;
      await lookup.find(profileId, `@${handle}`);
      const outcome = await lookup.follow(profileId, lookup.store.getState().preview ?? {}, '');
      await settle();
      return outcome;
    },
    video: (id) => phone.app.videos.store.getState().sorted.find((video) => video.id === id),
    // The reason that the active profile is blocked, or else whose it is.
    role: () => phone.app.access.blockReason() ?? (phone.app.profiles.isChild() ? 'kid' : 'adult'),
    unwatched: () => idsOf(phone.app.views.unwatched()),
    buy: (id = 'lifetime') => phone.app.premium.buy(id, async () => 'success'),
    // Enters Settings by the sum, or by the PIN if one is given.
    async pass(pin) {
      const { parentSession, parentCheck } = phone.app;
      phone.leave = parentSession.enter('settings');
      parentCheck.newSum();
      const { a, b } = parentCheck.store.getState().sum;
      return pin ? parentCheck.answerPin(pin) : parentCheck.answerSum(String(a + b));
    },
    // Gives its recovery code.
    async setPin(pin) {
      const { parentCheck } = phone.app;
      await parentCheck.savePin(pin);
      const code = await parentCheck.readRecoveryCode();
      await parentCheck.keepRecoveryCode();
      return code;
    },
    addProfile(profileName, isKid) {
      phone.app.family.save({ name: profileName, isKid, avatarColor: 'fern' });
      return phone.app.profiles.all().find((profile) => profile.name === profileName)?.id;
    },
    // An adult who follows Bench Notes, and Ada, who may watch Tide Pool Club and is left holding the phone.
    async handToChild({ pin, product } = {}) {
      await phone.buy(product);
      await phone.follow('benchnotes');
      await phone.pass();
      const kidId = phone.addProfile('Ada', true);
      await phone.follow('tidepoolclub', kidId);
      if (pin) phone.recoveryCode = await phone.setPin(pin);
      await phone.app.family.switchTo(kidId);
      phone.leave();
      await settle();
      return kidId;
    },
    importText(text, profileId = phone.app.profiles.activeId()) {
      services.files.pick = async () => ({ size: text.length, readText: async () => text });
      return phone.app.transfer
        .importInto(profileId)
        .then(settle)
        .then(() => phone.app.transfer.store.getState().report);
    },
    // What the player page would post.
    message: (fields) =>
      JSON.stringify({
        playSession: phone.app.player.store.getState().playSession.id,
        type: 'sample',
        state: 1,
        ...fields,
      }),
    play: (duration, ...times) =>
      times.forEach((time) => phone.app.player.receive(phone.message({ time, duration }))),
  };
  return phone;
}

export async function phoneFollowing(...handles) {
  const phone = createPhone();
  await phone.launch();
  for (const handle of handles) await phone.follow(handle);
  return phone;
}
