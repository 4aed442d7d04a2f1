import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROLS_FADE_MS, DOUBLE_TAP_MS, SKIP_SEC } from '../../config/limits';
import { CHILD_TARGET, TARGET } from '../../config/theme';
import { useApp } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { useTapGuard } from '../../context/useTapGuard';
import { IconButton } from '../common/Button';
import { SeekBar } from './SeekBar';

// Where YouTube puts an ad's Skip button.
const SKIP_CORNER = { width: '40%', height: '45%' };

const useStyles = makeStyles((colors) => ({
  layer: { pointerEvents: 'box-none' },
  zones: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  zone: { flex: 1 },
  besideCorner: { height: SKIP_CORNER.height, marginRight: SKIP_CORNER.width },
  centred: { justifyContent: 'center' },
  aboveCorner: { bottom: SKIP_CORNER.height },
  middle: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 24,
    pointerEvents: 'box-none',
  },
  raised: { marginBottom: 28 },
  round: { width: 64, height: 64, borderRadius: 32, backgroundColor: colors.videoShade },
  large: { width: 84, height: 84, borderRadius: 42 },
  bottom: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 16,
    backgroundColor: colors.videoShade,
  },
  short: { right: SKIP_CORNER.width },
  fullScreen: { marginRight: -12 },
}));

// The app's own controls over the embed, for a child and in full screen: tap to pause, double-tap a side to skip.
// They cover all of it, except for the Skip corner during an ad.
export function OwnControls({ isPlaying, isFullScreen, isAd, usesPictures }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { player, services } = useApp();
  const guarded = useTapGuard();
  const insets = useSafeAreaInsets();
  const [touches, setTouches] = useState(0);
  const [fadedAt, setFadedAt] = useState(-1);
  const waiting = useRef(null);
  const touch = () => setTouches((count) => count + 1);

  useEffect(
    () => (isPlaying ? services.clock.after(CONTROLS_FADE_MS, () => setFadedAt(touches)) : undefined),
    [services, isPlaying, touches],
  );
  useEffect(() => () => waiting.current?.cancel(), []);

  function skip(direction) {
    touch();
    player.skip(direction * SKIP_SEC);
  }
  function toggle() {
    touch();
    player.togglePlay();
  }
  function tapZone(direction) {
    const first = waiting.current;
    first?.cancel();
    waiting.current = null;
    if (!direction) return toggle();
    if (first?.direction === direction) return skip(direction);
    const cancel = services.clock.after(DOUBLE_TAP_MS, () => {
      waiting.current = null;
      toggle();
    });
    waiting.current = { direction, cancel };
  }

  const toggleLabel = t(isPlaying ? 'player.pause' : 'player.play');
  const zone = (direction, props) => (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={(event) => guarded(() => tapZone(direction), direction !== 0)(event)}
      style={styles.zone}
      {...props}
    />
  );
  const round = (props) => <IconButton tone="onVideo" size={28} style={styles.round} {...props} />;
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.layer]}>
        <View style={styles.zones}>
          {zone(-1, { testID: 'zone-1' })}
          {zone(0, {
            testID: 'zone0',
            role: 'button',
            'aria-label': toggleLabel,
            'aria-hidden': false,
            tabIndex: 0,
          })}
          {zone(1, { testID: 'zone1' })}
        </View>
        {isAd && zone(0, { testID: 'beside-skip', style: styles.besideCorner })}
      </View>
      {!(isPlaying && fadedAt === touches) && (
        <>
          <View style={[StyleSheet.absoluteFill, styles.layer, styles.centred, isAd && styles.aboveCorner]}>
            <View style={[styles.middle, !isAd && styles.raised]}>
              {round({
                icon: 'play-back',
                label: t('button.back'),
                isRepeatable: true,
                onPress: () => skip(-1),
              })}
              {round({
                testID: 'own-play',
                icon: isPlaying ? 'pause' : 'play',
                size: 44,
                label: toggleLabel,
                onPress: toggle,
                style: [styles.round, styles.large],
              })}
              {round({
                icon: 'play-forward',
                label: t('button.forward'),
                isRepeatable: true,
                onPress: () => skip(1),
              })}
            </View>
          </View>
          <View
            style={[styles.bottom, isAd && styles.short, isFullScreen && { paddingBottom: insets.bottom }]}
          >
            <SeekBar onTouch={touch} height={usesPictures ? CHILD_TARGET : TARGET} />
            {!isFullScreen && (
              <IconButton
                testID="own-full-screen"
                icon="expand"
                size={26}
                tone="onVideo"
                label={t('player.fullScreen')}
                onPress={() => player.setFullScreen(true)}
                style={styles.fullScreen}
              />
            )}
          </View>
        </>
      )}
    </>
  );
}
