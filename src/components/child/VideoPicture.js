import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApp, useAppState } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Thumbnail } from '../feed/Thumbnail';

const useStyles = makeStyles((colors) => ({
  picture: { borderRadius: 20 },
  tick: {
    position: 'absolute',
    top: 8,
    right: 8,
    padding: 5,
    borderRadius: 20,
    backgroundColor: colors.accent,
  },
}));

// A video as its thumbnail alone, with a tick once it has been watched.
export const VideoPicture = memo(function VideoPicture({ video, onOpen, style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { marks, rowDetails } = useApp();
  const { watched, positionSec } = useAppState(() => marks.stateOf(video));
  useEffect(() => rowDetails.want(video), [rowDetails, video]);
  return (
    <Tap
      testID={`video-${video.id}`}
      label={watched ? `${video.title}, ${t('video.watched')}` : video.title}
      onPress={() => onOpen(video)}
      style={style}
    >
      <Thumbnail video={video} positionSec={positionSec} isLarge hasBadge={false} style={styles.picture} />
      {watched && (
        <View style={styles.tick} testID={`tick-${video.id}`}>
          <Icon name="checkmark" size={24} tone="onAccent" />
        </View>
      )}
    </Tap>
  );
});
