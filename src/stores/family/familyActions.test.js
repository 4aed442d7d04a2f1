import { channelIdOf } from '../../../dev/standIn/channels';
import { idsOf, phoneFollowing, settle } from '../../../test/phone';
import { DAY_MS } from '../../config/limits';
import { Problem } from '../../utils/problem';

test('a child sees only what a parent added, everywhere, also after a restart', async () => {
  const phone = await phoneFollowing();
  const kidId = await phone.handToChild();
  const adults = phone.video('benchnot000');
  const app = await phone.restart();
  const fields = { title: '', addedAt: 0, addedByParent: false };
  app.records.commit([{ kind: 'subscription', profileId: kidId, subject: adults.channelId, fields }]);
  app.marks.toggleLater(adults);
  app.player.open(adults);
  await app.search.setQuery('plywood');
  expect([app.views.later(), app.player.store.getState().playSession, app.feed.matchesOnlyInAll()]).toEqual([
    [],
    null,
    0,
  ]);
  expect(new Set(app.views.all().map((video) => video.channelId))).toEqual(
    new Set([channelIdOf('tidepoolclub')]),
  );
});

test('removing a child’s channel stops its playback and empties History and Watch Later, but keeps the place', async () => {
  const phone = await phoneFollowing();
  const kidId = await phone.handToChild();
  const { player, marks, channels, views } = phone.app;
  const video = phone.video('tidepool000');
  marks.toggleLater(video);
  await settle(player.open(video));
  phone.play(900, 0, 100);
  await phone.pass();
  expect(channels.lossesOf(kidId, video.channelId)).toEqual({ later: 1, history: 1 });
  channels.unfollow(kidId, video.channelId);
  expect(player.store.getState().playSession).toBeNull();
  await phone.follow('tidepoolclub');
  expect([views.later(), views.history(), marks.stateOf(video).positionSec]).toEqual([[], [], 100]);
});

test('switching saves the place for the right profile, and drops playback, search and Undo', async () => {
  const phone = await phoneFollowing();
  const kidId = await phone.handToChild();
  const { player, marks, search, overlay, family } = phone.app;
  const video = phone.video('tidepool000');
  await settle(player.open(video));
  phone.play(900, 0, 100, 102);
  const late = phone.message({ state: 0, time: 900, duration: 900 });
  marks.toggleLater(video);
  search.setQuery('crab');
  await phone.pass();
  await family.switchTo('me');
  player.receive(late);
  expect([
    player.store.getState().playSession,
    search.store.getState().query,
    overlay.store.getState().toast,
  ]).toEqual([null, '', null]);
  expect([marks.stateOf(video, kidId), marks.stateOf(video, 'me')]).toEqual([
    { watched: false, positionSec: 102, watchLater: true },
    { watched: false, positionSec: 0, watchLater: false },
  ]);
});

test('a switch to a child that cannot be stored does not happen', async () => {
  const phone = await phoneFollowing();
  await phone.buy();
  await phone.pass();
  const kidId = phone.addProfile('Ada', true);
  await settle();
  phone.disk.writesLeft = 0;
  expect([await phone.app.family.switchTo(kidId), phone.app.profiles.activeId()]).toEqual(['unsaved', 'me']);
});

test('names, Premium and the last adult limit what can be saved', async () => {
  const phone = await phoneFollowing();
  const { family } = phone.app;
  await phone.pass();
  expect(family.save({ name: 'Ada' })).toBe('needsPremium');
  await phone.buy();
  const outcomes = [' \u200b\u3164\u2800\ufe0f', 'x'.repeat(25), 'ME', '🦊'.repeat(24)].map((name) =>
    family.save({ name, isKid: true, avatarColor: 'fern' }),
  );
  expect(outcomes).toEqual(['nameEmpty', 'nameTooLong', 'nameTaken', 'saved']);
  expect([family.remove('me'), family.save({ id: 'me', name: 'Me', isKid: true })]).toEqual([
    'lastAdult',
    'lastAdult',
  ]);
});

