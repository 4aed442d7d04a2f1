import { phoneFollowing, settle } from '../../../test/phone';
import { upload } from '../../../test/uploads';

async function watching(id = 'slowloaf000') {
  const phone = await phoneFollowing('slowloaf');
  phone.app.player.open(phone.video(id));
  await settle();
  return Object.assign(phone, {
    player: phone.app.player,
    now: phone.app.player.store.getState,
    stateOf: (videoId = id) => phone.app.marks.stateOf({ id: videoId }),
    post: (fields) => phone.app.player.receive(phone.message(fields)),
  });
}

test('one video does not inherit another’s duration or its late messages', async () => {
  const phone = await watching();
  phone.play(900, 0, 1);
  const late = phone.message({ state: 0, time: 1037, duration: 1037 });
  phone.player.open(phone.video('slowloaf001'));
  phone.player.receive(late);
  phone.play(1037, 0, 895);
  await phone.restart();
  expect([phone.stateOf().watched, phone.stateOf('slowloaf001')]).toMatchObject([
    false,
    { watched: false, positionSec: 895 },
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
  expect([phone.app.records.all(), phone.now().failure]).toEqual([before, 'otherVideo']);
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

test('Next follows the list as it now stands', async () => {
  const phone = await watching('slowloaf001');
  const { feed, marks, search, refresh } = phone.app;
  const nexts = [];
  const note = () => nexts.push(phone.player.next()?.id);
  note(phone.play(1037, 0, 1030));
  note(feed.arrange('sort', 'oldest'));
  const fresh = upload(phone, 'slowloaf', { title: 'Fresh' });
  await refresh.run();
  note(await search.setQuery('fresh'));
  note(search.close());
  note(marks.setWatched([phone.video('slowloaf000'), fresh], true));
  expect(nexts).toEqual(['slowloaf003', 'slowloaf000', fresh.id, 'slowloaf000', undefined]);
});

test.each(['later', 'history'])('Next goes down %s without turning back', async (view) => {
  const phone = await watching();
  for (const id of ['slowloaf003', 'slowloaf000', 'slowloaf001']) {
    phone.app.marks.toggleLater(phone.video(id));
    phone.app.marks.noteOpened('me', phone.video(id));
    await phone.clock.advance(10);
  }
  phone.app.feed.setView(view);
  phone.player.open(phone.video('slowloaf001'));
  phone.app.marks.toggleLater(phone.video('slowloaf001'));
  phone.player.playNext();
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
      phone.player.open(
        phone.video(Object.assign(phone.standIn.video('slowloaf001'), { isUpcoming: true }).id),
      ),
  ],
])('the failure "%s" has its own message and marks nothing', async (failure, cause) => {
  const phone = await watching();
  await cause(phone);
  await settle();
  phone.post({ state: 0, time: 0, duration: 0 });
  expect([phone.now().failure, phone.stateOf().watched]).toEqual([failure, false]);
});
