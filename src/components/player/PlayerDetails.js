import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import { useApp, useAppState } from '../../context/appContext';
import { useChannelPage } from '../../context/useChannelPage';
import { ageOf, formatAge } from '../../utils/format';
import { TimeLeft } from '../child/TimeLeft';
import { Button, IconButton } from '../common/Button';
import { Tap } from '../common/Tap';
import { Txt } from '../common/Txt';
import { togglesOf } from '../feed/videoMenus';
import { ButtonBar } from './ButtonBar';
import { Description } from './Description';

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingBottom: 64, gap: 14 },
  compact: { paddingTop: 6, gap: 8 },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1 },
  channel: { alignSelf: 'flex-start', justifyContent: 'center', marginVertical: -8 },
  fullScreen: { marginRight: -10 },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

// `close` is the Player's close button, where there is no room for a header.
export function PlayerDetails({ playSession, video, close }) {
  const { t } = useTranslation();
  const app = useApp();
  const channelPage = useChannelPage();
  const navigation = useNavigation();
  const state = useAppState(({ marks, library, player, services }) => ({
    watched: marks.stateOf(video).watched,
    channel: library.nameOf(playSession.profileId, video.channelId),
    isLive: player.store.getState().isLive,
    ...ageOf(video.publishedAt, services.clock.now()),
  }));
  const { watched: toggle } = togglesOf(app, t, video, state);
  const when = state.isLive ? t('player.live') : formatAge(state, t);
  return (
    <ScrollView contentContainerStyle={[styles.content, close && styles.compact]}>
      <View style={styles.top}>
        {close}
        <View style={styles.words}>
          <Txt kind={close ? 'title' : 'heading'} role="heading">
            {video.title}
          </Txt>
          <Tap
            testID="player-channel"
            label={t('video.goTo', { name: state.channel })}
            onPress={() => channelPage.open(video.channelId)}
            style={styles.channel}
          >
            <Txt kind="note" tone="secondary">
              <Txt kind="title" tone="accent">
                {state.channel}
              </Txt>
              {` · ${when}`}
            </Txt>
          </Tap>
        </View>
        {!playSession.isKid && (
          <IconButton
            testID="player-full-screen"
            icon="expand"
            label={t('player.fullScreen')}
            onPress={() => app.player.setFullScreen(true)}
            style={styles.fullScreen}
          />
        )}
      </View>
      <TimeLeft />
      <ButtonBar video={video} isKid={playSession.isKid} />
      <View style={styles.line}>
        <Button kind="secondary" {...toggle} testID="player-watched" />
        {playSession.isKid && (
          <Button
            kind="secondary"
            testID="player-block"
            icon="lock-closed-outline"
            title={t('block.action')}
            onPress={() => navigation.navigate('Block', { video })}
          />
        )}
        {playSession.startSec > 0 && (
          <Button
            kind="secondary"
            icon="refresh"
            title={t('player.startOver')}
            onPress={() => app.player.seek(0)}
          />
        )}
      </View>
      <Description video={video} isKid={playSession.isKid} />
    </ScrollView>
  );
}
