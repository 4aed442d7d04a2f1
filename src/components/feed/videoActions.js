import { thisAndOlder } from '../../rules/feedList';

// What can be done to a row, for its menu, its swipes and a screen reader's actions alike.
export function togglesOf({ marks }, t, video, { watched, watchLater }) {
  return {
    watched: {
      testID: 'menu-watched',
      icon: watched ? 'ellipse-outline' : 'checkmark-circle-outline',
      title: t(watched ? 'video.markUnwatched' : 'video.markWatched'),
      onPress: () => marks.setWatched([video], !watched),
    },
    later: {
      testID: 'menu-later',
      icon: watchLater ? 'bookmark' : 'bookmark-outline',
      title: t(watchLater ? 'video.removeLater' : 'video.addLater'),
      onPress: () => marks.toggleLater(video),
    },
  };
}

// The videos are picked when the menu opens, so that an upload that arrives behind it is not marked unseen.
const markOption = ({ marks }, icon, title, pick) => ({
  icon,
  title,
  onPress: () => marks.setWatched(pick(), true),
});

const markAll = (app, t, shown) => ({
  ...markOption(app, 'checkmark-done-outline', t('video.markAll'), () => shown),
  testID: 'menu-all',
});

export function showVideoMenu(app, t, video) {
  const shown = app.feed.shown();
  const { watched, later } = togglesOf(app, t, video, app.marks.stateOf(video));
  app.overlay.showSheet({
    title: video.title,
    options: [
      watched,
      later,
      markOption(app, 'time-outline', t('video.markOlder'), () => thisAndOlder(shown, video)),
      markOption(app, 'tv-outline', t('video.markChannel'), () =>
        shown.filter((other) => other.channelId === video.channelId),
      ),
      markAll(app, t, shown),
    ],
  });
}

export function showGroupMenu(app, t, group, title) {
  const shown = app.feed.shown();
  const newest = group.videos.reduce((a, b) => (b.publishedAt > a.publishedAt ? b : a));
  const isChannel = app.profiles.preferences().grouping === 'channel';
  app.overlay.showSheet({
    title,
    options: [
      markOption(
        app,
        isChannel ? 'tv-outline' : 'folder-outline',
        t(isChannel ? 'video.markChannel' : 'video.markFolder'),
        () => group.videos,
      ),
      markOption(app, 'time-outline', t('video.markOlder'), () => thisAndOlder(shown, newest)),
      markAll(app, t, shown),
    ],
  });
}
