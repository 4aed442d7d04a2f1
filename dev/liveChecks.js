import { FETCH_TIMEOUT_MS } from '../src/config/limits';
import { PAGE_HEADERS } from '../src/config/platform';
import { createPlatformService } from '../src/services/platformService';

async function getText(url, { headers }) {
  const response = await fetch(url, { headers, signal: AbortSignal.timeout(FETCH_TIMEOUT_MS) });
  return {
    status: response.status,
    text: await response.text(),
    url: response.url,
    date: response.headers.get('date'),
  };
}

const counted = (items, test) => `${items.filter(test).length} of ${items.length}`;
const describeFeed = (feed) =>
  feed
    ? `${feed.entries.length} entries, first "${feed.entries[0]?.title}"`
    : '404, which is read as an empty list';
const describeUploads = ({ videos, avatarUrl }) =>
  `${counted(videos, (video) => video.lengthSec)} with a length, ${counted(videos, (video) => video.age)} with an age, ` +
  `first "${videos[0]?.title}", avatar ${avatarUrl ? 'found' : 'not found'}`;

// Prints a line for each request, and gives whether all were read.
export async function runLiveChecks(base, handle) {
  const platform = createPlatformService({ getText, endpoints: { base, pageHeaders: PAGE_HEADERS } });
  let hasPassed = true;
  let serverTime;
  platform.watchAnswers(({ time }) => (serverTime = time));

  async function check(name, request, describe, isRight = () => true) {
    try {
      const answer = await request();
      hasPassed &&= Boolean(isRight(answer));
      console.log(`${isRight(answer) ? 'ok  ' : 'FAIL'} ${name}: ${describe(answer)}`);
      return answer;
    } catch (error) {
      hasPassed = false;
      console.log(`FAIL ${name}: ${error.message} ${error.values?.status ?? ''}`);
      return undefined;
    }
  }

  const describeChannel = ({ id, title }) => `${id} "${title}"`;
  const channel = await check('handle', () => platform.channelPage('handle', handle), describeChannel);
  if (!channel) return false;
  const { id } = channel;
  const hasLengths = ({ videos }) => videos.some((video) => video.lengthSec && video.age);

  await check(
    'channel page',
    () => platform.channelPage('channel', id),
    describeChannel,
    (found) => found.id === id,
  );
  const feed = await check(
    'feed',
    () => platform.feed(id),
    describeFeed,
    ({ entries }) => entries.length,
  );
  for (const kind of ['longForm', 'streams', 'members'])
    await check(`${kind} feed`, () => platform.listFeed(kind, id), describeFeed);
  await check('long-form list', () => platform.uploads('longForm', id), describeUploads, hasLengths);
  await check('Videos tab', () => platform.uploads('videos', id), describeUploads, hasLengths);
  await check('Live tab', () => platform.uploads('streams', id), describeUploads);
  await check(
    'watch page',
    () => platform.watchPage(feed.entries[0].id),
    (page) =>
      `${page.lengthSec} s, published ${new Date(page.publishedAt)}, ${page.description.length} characters of description`,
    (page) => page.channel.id && page.publishedAt,
  );
  await check(
    'search',
    () => platform.search(channel.title),
    (found) => `${found.length} channels, first "${found[0]?.title}"`,
    (found) => found.length,
  );
  await check(
    'Date header',
    async () => serverTime,
    (time) => String(new Date(time)),
    Boolean,
  );
  return hasPassed;
}
