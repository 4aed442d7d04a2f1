import { Platform, View } from 'react-native';

// Content that something else lies over: out of reach of screen readers and of the keyboard, but still laid out.
export const Covered = ({ isCovered, ...props }) => (
  <View {...props} aria-hidden={isCovered} {...(Platform.OS === 'web' && { inert: isCovered })} />
);
