import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { CONTROLS_FADE_MS, DOUBLE_TAP_MS, SKIP_SEC } from '../../config/limits';
import { useApp } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { IconButton } from '../common/Button';
import { SeekBar } from './SeekBar';

const useStyles = makeStyles((colors) => ({
  zones: { flexDirection: 'row' },
  zone: { flex: 1 },
  layer: { justifyContent: 'center', pointerEvents: 'box-none' },
  middle: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 24,
    marginBottom: 28,
    pointerEvents: 'box-none',
  },
  round: { width: 56, height: 56, borderRadius: 28, backgroundColor: colors.videoShade },
  large: { width: 80, height: 80, borderRadius: 40 },
  bottom: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 4,
    backgroundColor: colors.videoShade,
  },
}));

// The app's own controls over the embed, for a child and for the TV remote: tap to pause, double-tap a side to skip.
export function OwnControls({ isPlaying, isFullScreen }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { player, services } = useApp();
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
    player.command('skip', direction * SKIP_SEC);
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

  const round = (props) => <IconButton tone="onVideo" size={28} style={styles.round} {...props} />;
  const toggleLabel = t(isPlaying ? 'player.pause' : 'player.play');
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.zones]}>
        {[-1, 0, 1].map((direction) => (
          <Pressable
            key={direction}
            testID={`zone${direction}`}
            {...(direction
              ? { 'aria-hidden': true, tabIndex: -1 }
              : { role: 'button', 'aria-label': toggleLabel })}
            onPress={() => tapZone(direction)}
            style={styles.zone}
          />
        ))}
      </View>
      {!(isPlaying && fadedAt === touches) && (
        <View style={[StyleSheet.absoluteFill, styles.layer]}>
          <View style={styles.middle}>
            {round({ icon: 'play-back', label: t('button.back'), onPress: () => skip(-1) })}
            {round({
              testID: 'own-play',
              icon: isPlaying ? 'pause' : 'play',
              size: 44,
              label: toggleLabel,
              onPress: toggle,
              style: [styles.round, styles.large],
            })}
            {round({ icon: 'play-forward', label: t('button.forward'), onPress: () => skip(1) })}
          </View>
          <View style={styles.bottom}>
            <SeekBar onTouch={touch} />
            <IconButton
              testID="own-full-screen"
              icon={isFullScreen ? 'contract' : 'expand'}
              size={26}
              tone="onVideo"
              label={t(isFullScreen ? 'player.leaveFullScreen' : 'player.fullScreen')}
              onPress={() => player.setFullScreen(!isFullScreen)}
            />
          </View>
        </View>
      )}
    </>
  );
}
