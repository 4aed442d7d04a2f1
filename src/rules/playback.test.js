import * as fc from 'fast-check';
import { openPlayback, stepPlayback } from './playback';

const sample =
  (state) =>
  (duration, ...times) =>
    times.map((time) => ({ type: 'sample', state, duration, time }));
const [ended, playing, paused, buffering] = [0, 1, 2, 3].map(sample);
const page = (lengthSec, more) => ({ type: 'page', lengthSec, ...more });
const PAGE_FAILS = { type: 'page' };
const SAVE = { type: 'save' };

// Gives what would be stored after the events, and every write on the way.
function run(events, { savedSec = 0, knownSec = 0, wasWatched = false } = {}) {
  let playback = openPlayback({ opening: 'now', videoId: 'video', savedSec, knownSec, wasWatched });
  const result = { watched: wasWatched, positionSec: savedSec, durationSec: knownSec, asks: 0, log: [] };
  for (const event of events.flat()) {
    const step = stepPlayback(playback, { opening: 'now', ...event });
    playback = step.playback;
    Object.assign(result, step.writes, { asks: result.asks + step.asksPage });
    result.log.push(step.writes);
  }
  return {
    ...result,
    everWrote: (name) => result.log.filter((writes) => name in writes).map((writes) => writes[name]),
  };
}

describe('marking', () => {
  test('happens once, ten seconds before the end, and the last ticks leave the position at 0', () => {
    expect(run([playing(600, 0, 1, 589.9)]).watched).toBe(false);
    const result = run([playing(600, 0, 1, 300, 590, 591, 599), ended(600, 600), SAVE]);
    expect(result).toMatchObject({ positionSec: 0, durationSec: 600, asks: 0 });
    expect(result.everWrote('watched')).toEqual([true]);
  });

  test('a seek into the last ten seconds counts while paused, but not while buffering', () => {
    expect(run([playing(600, 0, 1), buffering(600, 595)]).watched).toBe(false);
    expect(run([playing(600, 0, 1), paused(600, 595)]).watched).toBe(true);
  });

  test.each([
    ['a duration of 0', playing(0, 0, 1, 2), 0],
    ['a clip of ten seconds', [...playing(10, 0, 1), page(10), ...playing(10, 9)], 10],
    [
      'a flagged live stream',
      playing(3600, 3000, 3001, 3599).map((event) => ({ ...event, isLive: true })),
      3600,
    ],
    [
      'an unflagged live stream',
      [0, 1, 2, 3].flatMap((second) => playing(3602 + second, 3600 + second)),
      3606,
    ],
    [
      'a short video whose length is unconfirmed',
      [...playing(100, 0, 1), PAGE_FAILS, ...playing(100, 95)],
      100,
    ],
  ])('%s is marked only by its end', (name, events, duration) => {
    expect(run([events]).everWrote('watched')).toEqual([]);
    expect(run([events, ended(duration, duration)]).watched).toBe(true);
  });

  test('a live stream stores no duration or position, however far behind the viewer is', () => {
    const events = [0, 1, 2, 3, 9].flatMap((second) => playing(3630 + second, 3600 + second));
    expect(run([events, SAVE]).log.flatMap(Object.keys)).toEqual([]);
  });

  test('a premiere’s trailer marks nothing', () => {
    expect(
      run([playing(60, 0, 1), page(0, { isUpcoming: true }), playing(60, 59), ended(60, 60)]).watched,
    ).toBe(false);
  });

  test('a short video is marked once its page confirms its length', () => {
    expect(run([playing(100, 0, 1, 95), page(100)])).toMatchObject({
      watched: true,
      durationSec: 100,
      asks: 1,
    });
    expect(run([playing(100, 0, 95)], { knownSec: 100 })).toMatchObject({ watched: true, asks: 0 });
  });

  test('an error never marks, and nothing after it is believed', () => {
    expect(
      run([playing(600, 0, 200), { type: 'error' }, playing(600, 1), ended(600, 600), SAVE]),
    ).toMatchObject({ watched: false, positionSec: 200 });
  });

  test('marking unwatched by hand is not overruled', () => {
    const result = run([
      playing(600, 0, 591),
      { type: 'byHand', watched: false, positionSec: 0 },
      playing(600, 592),
      ended(600, 600),
    ]);
    expect(result.everWrote('watched')).toEqual([true]);
    expect(result.everWrote('positionSec')).toEqual([]);
  });

  test('a rewatch stays watched and can be resumed', () => {
    expect(run([playing(600, 0, 1, 120)], { wasWatched: true })).toMatchObject({
      watched: true,
      positionSec: 120,
    });
    expect(
      run([playing(600, 120, 595)], { wasWatched: true, savedSec: 120 }).log.flatMap(Object.keys),
    ).toEqual(['positionSec', 'durationSec']);
  });
});

