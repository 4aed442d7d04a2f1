import { idsOf, NOW, phoneFollowing, settle } from '../../../test/phone';
import { openInPage } from '../../../test/playerPage';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../config/limits';

const ID = 'tidepool000';

// NOW is noon on a Friday.
async function childWith(preferences) {
  const phone = await phoneFollowing();
  const kidId = await phone.handToChild();
  const asParent = async (action) => {
    await phone.pass();
    const result = await action(phone.app);
    phone.leave();
    return result;
  };
  await asParent(({ family }) =>
    Object.entries(preferences).forEach(([name, value]) => family.setPreference(kidId, name, value)),
  );
  return Object.assign(phone, {
    kidId,
    asParent,
    wait: (seconds) => phone.clock.advance(seconds * 1000),
    leftSec: () => phone.app.screenTime.allowance().leftSec,
    // The device's clock alone.
    setClock(byMs) {
      phone.clock.wall += byMs;
      phone.skew += byMs;
    },
  });
}

test('time counts while a video or its ad plays, and not while paused; a seek or speed uses none extra', async () => {
  const phone = await childWith({ dailyMinutes: 5 });
  phone.standIn.video(ID).ads = [{ atSec: 0, durationSec: 20, isUnstarted: true }];
  const page = await openInPage(phone, ID);
  await phone.wait(30);
  phone.app.player.togglePlay();
  await phone.wait(100);
  phone.app.player.togglePlay();
  phone.app.player.setSpeed(2);
  page.player.seekTo(400);
  await phone.wait(30);
  expect(phone.leftSec()).toBe(240);
});

test('at the limit playback stops with its place saved, after a warning, and nothing plays until tomorrow', async () => {
  const phone = await childWith({ dailyMinutes: 5 });
  await openInPage(phone, ID);
  await phone.wait(181);
  expect(phone.app.overlay.store.getState().toast.key).toBe('time.nearlyUp');
  await phone.wait(120);
  expect([phone.role(), phone.app.player.store.getState().playSession]).toEqual(['timeUp', null]);
  expect(phone.app.marks.stateOf({ id: ID }).positionSec).toBeCloseTo(300, -0.5);
  phone.app.player.open(phone.video(ID));
  expect([phone.app.player.store.getState().playSession, phone.unwatched()]).toEqual([null, []]);
  phone.clock.wall += 12 * HOUR_MS;
  await phone.restart();
  expect([phone.role(), phone.leftSec()]).toEqual(['kid', 300]);
});

test.each([
  [{ dailyMinutes: 5 }, 300],
  [{ allowedHours: { from: 7 * 60, to: 12 * 60 + 2 } }, 120],
])('with the app suspended, the page stops by itself (%j)', async (preferences, seconds) => {
  const phone = await childWith(preferences);
  const page = await openInPage(phone, ID);
  page.isSuspended = true;
  await phone.wait(seconds + 5);
  page.player.playVideo();
  await phone.wait(5);
  expect([page.player.state, page.isCovered, Math.round(page.player.time)]).toEqual([2, true, seconds]);
});

test('a kill loses at most five seconds', async () => {
  const phone = await childWith({ dailyMinutes: 5 });
  await openInPage(phone, ID);
  await phone.wait(62.8);
  await phone.launch();
  expect(phone.leftSec()).toBeLessThanOrEqual(300 - 58);
});

test('the clock, the zone, a restart and going offline buy no time', async () => {
  const phone = await childWith({ dailyMinutes: 5 });
  await openInPage(phone, ID);
  await phone.wait(301);
  const roles = [];
  for (const trick of [
    () => phone.setClock(DAY_MS),
    () => (phone.clock.zone = 14 * HOUR_MS),
    () => phone.online.set(false),
    () => phone.setClock(40 * DAY_MS),
  ]) {
    trick();
    roles.push(await phone.restart().then(phone.role));
  }
  expect([roles, phone.app.activity.watched(phone.kidId).length]).toEqual([Array(4).fill('timeUp'), 1]);
  await phone.pass();
  await settle();
  expect(phone.role()).toBe('kid');
});

test('Play asks for the time despite a back-off, before the video loads', async () => {
  const phone = await childWith({ allowedHours: { from: 7 * 60, to: 12 * 60 + 30 } });
  phone.app.pace.backOff();
  phone.clock.wall += 40 * MINUTE_MS;
  const { player } = await phone.restart();
  player.open(phone.video(ID));
  expect(player.store.getState().playSession.allowance).toBeUndefined();
  await settle();
  expect([player.store.getState().playSession, phone.role()]).toEqual([null, 'timeUp']);
});

