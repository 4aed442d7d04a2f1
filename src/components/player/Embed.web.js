import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/appContext';
import { usePlayerPage } from './usePlayerPage';

const FILL = { flex: 1, width: '100%', border: 0 };
const CONFINED = 'allow-scripts allow-same-origin allow-presentation';

export function Embed({ playSession }) {
  const { t } = useTranslation();
  const { player } = useApp();
  const { html, baseUrl } = usePlayerPage(playSession);
  const frame = useRef(null);
  const loads = useRef(0);
  const { isKid } = playSession;

  useEffect(() => {
    const onMessage = (event) => event.source === frame.current?.contentWindow && player.receive(event.data);
    window.addEventListener('message', onMessage);
    const disconnect = player.connect((message) =>
      frame.current?.contentWindow.postMessage(message, baseUrl),
    );
    return () => {
      window.removeEventListener('message', onMessage);
      disconnect();
    };
  }, [player, baseUrl]);

  return (
    <iframe
      ref={frame}
      data-testid="embed"
      title={t('player.frame')}
      srcDoc={html}
      sandbox={isKid ? CONFINED : `${CONFINED} allow-popups allow-popups-to-escape-sandbox`}
      allow={`autoplay *; encrypted-media *; picture-in-picture *; fullscreen ${isKid ? "'none'" : '*'}`}
      tabIndex={isKid ? -1 : undefined}
      // A second load means that something has taken the frame elsewhere.
      onLoad={() => ++loads.current > 1 && player.reload()}
      style={FILL}
    />
  );
}
