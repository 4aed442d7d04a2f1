import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

// Fills its parent. In a row that is used again, it never shows the picture before.
export const Picture = ({ url }) => (
  <Image source={url} recyclingKey={url} accessibilityLabel="" style={StyleSheet.absoluteFill} />
);
