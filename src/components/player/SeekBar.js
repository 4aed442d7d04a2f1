import clamp from 'lodash/clamp';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { SKIP_SEC } from '../../config/limits';
import { useApp } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { formatClock } from '../../utils/format';
import { Txt } from '../common/Txt';

const STEPS = { increment: SKIP_SEC, decrement: -SKIP_SEC };

const useStyles = makeStyles((colors) => ({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  reach: { flex: 1, justifyContent: 'center' },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.outline, pointerEvents: 'none' },
  done: { height: 6, borderRadius: 3, backgroundColor: colors.progress },
  knob: {
    position: 'absolute',
    right: -9,
    top: -6,
    width: 18,
    height: 18,
    borderRadius: 9,
    backgroundColor: colors.onVideo,
  },
}));

export function SeekBar({ onTouch, height }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { player } = useApp();
  const { sec, durationSec } = useStore(player.time);
  const [dragged, setDragged] = useState(null);
  const box = useRef({ left: 0, width: 1 });
  const shown = dragged ?? sec;

  const secondsAt = ({ nativeEvent }) =>
    clamp((nativeEvent.pageX - box.current.left) / box.current.width, 0, 1) * durationSec;
  function drag(event) {
    onTouch();
    setDragged(secondsAt(event));
  }

  return (
    <View style={styles.bar}>
      <Txt kind="strong" tone="onVideo">
        {formatClock(shown)}
      </Txt>
      <View
        testID="seek-bar"
        accessible
        role="slider"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.round(shown)}
        aria-valuetext={formatClock(shown)}
        accessibilityActions={Object.keys(STEPS).map((name) => ({ name }))}
        onAccessibilityAction={({ nativeEvent }) => player.skip(STEPS[nativeEvent.actionName])}
        onLayout={({ nativeEvent }) => (box.current.width = nativeEvent.layout.width || 1)}
        onStartShouldSetResponder={() => durationSec > 0}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          box.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
          drag(event);
        }}
        onResponderMove={drag}
        onResponderTerminate={() => setDragged(null)}
        onResponderRelease={(event) => {
          player.seek(secondsAt(event));
          setDragged(null);
        }}
        style={[styles.reach, { height }]}
      >
        <View style={styles.track}>
          <View
            style={[styles.done, { width: `${clamp((100 * shown) / (durationSec || Infinity), 0, 100)}%` }]}
          >
            <View style={styles.knob} />
          </View>
        </View>
      </View>
      <Txt kind="strong" tone="onVideo">
        {formatClock(durationSec)}
      </Txt>
    </View>
  );
}
