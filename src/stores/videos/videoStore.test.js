import { channelIdOf } from '../../../dev/standIn/channels';
import { idsOf, NOW, phoneFollowing, settle } from '../../../test/phone';

const descriptionOf = (phone, id) => phone.app.descriptions.of(phone.video(id));
const storedDescriptions = (phone) =>
  [...phone.disk.values].filter(([key]) => key.includes('/descriptions/')).map(([, value]) => value);
async function found(phone, query) {
  await phone.app.search.setQuery(query);
  return idsOf(phone.app.feed.items());
}
async function upload(phone, handle, numbers) {
  const made = (number) => ({
    id: `${handle.slice(0, 5)}${String(number).padStart(6, '0')}`,
    title: 'New',
    description: `Words ${number}.`,
    publishedAt: NOW + number * 1000,
  });
  await phone.app.library.ingest(channelIdOf(handle), numbers.map(made));
  phone.app.videos.publish();
  await settle();
}
const range = (from, count) => Array.from({ length: count }, (item, index) => from + index);

test('an upload rewrites no full page of descriptions, and a restart goes on filling the last', async () => {
  const phone = await phoneFollowing('slowloaf');
  await upload(phone, 'slowloaf', range(0, 60));
  await phone.restart();
  const getMany = jest.spyOn(phone.disk, 'getMany');
  const setMany = jest.spyOn(phone.disk, 'setMany');
  await upload(phone, 'slowloaf', [60]);
  expect(getMany).not.toHaveBeenCalled();
  expect(setMany.mock.calls.flat(2).map(([key]) => key)).toEqual([
    'v1/descriptions/2',
    `v1/videos/${channelIdOf('slowloaf')}/1`,
  ]);
  await phone.restart();
  expect(await Promise.all(['slowl000000', 'slowl000060'].map((id) => descriptionOf(phone, id)))).toEqual([
    'Words 0.',
    'Words 60.',
  ]);
});

test('two channels that edit descriptions on one page both keep their edit, and search follows', async () => {
  const phone = await phoneFollowing('slowloaf', 'benchnotes');
  await upload(phone, 'slowloaf', range(0, 60));
  expect(await found(phone, 'rewritten')).toEqual([]);
  phone.standIn.video('slowloaf000').description = 'Rewritten crust';
  phone.standIn.video('benchnot000').description = 'Rewritten joint';
  phone.standIn.video('benchnot001').description = '';
  await phone.app.refresh.run().then(settle);
  expect(idsOf(phone.app.feed.items()).sort()).toEqual(['benchnot000', 'slowloaf000']);
  await phone.restart();
  const ids = ['slowloaf000', 'benchnot000', 'benchnot001'];
  expect(await Promise.all(ids.map((id) => descriptionOf(phone, id)))).toEqual([
    'Rewritten crust',
    'Rewritten joint',
    '',
  ]);
});

test('typing on, and deleting back, find what a fresh search finds', async () => {
  const phone = await phoneFollowing('slowloaf');
  await upload(phone, 'slowloaf', range(0, 120));
  const counts = [];
  for (const query of ['words 1', 'words 11', 'words 11.', 'words 11x', 'words 11', 'words 5'])
    counts.push((await found(phone, query)).length);
  expect(counts).toEqual([39, 11, 2, 0, 11, 21]);
});

test('a kill at any write of an unfollow still ends with that channel gone from the disk', async () => {
  for (let writes = 1, isWhole = false; !isWhole; writes++) {
    const phone = await phoneFollowing('slowloaf', 'benchnotes');
    await upload(phone, 'benchnotes', range(0, 120));
    phone.disk.writesLeft = writes;
    phone.app.channels.unfollow('me', channelIdOf('benchnotes'));
    await settle();
    isWhole = phone.disk.writesLeft >= 0;
    phone.online.set(false);
    await phone.launch();
    const isFollowed = phone.app.library.followed().has(channelIdOf('benchnotes'));
    expect(storedDescriptions(phone).join().includes('benchnotes')).toBe(isFollowed);
    expect(await descriptionOf(phone, 'slowloaf000')).toContain('12:30 Setup');
    if (isWhole) expect(isFollowed).toBe(false);
  }
});

test('a video that two channels list shows once, is marked once, and outlives either channel', async () => {
  const phone = await phoneFollowing('slowloaf', 'benchnotes');
  const { marks, overlay, channels, refresh } = phone.app;
  const copies = () => phone.unwatched().filter((id) => id === 'slowloaf000').length;
  const counts = [copies()];
  const shared = phone.standIn.video('slowloaf000');
  phone.standIn.channel('benchnotes').videos.unshift({ ...shared, publishedAt: shared.publishedAt + 5000 });
  await refresh.run();
  counts.push(copies());
  marks.setWatched([shared], true);
  counts.push(copies());
  overlay.pressToast();
  counts.push(copies());
  channels.unfollow('me', channelIdOf('benchnotes'));
  await settle();
  expect([...counts, copies()]).toEqual([1, 1, 0, 1, 1]);
  expect(await descriptionOf(phone, 'slowloaf000')).toContain('12:30 Setup');
});

test.each(['newest', 'oldest'])(
  'a key in a long list shows the true first screen at once, %s first',
  async (sort) => {
    const phone = await phoneFollowing('slowloaf');
    const { feed, search } = phone.app;
    await upload(phone, 'slowloaf', range(0, 1200));
    feed.arrange('sort', sort);
    await search.readAhead();
    feed.type('7.');
    const glance = idsOf(feed.items());
    await phone.clock.advance(250);
    expect([glance, feed.items().length]).toEqual([idsOf(feed.items()).slice(0, 12), 120]);
    // Too few for a glance, so nothing waits.
    feed.type('177.');
    expect([feed.items().length, search.store.getState().isScanning]).toEqual([2, false]);
  },
);

test('descriptions that storage had no room for are fetched again after a restart', async () => {
  const phone = await phoneFollowing('slowloaf');
  const { setMany } = phone.disk;
  phone.disk.setMany = (entries) =>
    entries[0][0].includes('/descriptions/') ? Promise.reject(new Error('Full')) : setMany(entries);
  await upload(phone, 'slowloaf', range(0, 41));
  await phone.follow('benchnotes');
  phone.disk.setMany = setMany;
  await phone.restart();
  const ids = phone.standIn.channel('benchnotes').videos.map(({ id }) => id);
  expect(await Promise.all(ids.map((id) => descriptionOf(phone, id)))).toEqual(
    ids.map((id) => phone.standIn.video(id).description),
  );
});

test('an upload during a search takes no match off the list, even for a moment', async () => {
  const phone = await phoneFollowing('slowloaf');
  await upload(phone, 'slowloaf', [1]);
  await found(phone, 'words');
  const counts = new Set();
  phone.app.changes.subscribe(() => counts.add(phone.app.feed.items().length));
  await upload(phone, 'slowloaf', [2]);
  expect([...counts]).toEqual([1, 2]);
});
