import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppValue } from '../../context/appContext';
import { Tap } from '../common/Tap';
import { Txt } from '../common/Txt';
import { Face } from './Face';

const styles = StyleSheet.create({
  box: { maxWidth: 64, alignItems: 'center', justifyContent: 'center', marginLeft: -6, marginRight: 4 },
});

// Whose profile this is, where there is more than one. It leads to the switcher.
export function ActiveProfile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useAppValue(({ profiles }) => profiles.all().length > 1 && profiles.active());
  if (!profile) return null;
  return (
    <Tap
      testID="active-profile"
      label={t('profile.isActive', { name: profile.name })}
      onPress={() => navigation.navigate('ProfilesTab')}
      style={styles.box}
    >
      <Face profile={profile} size={30} />
      <Txt kind="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {profile.name}
      </Txt>
    </Tap>
  );
}
