import fs from 'node:fs';
import path from 'node:path';
import uniqBy from 'lodash/uniqBy';
import { DAY_MS } from '../src/config/limits';
import { parseList } from '../src/utils/lists/listParser';
import { readDescription } from '../src/utils/youtube/descriptionParser';
import { parseFeed } from '../src/utils/youtube/feedParser';
import { parseChannelPage, parseSearchPage, parseWatchPage } from '../src/utils/youtube/pageParser';
import { parseUploadsPage } from '../src/utils/youtube/uploadsParser';

// Recorded feeds, pages and lists belong to other people, so they live outside the project, in SAMPLES.
const read = (name) => fs.readFileSync(path.join(process.env.SAMPLES, name), 'utf8');
const expected = (folder) => Object.entries(JSON.parse(read(`${folder}/expected.json`)));

test.each(expected('feeds'))('feed %s', (name, { channelId, title, videos }) => {
  const feed = parseFeed(read(`feeds/${name}`));
  expect(feed).toMatchObject({ channelId, title });
  expect(feed.entries).toMatchObject(
    videos.map(({ id, isShort, ...video }) => ({
      id,
      isShort,
      title: video.title,
      publishedAt: Date.parse(video.publishedAt),
    })),
  );
});

test.each(['nasa-2026-08', 'atomic14-2026-02', 'apple-empty-channelid-2023-06', 'aeronewsgermany-2025-04'])(
  'chapters in %s',
  (name) => {
    const lists = parseFeed(read(`feeds/${name}.xml`)).entries.map(
      ({ description }) => readDescription(description, 0).chapters,
    );
    expect(lists.some((chapters) => chapters.length > 2 && chapters.every(({ label }) => label))).toBe(true);
  },
);

test.each(expected('lists'))('list %s', (name, { channels, otherEntries }) => {
  if (name.includes('broken')) return expect(() => parseList(read(`lists/${name}`))).toThrow('listBroken');
  const { entries, leftOut } = parseList(read(`lists/${name}`));
  const withId = entries.filter(({ link }) => link.kind === 'channel');
  expect(uniqBy(withId, 'link.value').map(({ link, title, folder }) => [link.value, title, folder])).toEqual(
    channels.map(({ id, title, folder }) => [
      id,
      title,
      folder === 'YouTube Subscriptions' ? '' : (folder ?? ''),
    ]),
  );
  return expect(leftOut.length + entries.length - withId.length).toBe(otherEntries);
});

test.each([
  ['videos-tab', 30, ['OOHUhSEdkB0', 5106, 8], ['Qt7jr6PiSt8', 453], [], 0],
  ['streams-tab', 30, ['27J-wwgZydE', 3053, 240], ['nLoJ2L0AzDY', 8517], [], 0],
  ['members-badge', 30, ['NrTa7xNduqI', 1127, 14], ['Z6knjNaKzMY', 287], ['KX-CC81OQHY'], 0],
  ['live-badges', 20, ['4xDzrJKXOOY', 0, NaN], ['Gu-g8FRG4Zs', 7196], [], 5],
  ['long-form-list', 100, ['VoKTluMU3mk', 42, 14], ['UzR9cvsz85g', 107], [], 0],
])('uploads in %s', (name, count, first, last, members, live) => {
  const { videos, avatarUrl } = parseUploadsPage(read(`uploads/api-${name}.json`));
  expect([
    videos.filter(({ title }) => title).length,
    [videos[0].id, videos[0].lengthSec, videos[0].age?.leastMs / DAY_MS],
    [videos.at(-1).id, videos.at(-1).lengthSec],
    videos.filter((video) => video.isMembersOnly).map(({ id }) => id),
    videos.filter(({ status }) => status === 'live').length,
  ]).toEqual([count, first, last, members, live]);
  expect(/^https:.*=s176/.test(avatarUrl)).toBe(/tab|members/.test(name));
});

test('pages that name a channel', () => {
  const hospital = {
    id: 'UCw49uOTAJjGUdoAeUcp7tOg',
    title: 'Hospital Records',
    avatarUrl: expect.stringMatching(/^https:.*=s176/),
  };
  expect(parseChannelPage(read('pages/channel-videos-2025.html'))).toEqual(hospital);
  expect(parseWatchPage(read('pages/watch-2025-a.html'))).toEqual({
    channel: hospital,
    videoId: 'B68agR-OeJM',
    lengthSec: 3582,
    isLive: false,
    isUpcoming: false,
    description: expect.stringMatching(/^Metrik/),
    publishedAt: Date.parse('2023-06-19T18:00:10Z'),
  });
  expect(parseWatchPage(read('pages/watch-live-2020.html'))).toMatchObject({
    channel: { id: 'UCSJ4gkVC6NrvII8umztf0Ow', title: 'ChilledCow' },
    lengthSec: 0,
    isLive: true,
  });
  const found = parseSearchPage(read('pages/api-search-channels.json'));
  expect(found).toHaveLength(20);
  expect(found[0]).toMatchObject({
    id: 'UCZRcA_nO3Kt-SOml2mY8D9g',
    title: 'test',
    details: ['@tutorialismic', '234k subscribers'],
  });
});

test.each([
  ['consent-2021.html', 'refused'],
  ['captcha-2021.html', 'refused'],
  ['api-bot-check.json', 'refused'],
  ['api-channel-terminated.json', 'channelGone'],
  ['feed-404-terminated.html', 'noChannel'],
])('page %s gives %s', (name, code) => {
  expect(() => parseChannelPage(read(`pages/${name}`))).toThrow(code);
  expect(() => parseWatchPage(read(`pages/${name}`))).toThrow(code);
  expect(() => parseUploadsPage(read(`pages/${name}`))).toThrow(code === 'refused' ? code : 'badAnswer');
  expect(() => parseFeed(read(`pages/${name}`))).toThrow('badAnswer');
});