test('weekends can have their own figure, and the allowed hours begin by themselves', async () => {
  const phone = await childWith({
    dailyMinutes: 5,
    weekendMinutes: 60,
    allowedHours: { from: 12 * 60 + 5, to: 19 * 60 },
  });
  expect(phone.role()).toBe('timeUp');
  await phone.wait(300);
  const lefts = [phone.role(), phone.leftSec()];
  for (let days = 0; days < 3; days++) {
    phone.clock.wall += DAY_MS;
    lefts.push(await phone.restart().then(phone.leftSec));
  }
  expect(lefts).toEqual(['kid', 300, 3600, 3600, 300]);
});

test('15 more minutes last across a restart, outside the allowed hours too', async () => {
  const phone = await childWith({ allowedHours: { from: 0, to: 60 } });
  await phone.asParent(({ screenTime }) => screenTime.grantMoreTime());
  await phone.restart();
  expect([phone.role(), phone.leftSec()]).toEqual(['kid', 900]);
});

test.each([
  ['its end', (phone) => phone.wait(602), true],
  ['another video', (phone) => phone.app.player.open(phone.video('tidepool001')), false],
  ['closing it', (phone) => phone.app.player.close(), false],
])('the rest of a video lasts until %s', async (name, action, watched) => {
  const phone = await childWith({ dailyMinutes: 5 });
  await openInPage(phone, ID);
  await phone.wait(301);
  await phone.asParent(({ screenTime }) => screenTime.grantRestOfVideo());
  await openInPage(phone, ID);
  await action(phone);
  expect([
    phone.role(),
    phone.app.player.store.getState().playSession,
    phone.app.marks.stateOf({ id: ID }).watched,
  ]).toEqual(['timeUp', null, watched]);
});

test('another device’s time adds up, and reaches a page that is already playing', async () => {
  const phone = await childWith({ dailyMinutes: 5 });
  const page = await openInPage(phone, ID);
  const fields = { day: phone.app.screenTime.today(), sec: 280, videos: {} };
  phone.app.records.commit([{ kind: 'usage', profileId: phone.kidId, subject: 'tablet', fields }]);
  await settle();
  page.isSuspended = true;
  await phone.wait(60);
  expect(Math.round(page.player.time)).toBe(20);
});

test('the record has each day and video with no limit set, and forgets after 30 days', async () => {
  const phone = await childWith({});
  await openInPage(phone, ID);
  await phone.wait(90);
  phone.app.player.close();
  phone.clock.wall += 29 * DAY_MS;
  const { activity } = await phone.restart();
  expect([activity.days(phone.kidId).length, Math.round(activity.days(phone.kidId)[0].sec)]).toEqual([
    30, 90,
  ]);
  expect(activity.watched(phone.kidId)).toMatchObject([
    { id: ID, sec: expect.closeTo(90, 0), at: expect.closeTo(NOW + 90000, -3) },
  ]);
  expect(idsOf(activity.unseen(phone.kidId))).toEqual([
    'tidepool001',
    'tidepool003',
    'tidepool004',
    'tidepool005',
  ]);
  phone.clock.wall += DAY_MS;
  expect((await phone.restart()).records.table('usage', phone.kidId).size).toBe(0);
});

test('a blocked video stops, and leaves every view, search and Next until it is unblocked', async () => {
  const phone = await childWith({});
  const { marks, player, views, search, feed } = phone.app;
  const video = phone.video('tidepool001');
  marks.toggleLater(video);
  player.open(video);
  await phone.asParent(({ activity }) => activity.setBlocked(phone.kidId, video, true));
  player.open(video);
  expect(player.store.getState().playSession).toBeNull();
  player.open(phone.video(ID));
  expect(player.next().id).toBe('tidepool003');
  await search.setQuery('starfish');
  const everywhere = () =>
    idsOf([views.all(), views.later(), views.history(), feed.items()].flat()).filter((id) => id === video.id);
  expect(everywhere()).toEqual([]);
  await phone.asParent(({ activity }) => activity.setBlocked(phone.kidId, video, false));
  await settle();
  expect(everywhere()).toHaveLength(4);
});
