import { screen, within } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { BackHandler } from 'react-native';
import { channelIdOf } from '../dev/standIn/channels';
import { HOUR_MS } from '../src/config/limits';
import suggestions from '../src/data/suggestedChannels.json';
import { idsOf, phoneFollowing } from './phone';
import { loadPlayerPage } from './playerPage';
import { doing, has, pageConfig, passSum, post, press, pressText, rowIds, show, tap, type } from './screen';
import { markAll } from './uploads';

const TIDE = channelIdOf('tidepoolclub');
async function pressEach(...ids) {
  for (const id of ids) await press(id);
}

async function child(preferences, options) {
  const phone = await phoneFollowing();
  phone.kidId = await phone.handToChild(options);
  await phone.pass(options?.pin);
  Object.entries(preferences).forEach(([name, value]) =>
    phone.app.family.setPreference(phone.kidId, name, value),
  );
  options?.arrange?.(phone);
  phone.leave();
  return show(phone);
}

test('a child has no bulk marks or share, and an empty Unwatched leads to their channels', async () => {
  const phone = await child({});
  await press('menu-tidepool000');
  expect(['all', 'older', 'share', 'channel'].map((name) => has(`menu-${name}`))).toEqual([
    false,
    false,
    false,
    true,
  ]);
  await press('menu-watched');
  await doing(() => markAll(phone));
  await press(`channel-${TIDE}`);
  expect([rowIds().length, has('open-channel-options')]).toEqual([5, false]);
});

test('in Pictures two taps play a video, its end offers again, next and home, and it stays with a tick', async () => {
  const phone = await child({ style: 'pictures' });
  expect(['tab-feed', 'feed-search', 'menu-tidepool000', 'tab-profiles'].map(has)).toEqual([
    false,
    false,
    false,
    true,
  ]);
  await pressEach(`channel-${TIDE}`, 'video-tidepool000');
  await post({ state: 0, time: 900 });
  await doing(() => phone.clock.advance(60000));
  expect([phone.calls.flat().includes('landscape'), pageConfig().videoId]).toEqual([true, 'tidepool000']);
  await press('end-next');
  await post({ state: 0, time: 1037, duration: 1037 });
  await press('end-home');
  expect(within(screen.getByTestId('shelf-history')).getAllByTestId(/^tick-/)).toHaveLength(2);
  await pressEach('tab-profiles', 'back', 'tab-profiles');
  expect(has('tab-settings')).toBe(false);
  await passSum();
  expect([has('switcher'), has('tab-settings')]).toEqual([true, true]);
});

test('setting up keeps what was done when it is left midway, and a sibling gets the same channels', async () => {
  const phone = await show(await phoneFollowing());
  const [first, second] = suggestions.KIDS;
  await press('welcome-child');
  await passSum();
  expect(screen.getByTestId('paywall')).toHaveTextContent(/ads still play/);
  await pressEach('buy-lifetime', 'sandbox-approve');
  await type('profile-name', 'Mia', { submits: false });
  await pressEach('look-fish', 'style-pictures', 'setup-next', `tick-${first.id}`);
  await doing(() => [false, true].forEach(phone.foreground.set));
  await passSum();
  await pressEach('setup-next', 'limit-30', 'pin-skip', 'setup-another');
  expect(screen.getByTestId('profile-name')).toHaveDisplayValue('');
  await type('profile-name', 'Leo', { submits: false });
  await pressEach('setup-next', 'same-Mia', `choice-${second.id}`, 'also-Mia', 'add-follow', 'tab-feed');
  const { profiles, library } = phone.app;
  const [, mia, leo] = profiles.all();
  expect([mia, profiles.preferencesFor(mia.id)]).toMatchObject([
    { avatarIcon: 'fish', isKid: true },
    { style: 'pictures', dailyMinutes: 30 },
  ]);
  expect([mia, leo].map(({ id }) => idsOf(library.channelsOf(id)).sort())).toEqual(
    Array(2).fill([first.id, second.id].sort()),
  );
  await press('tab-profiles');
  await passSum();
  expect(has('switcher')).toBe(true);
});

