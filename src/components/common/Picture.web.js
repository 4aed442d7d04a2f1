const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' };
const hide = (event) => (event.target.hidden = true);

// In a browser, expo-image has the page laid out again for every picture that it draws.
export const Picture = ({ url }) => (
  <img key={url} src={url} alt="" decoding="async" draggable={false} onError={hide} style={FILL} />
);
