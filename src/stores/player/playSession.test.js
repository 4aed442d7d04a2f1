import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { channelIdOf } from '../../../dev/standIn/channels';
import { watchPage } from '../../../dev/standIn/markup';
import { NOW, phoneFollowing, settle } from '../../../test/phone';
import { loadPlayerPage, openInPage } from '../../../test/playerPage';
import { countRequests } from '../../../test/uploads';

const ID = 'slowloaf000';
const ad = (durationSec, more) => ({ ads: [{ atSec: 0, durationSec, ...more }] });

// The real player page in front of the real stores. The video is 900 s long.
async function watching(script, { savedSec, page: pageScript, isKid, ...options } = {}) {
  const phone = await phoneFollowing('slowloaf');
  if (isKid)
    await phone.follow('slowloaf', await phone.handToChild().then((id) => phone.pass().then(() => id)));
  Object.assign(phone.standIn.video(ID), script);
  phone.standIn.channel('slowloaf').page = pageScript;
  phone.app.marks.write(phone.app.profiles.activeId(), { id: ID }, { positionSec: savedSec });
  return Object.assign(phone, {
    page: await openInPage(phone, ID, options),
    player: phone.app.player,
    wait: (seconds) => phone.clock.advance(seconds * 1000),
    stored: () => ({ ...phone.app.marks.stateOf({ id: ID }), durationSec: phone.video(ID).durationSec }),
  });
}

test.each([120, 195])(
  'closed %i s into a 3:20 ad, the video is untouched and has its own length',
  async (seconds) => {
    const phone = await watching(ad(200));
    await phone.wait(seconds);
    await phone.restart(phone.player.close());
    expect(phone.stored()).toMatchObject({ watched: false, positionSec: 0, durationSec: 900 });
    expect(await countRequests(phone, '/watch', () => openInPage(phone, ID))).toBe(0);
  },
);

test('another video’s watch page is not believed', async () => {
  const channel = { id: channelIdOf('slowloaf'), title: '' };
  const phone = await watching(
    {},
    { page: watchPage(channel, { id: 'another0000', durationSec: 200, publishedAt: NOW }, '') },
  );
  expect(phone.video(ID)).toMatchObject({ durationSec: 0, isLengthConfirmed: false });
});

test('a page that hangs delays nothing, and the place is kept even if the video is opened again at once', async () => {
  const phone = await watching({}, { page: 'hang' });
  phone.page.player.seekTo(252);
  await phone.wait(2.5);
  phone.player.close();
  phone.player.open(phone.video(ID));
  expect(phone.player.store.getState().playSession.startSec).toBe(254);
});

describe('a guess', () => {
  async function guessed(seconds, meanwhile) {
    const phone = await watching(ad(200), { page: 500, savedSec: 30 });
    await phone.wait(seconds);
    await settle(phone.player.close());
    const guess = phone.stored();
    await meanwhile?.(phone);
    await phone.restart();
    delete phone.standIn.channel('slowloaf').page;
    delete phone.standIn.video(ID).ads;
    const page = await openInPage(phone, ID);
    return { guess, after: phone.stored(), page };
  }

  test('of a mark is taken back by the true length, after a restart too', async () => {
    expect(await guessed(195)).toMatchObject({
      guess: { watched: true, durationSec: 200 },
      after: { watched: false, positionSec: 30, durationSec: 900 },
    });
  });

  test('of a place is taken back, and the video goes back to its own', async () => {
    const { guess, after, page } = await guessed(121.5);
    expect([guess.positionSec, after.positionSec, page.player.time]).toEqual([121, 30, 30]);
  });

  test('that was since made by hand stays', async () => {
    const remark = ({ app }) =>
      [false, true].forEach((watched) => app.marks.setWatched([{ id: ID }], watched));
    expect((await guessed(195, remark)).after).toMatchObject({ watched: true, positionSec: 0 });
  });
});

test('a mark and a length that no guess on this device accounts for: the mark stays, the length is read', async () => {
  const phone = await phoneFollowing('slowloaf');
  await phone.app.lengths.setUnconfirmed(phone.video(ID), 200);
  phone.app.marks.write('me', { id: ID }, { watched: true });
  await openInPage(phone, ID);
  expect([phone.app.marks.stateOf({ id: ID }).watched, phone.video(ID).durationSec]).toEqual([true, 900]);
});

test.each([
  ['an ad', ad(20)],
  ['an unstarted ad', ad(20, { isUnstarted: true })],
  ['a player that still says 0', { isSlowToSeek: true }],
])('skips during %s count from the video’s own place', async (name, script) => {
  const phone = await watching(script, { savedSec: 252 });
  await phone.wait(1.5);
  [10, 10, -10].forEach(phone.player.skip);
  await settle();
  expect([phone.stored().positionSec, phone.player.time.getState()]).toEqual([
    262,
    { sec: 262, durationSec: 900 },
  ]);
  await phone.wait(script.ads ? 21 : 2);
  expect(phone.page.player.time).toBeCloseTo(264, -1);
});

