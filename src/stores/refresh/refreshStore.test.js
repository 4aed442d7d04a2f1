import range from 'lodash/range';
import { channelIdOf, makeChannel } from '../../../dev/standIn/channels';
import { NOW, phoneFollowing, settle } from '../../../test/phone';
import { countRequests, doubtsOf, markAll, upload } from '../../../test/uploads';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../config/limits';

const FIVE = ['slowloaf', 'benchnotes', 'smallorbit', 'paperfox', 'fourchords'];
const ELEVEN = [
  ...FIVE,
  'tidepoolclub',
  'mapsandmargins',
  'balconyfarm',
  'plainproofs',
  'nightferry',
  'repairshelf',
];

async function premiumFollowing(handles) {
  const phone = await phoneFollowing();
  await phone.buy();
  for (const handle of handles) await phone.follow(handle);
  return Object.assign(phone, {
    script: (some, fields) => some.forEach((handle) => Object.assign(phone.standIn.channel(handle), fields)),
    status: (handle) => phone.app.library.statusOf(channelIdOf(handle)),
    failCounts: () => handles.map((handle) => phone.app.channelInfo.get(channelIdOf(handle)).failCount),
    trouble: () => phone.app.refresh.trouble(),
    count: (text, action) => countRequests(phone, text, action),
  });
}

test('one round at a time, six at once, and a hung feed holds nothing back', async () => {
  const phone = await premiumFollowing(ELEVEN);
  phone.script(['slowloaf'], { feed: 'hang' });
  phone.standIn.video('benchnot000').title = 'Retitled';
  expect(await phone.count('channel_id', () => [phone.app.refresh.run(), phone.app.refresh.run()])).toBe(11);
  await phone.clock.advance(1000);
  expect([phone.mostAtOnce, phone.video('benchnot000').title, phone.app.refresh.progress.getState()]).toEqual(
    [6, 'Retitled', { done: 10, total: 11 }],
  );
  expect(phone.disk.keyWith('"title":"Retitled"')).toMatch(/videos/);
  await phone.clock.advance(14000 + 15000);
  expect([phone.app.refresh.store.getState().isRunning, phone.failCounts()[0]]).toEqual([false, 1]);
});

test.each([500, '<html>Not a feed</html>', '<feed><entry>'])(
  'five answers of %s show "failing", and one success clears it',
  async (feed) => {
    const phone = await premiumFollowing(FIVE);
    phone.script(['slowloaf'], { feed });
    for (let round = 0; round < 4; round++) await phone.app.refresh.run();
    expect(phone.status('slowloaf')).toBe('ok');
    await phone.restart();
    expect([phone.status('slowloaf'), phone.unwatched().includes('slowloaf000')]).toEqual(['failing', true]);
    phone.script(['slowloaf'], { feed: undefined });
    await phone.app.refresh.run();
    expect(phone.status('slowloaf')).toBe('ok');
  },
);

test.each(['online', 'foreground'])('losing %s in mid-request is no failure', async (signal) => {
  const phone = await premiumFollowing(['slowloaf']);
  phone.script(['slowloaf'], { feed: 'hang' });
  phone.app.refresh.run();
  await settle();
  phone[signal].set(false);
  await phone.clock.advance(15000);
  expect(phone.failCounts()).toEqual([0]);
});

test.each([429, 403])('%i ends the round and backs off, across a restart', async (feed) => {
  const phone = await premiumFollowing(ELEVEN);
  phone.script(ELEVEN, { feed });
  expect(await phone.count('channel_id')).toBeLessThanOrEqual(8);
  expect([phone.trouble(), Math.max(...phone.failCounts())]).toEqual(['limited', 0]);
  expect(await phone.count('channel_id', phone.restart)).toBe(0);
  phone.clock.wall += MINUTE_MS;
  expect(await phone.count('channel_id', () => phone.app.refresh.run({ isManual: true }))).toBe(1);
  phone.script(ELEVEN, { feed: undefined });
  phone.clock.wall += 2 * HOUR_MS;
  expect([await phone.count('channel_id'), phone.trouble()]).toEqual([11, null]);
});

test('a 404 means gone only once the page agrees, and a gone channel recovers', async () => {
  const phone = await premiumFollowing(ELEVEN);
  phone.script(['slowloaf'], { feed: 404, isDead: true });
  phone.script(['benchnotes'], { feed: 404 });
  phone.script(['smallorbit'], { feed: 404, page: 500 });
  phone.script(['paperfox'], { feed: 404, isDead: true });
  expect([
    await phone.count('/channel/'),
    await phone.count('/channel/'),
    await phone.count('/channel/'),
  ]).toEqual([3, 1, 0]);
  expect(FIVE.map(phone.status)).toEqual(['gone', 'ok', 'ok', 'gone', 'ok']);
  expect(phone.unwatched()).toContain('slowloaf000');
  phone.clock.wall += DAY_MS;
  phone.script(['slowloaf'], { feed: undefined });
  expect([await phone.count('/channel/'), phone.status('slowloaf')]).toEqual([3, 'ok']);
});

