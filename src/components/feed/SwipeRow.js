import { createContext, memo, useContext, useEffect, useEffectEvent, useMemo, useState } from 'react';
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
const MARGIN = 5;

const useStyles = makeStyles((colors) => ({
  card: { margin: MARGIN, borderRadius: 12, backgroundColor: colors.surface, boxShadow: colors.shadow },
  under: {
    margin: MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 20,
    borderRadius: 12,
    backgroundColor: colors.accent,
  },
}));

// The card's content reaches it by context. So when the list uses a row again for another video, the gesture and
// the animation, which are dear to set up, are left as they are.
const ContentContext = createContext(null);
const Content = () => useContext(ContentContext);

const SlidingCard = memo(function SlidingCard({ setSwiping, setReleased }) {
  const styles = useStyles();
  const offset = useSharedValue(0);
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
    [offset, setSwiping, setReleased],
  );
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[styles.card, slide]}>
        <Content />
      </Animated.View>
    </GestureDetector>
  );
});

// A swipe to the right runs `start`, one to the left `end`, and the card slides back. Gesture Handler's Swipeable
// would cost several times as much for every row drawn. `children` is told when a swipe is under way, because in
// a browser one also ends in a press.
export function SwipeRow({ start, end, children }) {
  const styles = useStyles();
  const { services } = useApp();
  const [isSwiping, setSwiping] = useState(false);
  const [released, setReleased] = useState(null);

  const act = useEffectEvent((distance) => (distance > 0 ? start : end).onPress());
  useEffect(() => {
    if (!released) return undefined;
    if (Math.abs(released.distance) >= ACTS_AT) {
      services.device.tick();
      act(released.distance);
    }
    return services.clock.after(RETURN_MS, () => setSwiping(false));
  }, [released, services]);

  return (
    <ContentContext value={children(isSwiping)}>
      {isSwiping && (
        <View style={[StyleSheet.absoluteFill, styles.under]} aria-hidden>
          <Icon name={start.icon} size={26} tone="onAccent" />
          <Icon name={end.icon} size={26} tone="onAccent" />
        </View>
      )}
      <SlidingCard setSwiping={setSwiping} setReleased={setReleased} />
    </ContentContext>
  );
}
