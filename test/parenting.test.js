import { fireEvent, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import * as LocalAuthentication from 'expo-local-authentication';
import { BackHandler, Platform } from 'react-native';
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
  type,
} from './screen';

jest.mock('expo-local-authentication', () => ({
  hasHardwareAsync: async () => true,
  isEnrolledAsync: async () => true,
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
  await doing(() => fireEvent.press(screen.getAllByText('12:30').at(-1)));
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

  const { opening } = pageConfig();
  await doing(() => embed().onNavigationStateChange({ url: 'https://m.youtube.com/' }));
  expect(pageConfig().opening).not.toBe(opening);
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
  expect([rowIds().includes('paperfox000'), phone.app.pass.isOpen()]).toEqual([true, false]);
  await press('video-paperfox000');
  await post({ time: 1 });
  await press('button-tv');
  expect([has('parent-check'), screen.queryByText('Cast this screen')]).toEqual([true, null]);
});

test('a PIN takes effect only once its recovery code is kept, and that code leads to a new PIN', async () => {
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
  expect(phone.secrets.size).toBe(0);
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
  await doing(() => phone.app.lockSettings.set({ biometrics: true }));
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

test('a child’s random walk of taps, Backs, restarts and backgrounding never mounts a protected screen', async () => {
  const backs = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((name, listener) => {
    backs.unshift(listener);
    return { remove: () => backs.splice(backs.indexOf(listener), 1) };
  });
  const PROTECTED = /^(settings|switcher|add-input|paywall|pin-new|profile-add|video-benchnot.*)$/;
  const step = fc.tuple(
    fc.constantFrom('tap', 'tap', 'tap', 'doubleTap', 'tab', 'guess', 'back', 'background', 'wait'),
    fc.nat(999),
  );
  const phone = await childHolding({ pin: '0420' });
  let checksSeen = 0;

  for (const [index, [kind, number]] of fc.sample(step, { seed: 9, numRuns: 140 }).entries()) {
    const pick = (role) => screen.queryAllByRole(role).find((item, at, all) => at === number % all.length);
    const target = pick(kind === 'tab' ? 'tab' : 'button');
    const input = screen.queryByTestId(/^(parent|recovery)-input$/);
    if (index % 40 === 39) {
      screen.unmount();
      await phone.launch().then(() => show(phone));
    } else if (kind === 'back') await doing(() => [...backs].some((listener) => listener()));
    else if (kind === 'background') await doing(() => [false, true].forEach(phone.foreground.set));
    else if (kind === 'wait') await doing(() => phone.clock.advance(number * 100));
    else if (kind === 'guess' && input)
      await type(input.props.testID, String(1000 + number), {
        submits: input.props.testID === 'recovery-input',
      });
    else if (target)
      await doing(() => Array.from({ length: kind === 'doubleTap' ? 2 : 1 }, () => fireEvent.press(target)));
    expect(screen.queryAllByTestId(PROTECTED, { includeHiddenElements: true })).toEqual([]);
    checksSeen += has('parent-check');
  }
  expect([
    phone.app.profiles.standing(),
    phone.calls.flat().filter((call) => /Link|Cast/.test(call)),
  ]).toEqual(['kid', []]);
  expect(checksSeen).toBeGreaterThan(20);
});