test('a chapter that is tapped while the player loads is taken when it is ready', async () => {
  const phone = await phoneFollowing('slowloaf');
  phone.app.player.open(phone.video(ID));
  phone.app.player.seek(750);
  const page = loadPlayerPage(phone);
  await phone.clock.advance(100);
  expect(page.player.time).toBe(750);
});

test('a suggestion stops for an adult too, and the way back is to their own place', async () => {
  const phone = await watching({}, { savedSec: 252 });
  await phone.wait(1);
  phone.page.player.swap('benchnot000');
  await settle();
  expect([phone.page.player.state, phone.page.isCovered, phone.player.store.getState().failure]).toEqual([
    2,
    true,
    'otherVideo',
  ]);
  phone.player.retry();
  expect(phone.player.store.getState().playSession).toMatchObject({ videoId: ID, startSec: 253 });
});

test.each([
  [ad(20), undefined, true],
  [ad(20, { isUnstarted: true }), 500, true],
  [ad(20), 500, false],
  [{}, undefined, false],
])('for a child, with %j and the page %s, Skip can be reached: %s', async (script, page, isOpen) => {
  const phone = await watching(script, { isKid: true, page });
  await phone.wait(2);
  expect([phone.player.store.getState().isAd, !phone.page.document.body.inert, phone.page.isCovered]).toEqual(
    [isOpen, isOpen, false],
  );
  phone.page.isSuspended = true;
  phone.page.player.endAd();
  await phone.wait(0.3);
  expect(phone.page.document.body.inert).toBe(true);
});

test('speed and captions carry over to the next video and the next launch, for one profile', async () => {
  const phone = await watching();
  phone.player.setSpeed(1.5);
  phone.player.toggleCaptions();
  await phone.restart();
  expect((await openInPage(phone, 'slowloaf001')).player).toMatchObject({ rate: 1.5, captions: 'en' });
  await phone.handToChild();
  expect((await openInPage(phone, 'tidepool000')).player).toMatchObject({ rate: 1, captions: null });
});

test('with the app suspended, the page covers its own end', async () => {
  const phone = await watching();
  phone.page.isSuspended = true;
  phone.page.player.seekTo(899);
  await phone.wait(2);
  expect(phone.page.isCovered).toBe(true);
});

test.each([
  ['the system, just after leaving', true, 1, (page) => [page.setHidden(true), page.player.pauseVideo()]],
  ['the system, just before', true, 1, (page) => [page.player.pauseVideo(), page.setHidden(true)]],
  [
    'the system, with background audio off',
    false,
    2,
    (page) => [page.setHidden(true), page.player.pauseVideo()],
  ],
  [
    'the person, before leaving',
    true,
    2,
    (page, phone) => settle(phone.player.togglePlay()).then(() => page.setHidden(true)),
  ],
  [
    'the person, on the lock screen',
    true,
    2,
    (page, phone) => phone.wait(5, page.setHidden(true)).then(() => page.player.pauseVideo()),
  ],
])('after a pause by %s', async (name, playsInBackground, state, act) => {
  const phone = await watching({}, { playsInBackground });
  await phone.wait(1);
  await act(phone.page, phone);
  expect(phone.page.player.state).toBe(state);
});

test('with a readable length, no ad, skip or instant of closing leaves an ad’s mark, place or duration', async () => {
  const anAd = fc.record({
    atSec: fc.constantFrom(0, 255),
    durationSec: fc.constantFrom(6, 12, 30, 200, 1500),
    isUnstarted: fc.boolean(),
  });
  const step = fc.oneof(
    fc.constantFrom('forward', 'back', 'adEnding', 'reopen'),
    fc.integer({ min: 1, max: 30 }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(anAd, { minLength: 1, maxLength: 2 }),
      fc.array(step, { maxLength: 8 }),
      async (ads, steps) => {
        const phone = await watching({ ads: sortBy(ads, 'atSec') }, { savedSec: 252 });
        let { page } = phone;
        for (const next of steps) {
          if (next === 'forward' || next === 'back') phone.player.skip(next === 'back' ? -10 : 10);
          else if (next === 'reopen') page = await openInPage(phone, ID, phone.player.close());
          else if (next !== 'adEnding') await phone.wait(next / 4);
          else if (page.player.ad) page.player.ad.time = page.player.ad.durationSec - 4;
        }
        await settle(phone.player.close());
        const { watched, positionSec, durationSec } = phone.stored();
        const skipped = 10 * sumBy(steps, (next) => ({ forward: 1, back: -1 })[next] ?? 0);
        const played = sumBy(steps, (next) => next / 4 || 0);
        expect([watched, durationSec]).toEqual([false, 900]);
        expect(positionSec).toBeGreaterThanOrEqual(252 + skipped);
        expect(positionSec).toBeLessThanOrEqual(252 + skipped + played + 1);
      },
    ),
    { seed: 15, numRuns: 60 },
  );
});
