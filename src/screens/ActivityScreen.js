import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/common/Button';
import { ListCard, PlainList } from '../components/common/PlainList';
import { Screen } from '../components/common/Screen';
import { Segments } from '../components/common/Segments';
import { Txt } from '../components/common/Txt';
import { VideoRow } from '../components/feed/VideoRow';
import { MinutesChart } from '../components/parent/MinutesChart';
import { useApp, useAppValue } from '../context/appContext';
import { formatDateTime, formatLength } from '../utils/format';

const PARTS = ['watched', 'unseen', 'blocked'];

const styles = StyleSheet.create({ header: { gap: 12, paddingVertical: 8, marginBottom: 4 } });

function BlockableRow({ profileId, video, at, sec }) {
  const { t } = useTranslation();
  const { activity, library } = useApp();
  const isBlocked = useAppValue(() => activity.isBlocked(profileId, video.id));
  const played = [at && formatDateTime(at), sec && formatLength(sec, t)].filter(Boolean).join(' · ');
  return (
    <ListCard>
      <VideoRow
        video={video}
        note={[library.nameOf(profileId, video.channelId), played].filter(Boolean).join('\n')}
        trailing={
          <IconButton
            testID={`${isBlocked ? 'unblock' : 'block'}-${video.id}`}
            icon={isBlocked ? 'ban' : 'ban-outline'}
            tone={isBlocked ? 'danger' : 'accent'}
            caption={t(isBlocked ? 'block.undo' : 'block.action')}
            label={t(isBlocked ? 'block.undoNamed' : 'block.named', { title: video.title })}
            onPress={() => activity.setBlocked(profileId, video, !isBlocked)}
          />
        }
      />
    </ListCard>
  );
}

// A child's last 30 days, what they could see next, and what is blocked.
export function ActivityScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { activity, profiles } = useApp();
  const { profileId } = params;
  const [part, setPart] = useState(() => (activity.watched(profileId).length ? 'watched' : 'unseen'));
  const days = useAppValue(() => activity.days(profileId));
  const entries = useAppValue(() => activity[part](profileId));
  return (
    <Screen
      isBare
      title={t('activity.of', { name: profiles.get(profileId)?.name })}
      onBack={navigation.goBack}
    >
      <PlainList
        data={entries}
        renderItem={({ item }) => (
          <BlockableRow profileId={profileId} {...(item.video ? item : { video: item })} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <MinutesChart days={days} />
            <Segments
              value={part}
              onChange={setPart}
              options={PARTS.map((id) => ({ id, testID: `activity-${id}`, title: t(`activity.${id}`) }))}
            />
          </View>
        }
        ListEmptyComponent={
          <Txt tone="secondary" isCentered>
            {t(`activity.${part}.empty`)}
          </Txt>
        }
      />
    </Screen>
  );
}
