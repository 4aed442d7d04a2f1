import * as fc from 'fast-check';
import range from 'lodash/range';
import { clockOf, openPlayback, stepPlayback } from './playback';

const sample =
  (state) =>
  (duration, ...times) =>
    times.map((time) => ({ type: 'sample', state, duration, time }));
const [ended, playing, paused, buffering] = [0, 1, 2, 3].map(sample);
const length = (lengthSec, more) => ({ type: 'length', lengthSec, ...more });
const byHand = (watched, positionSec = 0) => ({ type: 'byHand', watched, positionSec });
const seek = (seconds) => ({ type: 'seek', seconds });
const NO_LENGTH = { type: 'length' };
const SAVE = { type: 'save' };

// Gives what would be stored after the events, and every write on the way.
function run(events, { startSec = 0, knownSec = 0, isConfirmed = false, wasWatched = false } = {}) {
  let playback = openPlayback({ startSec, knownSec, isConfirmed, wasWatched });
  const result = { watched: wasWatched, positionSec: startSec, durationSec: knownSec, log: [], seeks: [] };
  for (const event of events.flat()) {
    const step = stepPlayback(playback, event);
    playback = step.playback;
    Object.assign(
      result,
      event.type === 'byHand' && { watched: event.watched, positionSec: event.positionSec },
      step.writes,
    );
    result.log.push(step.writes);
    if (step.seekSec !== undefined) result.seeks.push(step.seekSec);
  }
  const everWrote = (name) => result.log.filter((writes) => name in writes).map((writes) => writes[name]);
  return { ...result, everWrote, clock: clockOf(playback) };
}
const confirmed = (events, options) => run(events, { knownSec: 600, isConfirmed: true, ...options });

describe('with a confirmed length', () => {
  test('the mark comes once, ten seconds before the end, and leaves the position at 0', () => {
    expect(confirmed([playing(600, 0, 1, 589.9)]).watched).toBe(false);
    const result = confirmed([playing(600, 0, 1, 300, 590, 591, 599), ended(600, 600), SAVE]);
    expect([result.positionSec, result.everWrote('watched')]).toEqual([0, [true]]);
  });

  test('a seek into the last ten seconds counts while paused, but not while buffering or before it lands', () => {
    const marks = [buffering(600, 595), seek(595), paused(600, 595)].map(
      (last) => confirmed([playing(600, 0, 1), last]).watched,
    );
    expect(marks).toEqual([false, false, true]);
  });

  test('a clip of ten seconds is marked only by its end', () => {
    expect(
      [[], ended(10, 10)].map((end) => confirmed([playing(10, 0, 1, 9), end], { knownSec: 10 }).watched),
    ).toEqual([false, true]);
  });

  test('an ad’s own ended event marks nothing, and an ad after the video takes nothing away', () => {
    expect(
      confirmed([playing(15, 0, 14), ended(15, 15), ended(0, 0), playing(600, 0)]).everWrote('watched'),
    ).toEqual([]);
    expect(confirmed([playing(600, 0, 599), playing(20, 0, 19), ended(20, 20)]).everWrote('watched')).toEqual(
      [true],
    );
  });

  test('an error never marks, and nothing after it is believed', () => {
    expect(
      confirmed([playing(600, 0, 200), { type: 'error' }, playing(600, 1), ended(600, 600), SAVE]),
    ).toMatchObject({ watched: false, positionSec: 200 });
  });

  test('Undo at the end holds, until the end is reached afresh', () => {
    const undone = [playing(600, 0, 591), byHand(false), playing(600, 592), ended(600, 600)];
    expect(confirmed(undone)).toMatchObject({ watched: false, positionSec: 0 });
    expect(confirmed([...undone, playing(600, 500, 595)]).watched).toBe(true);
  });

  test('a mark that is undone in the middle, or taken off a watched video, comes back at the end', () => {
    expect(confirmed([playing(600, 0, 99), byHand(true), byHand(false, 99), playing(600, 595)]).watched).toBe(
      true,
    );
    expect(confirmed([byHand(false), playing(600, 595)], { wasWatched: true }).watched).toBe(true);
  });

  test('a mark by hand keeps the position at 0', () => {
    expect(confirmed([playing(600, 0, 99), byHand(true), paused(600, 120)]).positionSec).toBe(0);
  });

  test('touching the last seconds and going back leaves it watched, with its place', () => {
    expect(confirmed([playing(600, 0, 595), paused(600, 252)])).toMatchObject({
      watched: true,
      positionSec: 252,
    });
  });

  test('the position is never more than five seconds behind, and is saved at once on a pause', () => {
    expect(confirmed([playing(600, ...range(0.9, 14))]).everWrote('positionSec')).toEqual([4, 8, 12]);
    expect(confirmed([playing(600, 0, 250), paused(600, 252.4)]).positionSec).toBe(252);
  });

  test('the position is not lost to a 0 before the resume lands, and goes to 0 on Start over', () => {
    expect(confirmed([playing(600, 0, 0.4, 1), paused(600, 1), SAVE], { startSec: 252 }).positionSec).toBe(
      252,
    );
    expect(confirmed([playing(600, 252, 253), seek(0)], { startSec: 252 }).positionSec).toBe(0);
  });

  test('a seek during an ad is stored, and asked for again when the video comes', () => {
    const result = confirmed([playing(30, 2), seek(262), playing(30, 3), playing(600, 0, 252), SAVE], {
      startSec: 252,
    });
    expect(result).toMatchObject({ positionSec: 262, seeks: [262], clock: { sec: 262, durationSec: 600 } });
  });

  test('a length that is read again replaces one that is out of date', () => {
    expect(confirmed([playing(500, 0, 495), length(500)])).toMatchObject({ watched: true, durationSec: 500 });
  });
});

