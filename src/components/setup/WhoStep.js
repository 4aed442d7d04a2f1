import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROFILE_NAME_MAX } from '../../config/limits';
import { useApp } from '../../context/appContext';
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
  const [draft, setDraft] = useState(
    () => profile ?? { name: '', isKid: true, ...unusedLook(profiles.all()) },
  );
  const [style, setStyle] = useState(profile ? profiles.preferencesFor(profile.id).style : 'list');
  const [fault, setFault] = useState(null);
  const change = (changes) => setDraft({ ...draft, ...changes });

  function save() {
    const outcome = family.save(draft);
    if (outcome !== 'saved') return setFault(outcome);
    const { id } = profiles.all().find(({ name }) => name === cleanLine(draft.name));
    family.setPreference(id, 'style', style);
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
      onChange={() => setStyle(name)}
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
