export const BUTTON_ICONS = {
  captions: 'chatbox-ellipses-outline',
  quality: 'options-outline',
  back: 'play-back-outline',
  forward: 'play-forward-outline',
  speed: 'speedometer-outline',
  later: 'bookmark-outline',
  share: 'share-outline',
  open: 'open-outline',
  next: 'play-skip-forward-outline',
  pip: 'browsers-outline',
  tv: 'tv-outline',
};
