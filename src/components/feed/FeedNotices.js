import { useTranslation } from 'react-i18next';
import { useApp, useAppState, useAppValue } from '../../context/appContext';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { showDoubts } from './doubtSheet';

function LostUploads() {
  const { t } = useTranslation();
  const { doubts } = useApp();
  const lost = useAppValue(doubts.lost);
  if (!lost.length) return null;
  return (
    <Banner
      testID="feed-lost"
      icon="information-circle-outline"
      text={t('doubt.lost', { count: lost.length, name: lost[0].name })}
    >
      <Button kind="plain" title={t('common.ok')} onPress={doubts.dismissLost} />
    </Banner>
  );
}

function StuckSync({ navigation }) {
  const { t } = useTranslation();
  const cause = useAppValue(({ sync, profiles }) => !profiles.isChild() && sync.stuckCause());
  if (!cause) return null;
  return (
    <Banner
      testID="sync-stuck"
      icon="sync-outline"
      text={t('sync.stuck', { cause: t(`problem.${cause}`) })}
      onPress={() => navigation.navigate('SettingsTab')}
    />
  );
}

// What the Feed does not know. It lies under the list, so that its coming and going moves no row.
export function FeedNotices({ navigation }) {
  const { t } = useTranslation();
  const app = useApp();
  const { trouble, count } = useAppState(({ refresh, doubts, feed, profiles }) => {
    const { isRunning, hasRun, arriving } = refresh.store.getState();
    // An empty list says so itself, and a round that is under way is about to settle most doubts.
    const isSaidElsewhere =
      isRunning ||
      !hasRun ||
      arriving.length > 0 ||
      (!profiles.isChild() && feed.emptyReason() === 'inDoubt');
    return { trouble: refresh.trouble(), count: isSaidElsewhere ? 0 : doubts.list().length };
  });
  const show = () => showDoubts(app, t, navigation);
  return (
    <>
      <LostUploads />
      <StuckSync navigation={navigation} />
      {trouble && <Banner testID="feed-banner" icon="cloud-offline-outline" text={t(`banner.${trouble}`)} />}
      {count > 0 && (
        <Banner
          testID="feed-incomplete"
          icon="help-circle-outline"
          tone="secondary"
          text={t('doubt.count', { count })}
          onPress={show}
        />
      )}
    </>
  );
}