test('a partial failure names its channels, and an outage moves no count', async () => {
  const phone = await premiumFollowing(FIVE.slice(0, 4));
  markAll(phone);
  phone.script(['slowloaf'], { feed: 404 });
  phone.script(['benchnotes'], { feed: 503 });
  expect(await phone.count('channel_id')).toBe(4 + 2);
  expect([phone.trouble(), phone.failCounts(), phone.app.feed.emptyReason(), doubtsOf(phone)]).toEqual([
    null,
    [1, 1, 0, 0],
    'inDoubt',
    ['Bench Notes: badAnswer', 'Slow Loaf: notFound'],
  ]);
  phone.script(FIVE, { feed: 503 });
  await phone.app.refresh.run();
  expect([phone.trouble(), phone.failCounts()]).toEqual(['outage', [1, 1, 0, 0]]);
  phone.script(FIVE, { feed: undefined });
  await phone.clock.advance(15000);
  expect([phone.trouble(), phone.app.feed.emptyReason()]).toEqual([null, 'caughtUp']);
});

test('a feed that fails once and then answers leaves no doubt', async () => {
  const phone = await premiumFollowing(FIVE);
  const answers = [500];
  Object.defineProperty(phone.standIn.channel('slowloaf'), 'feed', { get: () => answers.shift() });
  expect([await phone.count('channel_id'), phone.failCounts()[0], doubtsOf(phone)]).toEqual([6, 0, []]);
});

test('a doubt lasts across a restart, and time without a check is one', async () => {
  const phone = await premiumFollowing(['slowloaf', 'benchnotes']);
  phone.script(['slowloaf'], { feed: 500 });
  await phone.app.refresh.run();
  phone.online.set(false);
  await phone.restart();
  expect(doubtsOf(phone)).toEqual(['Slow Loaf: badAnswer']);
  await phone.clock.advance(HOUR_MS);
  expect(doubtsOf(phone)).toEqual(['Bench Notes: unchecked', 'Slow Loaf: badAnswer']);
});

test('channels that a lapse leaves unfetched are in doubt', async () => {
  const phone = await premiumFollowing(ELEVEN.slice(0, 6));
  phone.purchases.clear();
  await phone.restart();
  markAll(phone);
  expect([phone.app.feed.emptyReason(), doubtsOf(phone)]).toEqual([
    'inDoubt',
    ['Tide Pool Club: needsPremium'],
  ]);
});

test('regaining the network asks only what is stale or failed, and only in front', async () => {
  const phone = await premiumFollowing(FIVE);
  const drop = () => [false, true].forEach(phone.online.set);
  expect(await phone.count('channel_id', drop)).toBe(0);
  phone.script(FIVE.slice(0, 3), { feed: 500 });
  await phone.app.refresh.run();
  expect([await phone.count('channel_id', drop), phone.trouble()]).toEqual([3 + 3, null]);
  phone.script(FIVE, { feed: undefined });
  phone.foreground.set(false);
  expect(await phone.count('channel_id', drop)).toBe(0);
  expect(await phone.count('channel_id', () => phone.foreground.set(true))).toBe(3);
});

test('behind a sign-in page it tries a few feeds again, less and less often', async () => {
  const phone = await premiumFollowing(ELEVEN);
  phone.script(ELEVEN, { feed: '<html>Sign in</html>' });
  await phone.app.refresh.run();
  const waits = [15, 29, 1, 60].map((seconds) => () => phone.clock.advance(seconds * 1000));
  const counts = [];
  for (const wait of waits) counts.push(await phone.count('channel_id', wait));
  expect([counts, Math.max(...phone.failCounts())]).toEqual([[3, 0, 3, 3], 0]);
  phone.script(ELEVEN, { feed: undefined });
  expect([await phone.count('channel_id', () => phone.clock.advance(120000)), doubtsOf(phone)]).toEqual([
    11,
    [],
  ]);
});

test('a launch asks the 30 likeliest first and skips fresh feeds after them; a pull asks all', async () => {
  const phone = await premiumFollowing([]);
  phone.standIn.channels = range(50).map((number) =>
    makeChannel({
      handle: `c${number}x`,
      title: 'C',
      titles: ['A', 'B'],
      hoursApart: 168 - 3 * number,
      now: NOW,
    }),
  );
  phone.app.channels.subscribe('me', phone.standIn.channels);
  await phone.app.refresh.run();
  expect(await phone.count('channel_id', phone.restart)).toBe(30);
  expect(phone.standIn.requests.join()).toContain(channelIdOf('c49x'));
  expect(phone.standIn.requests.join()).not.toContain(channelIdOf('c0x'));
  const pullDuringRound = () => [phone.app.refresh.run(), phone.app.refresh.run({ isManual: true })];
  expect(await phone.count('channel_id', pullDuringRound)).toBe(50);
  phone.clock.wall += 15 * MINUTE_MS;
  expect(await phone.count('channel_id', phone.restart)).toBe(50);
});

