import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApp, useAppState } from '../../context/appContext';
import { choiceLabel, choiceSheet } from '../common/choiceSheet';
import { Group, LinkRow, ToggleRow } from '../common/Rows';

const CHOSEN = {
  defaultView: 'home-outline',
  sort: 'swap-vertical-outline',
  layout: 'grid-outline',
  accent: 'color-palette-outline',
};

// One profile's preferences. `idPrefix` begins the test ids.
export function PreferenceRows({ profileId, idPrefix }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { family, overlay } = useApp();
  const values = useAppState(({ profiles, mutedWords }) => ({
    mutedCount: mutedWords.of(profileId).length,
    ...profiles.preferencesFor(profileId),
    name: profiles.get(profileId)?.name,
  }));
  const setter = (name) => (value) => family.setPreference(profileId, name, value);
  const toggle = (name, icon) => ({
    icon,
    title: t(`preference.${name}`),
    isOn: values[name],
    onChange: setter(name),
  });
  return (
    <Group title={t('settings.for', { name: values.name })}>
      <ToggleRow testID={`${idPrefix}-hide-shorts`} {...toggle('hideShorts', 'phone-portrait-outline')} />
      <ToggleRow testID={`${idPrefix}-hide-members`} {...toggle('hideMembersOnly', 'star-outline')} />
      <ToggleRow testID={`${idPrefix}-hide-streams`} {...toggle('hideStreams', 'radio-outline')} />
      <ToggleRow testID={`${idPrefix}-hide-saved`} {...toggle('hideSaved', 'bookmark-outline')} />
      <LinkRow
        testID={`${idPrefix}-muted`}
        icon="volume-mute-outline"
        title={t('muted.title')}
        value={values.mutedCount || undefined}
        onPress={() => navigation.navigate('MutedWords', { profileId })}
      />
      {Object.entries(CHOSEN).map(([name, icon]) => (
        <LinkRow
          key={name}
          icon={icon}
          title={t(`preference.${name}`)}
          value={choiceLabel(t, name, values[name])}
          onPress={() => overlay.showSheet(choiceSheet(t, name, values[name], setter(name)))}
        />
      ))}
      <LinkRow
        testID={`${idPrefix}-buttons`}
        icon="options-outline"
        title={t('buttons.title')}
        onPress={() => navigation.navigate('Buttons', { profileId })}
      />
    </Group>
  );
}
