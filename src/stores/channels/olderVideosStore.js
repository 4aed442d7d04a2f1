import { olderThan, roughEntryOf, withDates } from '../../rules/feed/gaps';

// "Load older": a channel's list of 100. The state maps a channel to 'loading', 'done' or 'failed'.
export function createOlderVideosStore({
  services,
  makeStore,
  log,
  serverClock,
  pace,
  profiles,
  library,
  videos,
  channelInfo,
  gaps,
}) {
  const store = makeStore({});

  async function fetchOlder(id, isAsked) {
    const page = await (isAsked ? pace.inTurn : pace.readPage)(() =>
      services.platform.uploads('longForm', id),
    );
    const now = serverClock.now();
    const listed = withDates(page.videos, videos.ofChannel(id), now).filter(
      (video) => !videos.find(id, video.id),
    );
    const entries = gaps.hasGap(id)
      ? listed
      : olderThan(gaps.neededFrom(id), listed, channelInfo.get(id).newestAt, now);
    await library.ingest(id, entries.map(roughEntryOf));
    videos.publish();
  }

  return {
    stateOf: (id) => (library.statusOf(id) === 'ok' ? store.getState()[id] : 'done'),
    // A list that is merely scrolled to its end has not asked, so it draws on the page budget.
    async fetch(id, { isAsked = true } = {}) {
      const state = store.getState()[id];
      if (
        state === 'loading' ||
        state === 'done' ||
        !library.follows(profiles.activeId(), id) ||
        library.statusOf(id) !== 'ok'
      )
        return;
      store.setState({ [id]: 'loading' });
      const outcome = await fetchOlder(id, isAsked).then(
        () => 'done',
        (error) => log.record(error) ?? 'failed',
      );
      store.setState({ [id]: outcome });
    },
  };
}
