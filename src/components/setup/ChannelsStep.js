import { useNavigation } from '@react-navigation/native';
import differenceBy from 'lodash/differenceBy';
import { useTranslation } from 'react-i18next';
import { useApp, useAppValue } from '../../context/appContext';
import suggestions from '../../data/suggestedChannels.json';
import { ChannelChoices } from '../channels/ChannelChoices';
import { SameChannelsAs } from '../channels/Siblings';
import { Suggestions } from '../channels/Suggestions';
import { WithChosenPreview } from '../channels/WithChosenPreview';
import { Button } from '../common/Button';
import { SetupStep } from './SetupStep';

// Each tick takes effect at once, so that leaving midway keeps it.
export function ChannelsStep({ profile, onBack, onNext }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { channels, library, lookup } = useApp();
  const profileId = profile.id;
  const allowed = useAppValue(() => library.channelsOf(profileId));
  const tickedIds = allowed.map(({ id }) => id);
  const others = differenceBy(allowed, suggestions.KIDS, 'id');
  const tick = (channel, isTicked) =>
    isTicked ? lookup.followMany([profileId], [channel]) : channels.unfollow(profileId, channel.id);
  function follow(...args) {
    lookup.follow(profileId, ...args);
    lookup.closeChosen();
  }
  const title = tickedIds.length
    ? t('setup.withChannels', { count: tickedIds.length })
    : t('setup.withoutChannels');
  return (
    <WithChosenPreview profileId={profileId} onFollow={follow}>
      <SetupStep
        step="channels"
        question={t('setup.channels', { name: profile.name })}
        onBack={onBack}
        next={{ title, onPress: () => onNext() }}
      >
        <SameChannelsAs profileId={profileId} />
        <Button
          kind="secondary"
          icon="search"
          title={t('setup.find')}
          onPress={() => navigation.navigate('AddChannel', { profileId })}
        />
        {others.length > 0 && (
          <ChannelChoices title={t('setup.others')} profileId={profileId} channels={others} />
        )}
        <Suggestions profileId={profileId} tickedIds={tickedIds} onTick={tick} />
      </SetupStep>
    </WithChosenPreview>
  );
}
