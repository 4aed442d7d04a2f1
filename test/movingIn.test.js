import { screen } from '@testing-library/react-native';
import { channelIdOf } from '../dev/standIn/channels';
import suggestions from '../src/data/suggestedChannels.json';
import { phoneFollowing } from './phone';
import { doing, has, passSum, press, rowIds, show, type } from './screen';

const csvOf = (channels) => channels.map(({ id, title }) => `${id},"${title}"`).join('\n');
async function buy(id = 'lifetime') {
  await press(`buy-${id}`);
  await press('sandbox-approve');
}
async function pressEach(...ids) {
  for (const id of ids) await press(id);
}

test('an import from Welcome follows what fits, finishes after buying, and can start as watched, with Undo', async () => {
  const phone = await show(await phoneFollowing());
  const text = `${csvOf(phone.standIn.channels.slice(0, 11))}\nA course,https://youtube.com/playlist?list=PL${'d'.repeat(32)}`;
  phone.services.files.pick = async () => ({ size: text.length, readText: async () => text });
  await press('welcome-import');
  expect(screen.getByTestId('import-report')).toHaveTextContent(
    /5 added\. 6 over the free limit\. Left out: A course \(a playlist\)/,
  );
  await press('import-upgrade');
  expect([has('paywall'), has('import-report')]).toEqual([true, false]);
  await buy();
  expect([has('paywall'), phone.app.library.followed().size]).toEqual([false, 11]);
  const count = phone.unwatched().length;
  await press('import-mark');
  expect([count > 20, phone.unwatched()]).toEqual([true, []]);
  await press('undo');
  expect(phone.unwatched()).toHaveLength(count);
});

test('a sixth channel is followed after buying, with no more taps', async () => {
  const phone = await show(
    await phoneFollowing('slowloaf', 'benchnotes', 'smallorbit', 'paperfox', 'fourchords'),
  );
  await press('add-channel');
  await type('add-input', '@nightferry');
  await press('add-follow');
  expect(screen.getByTestId('buy-yearly')).toHaveTextContent(/Save 37%/);
  await buy('yearly');
  expect([has('paywall'), has('add-input'), phone.app.library.followed().size]).toEqual([false, false, 6]);
});

test('adding a profile goes on to its form after buying', async () => {
  await show(await phoneFollowing());
  await press('tab-settings');
  await passSum();
  await pressEach('settings-profiles', 'profile-add');
  await buy();
  expect([has('paywall'), has('profile-name')]).toEqual([false, true]);
});

test('a subscriber is told their plan and its end, and after buying Lifetime is reminded to cancel', async () => {
  const phone = await phoneFollowing();
  await phone.buy('monthly');
  await show(phone);
  await press('tab-settings');
  await passSum();
  await press('settings-premium');
  expect(screen.getByTestId('paywall')).toHaveTextContent(/Monthly\. Ends on .*2027/);
  phone.services.billing.getEntitlement = async (last) => ({ ...last, willRenew: true });
  await doing(phone.app.premium.check);
  await buy();
  await doing(phone.app.premium.check);
  expect(has('cancel-reminder')).toBe(true);
});

test('"6 of 5" says that locked profiles hold the rest', async () => {
  const phone = await phoneFollowing('slowloaf', 'smallorbit', 'paperfox', 'fourchords');
  await phone.handToChild();
  await phone.pass();
  await phone.app.family.switchTo('me');
  phone.purchases.clear();
  await phone.restart().then(() => show(phone));
  await press('tab-channels');
  expect(
    screen.getByText('6 of 5 free channels. 1 of them is in a profile that needs Premium.'),
  ).toBeOnTheScreen();
});

test('suggestions keep their ticks through a preview, stop at the free limit, and are followed together', async () => {
  const phone = await show(await phoneFollowing());
  const ids = suggestions.DE.slice(0, 6).map(({ id }) => id);
  await pressEach('welcome-suggested', ...ids.slice(0, 5).map((id) => `tick-${id}`), `choice-${ids[5]}`);
  expect(has('add-preview')).toBe(true);
  await pressEach('back', `tick-${ids[5]}`);
  expect(has('paywall')).toBe(true);
  await pressEach('back', 'add-ticked');
  expect([[...phone.app.library.followed()], rowIds().length > 0]).toEqual([ids.slice(0, 5), true]);
});

test('Back from a preview returns to the search results', async () => {
  await show(await phoneFollowing());
  await press('welcome-paste');
  await type('add-input', 'loaf');
  await pressEach(`choice-${channelIdOf('slowloaf')}`, 'back');
  expect([has('add-preview'), has(`choice-${channelIdOf('slowloaf')}`)]).toEqual([false, true]);
});

test('a playlist’s link is named as one', async () => {
  await show(await phoneFollowing());
  await press('welcome-paste');
  await type('add-input', `youtube.com/playlist?list=PL${'d'.repeat(32)}`);
  expect(screen.getByText(/^Couldn't find a channel in that link\. It is a playlist/)).toBeOnTheScreen();
});

test('the appearance is kept across a restart, and given to the system', async () => {
  const phone = await show(await phoneFollowing());
  await press('tab-settings');
  await passSum();
  await pressEach('settings-appearance', 'appearance-dark');
  screen.unmount();
  await phone.restart();
  expect(phone.calls).toEqual(Array(2).fill(['setAppearance', 'dark']));
});
