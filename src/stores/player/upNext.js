import mapValues from 'lodash/mapValues';
import { NOTED_VIEWS } from '../../rules/feed/feedList';
import { newestFirst } from '../../rules/feed/videos';
import { memoLast } from '../../utils/memo';
import { compareText } from '../../utils/text';

// The video after the one that is playing, in the Feed's list as it now stands. The one that is playing may have
// left that list, so its place is worked out from the list's order.
export function createUpNext({ records, profiles, feed }) {
  // Opening a video moves it to the top of History, and a video that is unsaved has no place in Watch Later. So
  // their times are noted as they were when a video was picked from the list.
  let noted = {};

  const tableOf = (view) => records.table(NOTED_VIEWS[view], profiles.activeId());

  const nextAt = memoLast((items, video, view) => {
    const timeOf = ({ id }) => (noted[view]?.get(id) ?? tableOf(view).get(id))?.at ?? 0;
    const byTime = NOTED_VIEWS[view]
      ? (a, b) => timeOf(b) - timeOf(a) || compareText(a.id, b.id)
      : newestFirst;
    const direction = feed.isReversed() ? -1 : 1;
    const rankOf = feed.groupRanks();
    const compare = (a, b) => rankOf(a) - rankOf(b) || direction * byTime(a, b);
    const isAfter = (item) => !item.isHeader && item.id !== video.id && compare(item, video) > 0;
    return NOTED_VIEWS[view] ? items.filter(isAfter).sort(compare)[0] : items.find(isAfter);
  });

  return {
    after: (video) => nextAt(feed.items(), video, feed.view(), noted),
    noteOrder() {
      noted = mapValues(NOTED_VIEWS, (kind, view) => new Map(tableOf(view)));
    },
  };
}
