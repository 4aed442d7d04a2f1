import { DAY_MS } from '../../config/limits';
import { hasElapsed } from './refresh';
import { isShort } from './videos';

// Which of a channel's tabs to read for a row that has no length, or null. A tab is noted as { at, newestAt,
// reachesTo }: when it was read, the channel's newest upload then, and its own oldest, which is absent if it failed.
export function tabToRead(video, { videosTab, streamsTab }, newestAt, now) {
  if (video.isLengthConfirmed || isShort(video)) return null;
  const isTooOldFor = (tab) => video.publishedAt < tab?.reachesTo;
  const isDue = (tab) =>
    !isTooOldFor(tab) && (!tab || newestAt > tab.newestAt || hasElapsed(tab.at, DAY_MS, now));
  if (!video.isStream && isDue(videosTab)) return 'videos';
  const isMissingFromVideos = video.isStream || video.publishedAt >= videosTab.reachesTo;
  return isMissingFromVideos && isDue(streamsTab) ? 'streams' : null;
}
