import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppValue } from '../../context/appContext';
import { useColors } from '../../context/look';
import { Button } from '../common/Button';
import { EmptyPage } from '../common/EmptyState';

// In place of the Feed and Channels when the active profile cannot be used. It never falls back to another.
export function Blocked() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standing = useAppValue(({ profiles }) => profiles.standing());
  return (
    <View style={{ flex: 1, backgroundColor: useColors().background }}>
      <EmptyPage
        icon={standing === 'locked' ? 'lock-closed-outline' : 'hand-left-outline'}
        title={t(`blocked.${standing}.title`)}
        text={t(`blocked.${standing}.text`)}
      >
        {standing === 'locked' && (
          <Button title={t('paywall.see')} onPress={() => navigation.navigate('Paywall')} />
        )}
        <Button
          testID="grown-up"
          kind={standing === 'locked' ? 'secondary' : 'primary'}
          title={t(`blocked.${standing}.button`)}
          onPress={() => navigation.navigate('ProfilesTab')}
        />
      </EmptyPage>
    </View>
  );
}
