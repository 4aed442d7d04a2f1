import { screen } from '@testing-library/react-native';
import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';
import { channelIdOf } from '../dev/standIn/channels';
import suggestions from '../src/data/suggestedChannels.json';
import { biometricsService } from '../src/services/biometricsService';
import { phoneFollowing } from './phone';
import {
  doing,
  embed,
  has,
  lastCommand,
  pageConfig,
  passSum,
  post,
  press,
  pressText,
  rowIds,
  show,
  sum,
  tap,
  type,
} from './screen';

jest.mock('expo-local-authentication', () => ({
  hasHardwareAsync: async () => true,
  getEnrolledLevelAsync: async () => 3,
  SecurityLevel: { BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
}));

const enterPin = (pin) => type('parent-input', pin, { submits: false });

async function childHolding(options) {
  const phone = await phoneFollowing();
  await phone.handToChild(options);
  return show(phone);
}

test('check 6: a Short is hidden in one profile and visible in another', async () => {
  const phone = await phoneFollowing('slowloaf');
  await phone.buy();
  await phone.pass();
  await phone.follow('slowloaf', phone.addProfile('B', false));
  phone.leave();
  await show(phone);
  await press('tab-settings');
  await passSum();
  await press('settings-hide-shorts');
  await press('tab-feed');
  expect(rowIds()).toContain('slowloaf002');
  await press('tab-profiles');
  await passSum();
  await press('switch-B');
  expect(rowIds()).toEqual(['slowloaf000', 'slowloaf001', 'slowloaf003']);
});

test('check 7: a wrong sum is refused, and the right one opens the switcher once', async () => {
  await childHolding();
  await press('tab-profiles');
  await type('parent-input', String(sum() + 1));
  expect([has('parent-check'), has('switcher')]).toEqual([true, false]);
  await passSum();
  expect(has('switcher')).toBe(true);
  await press('tab-feed');
  await press('tab-profiles');
  expect([has('parent-check'), has('switcher')]).toEqual([true, false]);
});

test('check 8: a child’s Player has no way out', async () => {
  const phone = await childHolding();
  await press('video-tidepool000');
  await post({ time: 1 });
  expect(['share', 'open', 'quality', 'speed'].map((kind) => has(`button-${kind}`))).toEqual([
    false,
    false,
    false,
    true,
  ]);
  expect([screen.queryByRole('link'), screen.queryByTestId('embed'), embed().allowsFullscreenVideo]).toEqual([
    null,
    null,
    false,
  ]);
  await doing(() => tap(screen.getByText('Setup')));
  expect(lastCommand()).toEqual(['seek', 750]);

  const mayLoad = (url, isTopFrame = false) =>
    embed().onShouldStartLoadWithRequest({ url, isTopFrame, navigationType: 'click' });
  const embedUrl = (id) => `https://www.youtube-nocookie.com/embed/${id}?start=0`;
  expect([mayLoad('https://app.test/', true), mayLoad(embedUrl('tidepool000'))]).toEqual([true, true]);
  expect(
    [
      embedUrl('benchnot000'),
      'https://www.youtube.com/watch?v=benchnot000',
      'intent://x',
      'https://app.test.example.org',
    ].map((url) => mayLoad(url, !url.includes('youtube'))),
  ).toEqual(Array(4).fill(false));
  expect(mayLoad('https://ads.example.org/frame')).toBe(Platform.OS === 'ios');
  embed().onOpenWindow({ nativeEvent: { targetUrl: 'https://example.org' } });
  expect(phone.calls.flat()).not.toContain('openLink');

  const { playSession } = pageConfig();
  await doing(() => embed().onNavigationStateChange({ url: 'https://m.youtube.com/' }));
  expect(pageConfig().playSession).not.toBe(playSession);
  await post({ state: 2, time: 751 });
  expect(has('cover')).toBe(true);
  await post({ videoId: 'benchnot000' });
  expect([has('failure-card'), screen.queryByTestId('embed', { includeHiddenElements: true })]).toEqual([
    true,
    null,
  ]);
});

test('for a child, Add Channel and the TV screen need the check, and the pass ends with them', async () => {
  const phone = await childHolding({ pin: '0420' });
  await press('add-channel');
  expect(has('add-input')).toBe(false);
  await enterPin('0420');
  await type('add-input', '@paperfox');
  await press('add-follow');
  expect([rowIds().includes('paperfox000'), phone.app.parentSession.isOpen()]).toEqual([true, false]);
  await press('video-paperfox000');
  await post({ time: 1 });
  await press('button-tv');
  expect([has('parent-check'), screen.queryByText('Cast this screen')]).toEqual([true, null]);
});

test('a PIN takes effect once repeated, and its code returns in Settings until it is kept', async () => {
  const phone = await show(await phoneFollowing());
  async function choose(pin) {
    await type('pin-new', pin);
    await type('pin-repeat', '1111');
    expect(screen.getByText('The two PINs are different.')).toBeOnTheScreen();
    await type('pin-repeat', pin);
    return screen.getByTestId('recovery-code').props.children;
  }
  await press('tab-settings');
  await passSum();
  await press('settings-pin');
  const code = await choose('0420');
  await press('tab-profiles');
  await enterPin('0420');
  expect([has('switcher'), has('recovery-code')]).toEqual([true, false]);
  await press('tab-settings');
  await enterPin('0420');
  expect(screen.getByTestId('recovery-code')).toHaveTextContent(code);
  await press('recovery-done');
  await doing(() => [false, true].forEach(phone.foreground.set));
  expect([has('settings'), has('parent-question')]).toEqual([false, false]);
  await pressText('Forgot the PIN?');
  await type('recovery-input', code.toLowerCase());
  await choose('123456');
  await press('recovery-done');
  expect(has('settings')).toBe(true);
  await press('settings-pin');
  expect(has('pin-new')).toBe(false);
  await enterPin('123456');
  expect(has('pin-new')).toBe(true);
});

test.each([
  [{ success: true }, '0420', 'settings'],
  [{ success: false, error: 'user_cancel' }, '0420', 'parent-input'],
  [{ success: false, error: 'lockout' }, '0420', 'parent-input'],
  [{ success: false, error: 'authentication_failed' }, undefined, 'parent-question'],
])('biometrics that give %j with the PIN %s lead to %s', async (result, pin, testID) => {
  const phone = await childHolding({ pin });
  phone.services.biometrics = biometricsService;
  LocalAuthentication.authenticateAsync.mockResolvedValue(result);
  await doing(() => phone.app.parentLock.setBiometrics(true));
  await press('tab-settings');
  expect([has(testID), has('parent-question')]).toEqual([true, !pin]);
  expect(LocalAuthentication.authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
    }),
  );
});

