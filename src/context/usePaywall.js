import { useNavigation } from '@react-navigation/native';
import { useApp } from './appContext';

// Gives a function that opens the Paywall for a reason, and after a purchase goes on with what was interrupted.
export function usePaywall() {
  const { premium } = useApp();
  const navigation = useNavigation();
  return (reason, goOn) => {
    premium.setInterrupted(goOn);
    navigation.navigate('Paywall', { reason, goesOn: true });
  };
}
