import { Platform, View } from 'react-native';

// Content that something else lies over: out of reach of screen readers and of the keyboard, but still laid out.
export const Covered = ({ isCovered, ...props }) => (
  // Were it flattened away while uncovered, covering it would move a WebView inside to another parent.
  <View
    collapsable={false}
    {...props}
    aria-hidden={isCovered}
    {...(Platform.OS === 'web' && { inert: isCovered })}
  />
);
