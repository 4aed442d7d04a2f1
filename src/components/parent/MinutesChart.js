import maxBy from 'lodash/maxBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MORE_TIME_SEC } from '../../config/limits';
import { GUTTER } from '../../config/theme';
import { makeStyles } from '../../context/look';
import { formatDay, formatLength } from '../../utils/format';
import { Txt } from '../common/Txt';

const HEIGHT = 72;

const useStyles = makeStyles((colors) => ({
  card: { padding: GUTTER, gap: 8, borderRadius: 12, backgroundColor: colors.surface },
  bars: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { flex: 1, minHeight: 2, borderRadius: 2, backgroundColor: colors.accent },
  none: { backgroundColor: colors.border },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    columnGap: 8,
  },
}));

// `days` are { day, sec }, ending with today.
export function MinutesChart({ days }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const most = maxBy(days, 'sec').sec;
  const spoken = days
    .filter(({ sec }) => sec)
    .map(({ day, sec }) => `${formatDay(day)}: ${formatLength(sec, t)}`);
  return (
    <View style={styles.card} testID="activity-chart">
      <View style={styles.line}>
        <Txt kind="heading">{t('activity.today', { time: formatLength(days[days.length - 1].sec, t) })}</Txt>
        {most > 0 && (
          <Txt kind="small" tone="secondary">
            {t('activity.most', { time: formatLength(most, t) })}
          </Txt>
        )}
      </View>
      <View style={styles.bars} accessible role="img" aria-label={spoken.join(', ') || t('activity.none')}>
        {days.map(({ day, sec }) => (
          <View
            key={day}
            style={[
              styles.bar,
              sec ? { height: (HEIGHT * sec) / Math.max(most, MORE_TIME_SEC) } : styles.none,
            ]}
          />
        ))}
      </View>
      <View style={styles.line}>
        <Txt kind="small" tone="secondary">
          {formatDay(days[0].day)}
        </Txt>
        <Txt kind="small" tone="secondary">
          {formatDay(days[days.length - 1].day)}
        </Txt>
      </View>
    </View>
  );
}
