import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../components/common/Button';
import { Field } from '../components/common/Field';
import { Group, Row } from '../components/common/Rows';
import { Screen } from '../components/common/Screen';
import { Txt } from '../components/common/Txt';
import { MUTED_PHRASE_MAX } from '../config/limits';
import { useApp, useAppValue } from '../context/appContext';
import { useDraft } from '../context/useDraft';

export function MutedWordsScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { mutedWords, profiles } = useApp();
  const { profileId } = params;
  const phrases = useAppValue(() => mutedWords.of(profileId));
  const [text, setText] = useDraft('phrase', '');
  const [fault, setFault] = useState(null);

  function add() {
    const outcome = mutedWords.add(profileId, text);
    setFault(outcome === 'saved' ? null : outcome);
    if (outcome === 'saved') setText('');
  }

  return (
    <Screen title={t('muted.title')} onBack={navigation.goBack}>
      <Txt tone="secondary">{t(profiles.get(profileId)?.isKid ? 'muted.introKid' : 'muted.intro')}</Txt>
      <Field
        testID="muted-input"
        label={t('muted.label')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={add}
        blurOnSubmit={false}
        autoCapitalize="none"
        error={fault && t(`fault.${fault}`, { max: MUTED_PHRASE_MAX })}
      >
        <Button title={t('feed.add')} onPress={add} />
      </Field>
      {phrases.length > 0 && (
        <Group>
          {phrases.map(({ id, name }) => (
            <Row
              key={id}
              title={name}
              trailing={
                <IconButton
                  icon="close"
                  tone="secondary"
                  label={t('muted.remove', { name })}
                  onPress={() => mutedWords.remove(profileId, id)}
                />
              }
            />
          ))}
        </Group>
      )}
    </Screen>
  );
}
