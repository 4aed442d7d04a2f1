import { SYNC_FILE_NAME } from '../src/config/syncLimits';
import library from './fixtures/v1/library.json';
import syncFile from './fixtures/v1/sync.json';
import laterLibrary from './fixtures/v1-0.2.0/library.json';
import laterSyncFile from './fixtures/v1-0.2.0/sync.json';
import { createPhone, idsOf, settle } from './phone';

// Every later release must open these files. Add fixtures for a new format; never change these.

async function openLibrary({ storage, keystore }) {
  const phone = createPhone({ name: 'later' });
  phone.online.set(false);
  phone.services.billing.getEntitlement = () => Promise.reject(new Error('Offline'));
  await phone.disk.setMany(Object.entries(storage));
  Object.entries(keystore).forEach(([key, value]) => phone.secrets.set(key, value));
  await phone.launch();
  return phone;
}

async function openSyncFile(file) {
  const phone = createPhone({ name: 'later' });
  phone.cloud.files.set(SYNC_FILE_NAME, JSON.stringify(file));
  const app = await phone.launch();
  await phone.pass();
  await app.sync.turnOn().then(settle);
  return app;
}

function expectTheFamily({ profiles, library: lists, marks }) {
  const [, ada] = profiles.all();
  expect(profiles.all()).toMatchObject([
    { name: 'Me', isKid: false },
    { name: 'Ada', isKid: true },
  ]);
  expect(lists.foldersOf('me')).toMatchObject([{ name: 'Making' }]);
  expect(lists.channelsOf('me')).toMatchObject([{ name: 'Woodwork', folderId: lists.foldersOf('me')[0].id }]);
  expect(lists.channelsOf(ada.id)).toMatchObject([{ name: 'Tide Pool Club' }]);
  expect(profiles.preferencesFor(ada.id).layout).toBe('grid');
  expect(['tidepool000', 'tidepool001'].map((id) => marks.stateOf({ id }, ada.id))).toEqual([
    { watched: false, positionSec: 252, watchLater: false },
    { watched: true, positionSec: 0, watchLater: true },
  ]);
}

test('a library from 0.1.0 opens whole', async () => {
  const phone = await openLibrary(library);
  const { app } = phone;
  expectTheFamily(app);
  expect([phone.role(), phone.unwatched(), idsOf(app.views.history())]).toEqual([
    'kid',
    ['tidepool000'],
    ['tidepool000'],
  ]);
  expect(await app.descriptions.of(phone.video('tidepool000'))).toContain('12:30 Setup');
  expect([app.storage.store.getState().unreadable, await phone.pass('0420')]).toEqual([[], 'passed']);
  // An edit must land in the shard that already holds the record.
  const keys = [...phone.disk.values.keys()];
  app.marks.setWatched([phone.video('tidepool001')], false);
  await settle();
  expect([...phone.disk.values.keys()]).toEqual(keys);
});

test('a sync file from 0.1.0 opens whole', async () => {
  expectTheFamily(await openSyncFile(syncFile));
});

function expectTheLaterFamily({ profiles, library: lists, mutedWords, activity }) {
  const [, ada] = profiles.all();
  expect(ada).toMatchObject({ name: 'Ada', isKid: true, avatarIcon: 'fish' });
  expect([...lists.subscriptionsOf('me').values()]).toMatchObject([
    { customTitle: 'Woodwork', folderId: lists.foldersOf('me')[0].id, hideStreams: true },
  ]);
  expect(lists.channelsOf(ada.id)).toMatchObject([{ name: 'Tide Pool Club' }]);
  expect(mutedWords.of('me')).toMatchObject([{ name: 'chisel' }]);
  expect(profiles.preferencesFor(ada.id)).toMatchObject({
    style: 'pictures',
    dailyMinutes: 5,
    weekendMinutes: 30,
    allowedHours: { from: 420, to: 1140 },
    captions: true,
  });
  expect(idsOf(activity.blocked(ada.id))).toEqual(['tidepool001']);
  expect(activity.watched(ada.id)).toMatchObject([{ id: 'tidepool000', sec: 60.05 }]);
}

test('a library from 0.2.0 opens whole', async () => {
  const phone = await openLibrary(laterLibrary);
  const { storage, screenTime, appearance, parentCheck } = phone.app;
  expectTheLaterFamily(phone.app);
  expect([phone.role(), phone.unwatched(), screenTime.allowance().leftSec]).toEqual([
    'kid',
    ['tidepool000', 'tidepool003'],
    240,
  ]);
  expect([phone.video('tidepool000').isLengthConfirmed, appearance.get()]).toEqual([true, 'dark']);
  expect([storage.store.getState().unreadable, await phone.pass('0420')]).toEqual([[], 'passed']);
  expect(await parentCheck.readRecoveryCode()).toBe('H79S-SKEH-8DBF');
});

test('a sync file from 0.2.0 opens whole', async () => {
  expectTheLaterFamily(await openSyncFile(laterSyncFile));
});
