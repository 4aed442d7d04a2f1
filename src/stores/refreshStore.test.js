import { channelIdOf } from '../../dev/standIn/channels';
import { phoneFollowing, settle } from '../../test/phone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../config/limits';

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
    trouble: () => phone.app.refresh.store.getState().trouble,
    // How many requests `action` causes whose path holds `text`.
    async count(text, action = () => phone.app.refresh.run()) {
      phone.standIn.requests.length = 0;
      await action();
      await settle();
      return phone.standIn.requests.filter((path) => path.includes(text)).length;
    },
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
  await phone.clock.advance(14000);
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

test('when half the feeds are down, one banner shows and no count moves', async () => {
  const phone = await premiumFollowing(FIVE.slice(0, 4));
  phone.script(['slowloaf'], { feed: 404 });
  phone.script(['benchnotes'], { feed: 503 });
  await phone.app.refresh.run();
  expect([phone.trouble(), phone.failCounts()]).toEqual(['outage', [0, 0, 0, 0]]);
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

test('it runs every 30 minutes in front, on coming back after longer, and on regaining the network', async () => {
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
  expect(await rounds(away(phone.online, 1))).toBe(1);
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
