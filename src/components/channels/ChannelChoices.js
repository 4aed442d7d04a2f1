import { useTranslation } from 'react-i18next';
import { useAppState } from '../../context/appContext';
import { Avatar } from '../common/Avatar';
import { Group, LinkRow } from '../common/Rows';

// Suggestions or search results. `channels` are { id, title, avatarUrl, note }.
export function ChannelChoices({ title, profileId, channels, onChoose }) {
  const { t } = useTranslation();
  const followed = useAppState(({ library }) => channels.map(({ id }) => library.follows(profileId, id)));
  return (
    <Group title={title}>
      {channels.map((channel, index) => (
        <LinkRow
          key={channel.id}
          testID={`choice-${channel.id}`}
          leading={<Avatar name={channel.title} url={channel.avatarUrl} />}
          title={channel.title}
          note={channel.note}
          value={followed[index] ? t('add.following') : undefined}
          onPress={() => onChoose(channel.id)}
        />
      ))}
    </Group>
  );
}
