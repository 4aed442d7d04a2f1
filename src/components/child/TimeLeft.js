import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DAY_MS, SECOND_MS, TIME_WARNING_SEC } from '../../config/limits';
import { useAppState } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { Icon } from '../common/Icon';
import { Txt } from '../common/Txt';

const SUN = { least: 14, most: 34 };

const useStyles = makeStyles((colors) => ({
  line: { height: SUN.most + 4, flexDirection: 'row', alignItems: 'center', gap: 8, pointerEvents: 'none' },
  track: { flex: 1, height: 12, borderRadius: 6, backgroundColor: colors.border, justifyContent: 'center' },
  left: { height: 12, borderRadius: 6, justifyContent: 'center', backgroundColor: colors.progress },
  sun: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SUN.most,
    backgroundColor: colors.progress,
  },
}));

// The time that a child has left, as a sun that shrinks on its way back to the moon. Nothing with no limit.
export function TimeLeft({ tone = 'secondary', hasWords = true, style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { percent, minutes, isNearEnd } = useAppState(({ screenTime }) => {
    const { share, leftSec } = screenTime.lastAllowance() ?? {};
    if (!(leftSec * SECOND_MS < DAY_MS)) return {};
    return {
      percent: Math.ceil(share * 100),
      minutes: Math.ceil(leftSec / 60),
      isNearEnd: leftSec <= TIME_WARNING_SEC,
    };
  });
  if (percent === undefined) return null;
  const size = Math.round(SUN.least + ((SUN.most - SUN.least) * percent) / 100);
  const label =
    minutes < 180
      ? t('time.left', { count: minutes })
      : t('time.leftHours', { count: Math.floor(minutes / 60) });
  return (
    <View
      testID="time-left"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={[styles.line, style]}
    >
      <Icon
        name={isNearEnd ? 'moon' : 'moon-outline'}
        size={isNearEnd ? 30 : 20}
        tone={isNearEnd && tone === 'secondary' ? 'accent' : tone}
      />
      <View style={[styles.track, { marginRight: SUN.most / 2 }]}>
        <View style={[styles.left, { width: `${percent}%` }]}>
          <View style={[styles.sun, { width: size, height: size, right: -size / 2 }]}>
            <Icon name="sunny" size={size - 6} tone="night" />
          </View>
        </View>
      </View>
      {hasWords && (
        <Txt kind="strong" tone={tone} maxFontSizeMultiplier={1.4}>
          {label}
        </Txt>
      )}
    </View>
  );
}
