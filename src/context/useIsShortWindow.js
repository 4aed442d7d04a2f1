import { useWindowDimensions } from 'react-native';
import { SHORT_WINDOW_HEIGHT } from '../config/theme';

// A phone on its side.
export const useIsShortWindow = () => useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