describe('ads', () => {
  test.each([[[]], [[PAGE_FAILS]], [[page(600)]]])(
    'before or inside the video, they change nothing (page: %j)',
    (answer) => {
      const result = run(
        [playing(30, 0, 1), answer, playing(30, 25, 29), playing(600, 252, 256), playing(15, 0, 8, 14), SAVE],
        { savedSec: 252 },
      );
      expect([
        result.everWrote('watched'),
        result.everWrote('positionSec'),
        result.everWrote('durationSec'),
      ]).toEqual([[], [256], [600]]);
    },
  );

  test('an ad’s own ended event does not mark a video of known length', () => {
    expect(
      run([playing(15, 0, 14), ended(15, 15), playing(600, 0)], { knownSec: 600 }).everWrote('watched'),
    ).toEqual([]);
  });

  test.each([
    [600, []],
    [190, []],
    [100, [page(100)]],
  ])('a long ad’s mark is taken back when %i s follows', (own, answer) => {
    const result = run([playing(240, 0, 100, 235), playing(own, 50), answer, playing(own, 51), SAVE], {
      savedSec: 50,
    });
    expect(result.everWrote('watched')).toEqual([true, false]);
    expect(result).toMatchObject({ positionSec: 51, durationSec: own });
  });

  test('an ad after the video does not take its mark', () => {
    expect(
      run([playing(600, 0, 599), playing(20, 0, 19), PAGE_FAILS, ended(20, 20)]).everWrote('watched'),
    ).toEqual([true]);
  });

  test('a stored duration that is out of date cannot hide the end', () => {
    expect(run([playing(500, 0, 1), page(500), playing(500, 495)], { knownSec: 600 })).toMatchObject({
      watched: true,
      durationSec: 500,
    });
    expect(run([playing(500, 0, 1), PAGE_FAILS, ended(500, 500)], { knownSec: 600 }).watched).toBe(true);
  });
});

describe('the position', () => {
  test('is never more than five seconds behind, and is saved at once on a pause', () => {
    expect(
      run([playing(600, ...Array.from({ length: 14 }, (item, second) => second + 0.9))]).everWrote(
        'positionSec',
      ),
    ).toEqual([4, 8, 12]);
    expect(run([playing(600, 0, 250), paused(600, 252.4)]).positionSec).toBe(252);
  });

  test('is not lost to a 0 reported before the resume lands', () => {
    expect(
      run([playing(600, 0, 0.4, 1), paused(600, 1), SAVE], { savedSec: 252, knownSec: 600 }).positionSec,
    ).toBe(252);
  });

  test('goes back to 0 on Start over', () => {
    expect(run([playing(600, 252, 253), { type: 'seek', seconds: 0 }], { savedSec: 252 }).positionSec).toBe(
      0,
    );
  });
});

test('in any order of messages: no mark without a true end, no true end without a mark', () => {
  const OWN = 600;
  const at = (duration, states, extra) =>
    fc.record({
      type: fc.constant('sample'),
      state: fc.constantFrom(...states),
      duration: fc.constant(duration),
      time: fc.integer({ min: 0, max: duration }),
      ...extra,
    });
  const event = fc.oneof(
    { weight: 5, arbitrary: at(OWN, [-1, 1, 2, 3, 5]) },
    { weight: 1, arbitrary: fc.constantFrom(...ended(OWN, OWN), ...playing(OWN, 590, 597)) },
    { weight: 3, arbitrary: fc.constantFrom(6, 15, 30, 170).chain((duration) => at(duration, [1, 2, 3])) },
    { weight: 1, arbitrary: at(OWN, [0, 1], { opening: fc.constant('earlier') }) },
    { weight: 1, arbitrary: at(900, [0, 1], { videoId: fc.constant('swapped') }) },
    { weight: 1, arbitrary: fc.constantFrom(SAVE, page(OWN), { type: 'error' }) },
  );
  const isOwn = (each) => each.type === 'sample' && each.duration === OWN && !each.opening;
  const isEnd = (each) =>
    isOwn(each) && (each.state === 0 || ([1, 2].includes(each.state) && each.time >= OWN - 10));

  fc.assert(
    fc.property(
      fc.array(event, { maxLength: 30, size: 'max' }),
      fc.constantFrom(0, OWN),
      (events, knownSec) => {
        const result = run([playing(OWN, 0, 1), events], { knownSec });
        const failure = events.findIndex(({ type }) => type === 'error');
        const heard = failure < 0 ? events : events.slice(0, failure);
        expect(result.everWrote('watched')).toEqual(heard.some(isEnd) ? [true] : []);
        if (result.watched) expect(result.positionSec).toBe(0);
        expect(result.durationSec).toBe(OWN);
        const places = [0, 1, ...heard.filter(isOwn).map(({ time }) => time)];
        expect(places).toEqual(expect.arrayContaining(result.everWrote('positionSec')));
      },
    ),
    { seed: 4, numRuns: 1500 },
  );
});
