import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useApp } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { Icon } from '../common/Icon';

const STARTS_AT = 20;
const ACTS_AT = 56;
const REACH = 110;
const RETURN_MS = 140;

const useStyles = makeStyles((colors) => ({
  under: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 20,
    borderRadius: 12,
    backgroundColor: colors.accent,
  },
}));

// A swipe to the right runs `start`, one to the left `end`, and the row slides back. Gesture Handler's Swipeable
// would cost several times as much for every row drawn. `children` is told when a swipe is under way, because in
// a browser one also ends in a press.
export function SwipeRow({ start, end, children }) {
  const styles = useStyles();
  const { services } = useApp();
  const offset = useSharedValue(0);
  const [isSwiping, setSwiping] = useState(false);
  const [released, setReleased] = useState(null);
  const actions = useRef(null);

  useEffect(() => {
    actions.current = { start, end };
  });
  useEffect(() => {
    if (!released) return undefined;
    if (Math.abs(released.distance) >= ACTS_AT) {
      services.device.tick();
      actions.current[released.distance > 0 ? 'start' : 'end'].onPress();
    }
    return services.clock.after(RETURN_MS, () => setSwiping(false));
  }, [released, services]);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-STARTS_AT, STARTS_AT])
        .failOffsetY([-STARTS_AT, STARTS_AT])
        .onStart(() => scheduleOnRN(setSwiping, true))
        .onUpdate(({ translationX }) => offset.set(Math.max(-REACH, Math.min(REACH, translationX))))
        .onEnd(({ translationX }, isComplete) => {
          offset.set(withTiming(0, { duration: RETURN_MS }));
          scheduleOnRN(setReleased, { distance: isComplete ? translationX : 0 });
        }),
    [offset],
  );
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View>
      {isSwiping && (
        <View style={[StyleSheet.absoluteFill, styles.under]} aria-hidden>
          <Icon name={start.icon} size={26} tone="onAccent" />
          <Icon name={end.icon} size={26} tone="onAccent" />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={slide}>{children(isSwiping)}</Animated.View>
      </GestureDetector>
    </View>
  );
}
