const OVER_VIDEO = {
  video: '#000000',
  onVideo: '#FFFFFF',
  progress: '#FFB85C',
  videoShade: 'rgba(0, 0, 0, 0.75)',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

// The pictures that a child sees are the same by day and by night.
const DRAWN = { night: '#2B2F55', nightHill: '#4A5584', moon: '#FFE2A8' };

const SCHEMES = {
  light: {
    background: '#F0F0F0',
    childBackground: '#FBF2E4',
    surface: '#FFFFFF',
    border: '#E7E7E7',
    outline: '#8A8A8A',
    text: '#333333',
    secondary: '#666666',
    danger: '#B3261E',
    onAccent: '#FFFFFF',
    shadow: '0 1px 3px rgba(0, 0, 0, 0.1)',
  },
  dark: {
    background: '#000000',
    childBackground: '#17130F',
    surface: '#1C1C1E',
    border: '#38383A',
    outline: '#8E8E93',
    text: '#FFFFFF',
    secondary: '#DACCBD',
    danger: '#FF9D94',
    onAccent: '#141414',
    shadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
  },
};

// Also the colours of avatars. The first is the default.
export const ACCENTS = {
  walnut: { light: '#85634A', dark: '#CDADA0' },
  fern: { light: '#437051', dark: '#8AC4A0' },
  harbour: { light: '#3A6790', dark: '#80AECE' },
  plum: { light: '#6A5A98', dark: '#A898C8' },
  brick: { light: '#96505A', dark: '#D6A0A8' },
};
export const ACCENT_NAMES = Object.keys(ACCENTS);

// The pictures that a profile can have, by their names in the icon font. The first is an adult's by default.
export const AVATAR_ICONS = [
  'person',
  'paw',
  'fish',
  'rocket',
  'flower',
  'star',
  'football',
  'boat',
  'planet',
  'leaf',
  'bug',
  'musical-notes',
];

export function paletteFor(scheme, accentName) {
  const accent = ACCENTS[accentName][scheme];
  return { ...OVER_VIDEO, ...DRAWN, ...SCHEMES[scheme], scheme, accent, tint: `${accent}1F` };
}

export const GUTTER = 16;
export const TARGET = 44;
export const CHILD_TARGET = 64;
export const READING_WIDTH = 640;
export const SPLIT_MIN_WIDTH = 700;
export const SHORT_WINDOW_HEIGHT = 500;
