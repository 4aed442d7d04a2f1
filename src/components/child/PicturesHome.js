import { FlashList } from '@shopify/flash-list';
import clamp from 'lodash/clamp';
import differenceBy from 'lodash/differenceBy';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PICTURES_IN_A_ROW } from '../../config/limits';
import { GUTTER } from '../../config/theme';
import { useApp, useAppState, useAppValue } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { useIsShortWindow } from '../../context/useIsShortWindow';
import { Icon } from '../common/Icon';
import { ChannelPicture } from './ChannelPicture';
import { Scene } from './Scene';
import { VideoPicture } from './VideoPicture';

const TILE_WIDTH = 180;

const useStyles = makeStyles((colors) => ({
  content: { paddingBottom: 32 },
  shelf: { flexGrow: 0, marginBottom: 12 },
  shelfContent: { alignItems: 'center', gap: 10, paddingHorizontal: GUTTER },
  sign: { padding: 10, borderRadius: 30, backgroundColor: colors.tint },
}));

// A row of videos after the picture that says what they are. Next goes on through `view`.
function Shelf({ view, icon, label, videos, width }) {
  const styles = useStyles();
  const { feed, player } = useApp();
  if (!videos.length) return null;
  function open(video) {
    feed.setView(view);
    player.open(video);
  }
  return (
    <ScrollView
      horizontal
      testID={`shelf-${view}`}
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.shelf}
      contentContainerStyle={styles.shelfContent}
    >
      <View style={styles.sign}>
        <Icon name={icon} size={26} tone="accent" />
      </View>
      {videos.map((video) => (
        <VideoPicture key={video.id} video={video} onOpen={open} style={{ width }} />
      ))}
    </ScrollView>
  );
}

function Shelves({ width }) {
  const { t } = useTranslation();
  const isShort = useIsShortWindow();
  const fresh = useAppState(({ views }) => views.unwatched().slice(0, PICTURES_IN_A_ROW));
  const again = useAppState(({ views }) =>
    differenceBy(views.history(), fresh, 'id').slice(0, PICTURES_IN_A_ROW),
  );
  const isOnline = useAppValue(({ appStatus }) => appStatus.get().isOnline);
  const size = isShort ? 160 : clamp(width * 0.56, 180, 280);
  return (
    <>
      {!isOnline && <Scene testID="feed-banner" icon="cloud-offline" text={t('pictures.offline')} />}
      <Shelf view="unwatched" icon="sparkles" label={t('pictures.new')} videos={fresh} width={size} />
      <Shelf view="history" icon="refresh" label={t('pictures.again')} videos={again} width={size * 0.75} />
    </>
  );
}

export function PicturesHome({ width }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const app = useApp();
  const channels = useAppValue(({ library, profiles }) => library.channelsOf(profiles.activeId()));
  const columns = Math.max(2, Math.floor(width / TILE_WIDTH));
  return (
    <FlashList
      key={columns}
      data={channels}
      numColumns={columns}
      keyExtractor={(channel) => channel.id}
      renderItem={({ item }) => <ChannelPicture channel={item} size={Math.min(160, width / columns - 44)} />}
      ListHeaderComponent={<Shelves width={width} />}
      ListEmptyComponent={<Scene icon="hand-left" text={t('empty.noChannels.kid')} />}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={() => app.services.clock.after(0, app.noteDrawn)}
    />
  );
}
