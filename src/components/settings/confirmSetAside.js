// `group` is the locale group, "sync" or "storage", that names the unreadable thing.
export const confirmSetAside = (overlay, t, group) =>
  overlay.ask({
    icon: 'archive-outline',
    title: t(`${group}.setAside`),
    text: t(`${group}.setAsideText`),
    buttons: [{ title: t('common.setAside'), testID: 'confirm', value: true }],
  });
