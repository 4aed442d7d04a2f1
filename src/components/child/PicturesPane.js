import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../config/theme';
import { useApp, useAppState } from '../../context/appContext';
import { useColors } from '../../context/look';
import { useBack } from '../../context/useBack';
import { Avatar } from '../common/Avatar';
import { LockButton } from './LockButton';
import { PictureButton } from './PictureButton';
import { PicturesChannel } from './PicturesChannel';
import { PicturesHome } from './PicturesHome';
import { TimeLeft } from './TimeLeft';

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: GUTTER,
    paddingRight: 8,
    paddingBottom: 6,
  },
  fill: { flex: 1 },
});

// The Feed for a child who cannot read: the same stores, drawn as pictures.
export function PicturesPane({ width }) {
  const { t } = useTranslation();
  const { feed, library, profiles } = useApp();
  const backgroundColor = useColors().childBackground;
  const { top, bottom } = useSafeAreaInsets();
  const { channelId, url, isPlaying } = useAppState(({ channelInfo, player }) => ({
    channelId: feed.store.getState().channelId,
    url: channelInfo.get(feed.store.getState().channelId).avatarUrl,
    isPlaying: Boolean(player.store.getState().playSession),
  }));
  useBack(useIsFocused() && Boolean(channelId) && !isPlaying, feed.closeChannel);
  return (
    <View style={[styles.fill, { paddingBottom: bottom, backgroundColor }]} testID="pictures">
      <View style={[styles.bar, { paddingTop: top + 6 }]}>
        {channelId && (
          <PictureButton
            testID="pictures-home"
            icon="home"
            label={t('pictures.home')}
            onPress={feed.closeChannel}
          />
        )}
        {channelId && <Avatar name={library.nameOf(profiles.activeId(), channelId)} url={url} size={52} />}
        <View style={styles.fill}>
          <TimeLeft hasWords={false} />
        </View>
        <LockButton />
      </View>
      {channelId ? <PicturesChannel channelId={channelId} width={width} /> : <PicturesHome width={width} />}
    </View>
  );
}
