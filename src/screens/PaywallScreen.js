import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Paywall } from '../components/premium/Paywall';
import { useApp, useAppValue } from '../context/appContext';

// Opened for a `reason`, it closes once there is Premium.
export function PaywallScreen({ navigation, route: { params = {} } }) {
  const { premium } = useApp();
  const isDone = useAppValue(premium.isActive) && Boolean(params.reason);
  const isFocused = useIsFocused();
  const leave = useEffectEvent(() => {
    navigation.goBack();
    if (params.goesOn) premium.goOn();
  });
  useEffect(() => void (isDone && isFocused && leave()), [isDone, isFocused]);
  return <Paywall reason={params.reason} onBack={navigation.goBack} />;
}
