import { channelIdOf } from '../../../dev/standIn/channels';
import { devices, fileOf, later, link, linked, liveIn, shelfOf, syncEach } from '../../../test/devices';
import { createPhone, idsOf, settle } from '../../../test/phone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../config/limits';
import { SYNC_BYTES_AN_HOUR, SYNC_FILE_NAME } from '../../config/syncLimits';

const LOAF = channelIdOf('slowloaf');

test('a new phone overwrites nothing, ends with one "Me", and shows what it never saw in a feed', async () => {
  const [a] = await linked('a');
  a.app.family.save({ id: 'me', name: 'Parent', isKid: false, avatarColor: 'plum' });
  await a.follow('slowloaf');
  a.app.marks.toggleLater(a.video('slowloaf005'));
  await a.clock.advance(2000);
  const b = createPhone({ name: 'b', cloud: a.cloud });
  b.standIn.channel('slowloaf').videos.pop();
  await b.launch();
  await link(b);
  expect(b.app.profiles.all()).toMatchObject([{ id: 'me', name: 'Parent' }]);
  expect([b.unwatched(), b.app.views.later()[0].title]).toEqual([a.unwatched(), 'Bagels, boiled and baked']);
});

test('position saves are batched, and a failure reads "pending" with its cause until it passes', async () => {
  const [a] = await linked('a');
  a.app.marks.write('me', { id: 'slowloaf000' }, { positionSec: 5 });
  await a.clock.advance(MINUTE_MS - 1);
  expect(fileOf(a)).not.toContain('position/');
  a.cloud.isDown = true;
  await a.clock.advance(1);
  expect(a.app.sync.status()).toMatchObject({ state: 'pending', cause: 'syncUnreachable' });
  a.cloud.isDown = false;
  await a.clock.advance(MINUTE_MS);
  expect([a.app.sync.status().state, fileOf(a).includes('position/')]).toEqual(['synced', true]);
});

test('a device that was away past the tombstones brings nothing back, and keeps what it added', async () => {
  const [a, b] = await linked('a', 'b');
  await a.follow('slowloaf');
  await syncEach(a, b);
  await b.follow('benchnotes');
  b.app.channels.rename('me', LOAF, 'Edited before it was deleted');
  a.clock.wall += DAY_MS;
  a.app.channels.unfollow('me', LOAF);
  await syncEach(a);
  [a, b].forEach(({ clock }) => (clock.wall += 40 * DAY_MS));
  await syncEach(a);
  expect(fileOf(a)).not.toContain(LOAF);
  await syncEach(b, a);
  expect([a, b].map(({ app }) => idsOf(app.library.channelsOf('me')))).toEqual(
    Array(2).fill([channelIdOf('benchnotes')]),
  );
});

test('a missing file deletes nothing, and an overwritten save is made again', async () => {
  const [a, b] = await linked('a', 'b');
  const before = fileOf(a);
  await a.follow('slowloaf');
  await syncEach(a);
  a.cloud.files.set(SYNC_FILE_NAME, before);
  await b.follow('benchnotes');
  await syncEach(b, a);
  a.cloud.files.clear();
  await syncEach(a, b);
  expect([a, b].map(({ app }) => app.library.followed().size)).toEqual([2, 2]);
});

test.each([
  ['{"version":1,"records":[7]}', 'syncUnreadable', true],
  ['Shopping list', 'syncUnreadable', true],
  ['{"version":2}', 'syncNewer', false],
])('the file %j is never overwritten unasked', async (text, cause, offersSetAside) => {
  const [a] = await linked('a');
  a.cloud.files.set(SYNC_FILE_NAME, text);
  await syncEach(a, a);
  expect([fileOf(a), a.app.sync.status()]).toMatchObject([text, { state: 'pending', cause, offersSetAside }]);
  await a.app.sync.setAside();
  expect([[...a.cloud.files.values()].includes(text), a.app.sync.status().state]).toEqual([
    true,
    offersSetAside ? 'synced' : 'pending',
  ]);
});

