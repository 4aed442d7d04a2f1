import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useApp } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { Icon } from '../common/Icon';

const useStyles = makeStyles((colors) => ({
  action: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.accent,
  },
  container: { overflow: 'visible' },
}));

// A swipe to the right runs `start`, one to the left `end`. In a browser a swipe also ends in a press, so
// `onSwiping` lets the row ignore that.
export function SwipeRow({ id, start, end, onSwiping, children }) {
  const styles = useStyles();
  const { services } = useApp();
  const swipeable = useRef(null);

  // The list reuses this row for other videos.
  useEffect(() => {
    const row = swipeable.current;
    return () => {
      row?.reset();
      onSwiping(false);
    };
  }, [id, onSwiping]);

  const panel = ({ icon }) => (
    <View style={styles.action} aria-hidden>
      <Icon name={icon} size={26} tone="onAccent" />
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.container}
      dragOffsetFromLeftEdge={20}
      dragOffsetFromRightEdge={20}
      overshootFriction={6}
      renderLeftActions={() => panel(start)}
      renderRightActions={() => panel(end)}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableClose={() => onSwiping(false)}
      onSwipeableWillOpen={(direction) => {
        swipeable.current.close();
        services.device.tick();
        (direction === 'right' ? start : end).onPress();
      }}
    >
      {children}
    </Swipeable>
  );
}
