import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { makeChannel } from '../dev/standIn/channels';
import * as format from '../src/utils/format';
import { NOW, phoneFollowing } from './phone';
import {
  doing,
  embed,
  has,
  lastCommand,
  pageConfig,
  post,
  press,
  pressText,
  rowIds,
  show,
  tap,
  type,
} from './screen';
import { markAll, upload } from './uploads';

const { injectJavaScript } = jest.requireMock('react-native-webview');
const LOAF = ['slowloaf000', 'slowloaf001', 'slowloaf003'];

async function playing() {
  const phone = await show(await phoneFollowing('slowloaf'));
  await press('video-slowloaf000');
  await post({ time: 0, rates: [1, 2] });
  return phone;
}

test('check 1: a pasted video link previews its channel, and Follow fills Unwatched', async () => {
  const phone = await show(await phoneFollowing());
  phone.clipboard = 'https://youtu.be/slowloaf001?si=x';
  await press('welcome-paste');
  await pressText('Paste');
  expect(screen.getByTestId('add-preview')).toHaveTextContent(/Slow Loaf.*Rye bread/);
  await press('add-follow');
  expect(rowIds()).toEqual(LOAF);
});

test('a link with no channel says so, and Suggested follows the device’s region', async () => {
  await show(await phoneFollowing());
  await press('welcome-paste');
  await type('add-input', 'https://example.org/watch?v=slowloaf001');
  expect(screen.getByText("Couldn't find a channel in that link.")).toBeOnTheScreen();
  await pressText('Suggested');
  expect(has(`choice-${require('../src/data/suggestedChannels.json').DE[0].id}`)).toBe(true);
});

test('check 3: a video played to its end leaves Unwatched and is in History as watched', async () => {
  await playing();
  await post({ state: 0, time: 900 });
  expect(screen.getByTestId('end-card')).toHaveTextContent(/Watched.*Next.*Crème brûlée.*Undo.*Replay/);
  await press('player-close');
  expect(rowIds()).toEqual(LOAF.slice(1));
  await press('view-picker');
  await press('view-history');
  expect(screen.getByTestId('video-slowloaf000')).toHaveTextContent(/Watched/);
});