test('unknown fields and kinds survive, and an edit outranks a stamp from the future', async () => {
  const [a] = await linked('a');
  const future = a.clock.wall + 400 * DAY_MS;
  const file = JSON.parse(fileOf(a));
  const stranger = { recordId: 'playlist/me/1', modifiedAt: 1, deleted: false };
  a.cloud.files.set(
    SYNC_FILE_NAME,
    JSON.stringify({
      ...file,
      extra: 1,
      records: [{ ...file.records[0], modifiedAt: future, mood: 'calm' }, stranger],
    }),
  );
  await syncEach(a);
  a.app.family.save({ id: 'me', name: 'Renamed', isKid: false, avatarColor: 'plum' });
  await syncEach(a);
  expect(JSON.parse(fileOf(a))).toMatchObject({
    extra: 1,
    records: [{ name: 'Renamed', mood: 'calm', modifiedAt: future + 1 }, stranger],
  });
});

test.each([
  ['deleted', ({ family }, id) => family.remove(id)],
  ['made an adult', ({ family }, id) => family.save({ id, name: 'Ada', isKid: false, avatarColor: 'fern' })],
])(
  'a child whose profile is %s elsewhere must ask a grown-up, and the file holds no secret',
  async (name, change) => {
    const [a, b] = await linked('a', 'b');
    await b.app.parentCheck.setEnabled(false);
    const kidId = await a.handToChild({ pin: '0420' });
    await syncEach(a, b);
    expect(b.app.parentLock.get().enabled).toBe(true);
    expect(fileOf(a)).not.toMatch(/salt|hash|pin|tier|lifetime|queued/i);
    change(b.app, kidId);
    await syncEach(b, a);
    expect(await a.restart().then(a.role)).toBe('askGrownUp');
  },
);

test('if no adult is left, one is made behind the check', async () => {
  const [a, b] = await linked('a', 'b');
  await Promise.all([a.buy(), b.buy()]);
  const otherId = a.addProfile('Other', false);
  await syncEach(a, b);
  a.app.family.remove(otherId);
  b.app.family.save({ id: 'me', name: 'Child', isKid: true, avatarColor: 'fern' });
  await syncEach(a, b, a, b, a, b);
  expect(a.app.profiles.all().map(({ id, isKid }) => [id, isKid])).toEqual([
    ['me', true],
    ['me-2', false],
  ]);
  expect([a.role(), liveIn(a)]).toEqual(['kid', liveIn(b)]);
});

const KID = { id: 'me', name: 'Me', isKid: true, avatarColor: 'fern' };
const TIDE = channelIdOf('tidepoolclub');

describe('an edit changes only what it is about', () => {
  async function sharing() {
    const [a, b] = await linked('a', 'b');
    await a.follow('slowloaf');
    await syncEach(a, b);
    later(MINUTE_MS, a, b, b);
    return [a, b];
  }

  test('a rename and a later move both stand', async () => {
    const [a, b] = await sharing();
    a.app.channels.rename('me', LOAF, 'Bread');
    b.app.channels.moveTo('me', LOAF, 'Food');
    await syncEach(a, b, a);
    expect([shelfOf(a), shelfOf(b)]).toEqual([['Food/Bread'], ['Food/Bread']]);
  });

  test.each([0, 1])('a later rename does not follow again, whoever syncs first (%i)', async (first) => {
    const phones = await sharing();
    phones[0].app.channels.unfollow('me', LOAF);
    phones[1].app.channels.rename('me', LOAF, 'Bread');
    await syncEach(phones[first], ...phones, phones[0]);
    expect(phones.map((phone) => shelfOf(phone))).toEqual([[], []]);
  });

  test('following again starts afresh, on a device that never saw the unfollow too', async () => {
    const [a, b] = await sharing();
    a.app.channels.rename('me', LOAF, 'Bread');
    await syncEach(a, b);
    a.app.channels.unfollow('me', LOAF);
    later(MINUTE_MS, a, b);
    await a.follow('slowloaf');
    await syncEach(a, b);
    expect(b.app.library.subscriptionsOf('me').get(LOAF)).toMatchObject({
      customTitle: '',
      addedAt: a.clock.wall,
    });
  });

  test('renaming a profile does not make a child an adult again', async () => {
    const [a, b] = await sharing();
    a.addProfile('Sam', false);
    a.app.family.save(KID);
    b.app.family.save({ ...KID, name: 'Ada', isKid: false });
    await syncEach(a, b, a);
    expect(a.app.profiles.get('me')).toMatchObject({ name: 'Ada', isKid: true });
  });

  test.each([
    ['before anything has synced', () => []],
    ['after its marks have synced', (a, b) => [b]],
    ['after the two marks have met elsewhere', (a, b) => [b, a]],
    ['after the other mark has arrived', (a, b) => [a, b]],
  ])('Undo of "mark all" spares a mark made elsewhere, %s', async (name, between) => {
    const [a, b] = await sharing();
    a.app.marks.setWatched([a.video('slowloaf001')], true);
    b.app.bulk.all().mark();
    await syncEach(...between(a, b));
    b.app.overlay.pressToast();
    await syncEach(b, a, b);
    expect([a.unwatched(), b.unwatched()]).toEqual(Array(2).fill(['slowloaf000', 'slowloaf003']));
  });

  test('what 0.1.0 edits later wins, though it leaves the stamps as they were', async () => {
    const [a] = await sharing();
    a.app.channels.rename('me', LOAF, 'Bread');
    a.app.marks.setWatched([a.video('slowloaf001')], true);
    await syncEach(a);
    a.app.overlay.pressToast();
    await syncEach(a);
    const file = JSON.parse(fileOf(a));
    for (const record of file.records.filter(({ stamps }) => stamps))
      Object.assign(
        record,
        { modifiedAt: record.modifiedAt + 5 },
        record.title ? { customTitle: 'Rye' } : { watched: true },
      );
    a.cloud.files.set(SYNC_FILE_NAME, JSON.stringify(file));
    await syncEach(a);
    expect([shelfOf(a), a.unwatched(), fileOf(a)]).toEqual([
      ['/Rye'],
      ['slowloaf000', 'slowloaf003'],
      JSON.stringify(file),
    ]);
  });
});