test('a parent who leaves to copy a link comes back to the same page; leaving the tab forgets it', async () => {
  const phone = await childHolding();
  await press('tab-settings');
  await passSum();
  for (const id of ['settings-profiles', 'edit-Ada', 'profile-channels', 'managed-add']) await press(id);
  await doing(() => [false, true].forEach(phone.foreground.set));
  expect([has('add-input'), screen.getByTestId('parent-input').props.contextMenuHidden]).toEqual([
    false,
    true,
  ]);
  await passSum();
  expect(has('add-input')).toBe(true);
  await press('tab-feed');
  expect(screen.getByTestId('feed-search').props.contextMenuHidden).toBe(true);
  await press('tab-settings');
  await passSum();
  expect([has('settings'), has('add-input')]).toEqual([true, false]);
});

test.each([
  ['a new child', ['settings-profiles', 'profile-setup'], 'profile-name'],
  ['a new profile', ['settings-profiles', 'profile-add'], 'profile-name'],
  ['a muted word', ['settings-muted'], 'muted-input'],
  ['a channel', ['settings-profiles', 'edit-Ada', 'profile-channels', 'managed-add'], 'add-input'],
])('what was typed for %s outlasts a new check, but not leaving its page', async (name, path, field) => {
  const phone = await childHolding();
  await press('tab-settings');
  await passSum();
  for (const id of path) await press(id);
  await type(field, 'Mia', { submits: false });
  await doing(() => [false, true].forEach(phone.foreground.set));
  expect(has(field)).toBe(false);
  await passSum();
  expect(screen.getByTestId(field)).toHaveDisplayValue('Mia');
  await press('back');
  if (screen.queryByText('Discard changes')) await pressText('Discard changes');
  await press(path.at(-1));
  expect(screen.getByTestId(field)).toHaveDisplayValue('');
});