test('an adult who becomes a kid keeps the chosen channels, and deleting a profile leaves nothing of it', async () => {
  const phone = await phoneFollowing('slowloaf', 'benchnotes');
  const { family, library, marks, records } = phone.app;
  await phone.buy();
  await phone.pass();
  const otherId = phone.addProfile('Other', false);
  family.save({ id: 'me', name: 'Me', isKid: true, avatarColor: 'fern' }, [channelIdOf('slowloaf')]);
  expect([phone.role(), idsOf(library.channelsOf('me'))]).toEqual(['kid', [channelIdOf('slowloaf')]]);
  marks.setWatched([phone.video('slowloaf000')], true);
  family.remove('me');
  expect(
    records
      .all()
      .filter((record) => !record.deleted)
      .map((record) => record.recordId),
  ).toEqual([`profile/${otherId}`]);
  expect(phone.app.videos.store.getState().sorted).toEqual([]);
});

test.each([
  ['Premium lapses', (phone) => (phone.clock.wall += 31 * DAY_MS)],
  ['the profile is deleted', (phone, kidId) => phone.pass().then(() => phone.app.family.remove(kidId))],
  [
    'the profile is unreadable',
    (phone, kidId) => phone.disk.values.set(phone.disk.keyWith(`profile/${kidId}`), '[{'),
  ],
  ['the note of who is here is unreadable', (phone) => phone.disk.values.set('v1/device/holder', '')],
  ['the note of who is here is missing', (phone) => phone.disk.values.delete('v1/device/holder')],
])('when %s the child must ask a grown-up', async (name, event) => {
  const phone = await phoneFollowing();
  await event(phone, await phone.handToChild({ product: 'monthly' }));
  const app = await phone.restart();
  expect([phone.role(), app.views.all(), !app.profiles.isChild()]).toEqual(['askGrownUp', [], false]);
});

describe('Premium', () => {
  const SIX = ['slowloaf', 'benchnotes', 'smallorbit', 'paperfox', 'fourchords', 'nightferry'];

  test('a lapse deletes nothing, refreshes the five oldest channels, and buying again restores the rest', async () => {
    const phone = await phoneFollowing();
    await phone.buy('monthly');
    for (const handle of SIX) await phone.follow(handle).then(() => phone.clock.advance(1));
    await phone.pass();
    const otherId = phone.addProfile('Other', false);
    phone.clock.wall += 31 * DAY_MS;
    const { library, family, transfer } = await phone.restart();
    const statuses = () => SIX.map((handle) => library.statusOf(channelIdOf(handle)));
    expect(statuses()).toEqual([...Array(5).fill('ok'), 'needsPremium']);
    expect([phone.unwatched().includes('nightfer000'), await phone.follow('repairshelf')]).toEqual([
      true,
      'needsPremium',
    ]);
    await phone.pass();
    expect([await family.switchTo(otherId), await transfer.exportFrom(otherId)]).toEqual([
      'needsPremium',
      true,
    ]);
    await phone.buy();
    expect([statuses()[5], await family.switchTo(otherId)]).toEqual(['ok', 'saved']);
  });

  test.each([
    ['monthly', 6, true],
    ['monthly', 7, false],
    ['lifetime', 900, true],
  ])('with the store unreachable, %s after %i days is active: %s', async (product, days, isActive) => {
    const phone = await phoneFollowing();
    await phone.buy(product);
    phone.services.billing.getEntitlement = () => Promise.reject(new Error('Unreachable'));
    phone.clock.wall += days * DAY_MS;
    expect((await phone.restart()).premium.isActive()).toBe(isActive);
  });

  test('purchases that Screen Time blocks do not end Premium', async () => {
    const phone = await phoneFollowing();
    await phone.buy('monthly');
    phone.services.billing.getEntitlement = () => Promise.reject(new Problem('storeBlocked'));
    phone.clock.wall += 60 * DAY_MS;
    expect((await phone.restart()).premium.isActive()).toBe(true);
  });

  test.each(['cancel', 'error'])('a purchase that ends in %s buys nothing', async (outcome) => {
    const { app } = await phoneFollowing();
    expect([
      await app.premium.buy('yearly', async () => outcome),
      await app.premium.restore(),
      app.premium.isActive(),
    ]).toEqual([outcome, 'nothing', false]);
  });
});
