import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApp, useAppValue } from '../../context/appContext';
import { hasTimeLimit } from '../../rules/family/screenTime';
import { choiceLabel, choiceSheet } from '../common/choiceSheet';
import { Group, LinkRow } from '../common/Rows';
import { minutesLabel } from './timeLabels';

// What a parent decides for one child.
export function ChildRows({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { family, overlay, profiles } = useApp();
  const preferences = useAppValue(() => profiles.preferencesFor(profile.id));
  const { dailyMinutes, style } = preferences;
  const open = (screen) => () => navigation.navigate(screen, { profileId: profile.id });
  return (
    <Group>
      <LinkRow
        testID="profile-style"
        icon="images-outline"
        title={t('preference.style')}
        value={choiceLabel(t, 'style', style)}
        onPress={() =>
          overlay.showSheet(
            choiceSheet(t, 'style', style, (value) => family.setPreference(profile.id, 'style', value)),
          )
        }
      />
      <LinkRow
        testID="profile-limit"
        icon="hourglass-outline"
        title={t('limit.title')}
        value={!dailyMinutes && hasTimeLimit(preferences) ? t('limit.on') : minutesLabel(t, dailyMinutes)}
        onPress={open('TimeLimit')}
      />
      <LinkRow
        testID="profile-activity"
        icon="bar-chart-outline"
        title={t('activity.title')}
        note={t('activity.note')}
        onPress={open('Activity')}
      />
    </Group>
  );
}
