import { phoneFollowing, settle } from '../../../test/phone';
import { DAY_MS, MINUTE_MS } from '../../config/limits';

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
  const sums = Array.from(
    { length: 300 },
    () => app.parentCheck.newSum() ?? app.parentCheck.store.getState().sum,
  );
  const numbers = sums.flatMap(({ a, b }) => [a, b]);
  expect([Math.min(...numbers), Math.max(...numbers)]).toEqual([10, 49]);
  const { a, b } = sums.at(-1);
  app.parentSession.enter('settings');
  expect([
    await app.parentCheck.answerSum('1'),
    await app.parentCheck.answerSum(String(a + b)),
    app.parentSession.isOpen(),
  ]).toEqual(['wrong', 'wrong', false]);
});

test('the PIN is stored only as a salted hash, in the keystore', async () => {
  const phone = await childWithPin();
  const [secret] = phone.secrets.values();
  expect(JSON.parse(secret)).toEqual({
    salt: expect.any(String),
    hash: expect.stringMatching(/^[\da-f]{64}$/),
    length: 4,
    recovery: expect.anything(),
  });
  expect(JSON.parse(secret).salt).toMatch(/^a-\d+$/);
  expect([...phone.secrets.values()].join()).not.toContain(phone.recoveryCode);
  expect([
    phone.disk.keyWith('"0420"'),
    phone.disk.keyWith(JSON.parse(secret).hash),
    phone.disk.keyWith(phone.recoveryCode),
  ]).toEqual([undefined, undefined, undefined]);
  expect([await phone.pass('420'), await phone.pass('0420')]).toEqual(['wrong', 'passed']);
});

test('five wrong answers lock every method for 60 s, whatever is done to the app or the clock', async () => {
  const phone = await childWithPin();
  await phone.app.parentLock.setBiometrics(true);
  phone.services.biometrics.authenticate = async () => true;
  await guess(phone, 3);
  await phone.launch();
  await guess(phone, 2);
  await phone.clock.advance(20000);
  phone.clock.wall += DAY_MS;
  const { parentCheck } = await phone.launch();
  expect([
    await phone.pass('0420'),
    await parentCheck.answerRecoveryCode(phone.recoveryCode),
    await parentCheck.answerBiometrics({}),
    parentCheck.waitSec(),
  ]).toEqual(['locked', 'locked', 'locked', 40]);
  phone.clock.wall -= 9 * DAY_MS;
  await phone.clock.advance(40000);
  await guess(phone, 4);
  expect(await phone.pass('0420')).toBe('passed');
  expect([phone.app.overlay.store.getState().toast.values.count, parentCheck.waitSec()]).toEqual([9, 0]);
});

test('a try is not judged unless it was stored, nor while another is being judged', async () => {
  const phone = await childWithPin();
  expect((await Promise.all([phone.pass('1111'), phone.app.parentCheck.answerPin('0420')])).sort()).toEqual([
    'busy',
    'wrong',
  ]);
  phone.disk.writesLeft = 0;
  expect([await phone.pass('0420'), phone.app.parentSession.isOpen()]).toEqual(['unsaved', false]);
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
  const { parentCheck } = await phone.restart();
  expect([await phone.pass(), await phone.pass('0420'), await parentCheck.savePin('1234')]).toEqual([
    'refused',
    'keystore',
    'refused',
  ]);
  expect([
    await parentCheck.answerRecoveryCode('ABCD-EFGH-JKMN'),
    await parentCheck.answerRecoveryCode(` ${phone.recoveryCode.toLowerCase().replace('-', ' ')}`),
    await parentCheck.savePin('123456'),
  ]).toEqual(['wrong', 'passed', 'saved']);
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
  expect([await phone.app.parentCheck.removePin(), await phone.app.parentCheck.savePin('1234')]).toEqual([
    'refused',
    'refused',
  ]);
  await phone.app.parentCheck.answerPin('0420', { mayChangePin: true });
  await settle();
  phone.disk.writesLeft = 0;
  expect(await phone.app.parentCheck.savePin('123456')).toBe('unsaved');
  const { parentCheck } = await phone.launch();
  await phone.pass('0420');
  await parentCheck.answerPin('0420', { mayChangePin: true });
  expect([await parentCheck.removePin(), phone.secrets.size, await phone.pass()]).toEqual([
    'saved',
    0,
    'passed',
  ]);
});

