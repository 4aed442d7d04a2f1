import range from 'lodash/range';
import { channelIdOf, makeChannel } from '../../../dev/standIn/channels';
import { idsOf, NOW, phoneFollowing } from '../../../test/phone';
import { countRequests, doubtsOf, upload } from '../../../test/uploads';
import { HOUR_MS } from '../../config/limits';

const pagesIn = (phone) =>
  phone.standIn.requests
    .filter((path) => /\/(videos|streams)\?/.test(path))
    .map((path) => path.match(/\w+(?=\?)/)[0]);

// As rows do while they are drawn.
async function look(phone, videos = phone.app.feed.items()) {
  phone.standIn.requests.length = 0;
  const releases = videos.map(phone.app.rowDetails.want);
  await phone.clock.advance(1000);
  releases.forEach((release) => release());
  return pagesIn(phone);
}

async function imported(...handles) {
  const phone = await phoneFollowing();
  phone.app.channels.subscribe('me', handles.map(phone.standIn.channel));
  await phone.app.refresh.run();
  return phone;
}

test('one page gives a channel’s lengths for good, and its avatar, only for rows that are drawn', async () => {
  const phone = await imported('slowloaf', 'benchnotes');
  const before = phone.unwatched();
  expect(await look(phone, [phone.video('slowloaf000')])).toEqual(['videos']);
  await phone.restart();
  expect([
    phone.video('slowloaf001').durationSec,
    phone.video('benchnot000').durationSec,
    phone.unwatched(),
  ]).toEqual([1037, 0, before]);
  expect(phone.app.channelInfo.get(channelIdOf('slowloaf')).avatarUrl).toContain('/avatar/');
  expect(await countRequests(phone, '/watch', () => phone.app.player.open(phone.video('slowloaf001')))).toBe(
    0,
  );
});

test('the Live tab is read for a row that the Videos tab lacks, and Live and Upcoming are not kept', async () => {
  const phone = await imported('slowloaf');
  const made = [{ live: 'flagged' }, { isUpcoming: true }, { isStream: true, durationSec: 14400 }].map(
    (fields) => upload(phone, 'slowloaf', fields),
  );
  await phone.app.refresh.run();
  const details = () =>
    made.map(({ id }) => phone.app.rowDetails.statusOf(id) ?? phone.video(id).durationSec);
  expect([await look(phone), details()]).toEqual([
    ['videos', 'streams'],
    ['live', 'upcoming', 14400],
  ]);
  await phone.restart();
  expect([await look(phone), details()]).toEqual([[], [0, 0, 14400]]);
  phone.clock.wall += HOUR_MS;
  upload(phone, 'slowloaf');
  await phone.app.refresh.run();
  expect(await look(phone)).toEqual(['videos', 'streams']);
});

test('markup that cannot be read costs one page a day, and no doubt', async () => {
  const phone = await imported('slowloaf');
  phone.standIn.channel('slowloaf').uploads = '<html>New design</html>';
  expect([await look(phone), await look(phone), doubtsOf(phone), phone.errors]).toEqual([
    ['videos'],
    [],
    [],
    [],
  ]);
});

test('a day of looking through 150 channels stays inside the budget, and leaves room for a gap', async () => {
  const phone = await phoneFollowing();
  await phone.buy();
  phone.standIn.channels = range(150).map((number) =>
    makeChannel({ handle: `c${number}x`, title: 'C', titles: ['A', 'B'], now: NOW }),
  );
  phone.app.channels.subscribe('me', phone.standIn.channels);
  const hours = [];
  for (let hour = 0; hour < 12; hour++) {
    range(5).forEach((number) => upload(phone, `c${(hour * 5 + number) % 150}x`));
    await phone.app.refresh.run();
    hours.push((await look(phone)).length + (await look(phone)).length);
    if (hour === 0) expect(phone.app.pace.pagesLeft()).toBe(15);
    phone.clock.wall += HOUR_MS;
  }
  expect([
    Math.max(...hours),
    hours.at(-1),
    phone.app.feed.items().every((video) => video.isLengthConfirmed),
  ]).toEqual([45, 5, true]);
});

test('"Load older" fills the channel’s page, and nothing enters Unwatched', async () => {
  const phone = await phoneFollowing();
  const titles = Array(130).fill('Video');
  phone.standIn.channel('slowloaf').videos = makeChannel({
    handle: 'slowloaf',
    titles,
    hoursApart: 11.6,
    now: NOW,
  }).videos;
  await phone.follow('slowloaf');
  const { feed, olderVideos } = phone.app;
  const before = phone.unwatched();
  feed.openChannel(channelIdOf('slowloaf'));
  await olderVideos.fetch(channelIdOf('slowloaf'));
  const ordinary = phone.standIn.channel('slowloaf').videos.filter((video) => !video.isShort);
  expect([idsOf(feed.items()), phone.unwatched()]).toEqual([idsOf(ordinary.slice(0, 100)), before]);
});
