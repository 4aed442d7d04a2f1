import { useTranslation } from 'react-i18next';
import { confirmDanger } from '../components/channels/channelMenus';
import { Button } from '../components/common/Button';
import { Group, LinkRow } from '../components/common/Rows';
import { Screen } from '../components/common/Screen';
import { ProfileRow } from '../components/parent/ProfileRow';
import { ChildRows } from '../components/settings/ChildRows';
import { PreferenceRows } from '../components/settings/PreferenceRows';
import { TransferRows } from '../components/settings/TransferRows';
import { useApp, useAppState } from '../context/appContext';
import { isLastAdult } from '../rules/family/profiles';

// Everything about one profile, without switching to it.
export function ProfileScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { family, overlay, profiles } = useApp();
  const { profileId } = params;
  const { profile, all, count } = useAppState(({ library }) => ({
    profile: profiles.get(profileId),
    all: profiles.all(),
    count: library.channelsOf(profileId).length,
  }));
  if (!profile) return <Screen title={t('tab.profiles')} onBack={navigation.goBack} />;

  async function remove() {
    const question = {
      title: t('common.deleteNamed', { name: profile.name }),
      text: t('profile.deleteText'),
      action: t('profile.delete'),
    };
    if (!(await confirmDanger(overlay, question)) || family.remove(profileId) !== 'saved') return;
    if (profileId === profiles.activeId()) navigation.reset({ routes: [{ name: 'Switcher' }] });
    else navigation.goBack();
  }

  return (
    <Screen title={profile.name} onBack={navigation.goBack}>
      <Group>
        <ProfileRow
          testID="profile-edit"
          profile={profile}
          aria-label={t('profile.edit')}
          onPress={() => navigation.navigate('ProfileForm', params)}
        />
        <LinkRow
          testID="profile-channels"
          icon="tv-outline"
          title={t('tab.channels')}
          note={profile.isKid && t('profile.kidChannels')}
          value={count}
          onPress={() => navigation.navigate('ProfileChannels', params)}
        />
      </Group>
      {profile.isKid && <ChildRows profile={profile} />}
      <PreferenceRows profileId={profileId} idPrefix="profile" />
      <TransferRows profileId={profileId} idPrefix="profile" />
      {!isLastAdult(profile, all) && (
        <Button kind="danger" testID="profile-delete" title={t('profile.delete')} onPress={remove} />
      )}
    </Screen>
  );
}
