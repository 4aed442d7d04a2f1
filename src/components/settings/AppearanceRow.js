import { useTranslation } from 'react-i18next';
import { useApp, useAppValue } from '../../context/appContext';
import { APPEARANCES } from '../../stores/app/appearanceStore';
import { choiceLabel, choiceSheet } from '../common/choiceSheet';
import { LinkRow } from '../common/Rows';

export function AppearanceRow() {
  const { t } = useTranslation();
  const { appearance, overlay } = useApp();
  const current = useAppValue(appearance.get);
  const choose = () => overlay.showSheet(choiceSheet(t, 'appearance', current, appearance.set, APPEARANCES));
  return (
    <LinkRow
      testID="settings-appearance"
      icon="contrast-outline"
      title={t('preference.appearance')}
      value={choiceLabel(t, 'appearance', current)}
      onPress={choose}
    />
  );
}
