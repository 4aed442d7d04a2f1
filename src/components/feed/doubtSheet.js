const NAMES_SHOWN = 50;

// The channels that may have videos missing, each with its cause.
export function showDoubts({ doubts, overlay, refresh }, t, navigation) {
  const all = doubts.list();
  overlay.showSheet({
    title: t('doubt.count', { count: all.length }),
    options: [
      all.some(({ cause }) => cause !== 'needsPremium') && {
        icon: 'refresh',
        title: t('doubt.tryAgain'),
        onPress: () => refresh.run({ isManual: true }),
      },
      all.some(({ cause }) => cause === 'needsPremium') && {
        icon: 'sparkles-outline',
        title: t('status.needsPremium'),
        onPress: () => navigation.navigate('FeedTab', { screen: 'Paywall', params: { reason: 'channels' } }),
      },
      ...all.slice(0, NAMES_SHOWN).map(({ name, cause }) => ({ title: name, note: t(`doubt.${cause}`) })),
      all.length > NAMES_SHOWN && { title: t('common.andMore', { count: all.length - NAMES_SHOWN }) },
    ],
  });
}
