import { useTranslation } from 'react-i18next';
import { FindChannel } from '../components/channels/FindChannel';
import { AlsoFor } from '../components/channels/Siblings';
import { Suggestions } from '../components/channels/Suggestions';
import { WithChosenPreview } from '../components/channels/WithChosenPreview';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { Segments } from '../components/common/Segments';
import { useApp, useAppValue } from '../context/appContext';
import { useDraft } from '../context/useDraft';
import { usePaywall } from '../context/usePaywall';
import { withinLimit } from '../rules/family/plan';

// With a `profileId` it builds that profile's list from Settings. Otherwise it adds to the active one.
export function AddChannelScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { library, lookup, premium, profiles } = useApp();
  const openPaywall = usePaywall();
  const profileId = params.profileId ?? profiles.activeId();
  const profile = useAppValue(() => profiles.get(profileId));
  const [tab, setTab] = useDraft('tab', params.tab ?? 'find');
  const [ticked, setTicked] = useDraft('ticked', []);
  const [alsoFor, setAlsoFor] = useDraft('alsoFor', []);

  function finish(attempt, { stays } = {}) {
    const outcome = attempt();
    if (outcome === 'needsPremium') openPaywall('channels', () => finish(attempt, { stays }));
    if (outcome !== 'followed') return;
    if (stays) return lookup.closeChosen();
    navigation.goBack();
    if (!params.profileId) navigation.getParent().navigate('FeedTab');
  }
  // Following one from its preview must not lose the others that are ticked.
  const follow = (...args) => finish(() => lookup.follow(profileId, ...args), { stays: ticked.length > 0 });
  const followTicked = () => finish(() => lookup.followMany([profileId, ...alsoFor], ticked));

  function tick(channel, isTicked) {
    const next = isTicked ? [...ticked, channel] : ticked.filter(({ id }) => id !== channel.id);
    const fits = withinLimit(next, library.followed(), premium.isActive()).length === next.length;
    if (fits || !isTicked) setTicked(next);
    else openPaywall('channels', () => setTicked(next));
  }
  function showTab(id) {
    lookup.reset();
    setTab(id);
  }

  return (
    <WithChosenPreview profileId={profileId} onFollow={follow}>
      <Screen
        title={profile?.isKid || params.profileId ? t('add.for', { name: profile?.name }) : t('add.title')}
        onBack={navigation.goBack}
        footer={
          ticked.length > 0 && (
            <Button
              testID="add-ticked"
              icon="add"
              title={t('add.followMany', { count: ticked.length })}
              onPress={followTicked}
            />
          )
        }
      >
        <Segments
          value={tab}
          onChange={showTab}
          options={['find', 'suggested'].map((id) => ({ id, title: t(`add.${id}`) }))}
        />
        {tab === 'find' ? (
          <FindChannel profileId={profileId} onFollow={follow} />
        ) : (
          <>
            <AlsoFor profileId={profileId} chosenIds={alsoFor} onChange={setAlsoFor} />
            <Suggestions profileId={profileId} tickedIds={ticked.map(({ id }) => id)} onTick={tick} />
          </>
        )}
      </Screen>
    </WithChosenPreview>
  );
}
