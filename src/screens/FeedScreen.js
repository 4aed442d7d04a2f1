import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PicturesPane } from '../components/child/PicturesPane';
import { Covered } from '../components/common/Covered';
import { FeedPane } from '../components/feed/FeedPane';
import { Blocked } from '../components/parent/Blocked';
import { PlayerPane } from '../components/player/PlayerPane';
import { SPLIT_MIN_WIDTH } from '../config/theme';
import { useAppState } from '../context/appContext';
import { makeStyles } from '../context/look';
import { WelcomeScreen } from './WelcomeScreen';

const SIDE_COLUMN = { least: 300, most: 400, share: 0.4 };

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  list: { flex: 1 },
}));

// The list stays mounted under or beside the Player, which is what keeps its scroll position.
export function FeedScreen({ navigation }) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { blockReason, isNew, isPlaying, isOnlyVideo, usesPictures } = useAppState(
    ({ access, family, player }) => ({
      blockReason: access.blockReason(),
      isNew: family.isFreshInstall(),
      isPlaying: Boolean(player.store.getState().playSession),
      isOnlyVideo: player.isOnlyVideo(),
      usesPictures: access.usesPictures(),
    }),
  );
  if (blockReason) return <Blocked />;
  if (isNew) return <WelcomeScreen navigation={navigation} />;

  const width = window.width - insets.left - insets.right;
  const isWide = width >= SPLIT_MIN_WIDTH || (width > window.height && width >= 2 * SIDE_COLUMN.least);
  const side =
    isPlaying && isWide && !usesPictures
      ? Math.min(SIDE_COLUMN.most, Math.max(SIDE_COLUMN.least, width * SIDE_COLUMN.share))
      : 0;
  return (
    <View style={styles.screen}>
      <Covered
        isCovered={isPlaying && (!side || isOnlyVideo)}
        style={[styles.list, { width: side || width }]}
      >
        {usesPictures ? <PicturesPane width={width} /> : <FeedPane width={side || width} />}
      </Covered>
      {isPlaying && <PlayerPane left={side} width={width - side} />}
    </View>
  );
}
