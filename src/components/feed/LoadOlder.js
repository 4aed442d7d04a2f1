import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import { useApp, useAppValue } from '../../context/appContext';
import { Button } from '../common/Button';
import { Fault } from '../common/Field';

const styles = StyleSheet.create({ box: { alignItems: 'center', gap: 8, padding: GUTTER } });

// The end of a channel's list.
export function LoadOlder() {
  const { t } = useTranslation();
  const { feed, olderVideos } = useApp();
  const channelId = useAppValue(() => feed.store.getState().channelId);
  const state = useAppValue(() => olderVideos.stateOf(channelId));
  if (state === 'done') return null;
  return (
    <View style={styles.box}>
      <Fault text={state === 'failed' && t('older.failed')} isCentered />
      <Button
        kind="secondary"
        testID="load-older"
        title={t(state === 'loading' ? 'older.loading' : 'older.load')}
        disabled={state === 'loading'}
        onPress={() => olderVideos.fetch(channelId)}
      />
    </View>
  );
}
