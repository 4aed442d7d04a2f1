import * as fc from 'fast-check';
import range from 'lodash/range';
import { channelIdOf } from '../../../dev/standIn/channels';
import { createPhone, idsOf, NOW, phoneFollowing, settle } from '../../../test/phone';
import { DAY_MS, HOUR_MS } from '../../config/limits';

const upload = (phone, handle, id, publishedAt, more) =>
  phone.standIn
    .channel(handle)
    .videos.unshift({ id: id.padEnd(11, '_'), title: id, publishedAt, durationSec: 600, ...more });
const shown = (phone) =>
  phone.app.feed.items().map((item) => (item.isHeader ? `${item.name}:${item.videos.length}` : item.id));

test('Unwatched reaches back exactly 168 hours from the follow, for good', async () => {
  const phone = await phoneFollowing();
  phone.standIn.channel('slowloaf').videos = [];
  upload(phone, 'slowloaf', 'inside', NOW - 168 * HOUR_MS);
  upload(phone, 'slowloaf', 'outside', NOW - 168 * HOUR_MS - 1000);
  await phone.follow('slowloaf');
  phone.clock.wall += 90 * DAY_MS;
  await phone.follow('slowloaf');
  await phone.restart();
  expect(phone.unwatched()).toEqual(['inside_____']);
});

test('Shorts and members-only videos are hidden in every view until the profile shows them', async () => {
  const phone = await phoneFollowing();
  phone.standIn.video('slowloaf001').isMembersOnly = true;
  phone.standIn.video('slowloaf003').isVertical = true;
  await phone.follow('slowloaf');
  const { app } = phone;
  phone.standIn.video('slowloaf003').durationSec = 60;
  app.player.open(phone.video('slowloaf003'));
  phone.play(60, 0, 1);
  await settle();
  app.marks.toggleLater(phone.video('slowloaf002'));
  expect([phone.unwatched(), app.views.later(), app.views.history()]).toEqual([['slowloaf000'], [], []]);
  await phone.pass();
  app.family.setPreference('me', 'hideShorts', false);
  app.family.setPreference('me', 'hideMembersOnly', false);
  expect([phone.unwatched().length, idsOf(app.views.later())]).toEqual([4, ['slowloaf002']]);
});

test('Watch Later goes by when a video was saved and keeps watched ones; History ignores sort and grouping', async () => {
  const phone = await phoneFollowing('slowloaf');
  const { marks, feed, player } = phone.app;
  for (const id of ['slowloaf001', 'slowloaf005', 'slowloaf000']) {
    marks.toggleLater(phone.video(id));
    player.open(phone.video(id));
    await phone.clock.advance(10);
  }
  marks.setWatched([phone.video('slowloaf005')], true);
  feed.arrange('sort', 'oldest');
  feed.setView('later');
  expect(shown(phone)).toEqual(['slowloaf001', 'slowloaf005', 'slowloaf000']);
  feed.arrange('grouping', 'channel');
  feed.setView('history');
  expect(shown(phone)).toEqual(['slowloaf000', 'slowloaf005', 'slowloaf001']);
  expect((await phone.restart()).feed.view()).toBe('unwatched');
});

test('the History cap removes no mark', async () => {
  const phone = await phoneFollowing('slowloaf');
  const { marks, views } = phone.app;
  const first = phone.video('slowloaf000');
  marks.noteOpened('me', first);
  marks.setWatched([first], true);
  marks.toggleLater(first);
  for (let number = 0; number < 1000; number++)
    marks.noteOpened('me', { ...first, id: String(number).padStart(11, 'x') });
  expect(views.history()).toHaveLength(1000);
  expect(idsOf(views.history())).not.toContain(first.id);
  expect(marks.stateOf(first)).toMatchObject({ watched: true, watchLater: true });
});

test('a channel keeps what someone needs, and its newest 200 others', async () => {
  const phone = await phoneFollowing('slowloaf');
  const old = (number) => ({
    id: String(number).padStart(11, 'x'),
    title: '',
    description: 'text',
    publishedAt: NOW - (30 + number) * DAY_MS,
  });
  const ingest = (numbers) =>
    phone.app.library.ingest(channelIdOf('slowloaf'), numbers.map(old)).then(phone.app.videos.publish);
  await ingest(Array.from({ length: 250 }, (item, number) => number + 1));
  phone.app.marks.toggleLater(phone.video(old(250).id));
  await ingest([0]);
  const app = await phone.restart();
  expect(app.videos.ofChannel(channelIdOf('slowloaf'))).toHaveLength(4 + 1 + 200);
  expect(await app.descriptions.of(phone.video(old(250).id))).toBe('text');
});

