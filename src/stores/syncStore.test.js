import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { channelIdOf } from '../../dev/standIn/channels';
import { createCloud, createPhone, idsOf, settle } from '../../test/phone';
import { DAY_MS, MINUTE_MS, SYNC_FILE_NAME } from '../config/limits';

async function link(phone) {
  if (!phone.app) await phone.launch();
  await phone.pass();
  await phone.app.sync.turnOn();
  await settle();
  return phone;
}
async function linked(...names) {
  const cloud = createCloud();
  const phones = [];
  for (const name of names) phones.push(await link(createPhone({ name, cloud })));
  return phones;
}
async function syncEach(...phones) {
  for (const phone of phones) await phone.app.sync.run().then(settle);
}
const fileOf = ({ cloud }) => cloud.files.get(SYNC_FILE_NAME);
const liveIn = ({ app }) =>
  sortBy(
    app.records.all().filter((record) => !record.deleted),
    'recordId',
  );
const LOAF = channelIdOf('slowloaf');

test('a new phone overwrites nothing, ends with one "Me", and shows what it never saw in a feed', async () => {
  const [a] = await linked('a');
  a.app.family.save({ id: 'me', name: 'Parent', isKid: false, avatarColor: 'plum' });
  await a.follow('slowloaf');
  a.app.marks.toggleLater(a.video('slowloaf005'));
  await a.clock.advance(2000);
  const b = createPhone({ name: 'b', cloud: a.cloud });
  b.standIn.channel('slowloaf').videos.pop();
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
  ['{"version":1,"records":[{"rec', 'syncUnreadable', true],
  ['', 'syncUnreadable', true],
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
    await b.app.lock.setEnabled(false);
    const kidId = await a.handToChild({ pin: '0420' });
    await syncEach(a, b);
    expect(b.app.lockSettings.get().enabled).toBe(true);
    expect(fileOf(a)).not.toMatch(/salt|hash|pin|tier|lifetime|queued/i);
    change(b.app, kidId);
    await syncEach(b, a);
    expect((await a.restart()).profiles.standing()).toBe('askGrownUp');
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
  expect([a.app.profiles.standing(), liveIn(a)]).toEqual(['kid', liveIn(b)]);
});

test('three devices with skewed clocks, offline spells and a failing folder converge, and lose no watched mark', async () => {
  const kinds = [
    'watch',
    'position',
    'later',
    'sort',
    'sync',
    'sync',
    'clash',
    'offline',
    'folder',
    'restart',
    'wait',
  ];
  const step = fc.tuple(fc.constantFrom(...kinds), fc.nat(2), fc.nat(3));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: -45, max: 45 }), { minLength: 3, maxLength: 3 }),
      fc.array(step, { maxLength: 40, size: 'max' }),
      async (skews, steps) => {
        const phones = await linked('a', 'b', 'c');
        const [{ cloud }] = phones;
        phones.forEach((phone, index) => (phone.clock.wall += skews[index] * DAY_MS));
        const watched = new Set();
        for (const [kind, who, number] of steps) {
          const phone = phones[who];
          const video = {
            id: `video00000${number}`,
            channelId: LOAF,
            title: '',
            publishedAt: 0,
            isShort: false,
            isVertical: false,
            isMembersOnly: false,
          };
          if (kind === 'watch') watched.add(video.id) && phone.app.marks.setWatched([video], true);
          if (kind === 'position') phone.app.marks.write('me', video, { positionSec: 10 + who });
          if (kind === 'later') phone.app.marks.toggleLater(video);
          if (kind === 'sort') phone.app.feed.arrange('sort', number % 2 ? 'oldest' : 'newest');
          if (kind === 'sync') await syncEach(phone);
          if (kind === 'clash') await Promise.all(phones.map(({ app }) => app.sync.run()));
          if (kind === 'offline') phone.online.set(!phone.online.value);
          if (kind === 'folder') cloud.isDown = !cloud.isDown;
          if (kind === 'restart') await phone.restart();
          if (kind === 'wait') phones.forEach(({ clock }) => (clock.wall += 12 * number * DAY_MS));
        }
        cloud.isDown = false;
        for (const phone of phones) await settle(phone.online.set(true));
        await syncEach(...phones, ...phones);
        for (const phone of phones) {
          expect(liveIn(phone)).toEqual(liveIn(phones[0]));
          expect([...watched].filter((id) => !phone.app.marks.stateOf({ id }).watched)).toEqual([]);
        }
      },
    ),
    { seed: 8, numRuns: 80 },
  );
});
