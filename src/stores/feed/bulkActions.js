import { thisAndOlder } from '../../rules/feed/feedList';
import { isWatched } from '../../rules/feed/unwatched';

// Marks many videos at once, for an adult. Each choice is { count, spared, mark }, and is made when a menu opens, so
// that an upload that arrives behind the menu is not marked unseen. There is no count until the library has been read.
export function createBulkActions({ appStatus, records, profiles, marks, feed }) {
  function choiceOf(pick, afterwards) {
    const profileId = profiles.activeId();
    // Outside Watch Later, saved videos are spared.
    function plan() {
      const [watched, later] = ['watched', 'later'].map((kind) => records.table(kind, profileId));
      const unwatched = profiles.isChild() ? [] : pick().filter((video) => !isWatched(watched.get(video.id)));
      const videos = feed.view() === 'later' ? unwatched : unwatched.filter((video) => !later.has(video.id));
      return { videos, spared: unwatched.length - videos.length };
    }
    function mark({ videos, spared }) {
      if (profileId !== profiles.activeId()) return;
      marks.setWatched(videos, true, spared);
      afterwards?.();
    }
    if (!appStatus.get().isLoaded) {
      const planning = appStatus.whenLoaded().then(plan);
      return { mark: () => planning.then(mark) };
    }
    const planned = plan();
    return { count: planned.videos.length, spared: planned.spared, mark: () => mark(planned) };
  }

  function older(video) {
    const items = feed.items();
    const below = items.slice(items.findIndex(({ id }) => id === video.id) + 1);
    const next = below.find((item) => !item.isHeader && !marks.stateOf(item).watched);
    // Oldest first, the rows that go are above this one, and the list would be left far past the next.
    const showNext = () => feed.isReversed() && feed.jumpTo(next?.id);
    return choiceOf(() => thisAndOlder(feed.groupOf(video), video, feed.isReversed()), showNext);
  }

  return {
    older,
    all: () => choiceOf(feed.shown),
    group: (video) => choiceOf(() => feed.groupOf(video)),
    channel: (video) => choiceOf(() => feed.shown().filter((other) => other.channelId === video.channelId)),
  };
}
