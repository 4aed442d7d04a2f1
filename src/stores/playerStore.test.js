import { phoneFollowing, settle } from '../../test/phone';

async function watching(id = 'slowloaf000') {
  const phone = await phoneFollowing('slowloaf');
  phone.app.player.open(phone.video(id));
  return Object.assign(phone, {
    player: phone.app.player,
    now: phone.app.player.store.getState,
    stateOf: (videoId = id) => phone.app.marks.stateOf({ id: videoId }),
    post: (fields) => phone.app.player.receive(phone.message(fields)),
  });
}

test('one video does not inherit another’s duration or its late messages', async () => {
  const phone = await watching();
  phone.play(370, 0, 1);
  const late = phone.message({ state: 0, time: 370, duration: 370 });
  phone.player.open(phone.video('slowloaf001'));
  phone.player.receive(late);
  phone.play(539, 0, 365);
  await settle();
  expect([phone.stateOf().watched, phone.stateOf('slowloaf001')]).toMatchObject([
    false,
    { watched: false, positionSec: 365 },
  ]);
  await phone.restart();
  expect([phone.video('slowloaf000').durationSec, phone.video('slowloaf001').durationSec]).toEqual([
    370, 539,
  ]);
});

test('malformed messages and a swapped video change nothing', async () => {
  const phone = await watching();
  const before = phone.app.records.all();
  [undefined, {}, 'null', '{', '[]'].forEach(phone.player.receive);
  [
    { time: '900' },
    { duration: null },
    { time: -1 },
    { state: 9 },
    { type: 'constructor' },
    { videoId: 'another0000' },
  ].forEach((fields) => phone.post({ state: 0, time: 900, duration: 900, ...fields }));
  expect([phone.app.records.all(), phone.now().failure]).toEqual([before, null]);
});

test.each([
  ['closing', (phone) => phone.player.close()],
  ['Next', (phone) => phone.player.playNext()],
  ['the background', (phone) => phone.foreground.set(false)],
  ['the WebView’s death', (phone) => phone.player.reload()],
])('%s saves the place', async (name, action) => {
  const phone = await watching();
  phone.play(900, 0, 250, 252);
  action(phone);
  await phone.restart();
  expect(phone.stateOf().positionSec).toBe(252);
});

test('a video ends in the background with no timer running', async () => {
  const phone = await watching();
  phone.foreground.set(false);
  phone.play(900, 0, 2, 891);
  await phone.restart();
  expect(phone.stateOf()).toMatchObject({ watched: true, positionSec: 0 });
});

test('marking unwatched from the list is not overruled, even after a reload', async () => {
  const phone = await watching();
  phone.play(900, 0, 891);
  phone.app.marks.setWatched([phone.video('slowloaf000')], false);
  phone.play(900, 892);
  phone.player.retry();
  phone.post({ state: 0, time: 900, duration: 900 });
  expect(phone.stateOf().watched).toBe(false);
});

test('Next follows the list as it stood, skipping what has since been watched', async () => {
  const phone = await watching();
  phone.app.feed.arrange('sort', 'oldest');
  phone.play(900, 0, 891);
  expect(phone.player.next().id).toBe('slowloaf001');
  phone.app.marks.setWatched([phone.video('slowloaf001')], true);
  phone.player.playNext();
  expect([phone.now().video.id, phone.player.next()]).toEqual(['slowloaf003', undefined]);
});

test.each([
  ['removed', (phone) => phone.post({ type: 'error', code: 100 })],
  ['notEmbeddable', (phone) => phone.post({ type: 'error', code: 150 })],
  ['broken', (phone) => phone.post({ type: 'error', code: 5 })],
  ['timeout', (phone) => phone.clock.advance(15000)],
  ['offline', (phone) => [phone.online.set(false), phone.post({ type: 'unreachable' })]],
  [
    'upcoming',
    (phone) =>
      Object.assign(phone.standIn.video('slowloaf000'), { isUpcoming: true }) &&
      [1, 2, 3, 4].map(() => phone.post({ state: -1, time: 0, duration: 0 })),
  ],
])('the failure "%s" has its own message and marks nothing', async (failure, cause) => {
  const phone = await watching();
  await cause(phone);
  await settle();
  phone.post({ state: 0, time: 0, duration: 0 });
  expect([phone.now().failure, phone.stateOf().watched]).toEqual([failure, false]);
});
