import { phoneFollowing, settle } from '../../test/phone';
import { DAY_MS, MINUTE_MS } from '../config/limits';

async function childWithPin() {
  const phone = await phoneFollowing();
  phone.kidId = await phone.handToChild({ pin: '0420' });
  return phone;
}
async function guess(phone, times) {
  for (let count = 0; count < times; count++) await phone.pass('9999');
}

test('a sum has two numbers from 10 to 49, and a wrong one is replaced', async () => {
  const { app } = await phoneFollowing();
  const sums = Array.from({ length: 300 }, () => app.lock.newSum() ?? app.lock.store.getState().sum);
  const numbers = sums.flatMap(({ a, b }) => [a, b]);
  expect([Math.min(...numbers), Math.max(...numbers)]).toEqual([10, 49]);
  const { a, b } = sums.at(-1);
  app.pass.enter('settings');
  expect([await app.lock.answerSum('1'), await app.lock.answerSum(String(a + b)), app.pass.isOpen()]).toEqual(
    ['wrong', 'wrong', false],
  );
});

test('the PIN is stored only as a salted hash, in the keystore', async () => {
  const phone = await childWithPin();
  const [secret] = phone.secrets.values();
  expect(JSON.parse(secret)).toEqual({
    salt: expect.any(String),
    hash: expect.stringMatching(/^[\da-f]{64}$/),
    length: 4,
  });
  expect([
    phone.disk.keyWith('"0420"'),
    phone.disk.keyWith(JSON.parse(secret).hash),
    phone.disk.keyWith('ABCD'),
  ]).toEqual([undefined, undefined, undefined]);
  expect([await phone.pass('420'), await phone.pass('0420')]).toEqual(['wrong', 'passed']);
});

test('five wrong answers lock every method for 60 s, whatever is done to the app or the clock', async () => {
  const phone = await childWithPin();
  await phone.app.lockSettings.set({ biometrics: true });
  phone.services.biometrics.authenticate = async () => true;
  await guess(phone, 3);
  await phone.launch();
  await guess(phone, 2);
  await phone.clock.advance(20000);
  phone.clock.wall += DAY_MS;
  const { lock } = await phone.launch();
  expect([
    await phone.pass('0420'),
    await lock.answerRecoveryCode('ABCDEFGHJKMN'),
    await lock.answerBiometrics({}),
    lock.waitSec(),
  ]).toEqual(['locked', 'locked', 'locked', 40]);
  phone.clock.wall -= 9 * DAY_MS;
  await phone.clock.advance(40000);
  await guess(phone, 4);
  expect(await phone.pass('0420')).toBe('passed');
  expect([phone.app.overlay.store.getState().toast.values.count, lock.waitSec()]).toEqual([9, 0]);
});

test('a try is not judged unless it was stored, nor while another is being judged', async () => {
  const phone = await childWithPin();
  expect((await Promise.all([phone.pass('1111'), phone.app.lock.answerPin('0420')])).sort()).toEqual([
    'busy',
    'wrong',
  ]);
  phone.disk.writesLeft = 0;
  expect([await phone.pass('0420'), phone.app.pass.isOpen()]).toEqual(['unsaved', false]);
});

test.each([
  [
    'the keystore throws',
    (phone) => (phone.services.keystore.get = () => Promise.reject(new Error('Locked'))),
  ],
  ['a backup came back without the keystore', (phone) => phone.secrets.clear()],
])('when %s the sum stays shut, and the recovery code allows a new PIN', async (name, damage) => {
  const phone = await childWithPin();
  damage(phone);
  const { lock } = await phone.restart();
  expect([await phone.pass(), await phone.pass('0420'), await lock.savePin('1234', 'X')]).toEqual([
    'refused',
    'keystore',
    'refused',
  ]);
  expect([await lock.answerRecoveryCode(' abcd efgh-jkmn'), await lock.savePin('123456', 'X')]).toEqual([
    'passed',
    'saved',
  ]);
});

test('an unreadable lock record does not remove the PIN', async () => {
  const phone = await childWithPin();
  phone.disk.values.set('v1/device/lock', '{"enab');
  await phone.restart();
  expect([await phone.pass(), await phone.pass('0420')]).toEqual(['refused', 'passed']);
});