test('a channel that was looked up during the setup is listed there', async () => {
  const phone = await phoneFollowing();
  await phone.buy();
  await show(phone);
  await press('welcome-child');
  await passSum();
  await type('profile-name', 'Mia', { submits: false });
  await press('setup-next');
  await pressText('Find another channel');
  await type('add-input', '@tidepoolclub');
  await press('add-follow');
  expect(screen.getByTestId(`choice-${TIDE}`)).toHaveTextContent(/Tide Pool Club.*Following/);
});

test.each(['list', 'pictures'])(
  'a child’s random walk in the %s style finds no protected screen, blocked video or second past the limit',
  async (style) => {
    const backs = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((name, listener) => {
      backs.unshift(listener);
      return { remove: () => backs.splice(backs.indexOf(listener), 1) };
    });
    const FORBIDDEN =
      /^(settings|switcher|add-input|paywall|pin-new|recovery-code|profile-.*|(un)?block-.*|file-.*|video-benchnot.*|video-tidepool001)$/;
    const phone = await child(
      { style, dailyMinutes: 5 },
      {
        pin: '0420',
        arrange({ app, kidId, video, services }) {
          app.activity.setBlocked(kidId, video('tidepool001'), true);
          // Jobs that a parent started, and that never end.
          services.files.pick = services.billing.purchase = () => new Promise(() => {});
          app.transfer.importInto(kidId);
          app.premium.buy('yearly');
        },
      },
    );
    const step = fc.tuple(
      fc.constantFrom(
        'tap',
        'tap',
        'tap',
        'doubleTap',
        'tab',
        'guess',
        'back',
        'background',
        'wait',
        'wait',
        'play',
        'play',
        'play',
        'clock',
        'zone',
      ),
      fc.nat(999),
    );
    const seen = { check: 0, timesUp: 0 };
    let playedMs = 0;
    let loaded = {};

    async function act(kind, number) {
      const pick = (elements) => elements[number % elements.length];
      const target = pick(
        kind === 'play'
          ? screen.queryAllByTestId(/^video-|^tab-feed$/)
          : screen.queryAllByRole(kind === 'tab' ? 'tab' : 'button'),
      );
      const input = screen.queryByTestId(/^(parent|recovery)-input$/);
      if (kind === 'back') return doing(() => [...backs].some((listener) => listener()));
      if (kind === 'background') return doing(() => [false, true].forEach(phone.foreground.set));
      if (kind === 'zone') return (phone.clock.zone = ((number % 27) - 12) * HOUR_MS);
      if (kind === 'clock')
        return [(phone.clock.wall += (number - 500) * HOUR_MS), (phone.skew += (number - 500) * HOUR_MS)];
      if (kind === 'guess' && input)
        return type(input.props.testID, String(1000 + number), {
          submits: input.props.testID === 'recovery-input',
        });
      if (kind !== 'wait')
        return (
          target &&
          doing(() => [1000, ...(kind === 'doubleTap' ? [150] : [])].forEach((ms) => tap(target, ms)))
        );
      return doing(async () => {
        for (let ms = 0; ms < number * 150; ms += 1000) {
          const isOpen = loaded.id && loaded.id === phone.app.player.store.getState().playSession?.id;
          if (isOpen && loaded.page.player.isMoving()) playedMs += 1000;
          await phone.clock.advance(1000);
        }
      });
    }

    for (const [index, [kind, number]] of fc.sample(step, { seed: 9, numRuns: 260 }).entries()) {
      if (index % 50 === 49) {
        screen.unmount();
        await phone.launch().then(() => show(phone));
      } else await act(kind, number);
      const { playSession, failure } = phone.app.player.store.getState();
      if (playSession?.allowance && !failure && playSession.id !== loaded.id) {
        await doing(
          () => (loaded = { id: playSession.id, page: loadPlayerPage(phone) }) && phone.clock.advance(50),
        );
      }
      expect(screen.queryAllByTestId(FORBIDDEN, { includeHiddenElements: true })).toEqual([]);
      expect(playSession?.videoId).not.toBe('tidepool001');
      seen.check += has('parent-check');
      seen.timesUp += has('times-up');
    }
    expect(phone.calls.flat().filter((call) => /Link|Cast/.test(call))).toEqual([]);
    expect(playedMs / 1000).toBeLessThanOrEqual(300 + 1);
    expect([seen.check > 10, seen.timesUp > 0, playedMs > 280000, phone.errors]).toEqual([
      true,
      true,
      true,
      [],
    ]);
  },
);