test('a hash left by an earlier install is cleared', async () => {
  const phone = await childWithPin();
  phone.disk.values.clear();
  await phone.launch();
  expect([phone.secrets.size, await phone.pass()]).toEqual([0, 'passed']);
});

test('biometrics are opt-in, and allow a new PIN only when asked to', async () => {
  const phone = await childWithPin();
  const { parentCheck, parentSession } = phone.app;
  phone.services.biometrics.authenticate = async () => true;
  parentSession.enter('settings');
  expect([await parentCheck.answerBiometrics({}), await parentCheck.setBiometrics(true)]).toEqual([
    'refused',
    'refused',
  ]);
  await phone.pass('0420');
  await parentCheck.setBiometrics(true, {});
  parentSession.enter('settings');
  expect([await parentCheck.answerBiometrics({}), parentCheck.mayChangePin()]).toEqual(['passed', false]);
  expect([await parentCheck.answerBiometrics({}, { isRecovery: true }), parentCheck.mayChangePin()]).toEqual([
    'passed',
    true,
  ]);
});

test('the check can be off only while there is no kid', async () => {
  const phone = await phoneFollowing();
  await phone.buy();
  await phone.pass();
  await phone.app.parentCheck.setEnabled(false);
  const app = await phone.restart();
  expect(app.parentSession.isOpen()).toBe(true);
  app.parentSession.enter('settings');
  phone.addProfile('Ada', true);
  expect([app.parentLock.get().enabled, app.parentCheck.setEnabled(false)]).toEqual([true, 'refused']);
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
  phone.app.parentSession.touch();
  await phone.clock.advance(1000);
  expect(phone.app.parentSession.isOpen()).toBe(true);
  await action(phone);
  expect(phone.app.parentSession.isOpen()).toBe(false);
});

test('an answer that is judged after leaving opens nothing', async () => {
  const phone = await childWithPin();
  const judging = phone.pass('0420');
  phone.leave();
  phone.app.parentSession.enter('settings');
  await judging;
  expect(phone.app.parentSession.isOpen()).toBe(false);
});

describe('a system sheet', () => {
  async function picking(steps) {
    const phone = await childWithPin();
    await phone.pass('0420');
    let pick;
    phone.services.files.pick = () => new Promise((resolve) => (pick = resolve));
    phone.app.transfer.importInto(phone.kidId);
    for (const step of steps) {
      if (step === 'answer') pick({ size: 1, readText: async () => phone.standIn.channel('paperfox').id });
      else if (step === 'sleep') phone.clock.wall += 5 * MINUTE_MS;
      else if (typeof step === 'number') await phone.clock.advance(step * 1000);
      else phone.foreground.set(step === 'return');
      await settle();
    }
    return phone;
  }

  test.each([
    [['leave', 20, 'answer', 'return', 5], true],
    [['leave', 20, 'return', 'answer', 5], true],
    [['leave', 'answer', 5, 'return'], false],
    [['leave', 'return', 1, 'answer'], false],
    [['leave', 120, 'answer'], false],
    [['leave', 'sleep', 'answer', 'return'], false],
    [[10, 'leave', 'answer', 'return'], false],
    [['leave', 'answer', 'return', 'leave'], false],
  ])('after %j leaves the pass open: %s, and the job finishes', async (steps, isOpen) => {
    const phone = await picking(steps);
    expect([phone.app.parentSession.isOpen(), phone.unwatched().includes('paperfox000')]).toEqual([
      isOpen,
      true,
    ]);
  });

  test('holds nothing for a later visit', async () => {
    const phone = await picking([]);
    await phone.pass('0420');
    phone.foreground.set(false);
    expect(phone.app.parentSession.isOpen()).toBe(false);
  });
});

