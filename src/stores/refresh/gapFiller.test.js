import * as fc from 'fast-check';
import range from 'lodash/range';
import { makeChannel } from '../../../dev/standIn/channels';
import { idsOf, NOW, phoneFollowing } from '../../../test/phone';
import { burst, countRequests, doubtsOf, markAll } from '../../../test/uploads';
import { DAY_MS, HOUR_MS } from '../../config/limits';

const holds = (phone, videos) => videos.every(({ id }) => phone.unwatched().includes(id));

async function caughtUp() {
  const phone = await phoneFollowing('slowloaf');
  markAll(phone);
  return Object.assign(phone, {
    channel: phone.standIn.channel('slowloaf'),
    run: () => phone.app.refresh.run(),
  });
}

test('a week of Shorts does not hide the one real video, and costs no page', async () => {
  const phone = await caughtUp();
  const real = burst(phone, 'slowloaf', 1);
  const stream = burst(phone, 'slowloaf', 1, { isStream: true });
  burst(phone, 'slowloaf', 28, { isShort: true }, 6 * HOUR_MS);
  expect(await countRequests(phone, '/playlist')).toBe(0);
  expect([phone.unwatched(), doubtsOf(phone)]).toEqual([idsOf([...stream, ...real]), []]);
  expect(await countRequests(phone, 'playlist')).toBe(0);
});

test('40 uploads between two refreshes all arrive, in order, and an opened one gets its date and description', async () => {
  const phone = await caughtUp();
  const videos = burst(phone, 'slowloaf', 40, {}, 5 * HOUR_MS);
  await phone.run();
  expect(phone.unwatched()).toEqual(idsOf(videos).reverse());
  const [{ id, publishedAt }] = videos;
  expect(phone.video(id)).toMatchObject({ isDateRough: true, durationSec: 600 });
  expect(phone.video(id).publishedAt - publishedAt).toBeLessThan(DAY_MS);
  phone.app.marks.toggleLater(phone.video(id));
  phone.app.player.open(phone.video(id));
  await phone.restart();
  expect([phone.video(id), await phone.app.descriptions.of(phone.video(id))]).toMatchObject([
    { publishedAt, isDateRough: false },
    'About it.',
  ]);
  expect([phone.unwatched().length, idsOf(phone.app.views.later())]).toEqual([40, [id]]);
});

test('a follow reaches back its seven days at once', async () => {
  const phone = await phoneFollowing();
  const videos = burst(phone, 'slowloaf', 30, {}, 4 * HOUR_MS);
  await phone.follow('slowloaf');
  expect(holds(phone, videos)).toBe(true);
});

test.each([
  ['the page fails', { uploads: 500 }],
  [
    'the page has markup that is not understood',
    { uploads: 'var ytInitialData = {"newModel":{"videoId":"x"}}' },
  ],
  ['the page and the long-form feed both claim to be missing', { uploads: 404, longForm: 404 }],
  ['the stream feed fails', { streams: 500 }],
])('when %s the gap stays open across a restart, and closes later', async (name, script) => {
  const phone = await caughtUp();
  const videos = burst(phone, 'slowloaf', 40);
  Object.assign(phone.channel, script);
  await phone.run().then(phone.restart);
  markAll(phone);
  expect([phone.app.feed.emptyReason(), doubtsOf(phone), phone.errors]).toEqual([
    'inDoubt',
    ['Slow Loaf: gap'],
    [],
  ]);
  Object.keys(script).forEach((key) => delete phone.channel[key]);
  await phone.run();
  expect([videos.every(({ id }) => phone.video(id)), doubtsOf(phone)]).toEqual([true, []]);
});

test('a 404 from the long-form feed is checked against the page', async () => {
  const phone = await caughtUp();
  const real = burst(phone, 'slowloaf', 1);
  burst(phone, 'slowloaf', 20, { isShort: true });
  phone.channel.longForm = 404;
  await phone.run();
  expect([phone.unwatched(), doubtsOf(phone)]).toEqual([idsOf(real), []]);
});

