import { watchUrl } from '../../config/platform';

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

export async function shareVideo({ overlay, services }, video) {
  const outcome = await services.device.shareLink(watchUrl(video.id));
  if (outcome !== 'shared') overlay.toast({ key: `share.${outcome}` });
}

const bulkOption = (choice, option) =>
  choice.count !== 0 && { ...option, value: choice.count, onPress: choice.mark };

export function markAllOption({ bulk }, t) {
  const choice = bulk.all();
  return bulkOption(choice, {
    testID: 'menu-all',
    icon: 'checkmark-done-outline',
    title: t('video.markAll'),
    note: choice.spared > 0 && t('video.spares', { count: choice.spared }),
  });
}

function bulkOptions(app, t, video) {
  const { bulk, feed } = app;
  const options = [
    bulkOption(bulk.older(video), {
      testID: 'menu-older',
      icon: 'time-outline',
      title: t('video.markOlder'),
    }),
    feed.view() !== 'channel' &&
      bulkOption(bulk.channel(video), { icon: 'tv-outline', title: t('video.markChannel') }),
    markAllOption(app, t),
  ];
  return options.some(Boolean) ? [{ heading: t('video.many') }, ...options] : [];
}

export function showVideoMenu(app, t, video) {
  const { feed, marks, overlay, profiles } = app;
  const { watched, later } = togglesOf(app, t, video, marks.stateOf(video));
  const adultOptions = () => [
    {
      testID: 'menu-share',
      icon: 'share-outline',
      title: t('button.share'),
      onPress: () => shareVideo(app, video),
    },
    feed.view() === 'history' && {
      testID: 'menu-forget',
      icon: 'close-circle-outline',
      title: t('history.remove'),
      onPress: () => marks.removeFromHistory([video]),
    },
    ...bulkOptions(app, t, video),
  ];
  overlay.showSheet({
    title: video.title,
    options: [
      watched,
      later,
      feed.view() !== 'channel' && {
        testID: 'menu-channel',
        icon: 'albums-outline',
        title: t('video.goToChannel'),
        onPress: () => feed.openChannel(video.channelId),
      },
      ...(profiles.isChild() ? [] : adultOptions()),
    ],
  });
}

export function showGroupMenu(app, t, group, title) {
  const isChannel = app.profiles.preferences().grouping === 'channel';
  app.overlay.showSheet({
    title,
    options: [
      bulkOption(app.bulk.group(group.videos[0]), {
        icon: isChannel ? 'tv-outline' : 'folder-outline',
        title: t(isChannel ? 'video.markChannel' : 'video.markFolder'),
      }),
      markAllOption(app, t),
    ],
  });
}
