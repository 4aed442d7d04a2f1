import { channelIdOf } from '../../../dev/standIn/channels';
import { devices, later, link, linked, shelfOf, syncEach } from '../../../test/devices';
import { createPhone, idsOf, settle } from '../../../test/phone';
import { DAY_MS } from '../../config/limits';
import { SYNC_MAX_BYTES } from '../../config/syncLimits';

const [LOAF, TIDE] = ['slowloaf', 'tidepoolclub'].map(channelIdOf);

async function backUp(phone) {
  await phone.app.backup.backUp();
  return phone.calls.findLast(([call]) => call === 'shareFile')[2];
}
async function restore(phone, text, size = text.length) {
  phone.services.files.pick = async () => ({ size, readText: async () => text });
  await settle(await phone.app.backup.restore());
  return phone.app.backup.store.getState().report;
}
async function makeFamily(phone) {
  await phone.follow('slowloaf');
  phone.app.channels.moveTo('me', LOAF, 'Food');
  phone.app.marks.toggleLater(phone.video('slowloaf000'));
  phone.app.marks.setWatched([phone.video('slowloaf001')], true);
  const kidId = phone.addProfile('Ada', true);
  await phone.follow('tidepoolclub', kidId);
  phone.app.activity.setBlocked(kidId, phone.video('tidepool000'), true);
  return kidId;
}
async function newPhone(options) {
  const phone = createPhone({ name: 'new', ...options });
  await phone.launch();
  return phone;
}

test('a new phone restores everything but the PIN, says what it added, and adds nothing a second time', async () => {
  const [old] = await devices('old');
  const kidId = await makeFamily(old);
  await old.setPin('0420');
  const text = await backUp(old);
  expect(text).not.toMatch(/salt|hash|pin|tier|queued/i);

  const phone = await newPhone();
  const added = {
    profile: 1,
    subscription: 2,
    folder: 1,
    watched: 1,
    later: 1,
    blocked: 1,
    opened: 0,
    muted: 0,
  };
  expect(await restore(phone, text)).toEqual({ added, leftRemoved: 0 });
  expect([shelfOf(phone), phone.unwatched()]).toEqual([['Food/Slow Loaf'], ['slowloaf000', 'slowloaf003']]);
  expect(phone.app.pinOffer.isDueFor(phone.app.profiles.get(kidId))).toBe(true);
  expect([phone.app.backup.restore(), phone.app.backup.backUp()]).toEqual(['refused', 'refused']);
  await phone.pass();
  expect(Object.values((await restore(phone, text)).added)).toEqual(Array(8).fill(0));
});

test.each([0, 40])(
  'after %i days it brings back an adult’s own on every device, and nothing removed from a child',
  async (days) => {
    const [a, b] = await linked('a', 'b');
    const kidId = await makeFamily(a);
    const samId = a.addProfile('Sam', false);
    await a.follow('benchnotes', samId);
    await syncEach(a, b);
    const text = await backUp(a);
    later(1000, a, b);
    a.app.channels.deleteFolder('me', a.app.library.foldersOf('me')[0].id);
    a.app.channels.unfollow('me', LOAF);
    a.app.activity.setBlocked(kidId, a.video('tidepool001'), true);
    a.app.channels.unfollow(kidId, TIDE);
    a.app.family.remove(samId);
    await syncEach(a, b);
    later(days * DAY_MS, a, b);

    expect(await restore(a, text)).toMatchObject({
      added: { profile: 1, subscription: 2, later: 1 },
      leftRemoved: 1,
    });
    await syncEach(a, b, a);
    for (const phone of [a, b]) {
      expect([shelfOf(phone), shelfOf(phone, samId), shelfOf(phone, kidId)]).toEqual([
        ['Food/Slow Loaf'],
        ['/Bench Notes'],
        [],
      ]);
      expect([idsOf(phone.app.views.later()), phone.app.activity.blocked(kidId).length]).toEqual([
        ['slowloaf000'],
        2,
      ]);
    }
  },
);

