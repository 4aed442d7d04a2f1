const FILL = { flex: 1, width: '100%', border: 0 };

export const WebPage = ({ html, title }) => (
  <iframe
    title={title}
    srcDoc={html}
    sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
    style={FILL}
  />
);