test('a 429 on a page backs the feeds off too', async () => {
  const phone = await premiumFollowing(FIVE);
  phone.script(['slowloaf'], { page: 429 });
  await phone.app.lookup.find('me', '@slowloaf');
  expect([phone.trouble(), await phone.count('/')]).toEqual(['limited', 0]);
});

test('a members-only upload never shows, even while the round goes on', async () => {
  const phone = await premiumFollowing(FIVE);
  phone.script(['benchnotes'], { feed: 'hang' });
  const [hidden, open] = [upload(phone, 'slowloaf', { isMembersOnly: true }), upload(phone, 'slowloaf')];
  const seen = new Set();
  phone.app.changes.subscribe(() => phone.unwatched().forEach((id) => seen.add(id)));
  phone.app.refresh.run();
  await phone.clock.advance(1000);
  expect([seen.has(hidden.id), seen.has(open.id)]).toEqual([false, true]);
});

test('a hidden Short costs no members list', async () => {
  const phone = await premiumFollowing(['slowloaf']);
  upload(phone, 'slowloaf', { isShort: true });
  expect(await phone.count('UUMO')).toBe(0);
});

test('a follow that is dated in the future is mended by YouTube’s clock', async () => {
  const phone = await premiumFollowing([]);
  phone.online.set(false);
  phone.clock.wall += 30 * DAY_MS;
  phone.app.channels.subscribe('me', [phone.standIn.channel('slowloaf')]);
  phone.clock.wall -= 30 * DAY_MS;
  await settle(phone.online.set(true));
  expect(phone.unwatched()).toEqual(['slowloaf000', 'slowloaf001', 'slowloaf003']);
  phone.clock.wall += phone.skew = 30 * DAY_MS;
  await phone.follow('benchnotes');
  expect(phone.unwatched()).toContain('benchnot000');
});

test('members lists are asked only where they can matter, and a failure there counts for nothing', async () => {
  const phone = await premiumFollowing(FIVE);
  expect(await phone.count('UUMO')).toBe(0);
  const early = { id: 'earlyaccess', title: 'Early', publishedAt: phone.clock.wall, isMembersOnly: true };
  phone.standIn.channel('slowloaf').videos.unshift(early);
  phone.script(['slowloaf'], { members: 500 });
  expect([await phone.count('UUMO'), phone.unwatched()[0], phone.failCounts()[0]]).toEqual([1, early.id, 0]);
  phone.script(['slowloaf'], { members: undefined });
  expect([await phone.count('UUMO'), phone.unwatched().includes(early.id)]).toEqual([1, false]);
  early.isMembersOnly = false;
  expect([await phone.count('UUMO'), phone.unwatched()[0], await phone.count('UUMO')]).toEqual([
    1,
    early.id,
    0,
  ]);
});

test('it runs every 30 minutes in front, on coming back after longer, and on regaining the network after longer', async () => {
  const phone = await premiumFollowing(['slowloaf']);
  const rounds = (action) => phone.count('channel_id', action);
  const away = (signal, minutes) => async () => {
    signal.set(false);
    await phone.clock.advance(minutes * MINUTE_MS);
    signal.set(true);
  };
  expect(await rounds(() => phone.clock.advance(61 * MINUTE_MS))).toBe(2);
  expect(await rounds(away(phone.foreground, 5))).toBe(0);
  expect(await rounds(away(phone.foreground, 90))).toBe(1);
  expect(await rounds(away(phone.online, 31))).toBe(1);
});

test('a clock that was set back puts off no refresh', async () => {
  const phone = await premiumFollowing(['slowloaf']);
  phone.foreground.set(false);
  phone.skew = -DAY_MS;
  phone.clock.wall -= DAY_MS;
  expect(await phone.count('channel_id', () => phone.foreground.set(true))).toBe(1);
});

test('a fetch that ends after the last unfollow is dropped', async () => {
  const phone = await premiumFollowing(['slowloaf']);
  const round = phone.app.refresh.run();
  await Promise.resolve();
  await Promise.resolve();
  phone.app.channels.unfollow('me', channelIdOf('slowloaf'));
  await round.then(settle);
  expect(
    [...phone.disk.values.keys()].filter((key) => /^v1\/(videos|descriptions|channels)/.test(key)),
  ).toEqual([]);
});