test('groups keep their order and counts as videos are marked, and Undo restores positions', async () => {
  const phone = await phoneFollowing('slowloaf', 'benchnotes');
  const { feed, marks, overlay } = phone.app;
  feed.arrange('grouping', 'channel');
  feed.toggleGroup(`channel:${channelIdOf('benchnotes')}`);
  marks.write('me', phone.video('slowloaf000'), { positionSec: 252 });
  marks.setWatched(feed.shown().slice(0, 2), true);
  expect(shown(phone)).toEqual(['Bench Notes:2', 'Slow Loaf:2', 'slowloaf001', 'slowloaf003']);
  overlay.pressToast();
  expect(shown(phone)).toEqual(['Bench Notes:3', 'Slow Loaf:3', 'slowloaf000', 'slowloaf001', 'slowloaf003']);
  expect(marks.stateOf(phone.video('slowloaf000')).positionSec).toBe(252);
});

test.each([
  ['CREME BRULEE', ['slowloaf001']],
  ['bench notes', ['benchnot000', 'benchnot001', 'benchnot003']],
  ['people, from start', ['slowloaf000']],
  ['r.e', []],
  ['people rye', ['slowloaf000']],
  ['finish loaf torch', ['slowloaf001']],
  ['torch bench', []],
])('searching for "%s"', async (query, ids) => {
  const phone = await phoneFollowing('slowloaf', 'benchnotes');
  await phone.app.search.setQuery(query);
  expect(shown(phone)).toEqual(ids);
});

test('two marks between two looks at Unwatched both leave it', async () => {
  const phone = await phoneFollowing('slowloaf');
  const mark = (id) => phone.app.marks.setWatched([phone.video(id)], true);
  mark('slowloaf000');
  expect(phone.unwatched()).toEqual(['slowloaf001', 'slowloaf003']);
  ['slowloaf001', 'slowloaf003'].forEach(mark);
  expect(phone.unwatched()).toEqual([]);
});

test('Undo leaves alone a mark that has been made again since', async () => {
  const phone = await phoneFollowing('slowloaf');
  const { marks, overlay, views } = phone.app;
  marks.setWatched(views.unwatched(), true);
  marks.write('me', phone.video('slowloaf001'), { watched: true });
  overlay.pressToast();
  expect(phone.unwatched()).toEqual(['slowloaf000', 'slowloaf003']);
});

test('a search opens collapsed groups without changing them, and counts further matches in All', async () => {
  const phone = await phoneFollowing('slowloaf');
  const { feed, search } = phone.app;
  feed.arrange('grouping', 'channel');
  feed.toggleGroup(`channel:${channelIdOf('slowloaf')}`);
  await search.setQuery('finish');
  expect([shown(phone).length, feed.matchCount(), feed.matchesOnlyInAll()]).toEqual([4, 3, 2]);
  search.close();
  expect(shown(phone)).toEqual(['Slow Loaf:3']);
});

test('"this and older" stays in its group and follows the order shown', async () => {
  const phone = await phoneFollowing('slowloaf', 'benchnotes');
  const { feed, bulk, marks } = phone.app;
  feed.arrange('grouping', 'channel');
  feed.arrange('sort', 'oldest');
  const choice = bulk.older(phone.video('benchnot001'));
  choice.mark();
  expect([choice.count, shown(phone).slice(0, 3), feed.store.getState().jump]).toEqual([
    2,
    ['Bench Notes:1', 'benchnot000', 'Slow Loaf:3'],
    { id: 'benchnot000' },
  ]);

  feed.arrange('sort', 'newest');
  for (const id of ['slowloaf000', 'slowloaf003', 'slowloaf001']) {
    marks.toggleLater(phone.video(id));
    await phone.clock.advance(10);
  }
  feed.setView('later');
  bulk.older(phone.video('slowloaf003')).mark();
  expect(phone.unwatched()).toEqual(['benchnot000', 'slowloaf001']);
});

test('"mark all" just after launch waits for the whole library', async () => {
  const phone = await phoneFollowing('slowloaf');
  range(100).forEach((number) => upload(phone, 'slowloaf', `v${number}`, NOW - number));
  await phone.app.library
    .ingest(channelIdOf('slowloaf'), phone.standIn.channel('slowloaf').videos)
    .then(phone.app.videos.publish);
  await phone.clock.advance(1000);
  const { feed, bulk } = await phone.launch({ isDrawn: false });
  expect([feed.items().length, bulk.all().count]).toEqual([24, undefined]);
  bulk.all().mark();
  await phone.clock.advance(1000);
  expect(phone.unwatched()).toEqual([]);
});

test('uploads that arrive while scrolled wait behind the pill, and are counted', async () => {
  const phone = await phoneFollowing('slowloaf');
  const { feed, refresh } = phone.app;
  const before = shown(phone);
  feed.setScrolledTo('slowloaf001');
  upload(phone, 'slowloaf', 'fresh', NOW);
  await refresh.run();
  expect([shown(phone), feed.heldCount(), phone.unwatched().length]).toEqual([before, 1, 4]);
  feed.showHeld();
  expect([shown(phone)[0], feed.store.getState().jump]).toEqual(['fresh______', { id: 'fresh______' }]);
});

