import * as fc from 'fast-check';
import { channelIdOf } from '../../../dev/standIn/channels';
import { devices, later, link, linked, liveIn, syncEach } from '../../../test/devices';
import { settle } from '../../../test/phone';
import { DAY_MS } from '../../config/limits';
import { SYNC_FILE_NAME } from '../../config/syncLimits';

const LOAF = channelIdOf('slowloaf');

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

const CHANNELS = ['one', 'two', 'three', 'four'].map(channelIdOf);
const CHILDS_CHANNELS = ['five', 'six', 'seven', 'eight'].map(channelIdOf);
const videoOf = (number) => ({
  id: `video00000${number}`,
  channelId: CHANNELS[number],
  title: '',
  publishedAt: 0,
  isShort: false,
  isVertical: false,
  isMembersOnly: false,
});

// What a device may do before it has ever synced.
const LIFE = {
  follow: ({ channels, library }, id) =>
    library.follows('me', id) || channels.subscribe('me', [{ id, title: id }]),
  unfollow: ({ channels }, id) => channels.unfollow('me', id),
  rename: ({ channels }, id) => channels.rename('me', id, 'Named'),
  file: ({ channels }, id, number) => channels.moveTo('me', id, `Folder ${number % 2}`),
  watch: ({ marks }, id, number) =>
    marks.setWatched([videoOf(number)], !marks.stateOf(videoOf(number)).watched),
  save: ({ marks }, id, number) => marks.toggleLater(videoOf(number)),
};

const childOn = ({ app }) => app.profiles.all().find(({ isKid }) => isKid)?.id;

function holdingsOf({ app: { library, profiles, marks } }) {
  const id = profiles.activeId();
  return {
    folders: library.foldersOf(id).map(({ name }) => name),
    channels: library.channelsOf(id).map((channel) => ({
      ...channel,
      ...library.subscriptionsOf(id).get(channel.id),
      isFiled: channel.folderId !== 'none',
    })),
    states: CHANNELS.map((channel, number) => marks.stateOf(videoOf(number))),
  };
}

function expectNothingLost(before, after) {
  expect(after.folders).toEqual(expect.arrayContaining(before.folders));
  expect(new Set(after.folders).size).toBe(after.folders.length);
  for (const { id, addedAt, customTitle, isFiled } of before.channels) {
    const now = after.channels.find((channel) => channel.id === id);
    expect(now).toMatchObject({ ...(customTitle && { customTitle }), ...(isFiled && { isFiled }) });
    expect(now.addedAt).toBeLessThanOrEqual(addedAt);
  }
  before.states.forEach(({ watched, watchLater }, number) =>
    expect(after.states[number]).toMatchObject({
      ...(watched && { watched }),
      ...(watchLater && { watchLater }),
    }),
  );
}

test('joining loses nothing and a child’s removals stand, through absences and a cloud that misbehaves', async () => {
  const stepOf = (kinds) => fc.tuple(fc.constantFrom(...kinds), fc.nat(2), fc.nat(3));
  const lives = fc.array(stepOf(['follow', ...Object.keys(LIFE)]), { maxLength: 30, size: 'max' });
  const kinds = [
    'sync',
    'sync',
    'sync',
    'deliver',
    'deliver',
    'deliver',
    'remove',
    'rename',
    'cut',
    'away',
    'restart',
  ];
  const steps = fc.array(stepOf(kinds), { maxLength: 50, size: 'max' });

  async function run(life, happenings, isFirstAChild) {
    const phones = await devices('a', 'b', 'c');
    const [a] = phones;
    const { cloud } = a;
    for (const [kind, who, number] of life) {
      later(1000, ...phones);
      LIFE[kind](phones[who].app, CHANNELS[number], number);
    }
    const kidId = isFirstAChild ? 'me' : a.addProfile('Ada', true);
    if (isFirstAChild) a.addProfile('Sam', false);
    if (isFirstAChild) a.app.family.save({ id: kidId, name: 'Ada', isKid: true, avatarColor: 'fern' });
    const brought = phones.map(holdingsOf);
    a.app.channels.subscribe(
      kidId,
      CHILDS_CHANNELS.map((id) => ({ id, title: id })),
    );

    // A channel that a device once had for the child, and then did not, is one whose removal it knew of.
    const [had, knownRemoved] = [phones.map(() => new Set()), phones.map(() => new Set())];
    const removed = new Set();
    const check = () =>
      phones.forEach(({ app }, who) => {
        const follows = (id) => app.library.follows(childOn({ app }), id);
        expect([...knownRemoved[who]].filter(follows)).toEqual([]);
        [...had[who]].filter((id) => !follows(id)).forEach((id) => knownRemoved[who].add(id));
        CHILDS_CHANNELS.filter(follows).forEach((id) => had[who].add(id));
      });
    const sync = (phone) => (phone.app.sync.status().state === 'off' ? link(phone) : syncEach(phone));

    cloud.isDelayed = true;
    for (const [kind, who, number] of happenings) {
      const phone = phones[who];
      const id = CHILDS_CHANNELS[number];
      later(kind === 'away' ? 35 * DAY_MS : 1000, ...phones);
      check();
      if (kind === 'sync') await sync(phone);
      if (kind === 'deliver') phone.services.syncFolder.deliver(['copy', 'wins', 'loses', 'copy'][number]);
      if (kind === 'remove' && phone.app.library.follows(childOn(phone), id))
        removed.add(id) && phone.app.channels.unfollow(childOn(phone), id);
      if (kind === 'rename') phone.app.channels.rename(childOn(phone), id, `Named on ${who}`);
      if (kind === 'cut')
        cloud.files.set(SYNC_FILE_NAME, cloud.files.get(SYNC_FILE_NAME)?.slice(0, 25 * number) ?? '');
      if (kind === 'restart') await phone.restart().then(() => phone.pass());
    }
    phones.forEach(({ services }) => services.syncFolder.deliver());
    cloud.isDelayed = false;
    for (const phone of [...phones, ...phones, ...phones, ...phones]) {
      later(1000, ...phones);
      await sync(phone).then(check);
    }

    phones.forEach((phone, who) => {
      expect([liveIn(phone), phone.errors]).toEqual([liveIn(a), []]);
      expectNothingLost(brought[who], holdingsOf(phone));
    });
    expect([...a.app.library.subscriptionsOf(childOn(a)).keys()].sort()).toEqual(
      CHILDS_CHANNELS.filter((id) => !removed.has(id)).sort(),
    );
  }
  await fc.assert(fc.asyncProperty(lives, steps, fc.boolean(), run), {
    seed: 17,
    numRuns: 120,
  });
});
