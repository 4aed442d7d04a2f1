import { useIsFocused } from '@react-navigation/native';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { Fault, Field } from '../components/common/Field';
import { Group, ToggleRow } from '../components/common/Rows';
import { Screen } from '../components/common/Screen';
import { ColorChoice } from '../components/settings/ColorChoice';
import { PROFILE_NAME_MAX } from '../config/limits';
import { ACCENT_NAMES } from '../config/theme';
import { useApp } from '../context/appContext';
import { useBack } from '../context/useBack';

export function ProfileFormScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { family, library, lockSettings, overlay, profiles } = useApp();
  const [before] = useState(() => profiles.get(params?.profileId));
  const [initial] = useState(
    () =>
      before ?? {
        name: '',
        isKid: false,
        avatarColor: ACCENT_NAMES[profiles.all().length % ACCENT_NAMES.length],
      },
  );
  const [draft, setDraft] = useState(initial);
  const [keptIds, setKeptIds] = useState([]);
  const [fault, setFault] = useState(null);
  const becomesKid = draft.isKid && !before?.isKid;
  const channels = before && becomesKid ? library.channelsOf(before.id) : [];

  function change(changes) {
    setFault(null);
    setDraft({ ...draft, ...changes });
  }

  async function save() {
    const outcome = family.save(draft, keptIds);
    if (outcome === 'needsPremium') return navigation.navigate('Paywall', { reason: 'profiles' });
    if (outcome !== 'saved') return setFault(outcome);
    const buttons = [
      { title: t('pin.set'), testID: 'pin-accept', value: true },
      { title: t('pin.skip'), testID: 'pin-skip', kind: 'plain', value: false },
    ];
    const urge = {
      icon: 'keypad-outline',
      title: t('pin.urgeTitle'),
      text: t('pin.urgeText'),
      buttons,
      hasCancel: false,
    };
    if (becomesKid && !lockSettings.get().pin && (await overlay.ask(urge))) navigation.replace('Pin');
    else if (navigation.isFocused()) navigation.goBack();
  }

  async function leave() {
    const question = {
      icon: 'pencil-outline',
      title: t('profile.discardTitle'),
      buttons: [{ kind: 'danger', title: t('profile.discard'), value: true }],
    };
    if (draft === initial || (await overlay.ask(question))) navigation.goBack();
  }

  useBack(useIsFocused(), leave);

  const faultText = fault && t(`fault.${fault}`, { max: PROFILE_NAME_MAX });
  const isNameFault = fault?.startsWith('name');
  return (
    <Screen
      title={t(before ? 'profile.edit' : 'profile.add')}
      onBack={leave}
      actions={<Button testID="profile-save" title={t('common.save')} onPress={save} />}
    >
      <Field
        testID="profile-name"
        label={t('profile.name')}
        value={draft.name}
        onChangeText={(name) => change({ name })}
        error={isNameFault && faultText}
        autoFocus={!before}
      />
      <ColorChoice
        name={draft.name.trim()}
        value={draft.avatarColor}
        onChange={(avatarColor) => change({ avatarColor })}
      />
      <Group>
        <ToggleRow
          testID="profile-kid"
          icon="happy-outline"
          title={t('profile.isKid')}
          note={t('profile.isKidNote')}
          isOn={draft.isKid}
          onChange={(isKid) => change({ isKid })}
        />
      </Group>
      <Fault text={!isNameFault && faultText} />
      {channels.length > 0 && (
        <Group title={t('profile.keep')} note={t('profile.keepNote')}>
          {channels.map(({ id, name }) => (
            <ToggleRow
              key={id}
              testID={`keep-${id}`}
              title={name}
              isOn={keptIds.includes(id)}
              onChange={() => setKeptIds(xor(keptIds, [id]))}
            />
          ))}
        </Group>
      )}
    </Screen>
  );
}