test('a pass is for its own area, and is not granted in the background', async () => {
  const phone = await childWithPin();
  const { parentSession } = phone.app;
  await phone.pass('0420');
  expect(['settings', 'profiles'].map(parentSession.isOpenFor)).toEqual([true, false]);
  const judging = phone.pass('0420');
  phone.foreground.set(false);
  await judging;
  expect(parentSession.isOpen()).toBe(false);
});

test('the check cannot be turned off without passing it, and unreadable tries mean a wait', async () => {
  const phone = await phoneFollowing();
  expect([phone.app.parentCheck.setEnabled(false), phone.app.parentSession.isCheckOn()]).toEqual([
    'refused',
    true,
  ]);
  phone.disk.values.set('v1/device/tries', '{');
  await phone.restart();
  expect(await phone.pass()).toBe('locked');
});

test('a new PIN works at once; its code stays the same, and the old one works too, until it is kept', async () => {
  const phone = await childWithPin();
  const recover = (code) =>
    phone.app.parentSession.enter('settings') && phone.app.parentCheck.answerRecoveryCode(code);
  await recover(phone.recoveryCode);
  await phone.app.parentCheck.savePin('1234');
  const code = await phone.app.parentCheck.readRecoveryCode();
  const { parentCheck, parentSession } = await phone.restart();
  expect([
    await parentCheck.readRecoveryCode(),
    await recover(phone.recoveryCode),
    await recover(code),
  ]).toEqual([null, 'passed', 'passed']);
  parentSession.enter('profiles');
  expect([await parentCheck.answerPin('1234'), parentCheck.showsRecoveryCode()]).toEqual(['passed', false]);
  await phone.pass('1234');
  expect([parentCheck.showsRecoveryCode(), await parentCheck.readRecoveryCode()]).toEqual([true, code]);
  await parentCheck.keepRecoveryCode();
  expect([parentCheck.showsRecoveryCode(), await recover(phone.recoveryCode), await recover(code)]).toEqual([
    false,
    'wrong',
    'passed',
  ]);
});

test('one failed read of the lock voids no code, then or afterwards', async () => {
  const phone = await childWithPin();
  const recover = ({ parentSession, parentCheck }) =>
    parentSession.enter('settings') && parentCheck.answerRecoveryCode(phone.recoveryCode);
  phone.disk.badRows.add('v1/device/lock');
  expect(await phone.restart().then(recover)).toBe('passed');
  await phone.app.parentLock.setBiometrics(true);
  phone.disk.badRows.clear();
  phone.secrets.clear();
  expect(await phone.restart().then(recover)).toBe('passed');
});

test('setting an unreadable lock aside keeps the PIN', async () => {
  const phone = await childWithPin();
  phone.disk.values.set('v1/device/lock', '{');
  await phone.restart();
  await phone.pass('0420');
  await phone.app.repair.setAsideUnreadable();
  await phone.restart();
  expect([await phone.pass(), await phone.pass('0420')]).toEqual(['refused', 'passed']);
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
    ...['hideShorts', 'buttons', 'defaultView', 'dailyMinutes', 'allowedHours'].map((name) =>
      family.setPreference(kidId, name, false),
    ),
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
    phone.app.activity.setBlocked(kidId, phone.video('tidepool000'), false),
    phone.app.screenTime.grantMoreTime(),
    phone.app.screenTime.grantRestOfVideo(),
    phone.app.parentCheck.keepRecoveryCode(),
  ]);
  expect(new Set(outcomes)).toEqual(new Set(['refused']));
  expect(records.all()).toEqual(before);
});
