import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { Group } from '../components/common/Rows';
import { Screen } from '../components/common/Screen';
import { ProfileRow } from '../components/parent/ProfileRow';
import { useApp, useAppValue } from '../context/appContext';
import { usePaywall } from '../context/usePaywall';

export function ProfileListScreen({ navigation }) {
  const { t } = useTranslation();
  const { premium, profiles } = useApp();
  const all = useAppValue(profiles.all);
  const openPaywall = usePaywall();
  const openForm = () => navigation.navigate('ProfileForm');
  const add = () => (premium.isActive() ? openForm() : openPaywall('profiles', openForm));
  return (
    <Screen title={t('tab.profiles')} onBack={navigation.goBack}>
      <Group note={t('profile.listNote')}>
        {all.map((profile) => (
          <ProfileRow
            key={profile.id}
            testID={`edit-${profile.name}`}
            profile={profile}
            onPress={() => navigation.navigate('Profile', { profileId: profile.id })}
          />
        ))}
      </Group>
      <Button
        testID="profile-setup"
        icon="happy-outline"
        title={t('setup.title')}
        onPress={() => navigation.navigate('ChildSetup')}
      />
      <Button kind="secondary" testID="profile-add" icon="add" title={t('profile.add')} onPress={add} />
    </Screen>
  );
}
