import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHILD_TARGET } from '../../config/theme';
import { useAppValue } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Face } from '../parent/Face';

const useStyles = makeStyles((colors) => ({
  button: { width: CHILD_TARGET, height: CHILD_TARGET, alignItems: 'center', justifyContent: 'center' },
  lock: {
    position: 'absolute',
    right: 2,
    bottom: 4,
    padding: 4,
    borderRadius: 12,
    backgroundColor: colors.surface,
  },
}));

// In the Pictures style this is the only way out: to the parent check, and then the switcher.
export function LockButton({ style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useAppValue(({ profiles }) => profiles.active());
  if (!useIsFocused()) return <View style={[styles.button, style]} />;
  return (
    <Tap
      testID="tab-profiles"
      label={t('pictures.lock', { name: profile.name })}
      onPress={() => navigation.navigate('ProfilesTab')}
      style={[styles.button, style]}
    >
      <Face profile={profile} size={46} />
      <View style={styles.lock}>
        <Icon name="lock-closed" size={15} tone="secondary" />
      </View>
    </Tap>
  );
}
