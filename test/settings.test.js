import { fireEvent, screen } from '@testing-library/react-native';
import { SYNC_FILE_NAME } from '../src/config/limits';
import { phoneFollowing } from './phone';
import { doing, has, passSum, press, pressText, show } from './screen';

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
  phone.cloud.files.set(SYNC_FILE_NAME, '{"vers');
  await press('settings-sync');
  await press('settings-sync-now');
  await pressText('Start a new sync file');
  expect([...phone.cloud.files.values()]).toEqual(['{"vers']);
  await press('confirm');
  expect([...phone.cloud.files.values()]).toEqual([expect.stringContaining('subscription/me/'), '{"vers']);
});
