import { channelIdOf } from '../../../dev/standIn/channels';
import { createPhone, phoneFollowing, settle } from '../../../test/phone';

const logged = (phone) => JSON.parse(phone.disk.values.get('log') ?? '[]').map(({ text }) => text);

test('a bug while reading a feed is logged with its stack, and never counts against the channel', async () => {
  const phone = await phoneFollowing('slowloaf');
  phone.services.platform.readFeed = () => null.entries;
  for (let round = 0; round < 5; round++) await phone.app.refresh.run({ isManual: true });
  await settle();
  expect(logged(phone)).toEqual([expect.stringMatching(/^TypeError: Cannot read.*\n +at .*logStore\.test/)]);
  expect(phone.app.channelInfo.get(channelIdOf('slowloaf')).failCount).toBe(0);
  expect(phone.errors[0]).toBeInstanceOf(TypeError);
});

test.each([
  ['crash', (phone) => (phone.services.network.watch = () => null.state)],
  ['storageUnreadable', (phone) => (phone.disk.keys = () => Promise.reject(new Error('Locked')))],
])('a launch that fails says "%s", and is logged', async (fatalError, damage) => {
  const phone = createPhone();
  damage(phone);
  expect([(await phone.launch()).appStatus.get().fatalError, logged(phone).length]).toEqual([fatalError, 1]);
});

test('the log keeps the latest 50 across a restart, and shares no PIN, code, title or id', async () => {
  const phone = await phoneFollowing();
  for (let count = 1; count <= 60; count++) phone.app.log.record(new Error('x '.repeat(count)));
  const { log } = await phone.restart();
  log.record(new Error(`PIN 0420, ABCD-EFGH-JKMN, abcdefghijk at https://a.test/v in "Rye bread"`));
  await settle();
  await log.share();
  expect(logged(phone)).toHaveLength(50);
  expect(phone.calls.at(-1)[2]).toContain('Error: PIN …, …, … at … in …\n');
});

test('an expected failure is not logged', async () => {
  const phone = await phoneFollowing('slowloaf');
  phone.standIn.channel('slowloaf').feed = 500;
  await phone.app.refresh.run().then(settle);
  expect(logged(phone)).toEqual([]);
});