test.each([
  ['a stale file', (stale) => stale],
  ['a new file', () => 'Not a sync file'],
])(
  'a channel removed from a child does not come back in %s from a tablet that was off',
  async (name, textFrom) => {
    const [a, tablet] = await linked('a', 'tablet');
    const kidId = a.addProfile('Ada', true);
    await a.follow('tidepoolclub', kidId);
    await syncEach(a, tablet);
    const stale = fileOf(a);
    a.app.channels.unfollow(kidId, TIDE);
    await syncEach(a);
    later(400 * DAY_MS, a, tablet);
    await syncEach(a);
    expect(fileOf(a)).not.toContain(TIDE);

    a.cloud.files.set(SYNC_FILE_NAME, textFrom(stale));
    tablet.app.channels.rename(kidId, TIDE, 'Crabs');
    await tablet.app.sync.setAside();
    expect(fileOf(a)).toContain('Crabs');
    await a.restart();
    await syncEach(tablet);
    expect([shelfOf(a, kidId), shelfOf(tablet, kidId)]).toEqual([[], []]);

    await tablet.follow('tidepoolclub', kidId);
    await syncEach(tablet, a);
    expect(shelfOf(a, kidId)).toEqual(['/Tide Pool Club']);
  },
);

test('a deleted profile’s records leave the file for good, with those made elsewhere meanwhile', async () => {
  const [a, b] = await linked('a', 'b');
  const kidId = a.addProfile('Ada', true);
  await a.follow('tidepoolclub', kidId);
  await syncEach(a, b);
  a.app.family.remove(kidId);
  later(MINUTE_MS, b);
  b.app.marks.write(kidId, { id: 'tidepool000' }, { watched: true });
  await syncEach(a, b, a);
  later(32 * DAY_MS, a, b);
  await Promise.all([a.restart(), b.restart()]);
  await syncEach(a, b);
  expect(JSON.parse(fileOf(a)).records.map(({ recordId }) => recordId)).toEqual(['profile/me']);
});

test.each([
  ['empty', () => ''],
  ['cut off', (text) => text.slice(0, -20)],
  ['with an old tail', (text) => `${text}false}]}`],
])('a file that is %s heals within a minute, and its bytes are kept', async (name, damage) => {
  const [a] = await linked('a');
  await a.follow('slowloaf');
  await syncEach(a);
  const damaged = damage(fileOf(a));
  a.cloud.files.set(SYNC_FILE_NAME, damaged);
  await syncEach(a);
  expect([fileOf(a), a.app.sync.status().state]).toEqual([damaged, 'pending']);
  await a.clock.advance(MINUTE_MS - 1);
  expect([fileOf(a).includes(LOAF), a.app.sync.status().state]).toEqual([true, 'synced']);
  expect([...a.cloud.files.values()].slice(1)).toEqual(damaged ? [damaged] : []);
});