test('a phone that restores an old backup and then joins undoes no removal or block for a child', async () => {
  const [a] = await linked('a');
  const kidId = await makeFamily(a);
  const b = await newPhone({ cloud: a.cloud });
  await restore(b, await backUp(a));
  await syncEach(a);
  a.app.channels.unfollow(kidId, TIDE);
  await syncEach(a);
  later(DAY_MS, a, b);
  await b.buy();
  await b.pass();
  b.app.activity.setBlocked(kidId, { id: 'tidepool000' }, false);
  b.app.channels.unfollow(kidId, TIDE);
  await b.follow('tidepoolclub', kidId);
  b.app.channels.unfollow('me', LOAF);
  await link(b);
  await syncEach(a);
  for (const phone of [a, b])
    expect([
      shelfOf(phone),
      shelfOf(phone, kidId),
      phone.app.activity.isBlocked(kidId, 'tidepool000'),
    ]).toEqual([['Food/Slow Loaf'], [], true]);
});

test('an adult who has since become a kid comes back beside the child, not into the child’s profile', async () => {
  const [a] = await devices('a');
  await a.follow('slowloaf');
  const text = await backUp(a);
  a.addProfile('Sam', false);
  a.app.family.save({ id: 'me', name: 'Ada', isKid: true, avatarColor: 'fern' });
  await restore(a, text);
  await restore(a, text);
  expect(a.app.profiles.all().map(({ id, name }) => [name, shelfOf(a, id)])).toEqual([
    ['Ada', []],
    ['Me', ['/Slow Loaf']],
    ['Sam', []],
  ]);
});

test.each([
  ['with a byte order mark and Windows line ends', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}\r\n`],
  ['laid out by an editor', (text) => JSON.stringify(JSON.parse(text), null, 2)],
])('a backup %s restores the same', async (name, change) => {
  const [old] = await devices('old');
  await makeFamily(old);
  const text = await backUp(old);
  expect(await restore(await newPhone(), change(text))).toEqual(await restore(await newPhone(), text));
});

test.each(
  [
    ['syncCutOff', (text) => text.slice(0, -30)],
    ['syncCutOff', () => ''],
    ['syncUnreadable', () => '<opml/>'],
    ['syncUnreadable', () => '{"subscriptions":[]}'],
    ['syncUnreadable', (text) => text.replace('"watched":true', '"watched":"yes"')],
    [
      'syncUnreadable',
      (text) => text.replace('"watched":true', `"watched":true,"x":${'['.repeat(50)}${']'.repeat(50)}`),
    ],
    ['syncNewer', (text) => text.replace('"version":1', '"version":2')],
    ['syncTooLarge', (text) => text, SYNC_MAX_BYTES + 1],
  ].map(([problem, damage, size]) => ({ problem, damage, size })),
)('a bad file is refused as $problem, and changes nothing', async ({ problem, damage, size }) => {
  const [old] = await devices('old');
  await makeFamily(old);
  const phone = await newPhone();
  const before = phone.app.records.all();
  expect(await restore(phone, damage(await backUp(old)), size)).toEqual({ problem });
  expect(phone.app.records.all()).toEqual(before);
});

test('the system’s copy is written on leaving, and a new phone offers it until it is restored', async () => {
  const [old] = await devices('old');
  await makeFamily(old);
  await settle(old.foreground.set(false));
  expect((await old.restart()).systemCopy.isFound()).toBe(false);

  const phone = createPhone({ name: 'new' });
  old.services.systemBackup.files.forEach((text, name) => phone.services.systemBackup.files.set(name, text));
  expect((await phone.launch()).systemCopy.isFound()).toBe(true);
  await phone.follow('benchnotes');
  await settle(phone.foreground.set(false));
  phone.foreground.set(true);
  await phone.restart();
  await phone.app.systemCopy.restore();
  expect(shelfOf(phone)).toEqual(['/Bench Notes']);
  await phone.pass();
  await phone.app.systemCopy.restore();
  expect([shelfOf(phone), (await phone.restart()).systemCopy.isFound()]).toEqual([
    ['/Bench Notes', 'Food/Slow Loaf'],
    false,
  ]);
});
