import * as fc from 'fast-check';
import xor from 'lodash/xor';
import { channelIdOf } from '../../../dev/standIn/channels';
import { DAY_MS } from '../../config/limits';
import { idsOf, phoneFollowing, settle } from '../../../test/phone';
import { burst, countRequests, upload } from '../../../test/uploads';

async function inSettings(...handles) {
  const phone = await phoneFollowing(...handles);
  await phone.pass();
  return phone;
}

test('a muted word hides a video everywhere unless an adult saved it, and an adult can look at what is hidden', async () => {
  const phone = await inSettings('slowloaf');
  const { mutedWords, marks, views, player } = phone.app;
  expect(['RYE', 'rye ', '!!'].map((phrase) => mutedWords.add('me', phrase))).toEqual([
    'saved',
    'saved',
    'noWord',
  ]);
  expect([mutedWords.of('me').length, phone.unwatched(), idsOf(views.hidden())]).toEqual([
    1,
    ['slowloaf001', 'slowloaf003'],
    ['slowloaf000'],
  ]);
  player.open(views.hidden()[0]);
  marks.toggleLater(player.store.getState().video);
  expect([phone.unwatched().length, views.later().length, views.hidden()]).toEqual([3, 1, []]);
});

test('a child’s muted words hold, whatever the child saves', async () => {
  const phone = await phoneFollowing();
  const kidId = await phone.handToChild();
  const { mutedWords, marks, views, player } = phone.app;
  const video = phone.video('tidepool000');
  marks.toggleLater(video);
  expect(mutedWords.add(kidId, 'crab')).toBe('refused');
  await phone.pass();
  mutedWords.add(kidId, 'crab');
  player.open(video);
  expect([views.later(), views.hidden(), player.store.getState().playSession]).toEqual([[], [], null]);
});

test('streams are asked for only where someone hides them, and a channel’s choice comes first', async () => {
  const phone = await inSettings('slowloaf', 'benchnotes');
  const { family, channels } = phone.app;
  const streams = ['slowloaf', 'benchnotes'].map((handle) => upload(phone, handle, { isStream: true }).id);
  const shown = () => streams.map((id) => phone.unwatched().includes(id));
  expect([await countRequests(phone, 'UULV'), shown()]).toEqual([0, [true, true]]);
  const hideOne = () => channels.setHidesStreams('me', channelIdOf('slowloaf'), true);
  expect([await countRequests(phone, 'UULV', hideOne), shown()]).toEqual([1, [false, true]]);
  await settle(family.setPreference('me', 'hideStreams', true));
  channels.setHidesStreams('me', channelIdOf('slowloaf'), false);
  streams.push(upload(phone, 'benchnotes', { isStream: true }).id);
  expect([await countRequests(phone, 'UULV'), shown()]).toEqual([1, [true, false, false]]);
});

test('bulk marks spare saved videos outside Watch Later, and the filter then empties Unwatched', async () => {
  const phone = await inSettings('slowloaf');
  const { marks, bulk, feed, family, overlay, views } = phone.app;
  marks.toggleLater(phone.video('slowloaf001'));
  bulk.all().mark();
  expect([phone.unwatched(), overlay.store.getState().toast.values]).toEqual([
    ['slowloaf001'],
    { count: 2, spared: 1 },
  ]);
  family.setPreference('me', 'hideSaved', true);
  expect(feed.emptyReason()).toBe('caughtUp');
  feed.setView('later');
  bulk.all().mark();
  marks.removeWatchedFromLater(feed.shown());
  expect(views.later()).toEqual([]);
  overlay.pressToast();
  expect(idsOf(views.later())).toEqual(['slowloaf001']);
});

test('clearing History changes no mark and can be undone; a child can neither clear it nor mark in bulk', async () => {
  const phone = await phoneFollowing('slowloaf');
  const { marks, views, overlay, bulk } = phone.app;
  ['slowloaf000', 'slowloaf001'].forEach((id) => marks.noteOpened('me', phone.video(id)));
  marks.setWatched([phone.video('slowloaf000')], true);
  marks.clearHistory();
  expect([views.history(), phone.unwatched()]).toEqual([[], ['slowloaf001', 'slowloaf003']]);
  overlay.pressToast();
  expect(idsOf(views.history())).toEqual(['slowloaf001', 'slowloaf000']);
  await phone.handToChild();
  expect([marks.clearHistory(), bulk.all().count]).toEqual(['refused', 0]);
});

test('a folder narrows the list, bulk marks and Next, and its emptiness is not "All caught up"', async () => {
  const phone = await phoneFollowing('slowloaf', 'benchnotes');
  const { channels, feed, bulk, player } = phone.app;
  channels.moveTo('me', channelIdOf('slowloaf'), 'Food');
  expect(feed.chips().map(({ id, name }) => [name, feed.countIn(id)])).toEqual([
    ['Food', 3],
    ['', 3],
  ]);
  feed.setFolder(feed.chips()[0].id);
  player.open(phone.video('slowloaf000'));
  expect(player.next().id).toBe('slowloaf001');
  bulk.all().mark();
  expect([phone.unwatched().length, feed.emptyReason()]).toEqual([3, 'folder']);
  channels.deleteFolder('me', feed.folderId());
  expect([feed.items().length, channels.folderFault('me', ' no FOLDER')]).toEqual([3, 'nameTaken']);
});

