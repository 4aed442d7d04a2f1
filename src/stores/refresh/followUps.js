import { FETCHES_AT_ONCE } from '../../config/limits';
import { pagesToCheck } from '../../rules/feed/refresh';
import { workThrough } from '../../utils/workThrough';

const GONE = ['channelGone', 'notFound'];

// What is asked after a round's feeds, most urgent first: gaps, the lists that hide videos, and whether a channel
// whose feed is missing is gone.
export function createFollowUps({ services, log, pace, library, videos, channelInfo, intake, gaps }) {
  async function checkPage({ id }) {
    const pageCheckedAt = services.clock.now();
    try {
      const { avatarUrl } = await pace.readPage(() => services.platform.channelPage('channel', id));
      library.noteAbout(id, { pageCheckedAt, isGone: false, avatarUrl });
    } catch (error) {
      const { code } = log.asProblem(error, 'appError');
      if (code !== 'postponed')
        library.noteAbout(id, { pageCheckedAt, ...(GONE.includes(code) && { isGone: true }) });
    }
  }

  // `isWanted` turns false when another round begins. What is still due then waits for that round's end.
  return async function followUp({ results, listsAsked }, isWanted) {
    const each = (ids, job) =>
      workThrough(ids, FETCHES_AT_ONCE, async (id) => {
        if (!isWanted() || !pace.mayAsk() || !library.refreshable().has(id)) return;
        await job(id);
        videos.publishSoon();
      });
    const idsWith = (cause) => [...results.keys()].filter((id) => results.get(id) === cause);
    const missing = idsWith('notFound').map((id) => ({ id, ...channelInfo.get(id) }));

    await each(
      [...library.refreshable()].filter((id) => !channelInfo.get(id).cause && gaps.hasGap(id)),
      gaps.fill,
    );
    await each(
      idsWith(null).filter((id) => !listsAsked.has(id)),
      intake.readDueLists,
    );
    await Promise.all(pagesToCheck(missing, services.clock.now()).map(checkPage));
    videos.publish();
  };
}
