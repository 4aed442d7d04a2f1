import { parseInput } from './linkParser';

const ID = 'UCabcdefghijklmnopqrst-_';
const VIDEO = 'abc123XYZ_-';

test.each([
  `https://www.youtube.com/watch?v=${VIDEO}`,
  `m.youtube.com/watch?app=desktop&v=${VIDEO}&t=4s`,
  `HTTPS://MUSIC.YOUTUBE.COM/watch?list=x&amp;v=${VIDEO}`,
  `youtu.be/${VIDEO}?si=tracking`,
  ...['shorts', 'live', 'embed', 'v'].map((folder) => `https://youtube.com/${folder}/${VIDEO}`),
  `https://www.youtube-nocookie.com/embed/${VIDEO}`,
  `https://www.youtubekids.com/watch?v=${VIDEO}`,
  `Have you seen this (https://youtu.be/${VIDEO})? From example.org/news.`,
  `見て：https://youtu.be/${VIDEO}。`,
  `\u200e<https://youtu.be/${VIDEO}>\n`,
  `https://www.youtube.com/attribution_link?u=${encodeURIComponent(`/watch?v=${VIDEO}`)}`,
  `https://consent.youtube.com/m?continue=${encodeURIComponent(`https://www.youtube.com/watch?v=${VIDEO}`)}`,
])('%s is a video', (text) => expect(parseInput(text)).toEqual({ kind: 'video', value: VIDEO }));

test.each([
  [`youtube.com/channel/${ID}/videos`, 'channel', ID],
  [ID, 'channel', ID],
  [`https://www.youtube.com/feeds/videos.xml?channel_id=${ID}`, 'channel', ID],
  [`youtube.com/embed/live_stream?channel=${ID}`, 'channel', ID],
  ['  @slow.loaf-2 ', 'handle', 'slow.loaf-2'],
  ['Follow @slowloaf!', 'handle', 'slowloaf'],
  ['https://www.youtube.com/@%E6%96%99%E7%90%86/shorts?si=1', 'handle', '料理'],
  ['@料理', 'handle', '料理'],
  ['youtube.com/c/SlowLoaf/about', 'custom', 'SlowLoaf'],
  ['youtube.com/user/slowloaf', 'user', 'slowloaf'],
  ['youtube.com/SlowLoaf/videos', 'name', 'SlowLoaf'],
  ['slow  loaf', 'search', 'slow loaf'],
  ['AC/DC', 'search', 'AC/DC'],
])('%s is a %s', (text, kind, value) => expect(parseInput(text)).toEqual({ kind, value }));

test.each([
  `https://youtube.com.example.org/watch?v=${VIDEO}`,
  `https://youtube.com@example.org/watch?v=${VIDEO}`,
  `https://notyoutube.com/@name`,
  `https://consent.youtube.com/m?continue=https://example.org/@name`,
  'https://www.youtube.com/embed/videoseries?list=x',
  'https://www.youtube.com/playlist?list=x',
  'https://www.youtube.com/watch?v=short',
  'https://www.youtube.com/c/a%2F..%2Fb',
  'https://www.youtube.com/@%zz',
  'youtube.com',
  ' ',
])('%s names no channel', (text) => expect(parseInput(text)).toBeNull());
