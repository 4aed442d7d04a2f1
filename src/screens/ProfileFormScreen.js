import { useIsFocused } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { Fault, Field } from '../components/common/Field';
import { Group, ToggleRow } from '../components/common/Rows';
import { Screen } from '../components/common/Screen';
import { LookChoice } from '../components/parent/LookChoice';
import { urgePin } from '../components/parent/urgePin';
import { PROFILE_NAME_MAX } from '../config/limits';
import { useApp } from '../context/appContext';
import { useBack } from '../context/useBack';
import { useDraft } from '../context/useDraft';
import { usePaywall } from '../context/usePaywall';
import { unusedLook } from '../rules/family/avatars';

export function ProfileFormScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const app = useApp();
  const openPaywall = usePaywall();
  const { family, library, parentLock, overlay, profiles } = app;
  const [before] = useState(() => profiles.get(params?.profileId));
  const [initial] = useState(
    () =>
      before ?? {
        name: '',
        isKid: false,
        ...unusedLook(profiles.all()),
      },
  );
  const [changes, setChanges] = useDraft('changes', {});
  const [keptIds, setKeptIds] = useDraft('kept', []);
  const draft = { ...initial, ...changes };
  const [fault, setFault] = useState(null);
  const becomesKid = draft.isKid && !before?.isKid;
  const channels = before && becomesKid ? library.channelsOf(before.id) : [];

  function change(more) {
    setFault(null);
    setChanges({ ...changes, ...more });
  }

  function confirmKindChange() {
    const dropped = channels.map(({ id }) => id).filter((id) => !keptIds.includes(id));
    const kind = becomesKid ? 'toKid' : 'toAdult';
    const losses = { channels: dropped.length, ...app.channels.lossesOf(before.id, ...dropped) };
    return overlay.ask({
      icon: becomesKid ? 'happy-outline' : 'person-outline',
      title: t(`profile.${kind}`, { name: before.name }),
      text: t(`profile.${kind}Text`, losses),
      buttons: [{ kind: 'danger', testID: 'confirm', title: t(`profile.${kind}Action`), value: true }],
    });
  }

  async function save() {
    const changesKind = before && before.isKid !== draft.isKid && !family.faultIn(draft);
    if (changesKind && !(await confirmKindChange())) return;
    return store();
  }

  async function store() {
    const outcome = family.save(draft, keptIds);
    if (outcome === 'needsPremium') return openPaywall('profiles', store);
    if (outcome !== 'saved') return setFault(outcome);
    if (becomesKid && !parentLock.get().pin && (await urgePin(app, t))) navigation.replace('Pin');
    else if (navigation.isFocused()) navigation.goBack();
  }

  async function leave() {
    const question = {
      icon: 'pencil-outline',
      title: t('profile.discardTitle'),
      buttons: [{ kind: 'danger', title: t('profile.discard'), value: true }],
    };
    if (isEmpty(changes) || (await overlay.ask(question))) navigation.goBack();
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
      <LookChoice profile={draft} onChange={change} />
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