test('check 4: stopped at 4:12 it reopens there, and so it does if the system kills the WebView', async () => {
  await playing();
  await post({ state: 2, time: 252.3 });
  await press('player-close');
  await press('video-slowloaf000');
  expect(pageConfig().startSec).toBe(252);
  await post({ time: 300 });
  await doing(embed()[Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']);
  expect(pageConfig().startSec).toBe(300);
});

test('check 5: "12:30" in a description seeks to 750 s, and its link opens outside', async () => {
  const phone = await playing();
  await doing(() => tap(screen.getByText('Setup')));
  expect(lastCommand()).toEqual(['seek', 750]);
  await pressText('https://example.org/notes');
  expect(phone.calls).toContainEqual(['openLink', 'https://example.org/notes']);
});

test('the screen is awake only while playing, and the audio mode is held only while the Player is open', async () => {
  const phone = await playing();
  await post({ state: 2, time: 3 });
  await press('player-close');
  expect(phone.calls.flat()).toEqual(['audio', 'awake', 'release awake', 'release audio']);
});

test('in the activity’s PiP only the same running video shows', async () => {
  const phone = await playing();
  const { source } = embed();
  await press('button-pip');
  expect([has('player-close'), phone.calls.flat().includes('enterPip')]).toEqual([false, false]);
  await doing(() => phone.clock.advance(150));
  await doing(() => phone.pip.set(true));
  expect([phone.calls.at(-1), has('tab-feed'), has('player-close'), rowIds()]).toEqual([
    ['enterPip'],
    false,
    false,
    [],
  ]);
  expect(embed().source).toBe(source);
});

test('if the system refuses PiP in silence, the Player comes back', async () => {
  const phone = await playing();
  await press('button-pip');
  await doing(() => phone.clock.advance(1500));
  expect(has('player-close')).toBe(true);
});

test('WebKit’s PiP is asked of the page', async () => {
  const phone = await playing();
  phone.services.screen.pipKind = () => 'embed';
  await press('button-pip');
  expect(lastCommand()[0]).toBe('pip');
});

test('TV leads to the system’s picker and to the landscape remote', async () => {
  const phone = await playing();
  await press('button-tv');
  expect(injectJavaScript.mock.calls.join()).not.toContain('pause');
  await pressText('Cast this screen');
  await pressText('Use as a remote');
  expect(phone.calls.flat()).toEqual(expect.arrayContaining(['openCastSettings', 'landscape', 'autoPip']));
  await press('leave-full-screen');
  expect(phone.calls.flat()).toContain('release landscape');
});

test('with background audio turned off, the background pauses', async () => {
  const phone = await playing();
  await doing(() => phone.foreground.set(false));
  await post({ time: 5 });
  await doing(() => phone.foreground.set(true));
  await press('button-forward');
  expect(lastCommand()).toEqual(['skip', { by: 10, to: 15, duration: 900 }]);
  phone.services.screen.playsInBackground = () => false;
  await doing(() => phone.foreground.set(false));
  expect(lastCommand()[0]).toBe('pause');
});

test('a screen reader’s actions and a swipe do what the menu does', async () => {
  const phone = await show(await phoneFollowing('slowloaf'));
  await doing(() =>
    fireEvent(screen.getByTestId('video-slowloaf000'), 'accessibilityAction', {
      nativeEvent: { actionName: 'watched' },
    }),
  );
  expect(rowIds()).toEqual(LOAF.slice(1));
  await press('undo');
  const { gesture } = screen
    .UNSAFE_getAllByType(GestureDetector)
    .find((row) => within(row).queryByTestId('video-slowloaf001')).props;
  await doing(() => fireGestureHandler(gesture, [{ translationX: 30 }, { translationX: 90 }]));
  await doing(() => phone.clock.advance(200));
  expect([rowIds(), phone.app.views.later()[0].id, phone.calls]).toEqual([LOAF, 'slowloaf001', [['tick']]]);
  await press('menu-slowloaf001');
  await pressText('Mark this and older as watched');
  expect(rowIds()).toEqual(['slowloaf000', 'slowloaf001']);
});

test('the second tap of a double tap is ignored, whatever has come under the finger', async () => {
  await show(await phoneFollowing('slowloaf'));
  await press('menu-slowloaf003');
  await press('menu-all', 399);
  expect(screen.getByTestId('menu-all')).toHaveTextContent('Mark all as watched3');
  await press('menu-watched', 1);
  await press('undo');
  await press('video-slowloaf003', 150);
  expect([rowIds(), has('player')]).toEqual([LOAF, false]);
});

test('ages move on while the app is open', async () => {
  const phone = await phoneFollowing('slowloaf');
  const { id } = upload(phone, 'slowloaf');
  await phone.app.refresh.run();
  await show(phone);
  await doing(() => phone.clock.advance(5 * 60000));
  expect(screen.getByTestId(`video-${id}`)).toHaveTextContent(/5 min ago/);
});

test('channels in doubt are counted under the list and in the empty state, and lead to their causes', async () => {
  const phone = await show(await phoneFollowing('slowloaf', 'benchnotes'));
  phone.standIn.channel('slowloaf').feed = 500;
  await press('feed-refresh');
  expect(screen.getByTestId('feed-incomplete')).toHaveTextContent(/1 channel may/);
  await doing(() => markAll(phone));
  expect(screen.queryByText('All caught up')).toBeNull();
  await press('feed-incomplete');
  expect(screen.getByText('Its feed answered with an error.')).toBeOnTheScreen();
  phone.standIn.channel('slowloaf').feed = undefined;
  await pressText('Check again');
  expect([has('feed-incomplete'), screen.queryByText('All caught up') !== null]).toEqual([false, true]);
});

test('a pull refreshes, and spins until the round is over', async () => {
  const phone = await show(await phoneFollowing('slowloaf', 'benchnotes'));
  const control = () => screen.UNSAFE_getByType(RefreshControl).props;
  phone.standIn.channel('benchnotes').feed = 'hang';
  phone.standIn.channel('slowloaf').videos.unshift({ id: 'fresh______', title: 'Fresh', publishedAt: NOW });
  await doing(control().onRefresh);
  await doing(() => phone.clock.advance(1000));
  expect([control().refreshing, has('video-fresh______')]).toEqual([true, true]);
  await doing(() => phone.clock.advance(30000));
  expect(control().refreshing).toBe(false);
});

test('with 15,000 videos few rows are drawn, and a mark or a position redraws few and writes little', async () => {
  const phone = await phoneFollowing();
  await phone.buy();
  const channels = Array.from({ length: 1000 }, (item, index) =>
    makeChannel({
      handle: `c${index}x`,
      title: 'Channel',
      titles: Array(15).fill('Video'),
      hoursApart: 5,
      now: NOW,
    }),
  );
  phone.app.channels.subscribe('me', channels);
  await Promise.all(
    channels.map(({ id, videos }) =>
      phone.app.library.ingest(
        id,
        videos.map((video) => ({ ...video, isShort: false })),
      ),
    ),
  );
  phone.app.videos.publish();
  await show(phone);
  await doing(() => phone.clock.advance(1000));
  expect(screen.getByTestId('view-picker')).toHaveTextContent('Unwatched (15000)');
  expect(rowIds().length).toBeLessThan(30);

  // Each drawing of a row formats its age once.
  const drawings = jest.spyOn(format, 'formatAge');
  const [, second] = phone.app.feed.items();
  await doing(() => phone.app.marks.write('me', second, { positionSec: 60 }));
  expect(drawings).toHaveBeenCalledTimes(1);
  phone.disk.bytesWritten = 0;
  await doing(() => phone.app.marks.setWatched([second], true));
  await doing(() => phone.clock.advance(1000));
  expect(screen.getByTestId('view-picker')).toHaveTextContent('Unwatched (14999)');
  expect(drawings.mock.calls.length).toBeLessThanOrEqual(3);
  expect(phone.disk.bytesWritten).toBeLessThan(20 * 1024);
  drawings.mockRestore();
});
