jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-video', () => ({
  createVideoPlayer: jest.fn(),
  VideoAirPlayButton: require('react-native').View,
}));
jest.mock('@expo/vector-icons/Ionicons', () => require('react-native').Text);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

// A WebView that keeps its props for tests to call, and notes what the app injects.
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  const injectJavaScript = jest.fn();
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript }));
    return createElement('WebView', props);
  }
  return { WebView, injectJavaScript };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
