import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/appContext';
import suggestions from '../../data/suggestedChannels.json';
import { suggestionListFor } from '../../rules/feed/suggestions';
import { Txt } from '../common/Txt';
import { ChannelChoices } from './ChannelChoices';

// The bundled list for a child, or for the device's country.
export function Suggestions({ profileId, ...props }) {
  const { t } = useTranslation();
  const { profiles, services } = useApp();
  const list = suggestionListFor(suggestions, {
    isKid: profiles.get(profileId)?.isKid,
    region: services.device.locale().region,
  });
  const isForKids = list === 'KIDS';
  return (
    <>
      {isForKids && (
        <Txt kind="note" tone="secondary">
          {t('add.noRatings')}
        </Txt>
      )}
      <ChannelChoices
        {...props}
        profileId={profileId}
        title={t(`add.list.${list.length === 2 ? 'region' : list}`)}
        channels={suggestions[list].map((found) => ({
          ...found,
          note: !isForKids && t(`category.${found.category}`),
        }))}
      />
    </>
  );
}
