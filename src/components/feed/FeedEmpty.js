import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApp, useAppState } from '../../context/appContext';
import { ChannelPictures } from '../child/ChannelPictures';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { showDoubts } from './doubtSheet';

const ICONS = {
  noChannels: 'tv-outline',
  noMatch: 'search-outline',
  later: 'bookmark-outline',
  folder: 'folder-open-outline',
  channel: 'film-outline',
  hidden: 'eye-outline',
  history: 'time-outline',
  inDoubt: 'help-circle-outline',
  noVideos: 'film-outline',
  quiet: 'moon-outline',
  caughtUp: 'checkmark-done-circle-outline',
};

export function FeedEmpty() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const app = useApp();
  const { feed, refresh, search } = app;
  const { reason, inAll, isKid, inDoubt } = useAppState(() => ({
    inDoubt: app.doubts.list().length,
    reason: feed.emptyReason(),
    inAll: feed.emptyReason() === 'noMatch' ? feed.matchesOnlyInAll() : 0,
    isKid: app.profiles.isChild(),
  }));
  if (!reason) return null;
  if (isKid && feed.view() === 'unwatched' && ['caughtUp', 'quiet', 'inDoubt'].includes(reason))
    return <ChannelPictures title={t(`empty.${reason}.title`)} />;

  const seeAll = (title) => ({ title, onPress: feed.showAll });
  const tryAgain = { title: t('feed.refresh'), onPress: () => refresh.run({ isManual: true }) };
  const action = {
    noChannels: { title: t('add.title'), onPress: () => navigation.navigate('AddChannel') },
    noMatch: inAll
      ? seeAll(t('empty.matchesInAll', { count: inAll }))
      : { title: t('feed.clearSearch'), onPress: search.close },
    inDoubt: inDoubt > 0 && {
      testID: 'feed-incomplete',
      kind: 'secondary',
      title: t('doubt.count', { count: inDoubt }),
      onPress: () => showDoubts(app, t, navigation),
    },
    noVideos: tryAgain,
    folder: { title: t('empty.allFolders'), onPress: () => feed.setFolder(null) },
    quiet: seeAll(t('empty.seeAll')),
    caughtUp: { ...seeAll(t('empty.seeAll')), kind: 'secondary' },
  }[reason];
  const text = reason === 'noChannels' && isKid ? t('empty.noChannels.kid') : t(`empty.${reason}.text`);
  return (
    <EmptyState icon={ICONS[reason]} title={t(`empty.${reason}.title`)} text={text}>
      {action && <Button {...action} />}
    </EmptyState>
  );
}
