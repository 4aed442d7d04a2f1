import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../config/theme';
import { useApp, useAppValue } from '../../context/appContext';
import { Scene } from './Scene';
import { VideoPicture } from './VideoPicture';

const PICTURE_WIDTH = 320;

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER / 2, paddingBottom: 32 },
  picture: { margin: GUTTER / 2 },
});

export function PicturesChannel({ channelId, width }) {
  const { t } = useTranslation();
  const { feed, olderVideos, player } = useApp();
  const videos = useAppValue(feed.items);
  const columns = Math.max(1, Math.floor(width / PICTURE_WIDTH));
  return (
    <FlashList
      key={columns}
      data={videos}
      numColumns={columns}
      keyExtractor={(video) => video.id}
      renderItem={({ item }) => <VideoPicture video={item} onOpen={player.open} style={styles.picture} />}
      ListEmptyComponent={<Scene icon="telescope" text={t('empty.channel.title')} />}
      onEndReached={() => olderVideos.fetch(channelId, { isAsked: false })}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
    />
  );
}
