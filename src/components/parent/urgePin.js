// Gives true for a parent who wants to set a PIN, false for one who does not, and undefined if they were interrupted.
export async function urgePin({ overlay, pinOffer }, t) {
  const isWanted = await overlay.ask({
    icon: 'keypad-outline',
    title: t('pin.urgeTitle'),
    text: t('pin.urgeText'),
    hasCancel: false,
    buttons: [
      { title: t('pin.set'), testID: 'pin-accept', value: true },
      { title: t('pin.skip'), testID: 'pin-skip', kind: 'plain', value: false },
    ],
  });
  if (isWanted !== undefined) pinOffer.noteMade();
  return isWanted;
}
