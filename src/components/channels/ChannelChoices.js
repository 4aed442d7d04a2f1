import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp, useAppState } from '../../context/appContext';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/Button';
import { Group, Row } from '../common/Rows';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  tick: { width: 60, alignSelf: 'stretch' },
});

// Suggestions or search results. `channels` are { id, title, avatarUrl, note }. A row opens its preview, and with
// `onTick` it can be ticked too.
export function ChannelChoices({ title, profileId, channels, tickedIds, onTick }) {
  const { t } = useTranslation();
  const { library, lookup } = useApp();
  const followed = useAppState(() => channels.map(({ id }) => library.follows(profileId, id)));
  return (
    <Group title={title}>
      {channels.map((channel, index) => {
        const isTicked = tickedIds?.includes(channel.id);
        const hasTick = onTick && (isTicked || !followed[index]);
        return (
          <View key={channel.id} style={styles.line}>
            <Row
              testID={`choice-${channel.id}`}
              leading={<Avatar name={channel.title} url={channel.avatarUrl} />}
              title={channel.title}
              note={[channel.note, hasTick && t('add.tapToPreview')].filter(Boolean).join(' · ')}
              value={!hasTick && followed[index] ? t('add.following') : undefined}
              onPress={() => lookup.open(profileId, channel.id)}
              style={[styles.row, hasTick && { paddingRight: 0 }]}
            />
            {hasTick && (
              <IconButton
                testID={`tick-${channel.id}`}
                role="checkbox"
                aria-checked={isTicked}
                isRepeatable
                label={channel.title}
                icon={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isTicked ? 'accent' : 'outline'}
                size={30}
                onPress={() => onTick(channel, !isTicked)}
                style={styles.tick}
              />
            )}
          </View>
        );
      })}
    </Group>
  );
}
