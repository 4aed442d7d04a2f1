import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { Group } from '../components/common/Rows';
import { Screen } from '../components/common/Screen';
import { ProfileRow } from '../components/parent/ProfileRow';
import { useApp, useAppValue } from '../context/appContext';

export function SwitcherScreen({ navigation }) {
  const { t } = useTranslation();
  const { family, overlay, profiles } = useApp();
  const all = useAppValue(profiles.all);

  async function choose(profile) {
    const outcome = await family.switchTo(profile.id);
    if (outcome === 'needsPremium') navigation.navigate('Paywall', { reason: 'profiles' });
    if (outcome === 'unsaved') overlay.toast({ key: 'profile.switchFailed' });
  }

  return (
    <Screen title={t('profile.who')} testID="switcher">
      <Group>
        {all.map((profile) => (
          <ProfileRow
            key={profile.id}
            testID={`switch-${profile.name}`}
            profile={profile}
            onPress={() => choose(profile)}
          />
        ))}
      </Group>
      <Button
        kind="secondary"
        icon="people-outline"
        title={t('profile.manage')}
        onPress={() => navigation.navigate('ProfileList')}
      />
    </Screen>
  );
}
