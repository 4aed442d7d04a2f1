import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppValue } from '../../context/appContext';
import { useColors } from '../../context/look';
import { TimesUp } from '../child/TimesUp';
import { Button } from '../common/Button';
import { EmptyPage } from '../common/EmptyState';

const ICONS = {
  needsPremium: 'lock-closed-outline',
  askGrownUp: 'hand-left-outline',
  noProfile: 'people-outline',
};

// In place of the Feed and Channels when the active profile cannot be used. It never falls back to another.
export function Blocked() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const reason = useAppValue(({ access }) => access.blockReason());
  if (reason === 'timeUp') return <TimesUp />;
  if (!reason) return null;
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyPage icon={ICONS[reason]} title={t(`blocked.${reason}.title`)} text={t(`blocked.${reason}.text`)}>
        {reason === 'needsPremium' && (
          <Button
            title={t('paywall.see')}
            onPress={() => navigation.navigate('Paywall', { reason: 'profiles' })}
          />
        )}
        <Button
          testID="grown-up"
          kind={reason === 'needsPremium' ? 'secondary' : 'primary'}
          title={t(`blocked.${reason}.button`)}
          onPress={() => navigation.navigate('ProfilesTab')}
        />
      </EmptyPage>
    </View>
  );
}
