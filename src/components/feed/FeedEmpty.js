import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApp, useAppState } from '../../context/appContext';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

const ICONS = {
  noChannels: 'tv-outline',
  noMatch: 'search-outline',
  later: 'bookmark-outline',
  history: 'time-outline',
  couldNotRefresh: 'cloud-offline-outline',
  noVideos: 'film-outline',
  quiet: 'moon-outline',
  caughtUp: 'checkmark-done-circle-outline',
};

export function FeedEmpty() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { feed, refresh, search } = useApp();
  const { reason, inAll, isKid } = useAppState((app) => ({
    reason: feed.emptyReason(),
    inAll: feed.emptyReason() === 'noMatch' ? feed.matchesInAll() : 0,
    isKid: !app.isAdult(),
  }));
  if (!reason) return null;

  const seeAll = (title) => ({ title, onPress: () => feed.setView('all') });
  const tryAgain = { title: t('feed.refresh'), onPress: () => refresh.run({ isManual: true }) };
  const action = {
    noChannels: { title: t('add.title'), onPress: () => navigation.navigate('AddChannel') },
    noMatch: inAll
      ? seeAll(t('empty.matchesInAll', { count: inAll }))
      : { title: t('feed.clearSearch'), onPress: search.close },
    couldNotRefresh: tryAgain,
    noVideos: tryAgain,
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
