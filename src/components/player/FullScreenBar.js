import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CHILD_TARGET } from '../../config/theme';
import { useApp } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { PictureButton } from '../child/PictureButton';
import { TimeLeft } from '../child/TimeLeft';
import { IconButton } from '../common/Button';

const useStyles = makeStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: 8,
    right: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    pointerEvents: 'box-none',
  },
  leave: { borderRadius: 22, backgroundColor: colors.scrim },
  timeLeft: {
    flex: 1,
    maxWidth: 300,
    paddingHorizontal: 10,
    borderRadius: 19,
    backgroundColor: colors.scrim,
  },
  end: { minWidth: CHILD_TARGET, pointerEvents: 'box-none' },
}));

// What never leaves the top of the full screen: the way out, and a child's time.
export function FullScreenBar({ playSession: { usesPictures }, video, isPlaying }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { player } = useApp();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { top: top + 8 }]}>
      {usesPictures ? (
        <PictureButton
          kind="onVideo"
          testID="player-close"
          icon="arrow-back"
          label={t('player.close')}
          onPress={player.close}
        />
      ) : (
        <IconButton
          testID="leave-full-screen"
          icon="contract"
          size={26}
          tone="onVideo"
          label={t('player.leaveFullScreen')}
          onPress={() => player.setFullScreen(false)}
          style={styles.leave}
        />
      )}
      <TimeLeft tone="onVideo" hasWords={!usesPictures} style={styles.timeLeft} />
      <View style={styles.end}>
        {usesPictures && !isPlaying && (
          <PictureButton
            kind="onVideo"
            testID="player-block"
            icon="ban-outline"
            label={t('block.action')}
            onPress={() => navigation.navigate('Block', { video })}
          />
        )}
      </View>
    </View>
  );
}
