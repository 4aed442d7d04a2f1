import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChannelChoices } from '../components/channels/ChannelChoices';
import { ChannelPreview } from '../components/channels/ChannelPreview';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Fault, Field } from '../components/common/Field';
import { Screen } from '../components/common/Screen';
import { Segments } from '../components/common/Segments';
import { Txt } from '../components/common/Txt';
import { useApp, useAppState } from '../context/appContext';
import suggestions from '../data/suggestedChannels.json';
import { suggestionListFor } from '../rules/suggestions';

// With a `profileId` it builds that profile's list from Settings. Otherwise it adds to the active one.
export function AddChannelScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { lookup, profiles, services } = useApp();
  const profileId = params.profileId ?? profiles.activeId();
  const { isBusy, preview, results, problem, profile } = useAppState(() => ({
    ...lookup.store.getState(),
    profile: profiles.get(profileId),
  }));
  const [tab, setTab] = useState(params.tab ?? 'find');
  const [text, setText] = useState('');
  useEffect(() => lookup.reset, [lookup]);

  const find = (input) => input.trim() && lookup.find(profileId, input);
  async function paste() {
    const pasted = await services.device.readClipboard();
    if (!pasted) return lookup.store.setState({ problem: 'clipboardEmpty' });
    setText(pasted);
    find(pasted);
  }
  async function follow(folder) {
    const outcome = await lookup.follow(profileId, preview, folder);
    if (outcome === 'needsPremium') navigation.navigate('Paywall', { reason: 'channels' });
    if (outcome !== 'followed' || !navigation.isFocused()) return;
    navigation.goBack();
    if (!params.profileId) navigation.getParent().navigate('FeedTab');
  }
  function showTab(id) {
    lookup.reset();
    setTab(id);
  }

  const error = problem && t(`problem.${problem}`);
  const list = suggestionListFor(suggestions, {
    isKid: profile?.isKid,
    region: services.device.locale().region,
  });
  const choices = { profileId, onChoose: (id) => lookup.open(profileId, id) };
  const isSuggesting = tab === 'suggested' && !isBusy && !preview;
  return (
    <Screen
      title={profile?.isKid || params.profileId ? t('add.for', { name: profile?.name }) : t('add.title')}
      onBack={tab === 'suggested' && !isSuggesting ? lookup.reset : navigation.goBack}
    >
      <Segments
        value={tab}
        onChange={showTab}
        options={['find', 'suggested'].map((id) => ({ id, title: t(`add.${id}`) }))}
      />
      {tab === 'find' ? (
        <Field
          testID="add-input"
          label={t('add.label')}
          placeholder={t('add.placeholder')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => find(text)}
          error={error}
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
      ) : (
        <Fault text={error} />
      )}
      {isBusy && <EmptyState title={t('add.looking')} />}
      {preview && (
        <ChannelPreview key={preview.id} profileId={profileId} preview={preview} onFollow={follow} />
      )}
      {results?.length > 0 && (
        <ChannelChoices
          {...choices}
          title={t('add.results')}
          channels={results.map((found) => ({ ...found, note: found.details.join(' · ') }))}
        />
      )}
      {results?.length === 0 && (
        <EmptyState icon="search-outline" title={t('add.noResults')} text={t('add.noResultsText')} />
      )}
      {tab === 'find' && !isBusy && !preview && !results && (
        <Txt kind="note" tone="secondary">
          {t('add.hint')}
        </Txt>
      )}
      {isSuggesting && (
        <ChannelChoices
          {...choices}
          title={t(`add.list.${list.length === 2 ? 'region' : list}`)}
          channels={suggestions[list].map((found) => ({ ...found, note: t(`category.${found.category}`) }))}
        />
      )}
    </Screen>
  );
}
