import { DAILY_MINUTES, MINUTE_MS } from '../../config/limits';
import { formatTimeOfDay } from '../../utils/format';

export const minutesLabel = (t, minutes) =>
  minutes ? t('time.minutes', { count: minutes }) : t('limit.none');

export const hourLabel = (minutes) => formatTimeOfDay(minutes * MINUTE_MS);

export const minutesOptions = (t, idPrefix) =>
  DAILY_MINUTES.map((value) => ({ value, title: minutesLabel(t, value), testID: `${idPrefix}-${value}` }));
