import { SYNC_FILE_NAME } from '../src/config/limits';
import library from './fixtures/v1/library.json';
import syncFile from './fixtures/v1/sync.json';
import { createPhone, idsOf, settle } from './phone';

// Every later release must open these files. Add fixtures for a new format; never change these.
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

test('a version 1 library opens whole', async () => {
  const phone = createPhone({ name: 'later' });
  phone.online.set(false);
  phone.services.billing.getEntitlement = () => Promise.reject(new Error('Offline'));
  await phone.disk.setMany(Object.entries(library.storage));
  Object.entries(library.keystore).forEach(([key, value]) => phone.secrets.set(key, value));
  const app = await phone.launch();
  expectTheFamily(app);
  expect([app.profiles.standing(), phone.unwatched(), idsOf(app.views.history())]).toEqual([
    'kid',
    ['tidepool000'],
    ['tidepool000'],
  ]);
  expect(await app.descriptions.of(phone.video('tidepool000'))).toContain('12:30 Setup');
  expect([app.vault.store.getState().unreadable, await phone.pass('0420')]).toEqual([[], 'passed']);
  // An edit must land in the shard that already holds the record.
  const keys = [...phone.disk.values.keys()];
  app.marks.setWatched([phone.video('tidepool001')], false);
  await settle();
  expect([...phone.disk.values.keys()]).toEqual(keys);
});

test('a version 1 sync file opens whole', async () => {
  const phone = createPhone({ name: 'later' });
  phone.cloud.files.set(SYNC_FILE_NAME, JSON.stringify(syncFile));
  const app = await phone.launch();
  await phone.pass();
  await app.sync.turnOn().then(settle);
  expectTheFamily(app);
});
