import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { PLAYER_MIN_SIZE } from '../../config/limits';
import { useApp, useAppState } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { useBack } from '../../context/useBack';
import { useIsShortWindow } from '../../context/useIsShortWindow';
import { IconButton } from '../common/Button';
import { HeaderBar } from '../common/Screen';
import { Txt } from '../common/Txt';
import { PlayerDetails } from './PlayerDetails';
import { Stage } from './Stage';
import { useKeys } from './useKeys';
import { usePlayerSystem } from './usePlayerSystem';

const STAGE_SHARE = 0.54;

const useStyles = makeStyles((colors) => ({
  pane: { backgroundColor: colors.background },
  beside: { borderLeftWidth: 1, borderLeftColor: colors.border },
  fill: { flex: 1 },
  close: { marginLeft: -12 },
}));

// Lies over the Feed from `left` to the right edge: over all of it on a narrow screen, beside the list on a wide one.
export function PlayerPane({ left, width }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { player } = useApp();
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  const { playSession, video, isFullScreen, isOnlyVideo, isCovered } = useAppState(({ overlay }) => {
    const state = player.store.getState();
    const { sheet, dialog } = overlay.store.getState();
    return {
      playSession: state.playSession,
      video: state.video,
      isFullScreen: state.isFullScreen,
      isOnlyVideo: player.isOnlyVideo(),
      isCovered: Boolean(sheet || dialog),
    };
  });
  const isOnTvScreen = useNavigationState(({ routes, index }) => routes[index].name === 'Tv');
  const isShort = useIsShortWindow();
  usePlayerSystem(isFocused || isOnTvScreen);
  useEffect(() => Keyboard.dismiss(), []);
  useKeys(isFocused && !isCovered);
  useBack(isFocused, () =>
    isFullScreen && !playSession.usesPictures ? player.setFullScreen(false) : player.close(),
  );
  if (!playSession) return null;

  const close = (
    <IconButton
      testID="player-close"
      icon={left ? 'close' : 'chevron-back'}
      label={t('player.close')}
      onPress={player.close}
      style={styles.close}
    />
  );
  const stageHeight = Math.max(PLAYER_MIN_SIZE, Math.min((width * 9) / 16, height * STAGE_SHARE));
  return (
    <View
      testID="player"
      style={[StyleSheet.absoluteFill, styles.pane, !isOnlyVideo && left > 0 && [styles.beside, { left }]]}
    >
      {!isOnlyVideo && !isShort && (
        <HeaderBar>
          {close}
          <Txt kind="title" numberOfLines={1} style={styles.fill}>
            {t('player.title')}
          </Txt>
        </HeaderBar>
      )}
      <Stage
        playSession={playSession}
        video={video}
        style={isOnlyVideo ? styles.fill : { height: stageHeight }}
      />
      {!isOnlyVideo && (
        <PlayerDetails
          key={playSession.id}
          playSession={playSession}
          video={video}
          close={isShort && close}
        />
      )}
    </View>
  );
}
