import * as fc from 'fast-check';
import { channelIdOf } from '../../../dev/standIn/channels';
import { botCheckPage } from '../../../dev/standIn/markup';
import { phoneFollowing, settle } from '../../../test/phone';

const feed = (query) => `<outline text="x" xmlUrl="https://www.youtube.com/feeds/videos.xml?${query}"/>`;
const byId = (handle) => feed(`channel_id=${channelIdOf(handle)}`);
const opml = (...outlines) => `<opml><body>${outlines.join('')}</body></opml>`;
const layoutOf = ({ app: { library } }) =>
  library
    .channelsOf('me')
    .map(({ id, name, folderId }) => [
      id,
      name,
      library.foldersOf('me').find((folder) => folder.id === folderId)?.name,
    ]);

test('an import counts every entry, merges folders by name, and fetches no address from the file', async () => {
  const phone = await phoneFollowing('slowloaf');
  phone.app.channels.createFolder('me', 'Making');
  await phone.pass();
  const report = await phone.importText(
    opml(
      `<outline text="making">${feed('user=benchnotes')}${byId('benchnotes')}</outline>`,
      ...['slowloaf', 'smallorbit', 'paperfox', 'fourchords', 'nightferry'].map(byId),
      feed('user=nobody'),
      '<outline text="Blog" xmlUrl="https://youtube.com.example.org/feeds/videos.xml?user=secret"/>',
    ),
  );
  expect(report).toMatchObject({
    profileName: 'Me',
    added: { length: 4 },
    duplicates: 2,
    leftOut: [
      { name: 'Blog', reason: 'notYouTube' },
      { name: 'x', reason: 'notFound' },
    ],
    overLimit: [{ id: channelIdOf('nightferry') }],
  });
  expect(layoutOf(phone)[0]).toEqual([channelIdOf('benchnotes'), 'Bench Notes', 'Making']);
  expect(phone.standIn.requests.join()).not.toContain('secret');
});

test('it works offline for entries with an id, and a bad file changes nothing', async () => {
  const phone = await phoneFollowing();
  phone.online.set(false);
  await phone.pass();
  expect((await phone.importText(opml(byId('slowloaf')).slice(0, -12))).problem.code).toBe('listBroken');
  expect(layoutOf(phone)).toEqual([]);
  expect(await phone.importText(opml(byId('slowloaf'), feed('user=benchnotes')))).toMatchObject({
    added: { length: 1 },
    leftOut: [{ reason: 'notLookedUp' }],
  });
  phone.online.set(true);
  await settle();
  expect(phone.unwatched()).toContain('slowloaf000');
});

test('export then import is the identity, for any names', async () => {
  const name = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 40 }),
    fc.string({ maxLength: 40 }),
    fc.constantFrom('YouTube Subscriptions', '&amp; <b>"x"</b> -->', '\ufffd', '007'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(name, name), { minLength: 1, maxLength: 5 }), async (names) => {
      const [from, to] = [await phoneFollowing(), await phoneFollowing()];
      for (const phone of [from, to]) await phone.pass().then(() => phone.online.set(false));
      names.forEach(([title, folder], index) => {
        const id = channelIdOf(`channel${index}x`);
        from.app.channels.subscribe('me', [{ id, title: 'Original' }]);
        from.app.channels.rename('me', id, title);
        from.app.channels.moveTo('me', id, folder);
      });
      await from.app.transfer.exportFrom('me');
      await to.importText(from.calls.at(-1)[2]);
      expect(layoutOf(to)).toEqual(layoutOf(from));
    }),
    { seed: 6, numRuns: 60 },
  );
});

test('deleting a folder moves its channels to no folder, and a rename is one profile’s own', async () => {
  const phone = await phoneFollowing('slowloaf');
  const { channels, library } = phone.app;
  const id = channelIdOf('slowloaf');
  channels.moveTo('me', id, 'Food');
  channels.rename('me', id, 'Bread');
  expect(
    ['', 'x'.repeat(41), 'FOOD', 'x'.repeat(40)].map((name) => channels.folderFault('me', name)),
  ).toEqual(['nameEmpty', 'nameTooLong', 'nameTaken', null]);
  channels.deleteFolder('me', library.foldersOf('me')[0].id);
  expect([layoutOf(phone), library.nameOf('other', id)]).toEqual([[[id, 'Bread', undefined]], 'Slow Loaf']);
});

describe('looking a channel up', () => {
  test.each([
    ['https://example.org/@slowloaf', 'noChannel', () => {}],
    ['@nobody', 'noChannel', () => {}],
    ['@closeddown', 'channelGone', () => {}],
    ['@slowloaf', 'offline', (phone) => phone.online.set(false)],
    ['@slowloaf', 'refused', (phone) => (phone.standIn.channel('slowloaf').page = 429)],
    ['youtu.be/slowloaf000', 'refused', (phone) => (phone.standIn.channel('slowloaf').page = botCheckPage())],
  ])('%s gives %s', async (text, problem, arrange) => {
    const phone = await phoneFollowing();
    arrange(phone);
    await phone.app.lookup.find('me', text);
    expect(phone.app.lookup.store.getState()).toMatchObject({ problem, preview: null });
  });

  test('a slow lookup never replaces a later one', async () => {
    const phone = await phoneFollowing();
    const { lookup } = phone.app;
    lookup.find('me', '@neveranswers');
    await lookup.find('me', 'loaf');
    await phone.clock.advance(15000);
    expect(lookup.store.getState()).toMatchObject({ preview: null, results: [{ title: 'Slow Loaf' }] });
  });
});