describe('while the length is awaited', () => {
  test('nothing is stored, and what was seen counts once it comes', () => {
    const seen = [playing(200, 0, 1, 195), playing(100, 0, 1, 95)];
    expect(run([...seen, SAVE], { knownSec: 200 }).log.flatMap(Object.keys)).toEqual([]);
    expect(run([...seen, length(100)])).toMatchObject({ watched: true, durationSec: 100 });
    expect(run([...seen, length(900)])).toMatchObject({ watched: false, positionSec: 0, durationSec: 900 });
  });

  test('a premiere’s trailer marks nothing', () => {
    expect(
      run([playing(60, 0, 1), length(0, { isUpcoming: true }), playing(60, 59), ended(60, 60)]).watched,
    ).toBe(false);
  });
});

describe('with no length to be had', () => {
  test.each([
    ['a duration of 0', playing(0, 0, 1, 2), 0],
    [
      'a flagged live stream',
      playing(3600, 3000, 3001, 3599).map((event) => ({ ...event, isLive: true })),
      3600,
    ],
    ['an unflagged live stream', range(4).flatMap((second) => playing(3602 + second, 3600 + second)), 3606],
    ['a video under three minutes', playing(100, 0, 1, 95), 100],
  ])('%s is marked only by its end', (name, events, duration) => {
    expect(run([NO_LENGTH, events]).everWrote('watched')).toEqual([]);
    expect(run([NO_LENGTH, events, ended(duration, duration)]).watched).toBe(true);
  });

  test('a live stream stores no duration or position, however far behind the viewer is', () => {
    const events = [0, 1, 2, 3, 9].flatMap((second) => playing(3630 + second, 3600 + second));
    expect(run([NO_LENGTH, events, SAVE]).log.flatMap(Object.keys)).toEqual([]);
  });

  test('an ad’s end leaves no mark on the live stream that follows it', () => {
    const events = [
      length(0, { isLive: true }),
      playing(30, 0, 29),
      ended(30, 30),
      playing(3600, 3590, 3591),
    ];
    expect(run(events).watched).toBe(false);
  });

  test('a video under three minutes resumes, after a longer ad too', () => {
    expect(run([NO_LENGTH, playing(120, 0, 1, 119), playing(100, 0, 1, 42), SAVE])).toMatchObject({
      positionSec: 42,
      durationSec: 100,
    });
  });

  test('short ads before or inside the video change nothing', () => {
    const result = run(
      [NO_LENGTH, playing(30, 0, 1, 25, 29), playing(600, 252, 256), playing(15, 0, 8, 14), SAVE],
      { startSec: 252 },
    );
    expect(['watched', 'positionSec', 'durationSec'].map(result.everWrote)).toEqual([[], [256], [600]]);
  });

  test.each([
    [600, []],
    [190, []],
    [100, [length(100)]],
  ])('a long ad’s mark is taken back when %i s follows', (own, answer) => {
    const result = run(
      [NO_LENGTH, playing(240, 0, 100, 235), playing(own, 50), answer, playing(own, 51), SAVE],
      { startSec: 50 },
    );
    expect(result.everWrote('watched')).toEqual([true, false]);
    expect(result).toMatchObject({ positionSec: 51, durationSec: own });
  });

  test('a stored duration that is out of date cannot hide the end', () => {
    expect(run([playing(500, 0, 1), NO_LENGTH, ended(500, 500)], { knownSec: 600 }).watched).toBe(true);
  });
});

test('in any order of messages, with ads of any length: no mark without a true end, no true end without a mark', () => {
  const OWN = 600;
  const at = (duration, states) =>
    fc.record({
      type: fc.constant('sample'),
      state: fc.constantFrom(...states),
      duration: fc.constant(duration),
      time: fc.nat(duration),
    });
  const adLength = fc.integer({ min: 5, max: 4000 }).filter((duration) => Math.abs(duration - OWN) > 3);
  const event = fc.oneof(
    { weight: 5, arbitrary: at(OWN, [-1, 1, 2, 3, 5]) },
    { weight: 1, arbitrary: fc.constantFrom(...ended(OWN, OWN), ...playing(OWN, 590, 597)) },
    { weight: 4, arbitrary: adLength.chain((duration) => at(duration, [-1, 1, 2, 3])) },
    { weight: 1, arbitrary: fc.constantFrom(SAVE, { type: 'error' }) },
  );
  const isOwn = (each) => each.duration === OWN;
  const isEnd = (each) =>
    isOwn(each) && (each.state === 0 || ([1, 2].includes(each.state) && each.time >= OWN - 10));

  fc.assert(
    fc.property(
      fc.array(event, { maxLength: 30, size: 'max' }),
      fc.nat(30),
      fc.constantFrom(0, 200, OWN),
      (events, answerAt, knownSec) => {
        const result = run([events.slice(0, answerAt), length(OWN), events.slice(answerAt), SAVE], {
          knownSec,
        });
        const failure = events.findIndex(({ type }) => type === 'error');
        const heard = failure < 0 ? events : events.slice(0, failure);
        expect([result.everWrote('watched'), result.durationSec]).toEqual([
          heard.some(isEnd) ? [true] : [],
          OWN,
        ]);
        expect([0, ...heard.filter(isOwn).map(({ time }) => time)]).toEqual(
          expect.arrayContaining(result.everWrote('positionSec')),
        );
      },
    ),
    { seed: 4, numRuns: 1500 },
  );
});
