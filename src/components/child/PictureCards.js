import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import { useApp, useAppValue } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { useIsShortWindow } from '../../context/useIsShortWindow';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Txt } from '../common/Txt';
import { Thumbnail } from '../feed/Thumbnail';
import { PictureButton } from './PictureButton';

const FAILURE_ICONS = {
  offline: 'cloud-offline',
  timeout: 'cloud-offline',
  upcoming: 'alarm',
  otherVideo: 'hand-left',
};
const CAN_RETRY = ['offline', 'timeout', 'broken', 'otherVideo'];

const useStyles = makeStyles((colors) => ({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: GUTTER,
    backgroundColor: colors.night,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: 24 },
  next: { width: 280, alignItems: 'center', justifyContent: 'center' },
  picture: { width: '100%', borderRadius: 20 },
  play: { position: 'absolute', padding: 18, borderRadius: 50, backgroundColor: colors.accent },
}));

function HomeButton() {
  const { t } = useTranslation();
  const { feed, player } = useApp();
  function goHome() {
    player.close();
    feed.closeChannel();
  }
  return (
    <PictureButton testID="end-home" icon="home" size={88} label={t('pictures.home')} onPress={goHome} />
  );
}

// Again, next or home. Nothing plays by itself.
export function PictureEndCard() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { player } = useApp();
  const next = useAppValue(player.next);
  const isUpright = !useIsShortWindow();
  const again = (
    <PictureButton
      testID="end-again"
      icon="refresh"
      size={88}
      label={t('player.replay')}
      onPress={player.replay}
    />
  );
  const nextPicture = next && (
    <Tap
      testID="end-next"
      label={`${t('button.next')}: ${next.title}`}
      onPress={player.playNext}
      style={styles.next}
    >
      <Thumbnail video={next} isLarge hasBadge={false} style={styles.picture} />
      <View style={styles.play}>
        <Icon name="play-skip-forward" size={36} tone="onAccent" />
      </View>
    </Tap>
  );
  return (
    <View testID="end-card" style={[StyleSheet.absoluteFill, styles.card]}>
      {isUpright && nextPicture}
      <View style={styles.line}>
        {again}
        {!isUpright && nextPicture}
        <HomeButton />
      </View>
    </View>
  );
}

export function PictureFailureCard({ failure }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { player } = useApp();
  return (
    <View testID="failure-card" style={[StyleSheet.absoluteFill, styles.card]}>
      <Icon name={FAILURE_ICONS[failure] ?? 'sad'} size={110} tone="moon" />
      <Txt kind="note" tone="onVideo" role="alert" isCentered>
        {t(`failure.${failure}.title`)}
      </Txt>
      <View style={styles.line}>
        {CAN_RETRY.includes(failure) && (
          <PictureButton
            kind="main"
            icon="refresh"
            size={88}
            label={t('common.retry')}
            onPress={player.retry}
          />
        )}
        <HomeButton />
      </View>
    </View>
  );
}
