import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { Choices } from '../components/common/Choices';
import { Group, LinkRow, ToggleRow } from '../components/common/Rows';
import { Screen } from '../components/common/Screen';
import { Txt } from '../components/common/Txt';
import { hourLabel, minutesOptions } from '../components/settings/timeLabels';
import { useApp, useAppValue } from '../context/appContext';

const USUAL_HOURS = { from: 7 * 60, to: 19 * 60 };
const HALF_HOURS = range(0, 24 * 60, 30);

export function TimeLimitScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { family, overlay, profiles } = useApp();
  const { dailyMinutes, weekendMinutes, allowedHours } = useAppValue(() =>
    profiles.preferencesFor(params.profileId),
  );
  const setter = (name) => (value) => family.setPreference(params.profileId, name, value);

  const hourRow = (end) => (
    <LinkRow
      testID={`hours-${end}`}
      title={t(`limit.${end}`)}
      value={hourLabel(allowedHours[end])}
      onPress={() =>
        overlay.showSheet({
          title: t(`limit.${end}`),
          options: HALF_HOURS.filter((minutes) =>
            end === 'from' ? minutes < allowedHours.to : minutes > allowedHours.from,
          ).map((minutes) => ({
            testID: `hour-${minutes}`,
            title: hourLabel(minutes),
            isSelected: minutes === allowedHours[end],
            onPress: () => setter('allowedHours')({ ...allowedHours, [end]: minutes }),
          })),
        })
      }
    />
  );

  return (
    <Screen title={t('limit.title')} onBack={navigation.goBack}>
      <Txt tone="secondary">{t('limit.intro', { name: profiles.get(params.profileId)?.name })}</Txt>
      <Choices
        label={t('limit.daily')}
        options={minutesOptions(t, 'limit')}
        value={dailyMinutes}
        onChange={setter('dailyMinutes')}
      />
      <Group>
        <ToggleRow
          testID="weekend-differs"
          icon="calendar-outline"
          title={t('limit.weekend')}
          isOn={weekendMinutes !== null}
          onChange={(isOn) => setter('weekendMinutes')(isOn ? dailyMinutes : null)}
        />
      </Group>
      {weekendMinutes !== null && (
        <Choices
          label={t('limit.weekend')}
          options={minutesOptions(t, 'weekend')}
          value={weekendMinutes}
          onChange={setter('weekendMinutes')}
        />
      )}
      <Group note={t('limit.devices')}>
        <ToggleRow
          testID="hours-limited"
          icon="moon-outline"
          title={t('limit.hours')}
          isOn={Boolean(allowedHours)}
          onChange={(isOn) => setter('allowedHours')(isOn ? USUAL_HOURS : null)}
        />
        {allowedHours && hourRow('from')}
        {allowedHours && hourRow('to')}
      </Group>
    </Screen>
  );
}
