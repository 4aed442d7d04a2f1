import range from 'lodash/range';
import { channelIdOf } from '../../../dev/standIn/channels';
import { NOW, phoneFollowing } from '../../../test/phone';
import { markAll, upload } from '../../../test/uploads';

const LOAF = channelIdOf('slowloaf');
const idOf = (number) => String(number).padStart(11, 'x');

// Videos 1 to 250 are from after the follow, and 250 is the oldest. Each further upload then causes a trim.
async function flood(phone, fields) {
  const entries = range(1, 251).map((number) => ({
    id: idOf(number),
    title: 'Old',
    publishedAt: NOW + 1e6 - number,
    ...fields,
  }));
  await phone.app.library.ingest(LOAF, entries).then(phone.app.videos.publish);
  return entries;
}
async function keepsOldest(phone) {
  upload(phone, 'slowloaf', { publishedAt: NOW + 1e6 });
  await phone.app.library
    .ingest(LOAF, phone.standIn.channel('slowloaf').videos.slice(0, 1))
    .then(phone.app.videos.publish);
  return Boolean(phone.video(idOf(250)));
}

test.each([
  ['watched', false, () => {}],
  ['watched and in History', true, (phone) => phone.app.marks.noteOpened('me', phone.video(idOf(250)))],
  ['watched and saved', true, (phone) => phone.app.marks.toggleLater(phone.video(idOf(250)))],
  [
    'watched, while some records are unreadable',
    true,
    async (phone) => {
      phone.disk.values.set('v1/records/me/marks/2000', '[{');
      await phone.restart();
    },
  ],
  [
    'unwatched by a child whose Premium has lapsed',
    true,
    async (phone) => {
      await phone.buy();
      await phone.pass();
      await phone.follow('slowloaf', phone.addProfile('Ada', true));
      phone.purchases.clear();
      await phone.restart();
    },
  ],
])('a video past the newest 200 that is %s is kept: %s', async (name, isKept, arrange) => {
  const phone = await phoneFollowing('slowloaf');
  await flood(phone);
  markAll(phone);
  await arrange(phone);
  expect(await keepsOldest(phone)).toBe(isKept);
});

test.each([[{ isShort: true }], [{ isMembersOnly: true }]])(
  'hidden %j are trimmed, and push out no ordinary video',
  async (fields) => {
    const phone = await phoneFollowing('slowloaf');
    markAll(phone);
    await flood(phone, fields);
    expect(await keepsOldest(phone)).toBe(false);
    expect(phone.video('slowloaf005')).toBeDefined();
  },
);

test('Shorts are kept for a profile that shows them', async () => {
  const phone = await phoneFollowing('slowloaf');
  await phone.pass();
  phone.app.family.setPreference('me', 'hideShorts', false);
  await flood(phone, { isShort: true });
  expect(await keepsOldest(phone)).toBe(true);
});
