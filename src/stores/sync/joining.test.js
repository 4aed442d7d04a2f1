import { channelIdOf } from '../../../dev/standIn/channels';
import { devices, later, link, liveIn, shelfOf, syncEach } from '../../../test/devices';
import { idsOf, NOW } from '../../../test/phone';
import { DAY_MS } from '../../config/limits';

const [LOAF, BENCH, TIDE] = ['slowloaf', 'benchnotes', 'tidepoolclub'].map(channelIdOf);
const makeKid = ({ family }, kept) =>
  family.save({ id: 'me', name: 'Me', isKid: true, avatarColor: 'fern' }, kept);

// A slow cloud shows the second device no file at first, and either may then be the first to see the other's.
const meetLate = (isFirstSeenByA) => async (a, b) => {
  const [finder, other] = isFirstSeenByA ? [a, b] : [b, a];
  a.cloud.isDelayed = true;
  a.services.syncFolder.deliver();
  await link(b);
  b.services.syncFolder.deliver(isFirstSeenByA ? 'wins' : 'loses');
  a.cloud.isDelayed = false;
  await syncEach(finder, other);
};

describe.each([
  ['at once', (a, b) => link(b)],
  ['late, on the first device', meetLate(true)],
  ['late, on the second device', meetLate(false)],
])('two libraries that meet %s', (name, meet) => {
  let a;
  let b;
  beforeEach(async () => {
    [a, b] = await devices('a', 'b');
    await link(a);
  });
  async function join() {
    await syncEach(a);
    later(1000, a, b);
    await meet(a, b);
    await syncEach(a, b, a);
    expect(liveIn(b)).toEqual(liveIn(a));
    expect([a.errors, b.errors]).toEqual([[], []]);
  }

  test('keep the earlier follow, with its name, folder and backlog', async () => {
    await a.follow('slowloaf');
    a.app.channels.rename('me', LOAF, 'Bread');
    a.app.channels.moveTo('me', LOAF, 'Food');
    later(60 * DAY_MS, a, b);
    await b.follow('slowloaf');
    b.app.channels.moveTo('me', LOAF, 'Other');
    await join();
    expect([shelfOf(a), a.unwatched().length, a.app.library.subscriptionsOf('me').get(LOAF).addedAt]).toEqual(
      [['Food/Bread'], 3, NOW],
    );
  });

  test('keep a name and a folder that only the later follow has', async () => {
    await a.follow('slowloaf');
    a.app.channels.moveTo('me', LOAF, 'Gone');
    a.app.channels.deleteFolder('me', a.app.library.foldersOf('me')[0].id);
    later(DAY_MS, a, b);
    await b.follow('slowloaf');
    b.app.channels.rename('me', LOAF, 'Bread');
    b.app.channels.moveTo('me', LOAF, 'Food');
    await join();
    expect(shelfOf(a)).toEqual(['Food/Bread']);
  });

  test('lose nothing to a channel that the second only tried', async () => {
    for (const phone of [a, b]) {
      await phone.follow('slowloaf');
      phone.app.marks.toggleLater(phone.video('slowloaf000'));
      phone.app.marks.setWatched([phone.video('slowloaf001')], true);
      later(DAY_MS, a, b);
    }
    b.app.marks.setWatched([b.video('slowloaf001')], false);
    b.app.channels.unfollow('me', LOAF);
    await join();
    expect([idsOf(a.app.views.later()), a.unwatched()]).toEqual([
      ['slowloaf000'],
      ['slowloaf000', 'slowloaf003'],
    ]);
  });

  test.each([1, 40])('lose nothing to a channel that the first tried %i days ago', async (days) => {
    await b.follow('slowloaf');
    later(DAY_MS, a, b);
    await a.follow('slowloaf');
    await syncEach(a);
    a.app.channels.unfollow('me', LOAF);
    await syncEach(a);
    later(days * DAY_MS, a, b);
    await a.restart();
    await join();
    expect(shelfOf(b)).toEqual(['/Slow Loaf']);
  });

  test('end with one folder a name', async () => {
    a.app.channels.subscribe('me', [{ id: LOAF, title: 'Slow Loaf', folder: 'Making' }]);
    later(DAY_MS, a, b);
    b.app.channels.subscribe('me', [
      { id: LOAF, title: 'Slow Loaf', folder: 'making' },
      { id: BENCH, title: 'Bench Notes', folder: 'making' },
    ]);
    await join();
    expect([a.app.library.foldersOf('me').length, shelfOf(a)]).toEqual([
      1,
      ['Making/Bench Notes', 'Making/Slow Loaf'],
    ]);
  });

  test.each([
    ['deleted', ({ family }) => family.remove('me'), 'Me', []],
    ['made a kid', (app) => makeKid(app, [TIDE]), 'Me 2', ['/Tide Pool Club']],
  ])(
    'keep the second’s "Me" as an adult, where the first’s was %s',
    async (what, change, adultName, childShelf) => {
      await b.follow('slowloaf');
      b.app.marks.setWatched([b.video('slowloaf001')], true);
      later(DAY_MS, a, b);
      await a.follow('tidepoolclub');
      a.addProfile('Sam', false);
      change(a.app);
      await join();
      await b.restart();
      expect([b.role(), b.app.profiles.active().name, b.unwatched()]).toEqual([
        'adult',
        adultName,
        ['slowloaf000', 'slowloaf003'],
      ]);
      expect([shelfOf(a), shelfOf(a, b.app.profiles.activeId())]).toEqual([childShelf, ['/Slow Loaf']]);
      expect([
        a.app.library.subscriptionsOf('me').has(LOAF),
        a.app.records.table('watched', 'me').size,
      ]).toEqual([false, 0]);
    },
  );

  test.each([
    ['deleted', ({ family }) => family.remove('me')],
    ['made a kid', makeKid],
  ])('keep the first’s "Me" as an adult, where the second’s was %s', async (what, change) => {
    await a.follow('slowloaf');
    later(DAY_MS, a, b);
    b.addProfile('Sam', false);
    change(b.app);
    await join();
    expect([a.role(), a.unwatched().length]).toEqual(['adult', 3]);
  });

  test('leave a new phone in an adult’s profile, and add none', async () => {
    a.addProfile('Sam', false);
    makeKid(a.app);
    await join();
    expect(b.app.profiles.all()).toHaveLength(2);
    expect(b.app.profiles.active().name).toBe('Sam');
  });
});

test('twin folders that 0.1.0 left are mended at launch, and a channel filed in either stays filed', async () => {
  const [a] = await devices('a');
  const folder = (id, order) => ({
    recordId: `folder/me/${id}`,
    modifiedAt: 1,
    deleted: false,
    name: 'Food',
    order,
  });
  await a.follow('slowloaf');
  a.app.channels.setFolder('me', LOAF, 'second');
  [folder('first', 1), folder('second', 2)].forEach((record) =>
    a.app.records.replace(record.recordId, record),
  );
  await a.app.storage.flush();
  await a.restart();
  await a.follow('benchnotes');
  a.app.channels.setFolder('me', BENCH, 'second');
  expect([idsOf(a.app.library.foldersOf('me')), shelfOf(a)]).toEqual([
    ['first'],
    ['Food/Bench Notes', 'Food/Slow Loaf'],
  ]);
});
