import { fireEvent, screen } from '@testing-library/react-native';
import { SYNC_FILE_NAME } from '../src/config/syncLimits';
import { DAY_MS } from '../src/config/limits';
import { linked, syncEach } from './devices';
import { createPhone, phoneFollowing } from './phone';
import { doing, has, passSum, press, pressText, rowIds, show } from './screen';

async function inSettings(phone) {
  await show(phone);
  await press('tab-settings');
  await passSum();
  return phone;
}

test('a double tap on Back goes back one page', async () => {
  await inSettings(await phoneFollowing('slowloaf'));
  await press('settings-premium');
  const back = screen.getByTestId('back');
  await doing(() => [back, back].forEach((button) => fireEvent.press(button)));
  expect([has('paywall'), has('settings')]).toEqual([false, true]);
});

test('an import shows how many names it has looked up, and then its report', async () => {
  const phone = await inSettings(await phoneFollowing());
  phone.standIn.channel('benchnotes').page = 'hang';
  const outlines = ['slowloaf', 'benchnotes'].map(
    (name) => `<outline xmlUrl="https://youtube.com/@${name}"/>`,
  );
  const text = `<opml><body>${outlines.join('')}</body></opml>`;
  phone.services.files.pick = async () => ({ size: text.length, readText: async () => text });
  await press('settings-import');
  await doing(() => phone.clock.advance(10));
  expect(screen.getByText('Importing: looked up 1 of 2 names…')).toBeOnTheScreen();
  await doing(() => phone.clock.advance(15000));
  expect([has('import-report'), screen.queryByText(/^Importing/), phone.app.library.followed().size]).toEqual(
    [true, null, 1],
  );
});

test('unreadable data is set aside only once that is confirmed', async () => {
  const phone = await phoneFollowing('slowloaf');
  phone.disk.values.set('v1/records/me/marks/7', '[{"rec');
  await phone.restart();
  await inSettings(phone);
  await pressText('Set unreadable data aside');
  expect(phone.disk.values.has('v1/records/me/marks/7')).toBe(true);
  await press('confirm');
  const keys = [...phone.disk.values].filter(([, value]) => value === '[{"rec').map(([key]) => key);
  expect([keys, screen.queryByText('Set unreadable data aside')]).toEqual([
    [expect.stringMatching(/^aside\//)],
    null,
  ]);
});

test('an unreadable sync file is kept under another name once that is confirmed', async () => {
  const phone = await inSettings(await phoneFollowing('slowloaf'));
  phone.cloud.files.set(SYNC_FILE_NAME, 'Not JSON');
  await press('settings-sync');
  await press('settings-sync-now');
  await pressText('Start a new sync file');
  expect([...phone.cloud.files.values()]).toEqual(['Not JSON']);
  await press('confirm');
  expect([...phone.cloud.files.values()]).toEqual([expect.stringContaining('subscription/me/'), 'Not JSON']);
});

test('Welcome restores a backup, says what it added, and a restored child urges a PIN', async () => {
  const old = await phoneFollowing();
  await old.handToChild({ pin: '0420' });
  const text = await old.app.backup.makeText();
  const phone = await show(await phoneFollowing());
  phone.services.files.pick = async () => ({ size: 9, readText: async () => text.slice(0, 99) });
  await press('welcome-restore');
  expect(screen.getByText('It is empty or cut off. Nothing has changed.')).toBeOnTheScreen();
  phone.services.files.pick = async () => ({ size: text.length, readText: async () => text });
  await press('welcome-restore');
  expect(screen.getByText(/^Added 1 profile, 2 channels\. A backup has no PIN/)).toBeOnTheScreen();
  await doing(phone.buy);
  await press('tab-profiles');
  await passSum();
  await press('switch-Ada');
  expect(has('pin-accept')).toBe(true);
});

test('where a PIN is set already, Welcome’s Restore and sync lead to the check', async () => {
  const phone = await phoneFollowing();
  await phone.pass();
  await phone.setPin('0420');
  phone.leave();
  await show(phone);
  await press('welcome-restore');
  expect([has('parent-check'), phone.app.sync.turnOn()]).toEqual([true, 'refused']);
});

test('on Android, Welcome syncs through a picked file, and leaves a wrong one alone', async () => {
  const [other] = await linked('other');
  await other.follow('slowloaf');
  await syncEach(other);
  const phone = createPhone({ name: 'new', cloud: other.cloud });
  const { syncFolder } = phone.services;
  const { read } = syncFolder;
  Object.assign(syncFolder, { kind: 'fileOrFolder', read: async () => 'A letter' });
  await phone.launch();
  await show(phone);
  await press('welcome-sync');
  await press('sync-saveFile');
  expect(JSON.parse(phone.calls.at(-1)[2])).toEqual({ version: 1, records: [] });
  await press('sync-pickFile');
  expect(screen.getByText('That is not a sync file, so it was left alone.')).toBeOnTheScreen();
  syncFolder.read = read;
  await press('welcome-sync');
  await press('sync-pickFile');
  expect(rowIds()).toEqual(other.unwatched());
});

test('sync to the device’s own storage is not called "Synced"', async () => {
  const [phone] = await linked('a');
  phone.services.syncFolder.isOnDevice = () => true;
  await inSettings(phone);
  expect([screen.queryByText(/^Synced/), screen.getAllByText(/own storage/).length]).toEqual([null, 1]);
});

test('sync that has been stuck for a day shows in an adult’s Feed, and not in a child’s', async () => {
  const [phone] = await linked('a');
  await phone.handToChild();
  phone.cloud.isDown = true;
  await syncEach(phone);
  phone.clock.wall += DAY_MS;
  await phone.restart();
  await show(phone);
  expect(has('sync-stuck')).toBe(false);
  await press('tab-profiles');
  await passSum();
  await press('switch-Me');
  expect(screen.getByText('Sync has not worked for over a day: the cloud did not answer.')).toBeOnTheScreen();
});