test('changing or removing the PIN asks for it again, and a kill leaves one PIN or the other', async () => {
  const phone = await childWithPin();
  await phone.pass('0420');
  expect([await phone.app.lock.removePin(), await phone.app.lock.savePin('1234', 'X')]).toEqual([
    'refused',
    'refused',
  ]);
  await phone.app.lock.answerPin('0420', { mayChangePin: true });
  await settle();
  phone.disk.writesLeft = 0;
  expect(await phone.app.lock.savePin('123456', 'X')).toBe('unsaved');
  const { lock } = await phone.launch();
  await phone.pass('0420');
  await lock.answerPin('0420', { mayChangePin: true });
  expect([await lock.removePin(), phone.secrets.size, await phone.pass()]).toEqual(['saved', 0, 'passed']);
});

test('a hash left by an earlier install is cleared', async () => {
  const phone = await childWithPin();
  phone.disk.values.clear();
  await phone.launch();
  expect([phone.secrets.size, await phone.pass()]).toEqual([0, 'passed']);
});

test('biometrics are opt-in, and allow a new PIN only when asked to', async () => {
  const phone = await childWithPin();
  const { lock, pass } = phone.app;
  phone.services.biometrics.authenticate = async () => true;
  pass.enter('settings');
  expect([await lock.answerBiometrics({}), await lock.setBiometrics(true)]).toEqual(['refused', 'refused']);
  await phone.pass('0420');
  await lock.setBiometrics(true, {});
  pass.enter('settings');
  expect([await lock.answerBiometrics({}), lock.mayChangePin()]).toEqual(['passed', false]);
  expect([await lock.answerBiometrics({}, { isRecovery: true }), lock.mayChangePin()]).toEqual([
    'passed',
    true,
  ]);
});

test('the check can be off only while there is no kid', async () => {
  const phone = await phoneFollowing();
  await phone.buy();
  await phone.pass();
  await phone.app.lock.setEnabled(false);
  const app = await phone.restart();
  expect(app.pass.isOpen()).toBe(true);
  app.pass.enter('settings');
  phone.addProfile('Ada', true);
  expect([app.lockSettings.get().enabled, app.lock.setEnabled(false)]).toEqual([true, 'refused']);
});

test.each([
  ['leaving', (phone) => phone.leave()],
  ['switching', (phone) => phone.app.family.switchTo('me')],
  ['the background', (phone) => phone.foreground.set(false)],
  ['two idle minutes', (phone) => phone.clock.advance(2 * MINUTE_MS - 1000)],
  ['a restart', (phone) => phone.restart()],
])('a pass ends with %s', async (name, action) => {
  const phone = await childWithPin();
  await phone.pass('0420');
  await phone.clock.advance(MINUTE_MS);
  phone.app.pass.touch();
  await phone.clock.advance(1000);
  expect(phone.app.pass.isOpen()).toBe(true);
  await action(phone);
  expect(phone.app.pass.isOpen()).toBe(false);
});

test('an answer that is judged after leaving opens nothing', async () => {
  const phone = await childWithPin();
  const judging = phone.pass('0420');
  phone.leave();
  phone.app.pass.enter('settings');
  await judging;
  expect(phone.app.pass.isOpen()).toBe(false);
});

test('a file picker finishes its job, and then the background ends the pass', async () => {
  const phone = await childWithPin();
  await phone.pass('0420');
  phone.services.files.pick = async () => {
    [false, true].forEach(phone.foreground.set);
    return { size: 1, readText: async () => phone.standIn.channel('paperfox').id };
  };
  await phone.app.transfer.importInto(phone.kidId).then(settle);
  expect([phone.unwatched().includes('paperfox000'), phone.app.pass.isOpen()]).toEqual([true, false]);
});

test('without a pass, every protected action refuses a child and changes nothing', async () => {
  const phone = await childWithPin();
  const { family, channels, lookup, transfer, sync, premium, records } = phone.app;
  const { kidId } = phone;
  const channel = phone.standIn.channel('benchnotes');
  const before = records.all();
  const outcomes = await Promise.all([
    family.switchTo('me'),
    family.save({ id: kidId, name: 'Ada', isKid: false }),
    family.remove(kidId),
    ...['hideShorts', 'buttons', 'defaultView'].map((name) => family.setPreference(kidId, name, false)),
    family.setPreference('me', 'sort', 'oldest'),
    ...['unfollow', 'rename', 'moveTo', 'createFolder', 'deleteFolder', 'approveOnly'].flatMap((name) => [
      channels[name](kidId, channel.id, 'x'),
      channels[name]('me', channel.id, 'x'),
    ]),
    lookup.find(kidId, 'anything'),
    lookup.follow(kidId, channel),
    transfer.importInto(kidId),
    transfer.exportFrom('me'),
    sync.turnOn(),
    premium.buy('lifetime'),
    premium.restore(),
  ]);
  expect(new Set(outcomes)).toEqual(new Set(['refused']));
  expect(records.all()).toEqual(before);
});
