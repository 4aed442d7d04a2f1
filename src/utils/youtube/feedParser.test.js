import { feed } from '../../../dev/standIn/markup';
import { parseFeed } from './feedParser';
import { parseChannelPage, parseWatchPage } from './pageParser';

const CHANNEL = { id: 'UCabcdefghijklmnopqrstuv', title: '007' };
const VIDEO = {
  id: '12345678e10',
  title: '1984',
  publishedAt: 1e12,
  description: '<b>Tom &amp; "Jerry"</b>',
};
const XML = feed(CHANNEL, [VIDEO], '');

test('numbers stay text, and entities are decoded once', () => {
  expect(parseFeed(`\ufeff${XML}`)).toMatchObject({
    channelId: CHANNEL.id,
    title: '007',
    entries: [{ ...VIDEO, isShort: false }],
  });
});

test('an entry is read again only if something that matters has changed', () => {
  const known = parseFeed(XML).entries.map((entry) => entry.fingerprint);
  const reread = (changes) => parseFeed(feed(CHANNEL, [{ ...VIDEO, ...changes }], ''), known).entries.length;
  expect(
    [
      { views: 99, updatedAt: 2e12 },
      { title: 'New' },
      { description: 'New' },
      { isShort: true },
      { views: 0 },
    ].map(reread),
  ).toEqual([0, 1, 1, 1, 1]);
  expect(() => parseFeed(XML.slice(0, -9), known)).toThrow('badAnswer');
});

test('a feed may be empty', () => expect(parseFeed(feed(CHANNEL, [], '')).entries).toEqual([]));

test.each([
  ['nothing', ''],
  ['HTML', '<!DOCTYPE html><html><body>Sign in to the Wi-Fi</body></html>'],
  ['a cut-off feed', XML.slice(0, -9)],
  ['a mismatched tag', XML.replace('</media:group>', '</media>')],
  ['endless unclosed tags', `<feed>${'<a>'.repeat(170000)}`],
  ['entries with no ids', XML.replaceAll('12345678e10', '')],
])('%s is a failure, not an empty feed', (name, text) => expect(() => parseFeed(text)).toThrow('badAnswer'));

test('a mobile page’s escaped data is read', () => {
  const data = JSON.stringify({
    videoDetails: { videoId: VIDEO.id, channelId: CHANNEL.id, author: 'A "B" }', lengthSeconds: '61' },
  });
  const escaped = data
    .replace(/\\/g, '\\\\')
    .replace(/[{}"]/g, (mark) => `\\x${mark.charCodeAt(0).toString(16)}`);
  expect(parseWatchPage(`var ytInitialPlayerResponse = '${escaped}';`)).toMatchObject({
    channel: { id: CHANNEL.id, title: 'A "B" }' },
    lengthSec: 61,
  });
});

test('a channel page’s first channelId is not trusted', () => {
  const other = '"channelId":"UC0000000000000000000000"';
  expect(
    parseChannelPage(`${other}<link href="https://www.youtube.com/channel/${CHANNEL.id}" rel="canonical">`)
      .id,
  ).toBe(CHANNEL.id);
  expect(() => parseChannelPage(other)).toThrow('noChannel');
});