test('further matches in All are counted and shown, from a folder or from the hidden videos', async () => {
  const phone = await inSettings('slowloaf', 'benchnotes');
  const { channels, feed, mutedWords, search } = phone.app;
  channels.moveTo('me', channelIdOf('slowloaf'), 'Food');
  feed.setFolder(feed.chips()[0].id);
  await search.setQuery('plywood');
  expect([feed.matchCount(), feed.matchesOnlyInAll()]).toEqual([0, 1]);
  feed.showAll();
  expect(idsOf(feed.items())).toEqual(['benchnot000']);

  mutedWords.add('me', 'rye');
  feed.setView('hidden');
  await search.setQuery('slow loaf');
  expect([feed.matchCount(), feed.matchesOnlyInAll()]).toEqual([1, 4]);
});

test('a video that two channels list is on both their pages, and counts for both', async () => {
  const phone = await phoneFollowing('benchnotes', 'slowloaf');
  const { feed, marks, refresh, views } = phone.app;
  const shared = upload(phone, 'slowloaf');
  upload(phone, 'benchnotes', shared);
  await refresh.run();
  const pages = () =>
    ['benchnotes', 'slowloaf'].map(channelIdOf).map((id) => {
      feed.openChannel(id);
      return [feed.items()[0].id, views.unwatchedCountOf(id)];
    });
  expect([phone.unwatched().length, ...pages()]).toEqual([7, [shared.id, 4], [shared.id, 4]]);
  marks.setWatched([shared], true);
  expect([phone.unwatched().length, ...pages()]).toEqual([6, [shared.id, 3], [shared.id, 3]]);
});

test('an unwatched video stays when a second channel that lists it is followed much later', async () => {
  const phone = await phoneFollowing('slowloaf');
  const shared = upload(phone, 'slowloaf');
  upload(phone, 'benchnotes', shared);
  await phone.app.refresh.run();
  const before = phone.unwatched();
  phone.clock.wall += 30 * DAY_MS;
  await phone.follow('benchnotes');
  expect([before[0], phone.unwatched()]).toEqual([shared.id, before]);
  expect(phone.app.views.unwatchedCountOf(channelIdOf('benchnotes'))).toBe(0);
});

test('any run of filters, saves, marks and uploads agrees with a naive model', async () => {
  const WORDS = ['kiln', 'glaze', 'clay'];
  const step = fc.tuple(
    fc.constantFrom(
      'upload',
      'upload',
      'mute',
      'save',
      'mark',
      'hideStreams',
      'hideSaved',
      'channel',
      'restart',
    ),
    fc.nat(11),
    fc.boolean(),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 25 }), async (steps) => {
      const phone = await inSettings();
      const channel = Object.assign(phone.standIn.channel('slowloaf'), { videos: [] });
      await phone.follow('slowloaf');
      const model = { muted: [], save: [], mark: [], hideStreams: false, hideSaved: false, channel: null };
      for (const [kind, number, flag] of steps) {
        const { family, marks, mutedWords, channels, refresh } = phone.app;
        const [word, video] = [WORDS[number % 3], channel.videos[number % channel.videos.length]];
        if (kind === 'upload')
          await refresh.run(void burst(phone, 'slowloaf', 1, { title: `On ${word}`, isStream: flag }, 1000));
        if (kind === 'mute' && mutedWords.add('me', word)) model.muted.push(word);
        if (kind === 'save' && video) marks.toggleLater(phone.video(video.id));
        if (kind === 'mark' && video) marks.setWatched([video], !model.mark.includes(video));
        if ((kind === 'save' || kind === 'mark') && video) model[kind] = xor(model[kind], [video]);
        if (kind.startsWith('hide')) family.setPreference('me', kind, (model[kind] = flag));
        if (kind === 'channel')
          channels.setHidesStreams('me', channel.id, (model.channel = number % 3 ? flag : null));
        if (kind === 'restart') await phone.restart().then(() => phone.pass());
        await settle();
        const isNoise = (each) =>
          !model.save.includes(each) &&
          (model.muted.includes(each.title.slice(3)) ||
            (each.isStream && (model.channel ?? model.hideStreams)));
        const isDone = (each) => model.mark.includes(each) || (model.hideSaved && model.save.includes(each));
        expect([phone.unwatched(), idsOf(phone.app.views.hidden())]).toEqual([
          idsOf(channel.videos.filter((each) => !isNoise(each) && !isDone(each))),
          idsOf(channel.videos.filter(isNoise)),
        ]);
      }
    }),
    { seed: 18, numRuns: 60 },
  );
});
