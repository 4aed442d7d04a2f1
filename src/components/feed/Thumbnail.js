import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { thumbnailUrl } from '../../config/platform';
import { makeStyles } from '../../context/look';
import { isShort } from '../../rules/feed/videos';
import { formatClock } from '../../utils/format';
import { Picture } from '../common/Picture';
import { Txt } from '../common/Txt';

const useStyles = makeStyles((colors) => ({
  frame: { aspectRatio: 16 / 9, borderRadius: 8, overflow: 'hidden', backgroundColor: colors.border },
  badge: {
    position: 'absolute',
    right: 4,
    bottom: 6,
    paddingHorizontal: 4,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.videoShade,
  },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 4,
    backgroundColor: colors.videoShade,
  },
  progress: { height: 4, backgroundColor: colors.progress },
}));

export function Thumbnail({ video, positionSec = 0, status, isLarge, hasBadge = true, style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { durationSec } = video;
  const badge = [
    video.isMembersOnly && t('video.members'),
    isShort(video) && t('video.short'),
    status ? t(`video.${status}`) : durationSec && formatClock(durationSec),
  ].filter(Boolean);
  return (
    <View style={[styles.frame, style]}>
      <Picture url={video.thumbnailUrl || thumbnailUrl(video.id, isLarge)} />
      {hasBadge && badge.length > 0 && (
        <Txt kind="strong" tone="onVideo" maxFontSizeMultiplier={1.3} style={styles.badge}>
          {badge.join(' · ')}
        </Txt>
      )}
      {positionSec > 0 && durationSec > 0 && (
        <View style={styles.track} testID={`progress-${video.id}`}>
          <View
            style={[styles.progress, { width: `${Math.min(100, (100 * positionSec) / durationSec)}%` }]}
          />
        </View>
      )}
    </View>
  );
}
