import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import { useApp, useAppState } from '../../context/appContext';
import { ageOf, formatAge } from '../../utils/format';
import { Button } from '../common/Button';
import { Txt } from '../common/Txt';
import { togglesOf } from '../feed/videoActions';
import { ButtonBar } from './ButtonBar';
import { Description } from './Description';

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingBottom: 64, gap: 14 },
  words: { gap: 4 },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

export function PlayerDetails({ opening, video }) {
  const { t } = useTranslation();
  const app = useApp();
  const state = useAppState(({ marks, library, player }) => ({
    watched: marks.stateOf(video).watched,
    channel: library.nameOf(opening.profileId, video.channelId),
    isLive: player.store.getState().isLive,
  }));
  const { watched: toggle } = togglesOf(app, t, video, state);
  const when = state.isLive
    ? t('player.live')
    : formatAge(ageOf(video.publishedAt, app.services.clock.now()), t);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.words}>
        <Txt kind="heading" role="heading">
          {video.title}
        </Txt>
        <Txt kind="note" tone="secondary">{`${state.channel} · ${when}`}</Txt>
      </View>
      <ButtonBar video={video} isKid={opening.isKid} />
      <View style={styles.line}>
        <Button kind="secondary" {...toggle} testID="player-watched" />
        {opening.startSec > 0 && (
          <Button
            kind="secondary"
            icon="refresh"
            title={t('player.startOver')}
            onPress={() => app.player.seek(0)}
          />
        )}
      </View>
      <Description video={video} isKid={opening.isKid} />
    </ScrollView>
  );
}
