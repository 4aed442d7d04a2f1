import { useTranslation } from 'react-i18next';
import { useApp, useAppState } from '../../context/appContext';
import { useDraft } from '../../context/useDraft';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Field } from '../common/Field';
import { Txt } from '../common/Txt';
import { ChannelChoices } from './ChannelChoices';
import { ChannelPreview } from './ChannelPreview';

// A field for a link, a handle or a name, and what it finds.
export function FindChannel({ profileId, onFollow }) {
  const { t } = useTranslation();
  const { lookup, services } = useApp();
  const state = useAppState(() => lookup.store.getState());
  const { isBusy, preview, problem, linkKind } = state.isChosen ? {} : state;
  const { results } = state;
  const [text, setText] = useDraft('query', '');

  const find = (input) => input.trim() && lookup.find(profileId, input);
  async function paste() {
    const pasted = await services.device.readClipboard();
    if (!pasted) return lookup.noteEmptyClipboard();
    setText(pasted);
    find(pasted);
  }

  return (
    <>
      <Field
        testID="add-input"
        label={t('add.label')}
        placeholder={t('add.placeholder')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => find(text)}
        error={
          problem && [t(`problem.${problem}`), linkKind && t(`link.${linkKind}`)].filter(Boolean).join(' ')
        }
        autoCapitalize="none"
        enterKeyHint="search"
        selectTextOnFocus
      >
        {text ? (
          <Button title={t('add.go')} onPress={() => find(text)} />
        ) : (
          <Button kind="secondary" icon="clipboard-outline" title={t('add.paste')} onPress={paste} />
        )}
      </Field>
      {isBusy && <EmptyState title={t('add.looking')} />}
      {preview && (
        <ChannelPreview key={preview.id} profileId={profileId} preview={preview} onFollow={onFollow} />
      )}
      {results?.length > 0 && (
        <ChannelChoices
          profileId={profileId}
          title={t('add.results')}
          channels={results.map((found) => ({ ...found, note: found.details.join(' · ') }))}
        />
      )}
      {results?.length === 0 && (
        <EmptyState icon="search-outline" title={t('add.noResults')} text={t('add.noResultsText')} />
      )}
      {!isBusy && !preview && !results && (
        <Txt kind="note" tone="secondary">
          {t('add.hint')}
        </Txt>
      )}
    </>
  );
}