test('a file that is still growing is left to its writer', async () => {
  const [a] = await linked('a');
  const whole = fileOf(a);
  for (const length of [20, 40, 60]) {
    a.cloud.files.set(SYNC_FILE_NAME, whole.slice(0, length));
    await syncEach(a);
  }
  expect([...a.cloud.files.values()]).toEqual([whole.slice(0, 60)]);
});

test('a conflicted copy is merged and then removed, and one that cannot be read is left', async () => {
  const [a, b] = await linked('a', 'b');
  const before = fileOf(a);
  await b.follow('slowloaf');
  await syncEach(b);
  a.cloud.files.set('channel-feed-reader-sync 2.json', fileOf(b)).set(SYNC_FILE_NAME, before);
  a.cloud.files.set('channel-feed-reader-sync 3.json', '{');
  await syncEach(a);
  expect([shelfOf(a), fileOf(a).includes(LOAF)]).toEqual([['/Slow Loaf'], true]);
  expect([...a.cloud.files.keys()]).toEqual([SYNC_FILE_NAME, 'channel-feed-reader-sync 3.json']);
});

test('on iCloud, a first empty read is not taken for "no file"', async () => {
  const [a] = await devices('a');
  a.services.syncFolder.kind = 'iCloud';
  await link(a);
  await syncEach(a);
  expect([a.cloud.files.size, a.app.sync.status().cause]).toEqual([0, 'syncDownloading']);
  await a.clock.advance(MINUTE_MS);
  expect(a.app.sync.status().state).toBe('synced');
});

test('an open device pulls on Refresh and every few minutes, and writes nothing for it', async () => {
  const [a, b] = await linked('a', 'b');
  await a.follow('slowloaf');
  await syncEach(a);
  await b.app.refresh.run({ isManual: true }).then(settle);
  expect(b.unwatched()).toHaveLength(3);
  a.app.bulk.all().mark();
  await syncEach(a);
  const { bytesWritten } = a.cloud;
  await b.clock.advance(5 * MINUTE_MS);
  expect([b.unwatched(), a.cloud.bytesWritten]).toEqual([[], bytesWritten]);
});

test('Sync now shows that it is working, and a day of failure is said across a restart', async () => {
  const [a] = await linked('a');
  a.cloud.isDown = true;
  a.app.sync.run();
  expect(a.app.sync.status().state).toBe('working');
  await settle();
  later(DAY_MS - 1, a);
  expect((await a.restart()).sync.stuckCause()).toBe(null);
  later(1, a);
  expect(a.app.sync.stuckCause()).toBe('syncUnreachable');
  a.cloud.isDown = false;
  await syncEach(a);
  expect(a.app.sync.stuckCause()).toBe(null);
});

test('a large file is written seldom, but at once for a child and on leaving the app', async () => {
  const [a] = await linked('a');
  const videoAt = (number) => ({ id: String(number).padStart(11, 'v') });
  a.app.marks.setWatched(
    Array.from({ length: 20000 }, (unused, number) => videoAt(number)),
    true,
  );
  await syncEach(a);
  a.cloud.bytesWritten = 0;
  for (let minute = 0; minute < HOUR_MS / MINUTE_MS; minute++) {
    a.app.marks.setWatched([videoAt(minute)], false);
    await a.clock.advance(MINUTE_MS);
  }
  expect(a.cloud.bytesWritten).toBeGreaterThan(0);
  expect(a.cloud.bytesWritten).toBeLessThanOrEqual(SYNC_BYTES_AN_HOUR);

  await a.pass();
  a.addProfile('Ada', true);
  await a.clock.advance(2000);
  expect(fileOf(a).includes('Ada')).toBe(true);
  a.app.marks.setWatched([videoAt(77777)], true);
  await a.clock.advance(2000);
  expect([fileOf(a).includes('v77777'), a.app.sync.status().state]).toEqual([false, 'pending']);
  await settle(a.foreground.set(false));
  expect([fileOf(a).includes('v77777'), a.app.sync.status().state]).toEqual([true, 'synced']);
});