test('ticked suggestions outlast a new check, and half a PIN does not', async () => {
  const phone = await childHolding();
  async function leaveAndPass() {
    await doing(() => [false, true].forEach(phone.foreground.set));
    await passSum();
  }
  const [{ id }] = suggestions.KIDS;
  await press('add-channel');
  await passSum();
  await pressText('Suggested');
  await press(`tick-${id}`);
  await leaveAndPass();
  await press('add-ticked');
  expect(phone.app.library.followed().has(id)).toBe(true);

  await press('tab-settings');
  await passSum();
  await press('settings-pin');
  await type('pin-new', '04', { submits: false });
  await leaveAndPass();
  expect(screen.getByTestId('pin-new')).toHaveDisplayValue('');
});

test('switching to a child that came from elsewhere urges a PIN once', async () => {
  const phone = await phoneFollowing();
  await phone.buy();
  const fields = { name: 'Ada', avatarColor: 'fern', isKid: true, createdAt: 1 };
  phone.app.records.commit([{ kind: 'profile', profileId: 'ada', subject: '', fields }]);
  await phone.restart().then(() => show(phone));
  const urged = [];
  for (const name of ['Ada', 'Me', 'Ada']) {
    await press('tab-profiles');
    await passSum();
    await press(`switch-${name}`);
    urged.push(has('pin-skip'));
    if (has('pin-skip')) await press('pin-skip');
  }
  expect([urged, phone.role()]).toEqual([[true, false, false], 'kid']);
});

test('making an adult a kid confirms with the counts, and hides the adult’s folders from the child', async () => {
  const phone = await phoneFollowing('slowloaf', 'benchnotes');
  await phone.buy();
  await phone.pass();
  phone.addProfile('Other', false);
  phone.app.channels.moveTo('me', channelIdOf('slowloaf'), 'Private');
  phone.app.marks.toggleLater(phone.video('slowloaf000'));
  phone.leave();
  await show(phone);
  await press('tab-settings');
  await passSum();
  for (const id of [
    'settings-profiles',
    'edit-Me',
    'profile-edit',
    'profile-kid',
    `keep-${channelIdOf('benchnotes')}`,
    'profile-save',
  ])
    await press(id);
  expect([screen.queryByText(/unfollowed: 1\. .*Watch Later: 1/) !== null, phone.role()]).toEqual([
    true,
    'adult',
  ]);
  for (const id of ['confirm', 'pin-skip', 'tab-channels']) await press(id);
  expect([phone.role(), screen.queryByText(/Private/)]).toEqual(['kid', null]);
});

test('an adult who deletes their own profile gets the switcher', async () => {
  const phone = await phoneFollowing();
  await phone.buy();
  await phone.pass();
  phone.addProfile('Other', false);
  phone.leave();
  await show(phone);
  await press('tab-settings');
  await passSum();
  for (const id of ['settings-profiles', 'edit-Me', 'profile-delete', 'confirm', 'switch-Other'])
    await press(id);
  expect([phone.role(), phone.app.profiles.active().name]).toEqual(['adult', 'Other']);
});

test('the stop screen stands in for the Feed, and more time and Block need the check', async () => {
  const phone = await childHolding();
  await press('tab-settings');
  await passSum();
  for (const id of [
    'settings-profiles',
    'edit-Ada',
    'profile-limit',
    'limit-5',
    'tab-feed',
    'video-tidepool000',
  ])
    await press(id);
  expect(pageConfig().allowance.playMs).toBe(300000);
  await post({ time: 300, playedMs: 300000, isStopped: true });
  expect([has('times-up'), has('player'), rowIds(), has('tab-profiles')]).toEqual([true, false, [], true]);
  await press('finish-video');
  await passSum();
  expect(pageConfig().startSec).toBe(300);
  await press('player-close');
  await press('more-time');
  expect(phone.role()).toBe('timeUp');
  await passSum();
  await press('video-tidepool001');
  await press('player-block');
  await passSum();
  await press('block-tidepool001');
  expect([has('player'), rowIds(), phone.app.parentSession.isOpen()]).toEqual([
    false,
    ['tidepool000', 'tidepool003'],
    false,
  ]);
});

test('a lock-out counts down, and a lapse leaves one guarded button', async () => {
  const phone = await childHolding({ pin: '0420', product: 'monthly' });
  phone.purchases.clear();
  await doing(phone.app.premium.check);
  expect(screen.getAllByRole('button')).toHaveLength(1);
  await press('grown-up');
  for (let tries = 0; tries < 5; tries++) await enterPin('1111');
  await doing(() => phone.clock.advance(18000));
  expect(screen.getByTestId('parent-wait')).toHaveTextContent(/42 seconds/);
  await doing(() => phone.clock.advance(42000));
  await enterPin('0420');
  expect(has('switcher')).toBe(true);
});