test('a channel of nothing but Shorts has no gap left, and is not said to have no uploads', async () => {
  const phone = await phoneFollowing();
  phone.standIn.channel('slowloaf').videos = [];
  burst(phone, 'slowloaf', 20, { isShort: true });
  await phone.follow('slowloaf');
  expect([doubtsOf(phone), phone.app.feed.emptyReason()]).toEqual([[], 'quiet']);
});

test('past the 100 it says so once, and closes the gap', async () => {
  const phone = await caughtUp();
  burst(phone, 'slowloaf', 130);
  await phone.run();
  const { doubts, feed } = phone.app;
  expect([phone.unwatched().length, doubts.lost()[0].name]).toEqual([100, 'Slow Loaf']);
  markAll(phone);
  expect(feed.emptyReason()).toBe('inDoubt');
  doubts.dismissLost();
  expect([await countRequests(phone, 'playlist', phone.restart), phone.app.feed.emptyReason()]).toEqual([
    0,
    'caughtUp',
  ]);
});

test('pages that nobody asked for stay within 60 an hour, across restarts', async () => {
  const phone = await phoneFollowing();
  await phone.buy();
  phone.standIn.channels = range(70).map((number) =>
    makeChannel({ handle: `c${number}x`, title: 'C', titles: Array(18).fill('V'), hoursApart: 2, now: NOW }),
  );
  phone.app.channels.subscribe('me', phone.standIn.channels);
  expect([await countRequests(phone, '/playlist?'), doubtsOf(phone).length]).toEqual([60, 10]);
  expect(await countRequests(phone, '/playlist?', phone.restart)).toBe(0);
  phone.clock.wall += HOUR_MS;
  expect([await countRequests(phone, '/playlist?'), doubtsOf(phone)]).toEqual([10, []]);
});

test('with absences, bursts and failing lists: if "All caught up" shows, no ordinary upload is missing', async () => {
  const HANDLES = ['slowloaf', 'benchnotes'];
  const step = fc.tuple(
    fc.constantFrom(
      'videos',
      'shorts',
      'streams',
      'away',
      'break',
      'break',
      'mend',
      'refresh',
      'refresh',
      'restart',
      'refollow',
    ),
    fc.constantFrom(...HANDLES),
    fc.nat(24),
  );
  const outcomes = { caughtUp: 0, inDoubt: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), async (steps) => {
      const phone = await phoneFollowing(...HANDLES);
      const PARTS = ['feed', 'longForm', 'streams', 'uploads'];
      for (const [kind, handle, number] of [...steps, ['refresh']]) {
        const channel = phone.standIn.channel(handle);
        const fields = { videos: {}, shorts: { isShort: true }, streams: { isStream: true } }[kind];
        if (fields) burst(phone, handle, number, fields, (1 + (number % 9)) * HOUR_MS);
        if (kind === 'away') phone.clock.wall += number * DAY_MS;
        // A 404 from the stream feed has to be believed, so that one fails in other ways only.
        if (kind === 'break') channel[PARTS[number % 4]] = number % 4 !== 2 && number % 3 ? 404 : 500;
        if (kind === 'mend') PARTS.forEach((part) => delete channel[part]);
        if (kind === 'refollow')
          await phone.follow(handle, phone.app.channels.unfollow('me', channel.id) ?? 'me');
        if (kind !== 'refresh' && kind !== 'restart') continue;
        await (kind === 'restart' ? phone.restart() : phone.app.refresh.run());
        expect(new Set(phone.unwatched()).size).toBe(phone.unwatched().length);
        markAll(phone);
        const reason = phone.app.feed.emptyReason();
        outcomes[reason]++;
        if (reason !== 'caughtUp') continue;
        for (const [id, { addedAt }] of phone.app.library.subscriptionsOf('me')) {
          const admitted = phone.standIn.channels
            .find((each) => each.id === id)
            .videos.filter((video) => !video.isShort && video.publishedAt >= addedAt - 7 * DAY_MS);
          expect(admitted.filter((video) => !phone.app.marks.stateOf(video).watched)).toEqual([]);
        }
      }
      expect(phone.errors).toEqual([]);
    }),
    { seed: 14, numRuns: 60 },
  );
  expect(Math.min(outcomes.caughtUp, outcomes.inDoubt)).toBeGreaterThan(20);
});
