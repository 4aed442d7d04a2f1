import { useEffect, useEffectEvent } from 'react';
import { useApp } from '../context/appContext';

// Draws nothing: passing the guard in front of it is the whole of the parent's answer.
export function MoreTimeScreen({ navigation, route: { params } }) {
  const { player, screenTime } = useApp();
  const grant = useEffectEvent(() => {
    if (!params?.finishesVideo) screenTime.grantMoreTime();
    else if (screenTime.store.getState().stopped) player.open(screenTime.grantRestOfVideo());
    navigation.goBack();
  });
  useEffect(() => grant(), []);
  return null;
}
