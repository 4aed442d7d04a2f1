import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { useApp } from '../../context/appContext';
import { useColors } from '../../context/look';
import { isPlayerPage, mayLoadInPlayer } from '../../rules/player/embedNavigation';
import { EMBED_FRAME_SCRIPT } from '../../utils/player/playerPage';
import { scriptJson } from '../../utils/text';
import { usePlayerPage } from './usePlayerPage';

export function Embed({ playSession }) {
  const { player, services } = useApp();
  const backgroundColor = useColors().video;
  const source = usePlayerPage(playSession);
  const webView = useRef(null);
  const { isKid, videoId } = playSession;
  const origin = source.baseUrl;

  useEffect(
    () =>
      player.connect((message) =>
        webView.current?.injectJavaScript(`window.obey(${scriptJson(message)}); true;`),
      ),
    [player],
  );

  const openOutside = (url) => !isKid && services.device.openLink(url);

  function decide({ url, isTopFrame, navigationType }) {
    const isAllowed = mayLoadInPlayer({
      url,
      isFrame: Platform.OS === 'ios' && isTopFrame === false,
      origin,
      videoId,
    });
    if (!isAllowed && navigationType === 'click') openOutside(url);
    return isAllowed;
  }

  return (
    <WebView
      ref={webView}
      testID="embed"
      source={source}
      onMessage={({ nativeEvent }) => player.receive(nativeEvent.data)}
      // Any narrower list would send other addresses to the system browser without asking `decide`.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={decide}
      // Android lets a navigation through when `decide` is slow to answer.
      onNavigationStateChange={({ url }) => url && !isPlayerPage(url, origin) && player.reload()}
      onOpenWindow={({ nativeEvent }) => openOutside(nativeEvent.targetUrl)}
      onContentProcessDidTerminate={player.reload}
      onRenderProcessGone={player.reload}
      {...(Platform.OS === 'ios' && {
        injectedJavaScript: EMBED_FRAME_SCRIPT,
        injectedJavaScriptForMainFrameOnly: false,
      })}
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      allowsPictureInPictureMediaPlayback
      allowsAirPlayForMediaPlayback
      allowsFullscreenVideo={!isKid}
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      focusable={!isKid}
      style={{ backgroundColor }}
    />
  );
}
