import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROFILE_NAME_MAX } from '../../config/limits';
import { useApp } from '../../context/appContext';
import { useDraft } from '../../context/useDraft';
import { unusedLook } from '../../rules/family/avatars';
import { cleanLine } from '../../utils/text';
import { Field } from '../common/Field';
import { Group } from '../common/Rows';
import { TickRow } from '../common/TickRow';
import { LookChoice } from '../parent/LookChoice';
import { SetupStep } from './SetupStep';

export function WhoStep({ profile, onBack, onNext }) {
  const { t } = useTranslation();
  const { family, profiles } = useApp();
  const [changes, setChanges] = useDraft(`changes to ${profile?.id}`, {});
  const before = profile
    ? { ...profile, style: profiles.preferencesFor(profile.id).style }
    : { name: '', isKid: true, style: 'list', ...unusedLook(profiles.all()) };
  const { style, ...draft } = { ...before, ...changes };
  const [fault, setFault] = useState(null);
  const change = (more) => setChanges({ ...changes, ...more });

  function save() {
    const outcome = family.save(draft);
    if (outcome !== 'saved') return setFault(outcome);
    const { id } = profiles.all().find(({ name }) => name === cleanLine(draft.name));
    family.setPreference(id, 'style', style);
    setChanges({});
    onNext({ profileId: id });
  }

  const styleRow = (name, icon) => (
    <TickRow
      testID={`style-${name}`}
      role="radio"
      icon={icon}
      title={t(`setup.${name}`)}
      note={t(`setup.${name}Note`)}
      isTicked={style === name}
      onChange={() => change({ style: name })}
    />
  );
  return (
    <SetupStep step="who" question={t('setup.who')} onBack={onBack} next={{ onPress: save }}>
      <Field
        testID="profile-name"
        label={t('profile.name')}
        value={draft.name}
        onChangeText={(name) => change({ name })}
        error={fault && t(`fault.${fault}`, { max: PROFILE_NAME_MAX })}
        autoFocus={!profile}
      />
      <LookChoice profile={draft} onChange={change} />
      <Group>
        {styleRow('list', 'book-outline')}
        {styleRow('pictures', 'images-outline')}
      </Group>
    </SetupStep>
  );
}
