import { WebView } from 'react-native-webview';
import { useApp } from '../../context/appContext';
import { useColors } from '../../context/look';

// A bundled page, with no script. Its links open outside the app.
export function WebPage({ html, title }) {
  const { services } = useApp();
  const backgroundColor = useColors().background;
  function decide({ url }) {
    if (url.startsWith('about:')) return true;
    services.device.openLink(url);
    return false;
  }
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={title}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      onShouldStartLoadWithRequest={decide}
      onOpenWindow={({ nativeEvent }) => services.device.openLink(nativeEvent.targetUrl)}
      style={{ backgroundColor }}
    />
  );
}
