import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { watchUrl } from '../../config/platform';
import { useApp, useAppState } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Txt } from '../common/Txt';
import { Thumbnail } from '../feed/Thumbnail';

const useStyles = makeStyles((colors) => ({
  cover: { backgroundColor: colors.video },
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 10 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: 8 },
  next: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 6,
    paddingRight: 12,
    borderRadius: 12,
    backgroundColor: colors.accent,
  },
  picture: { width: 104 },
  words: { flexShrink: 1, maxWidth: 240 },
}));

function Card({ testID, children }) {
  const styles = useStyles();

  return (
    <ScrollView
      testID={testID}
      style={[StyleSheet.absoluteFill, styles.cover]}
      contentContainerStyle={styles.card}
    >
      {children}
    </ScrollView>
  );
}

// In place of the embed's own end screen, which is a wall of suggestions.
export function EndCard({ video }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { marks, player } = useApp();
  const { watched, next } = useAppState(() => ({
    watched: marks.stateOf(video).watched,
    next: player.next(),
  }));
  return (
    <Card testID="end-card">
      <View style={styles.line}>
        {watched && <Icon name="checkmark-circle" tone="onVideo" />}
        <Txt kind="heading" tone="onVideo">
          {t(watched ? 'video.watched' : 'player.finished')}
        </Txt>
      </View>
      {next && (
        <Tap testID="end-next" onPress={player.playNext} style={styles.next}>
          <Thumbnail video={next} style={styles.picture} />
          <View style={styles.words}>
            <Txt kind="strong" tone="onAccent">
              {t('button.next')}
            </Txt>
            <Txt kind="title" tone="onAccent" numberOfLines={2}>
              {next.title}
            </Txt>
          </View>
          <Icon name="play" size={26} tone="onAccent" />
        </Tap>
      )}
      <View style={styles.line}>
        {watched && (
          <Button
            kind="onVideo"
            testID="end-undo"
            title={t('common.undo')}
            onPress={() => marks.setWatched([video], false)}
          />
        )}
        <Button kind="onVideo" icon="refresh" title={t('player.replay')} onPress={player.replay} />
      </View>
    </Card>
  );
}

export function FailureCard({ failure, video, isKid }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { marks, player, services } = useApp();
  const { watched, watchLater, next } = useAppState(() => ({ ...marks.stateOf(video), next: player.next() }));
  const retry = { title: t('common.retry'), onPress: player.retry };
  const open = !isKid && {
    title: t('button.open'),
    onPress: () => services.device.openLink(watchUrl(video.id)),
  };
  const skip = next && { title: t('button.next'), onPress: player.playNext };
  const dismiss = !watched && {
    title: t('video.markWatched'),
    onPress: () => marks.setWatched([video], true),
  };
  const save = !watchLater && { title: t('video.addLater'), onPress: () => marks.toggleLater(video) };
  const ways = {
    removed: [dismiss, skip],
    notEmbeddable: [open || dismiss, skip],
    upcoming: [save, retry],
    broken: [retry, open],
    otherVideo: [{ ...retry, testID: 'back-to-video', title: t('player.backToVideo') }],
  }[failure] ?? [retry];
  return (
    <Card testID="failure-card">
      <Txt kind="heading" tone="onVideo" role="alert" isCentered>
        {t(`failure.${failure}.title`)}
      </Txt>
      <Txt kind="note" tone="onVideo" isCentered>
        {t(`failure.${failure}.text`)}
      </Txt>
      <View style={styles.line}>
        {ways.filter(Boolean).map((way) => (
          <Button key={way.title} kind="onVideo" {...way} />
        ))}
      </View>
    </Card>
  );
}