test('an empty list says why', async () => {
  const phone = await phoneFollowing();
  const { feed, marks, refresh, search } = phone.app;
  const reasons = [feed.emptyReason()];
  await phone.follow('winteratlas');
  reasons.push(feed.emptyReason());
  await search.setQuery('ice roads');
  reasons.push(feed.emptyReason(), feed.matchesOnlyInAll());
  phone.standIn.channel('slowloaf').feed = 500;
  await phone.follow('slowloaf');
  reasons.push(feed.emptyReason());
  phone.standIn.channel('slowloaf').feed = undefined;
  const round = refresh.run();
  reasons.push(feed.emptyReason());
  await round;
  marks.setWatched(feed.shown(), true);
  expect([...reasons, feed.emptyReason()]).toEqual([
    'noChannels',
    'quiet',
    'noMatch',
    1,
    'inDoubt',
    'loading',
    'caughtUp',
  ]);
});

test('following a quiet channel beside busy ones says so, and leads to All', async () => {
  const { app } = await phoneFollowing('slowloaf', 'winteratlas');
  expect(app.overlay.store.getState().toast.values).toEqual({ title: 'Winter Atlas' });
  app.overlay.pressToast();
  expect(app.feed.view()).toBe('all');
});

test('any run of follows, refreshes, marks, undos, trims and restarts agrees with a naive model', async () => {
  const HANDLES = ['slowloaf', 'benchnotes'];
  const kinds = [
    'follow',
    'follow',
    'unfollow',
    'upload',
    'flood',
    'retitle',
    'refresh',
    'mark',
    'mark',
    'unmark',
    'undo',
    'restart',
    'wait',
  ];
  const step = fc.tuple(fc.constantFrom(...kinds), fc.constantFrom(...HANDLES), fc.nat(400));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
      const phone = createPhone();
      await phone.launch();
      const follows = new Map();
      let watched = new Set();
      let beforeMark = null;
      let serial = 0;
      const hear = (handle) =>
        phone.standIn
          .channel(handle)
          .videos.slice(0, 15)
          .forEach((video) => follows.get(handle).seen.set(video.id, { ...video }));
      const hearAll = () => [...follows.keys()].forEach(hear);

      for (const [kind, handle, number] of steps) {
        const { app, clock } = phone;
        const picked = app.views.all()[number % Math.min(12, app.views.all().length)];
        if (kind === 'follow') {
          if (!follows.has(handle)) follows.set(handle, { addedAt: clock.wall, seen: new Map() });
          await phone.follow(handle);
          hear(handle);
        } else if (kind === 'unfollow') {
          app.channels.unfollow('me', channelIdOf(handle));
          follows.delete(handle);
        } else if (kind === 'upload') upload(phone, handle, `v${serial++}`, clock.wall - number * HOUR_MS);
        else if (kind === 'flood') {
          // Enough old videos that the channel is trimmed.
          const old = Array.from({ length: 210 }, () => ({
            id: `o${serial++}`.padEnd(11, '_'),
            title: '',
            publishedAt: NOW - 400 * DAY_MS - serial,
          }));
          await app.library.ingest(channelIdOf(handle), old).then(app.videos.publish);
        } else if (kind === 'retitle')
          Object.assign(phone.standIn.channel(handle).videos[0], { title: 'New', publishedAt: clock.wall });
        else if (kind === 'refresh') await app.refresh.run().then(hearAll);
        else if (kind === 'wait') clock.wall += number * HOUR_MS;
        else if (kind === 'restart') {
          await phone.restart().then(hearAll);
        } else if (kind === 'undo') {
          if (!app.overlay.store.getState().toast?.undo) continue;
          app.overlay.pressToast();
          watched = beforeMark;
        } else if (picked && watched.has(picked.id) !== (kind === 'mark')) {
          app.marks.setWatched([picked], kind === 'mark');
          beforeMark = new Set(watched);
          watched[kind === 'mark' ? 'add' : 'delete'](picked.id);
        }
        const expected = [...follows.values()]
          .flatMap(({ addedAt, seen }) =>
            [...seen.values()].filter((video) => video.publishedAt >= addedAt - 7 * DAY_MS),
          )
          .filter((video) => !video.isShort && !watched.has(video.id))
          .sort((a, b) => b.publishedAt - a.publishedAt || (a.id < b.id ? -1 : 1));
        expect(phone.unwatched()).toEqual(idsOf(expected));
      }
    }),
    { seed: 3, numRuns: 30 },
  );
});
