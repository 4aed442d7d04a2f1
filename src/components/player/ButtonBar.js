import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SKIP_SEC } from '../../config/limits';
import { QUALITY_NAMES, watchUrl } from '../../config/platform';
import { useApp, useAppState } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { arrangeButtons } from '../../rules/player/playerButtons';
import { IconButton } from '../common/Button';
import { shareVideo } from '../feed/videoMenus';
import { BUTTON_ICONS } from './buttonIcons';

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: 4,
    borderRadius: 12,
    backgroundColor: colors.surface,
  },
  button: { minWidth: 66, minHeight: 52 },
}));

export function ButtonBar({ video, isKid }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const app = useApp();
  const { marks, overlay, player, services } = app;
  const { stored, captions, rate, rates, quality, isReady, failure, watchLater, next } = useAppState(
    ({ profiles }) => ({
      ...player.store.getState(),
      stored: profiles.preferences().buttons,
      watchLater: marks.stateOf(video).watchLater,
      next: player.next(),
    }),
  );
  const { screen, device } = services;
  const whenReady = { disabled: !isReady || Boolean(failure) };
  const qualityName = QUALITY_NAMES.get(quality) ?? t('player.autoQuality');
  const speedOf = (value) => t('player.rate', { rate: value });

  const buttons = {
    captions: {
      ...whenReady,
      ...(captions === 'on' && { icon: 'chatbox-ellipses', label: t('player.captionsOff') }),
      onPress: player.toggleCaptions,
    },
    quality: {
      ...whenReady,
      caption: qualityName,
      label: t('player.qualityIs', { quality: qualityName }),
      onPress: () => overlay.toast({ key: 'player.qualityHow', values: { quality: qualityName } }),
    },
    back: { ...whenReady, isRepeatable: true, onPress: () => player.skip(-SKIP_SEC) },
    forward: { ...whenReady, isRepeatable: true, onPress: () => player.skip(SKIP_SEC) },
    speed: {
      disabled: whenReady.disabled || !rates.length,
      caption: speedOf(rate),
      label: t('player.speedIs', { speed: speedOf(rate) }),
      onPress: () =>
        overlay.showSheet({
          title: t('button.speed'),
          options: rates.map((value) => ({
            title: speedOf(value),
            isSelected: value === rate,
            onPress: () => player.setSpeed(value),
          })),
        }),
    },
    later: {
      ...(watchLater && { icon: 'bookmark', label: t('video.removeLater') }),
      onPress: () => marks.toggleLater(video),
    },
    share: { onPress: () => shareVideo(app, video) },
    open: {
      caption: t('player.youTube'),
      label: t('button.open'),
      onPress() {
        player.command('pause');
        device.openLink(watchUrl(video.id));
      },
    },
    next: { disabled: !next, onPress: player.playNext },
    pip: {
      ...whenReady,
      caption: t('player.pip'),
      onPress: () => (screen.pipKind() === 'embed' ? player.command('pip') : player.setPipAsked(true)),
    },
    tv: {
      ...whenReady,
      onPress: () => (screen.tvKind() ? navigation.navigate('Tv') : player.setFullScreen(true)),
    },
  };

  const shown = arrangeButtons(stored, { isKid, hasPip: Boolean(screen.pipKind()) }).filter(
    ({ visible }) => visible,
  );
  if (!shown.length) return null;
  return (
    <View style={styles.bar}>
      {shown.map(({ kind }) => (
        <IconButton
          key={kind}
          testID={`button-${kind}`}
          icon={BUTTON_ICONS[kind]}
          caption={t(`button.${kind}`)}
          label={t(`button.${kind}`)}
          style={styles.button}
          {...buttons[kind]}
        />
      ))}
    </View>
  );
}
