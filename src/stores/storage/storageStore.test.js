import { makeChannel } from '../../../dev/standIn/channels';
import { createPhone, idsOf, NOW, phoneFollowing, settle } from '../../../test/phone';

const LOAF = ['slowloaf000', 'slowloaf001', 'slowloaf003'];

test('a kill at any write leaves a library that opens, with no mark half made', async () => {
  for (let writes = 0, isWhole = false; !isWhole; writes++) {
    const phone = createPhone();
    phone.disk.writesLeft = writes;
    await phone.launch();
    await phone.follow('slowloaf');
    phone.app.marks.write('me', phone.video('slowloaf000'), { positionSec: 100 });
    await settle();
    phone.app.marks.setWatched([phone.video('slowloaf000')], true);
    await settle();
    isWhole = phone.disk.writesLeft >= 0;

    const app = await phone.launch();
    const { watched, positionSec } = app.marks.stateOf({ id: 'slowloaf000' });
    expect([phone.role(), app.storage.store.getState().unreadable]).toEqual(['adult', []]);
    expect(watched && positionSec > 0).toBe(false);
    expect(phone.unwatched()).toEqual(app.library.followed().size ? LOAF.slice(watched ? 1 : 0) : []);
    for (const video of app.views.unwatched())
      expect(await app.descriptions.of(video)).toContain('12:30 Setup');
    if (isWhole) expect(watched).toBe(true);
  }
});

test('a write that fails is shown, kept and retried', async () => {
  const phone = await phoneFollowing('slowloaf');
  phone.disk.capacity = 0;
  phone.app.marks.setWatched([phone.video('slowloaf000')], true);
  await settle();
  expect(phone.app.storage.store.getState().hasUnsaved).toBe(true);
  phone.disk.capacity = Infinity;
  await phone.clock.advance(5000);
  expect(phone.app.storage.store.getState().hasUnsaved).toBe(false);
  await phone.restart();
  expect(phone.unwatched()).toEqual(LOAF.slice(1));
});

test('an unreadable shard is reported and never written over, and edits made meanwhile last', async () => {
  const phone = await phoneFollowing('slowloaf');
  phone.app.marks.setWatched([phone.video('slowloaf000')], true);
  await settle();
  const key = phone.disk.keyWith('watched/me/slowloaf000');
  const whole = phone.disk.values.get(key);
  phone.disk.values.set(key, whole.slice(0, 30));
  await phone.restart();
  expect(phone.app.storage.store.getState().unreadable).toHaveLength(1);
  phone.app.marks.toggleLater(phone.video('slowloaf000'));
  await settle();
  expect(phone.disk.values.get(key)).toBe(whole.slice(0, 30));

  phone.disk.values.set(key, whole);
  const app = await phone.restart();
  expect(app.marks.stateOf({ id: 'slowloaf000' })).toMatchObject({ watched: true, watchLater: true });
});

test('unreadable subscriptions do not get their videos purged, and can be set aside only with the pass', async () => {
  const phone = await phoneFollowing('slowloaf', 'benchnotes');
  const key = phone.disk.keyWith('subscription/me/UCslowloaf');
  const bytes = phone.disk.values.get(key);
  phone.disk.badRows.add(key);
  const app = await phone.restart();
  expect(phone.video('slowloaf000')).toBeDefined();
  expect(await app.repair.setAsideUnreadable()).toBe('refused');
  phone.disk.badRows.clear();
  await phone.pass();
  await app.repair.setAsideUnreadable();
  expect(phone.disk.keyWith(bytes)).toMatch(/^aside\//);
});

test('one row that cannot be read at all costs no other, and setting it aside clears it', async () => {
  const phone = await phoneFollowing('slowloaf', 'benchnotes');
  const key = phone.disk.keyWith('subscription/me/UCbenchnotes');
  phone.disk.badRows.add(key);
  const app = await phone.restart();
  expect([phone.unwatched(), app.storage.store.getState().unreadable]).toEqual([LOAF, [key.slice(3)]]);
  await phone.pass();
  expect(await app.repair.setAsideUnreadable()).toBe('saved');
  expect((await phone.restart()).storage.store.getState().unreadable).toEqual([]);
});

test('before the first rows are drawn only their marks are read, and an edit to others waits for theirs', async () => {
  const phone = await phoneFollowing('slowloaf', 'benchnotes');
  const [old, other] = [phone.video('slowloaf005'), phone.video('benchnot005')];
  [old, other].forEach(phone.app.marks.toggleLater);
  await phone.clock.advance(1000);
  const app = await phone.launch({ isDrawn: false });
  expect(app.marks.stateOf(old).watchLater).toBe(false);
  app.marks.setWatched([old], true);
  app.channels.unfollow('me', other.channelId);
  await settle();
  expect(phone.disk.keyWith('later/me/slowloaf005')).toBeDefined();
  app.noteDrawn();
  const { marks } = await phone.restart();
  expect([marks.stateOf(old), marks.stateOf(other)]).toMatchObject([
    { watched: true, watchLater: true },
    { watchLater: false },
  ]);
});

test('data from a newer version is left untouched', async () => {
  const phone = createPhone();
  phone.disk.values.set('v2/anything', '{}');
  expect((await phone.launch()).appStatus.get()).toMatchObject({ isReady: false, fatalError: 'newerData' });
  expect([...phone.disk.values.keys()]).toEqual(['v2/anything']);
});

test('no value passes 1 MB, however much one channel uploads', async () => {
  const phone = await phoneFollowing('slowloaf');
  for (let round = 0; round < 12; round++) {
    const { videos } = makeChannel({
      handle: `round${round}`,
      titles: Array(15).fill('字'.repeat(100)),
      now: NOW,
      hoursApart: 1,
    });
    phone.standIn.channel('slowloaf').videos = videos.map((video) => ({
      ...video,
      isShort: false,
      description: '字'.repeat(9000),
    }));
    await phone.app.refresh.run();
  }
  await phone.restart();
  expect(phone.unwatched()).toHaveLength(183);
  expect(Math.max(...[...phone.disk.values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(
    1024 * 1024,
  );
});

test('the first screen’s cache obeys the real marks', async () => {
  const phone = await phoneFollowing('slowloaf');
  await phone.clock.advance(1000);
  phone.app.marks.setWatched([phone.video('slowloaf000')], true);
  await settle();
  const { getMany } = phone.disk;
  phone.disk.getMany = (keys) => (keys[0].includes('/videos/') ? new Promise(() => {}) : getMany(keys));
  expect(idsOf((await phone.launch({ isDrawn: false })).feed.items())).toEqual(LOAF.slice(1));
});
