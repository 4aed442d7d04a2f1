import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp, useAppValue } from '../../context/appContext';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FeedHeader } from './FeedHeader';
import { FeedList } from './FeedList';
import { FeedTools } from './FeedTools';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pillPlace: {
    position: 'absolute',
    top: 8,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: { borderRadius: 22 },
});

function NewPill() {
  const { t } = useTranslation();
  const { feed } = useApp();
  const count = useAppValue(feed.heldCount);
  if (!count) return null;
  return (
    <View style={styles.pillPlace}>
      <Button
        testID="feed-new"
        icon="sparkles-outline"
        title={t('feed.new', { count })}
        onPress={feed.showHeld}
        style={styles.pill}
      />
    </View>
  );
}

// Under the list, so that its coming and going moves no row.
function FeedBanner() {
  const { t } = useTranslation();
  const trouble = useAppValue(({ presence, refresh }) =>
    presence.get().isOnline ? refresh.store.getState().trouble : 'offline',
  );
  return (
    trouble && <Banner testID="feed-banner" icon="cloud-offline-outline" text={t(`banner.${trouble}`)} />
  );
}

export const FeedPane = ({ width }) => (
  <>
    <FeedHeader />
    <FeedTools />
    <View style={styles.fill}>
      <FeedList width={width} />
      <NewPill />
    </View>
    <FeedBanner />
  </>
);
