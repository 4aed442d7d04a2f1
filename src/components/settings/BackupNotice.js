import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MEGABYTE } from '../../config/limits';
import { SYNC_MAX_BYTES } from '../../config/syncLimits';
import { useApp, useAppState } from '../../context/appContext';
import { Banner } from '../common/Banner';
import { Button, IconButton } from '../common/Button';

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start', marginLeft: -8, marginBottom: -6 } });

function summaryOf({ added, leftRemoved }, needsPin, t) {
  const things = Object.entries(added)
    .filter(([, count]) => count)
    .map(([kind, count]) => t(`restore.${kind}`, { count }))
    .join(', ');
  return [
    t(things ? 'restore.added' : 'restore.nothing', { things }),
    leftRemoved > 0 && t('restore.leftRemoved', { count: leftRemoved }),
    needsPin && t('restore.noPin'),
  ]
    .filter(Boolean)
    .join(' ');
}

export function BackupNotice({ onSetPin }) {
  const { t } = useTranslation();
  const { backup } = useApp();
  const { job, report, needsPin, isChildLooking } = useAppState(
    ({ profiles, parentLock, parentSession }) => ({
      ...backup.store.getState(),
      needsPin: profiles.hasKid() && !parentLock.get().pin,
      isChildLooking: profiles.isChild() && !parentSession.isOpen(),
    }),
  );
  if (job) return <Banner icon="hourglass-outline" text={t(`backup.${job}`)} />;
  if (!report || isChildLooking) return null;

  const words = report.problem
    ? {
        icon: 'alert-circle-outline',
        tone: 'danger',
        title: t('restore.refused'),
        text: t(`restore.${report.problem}`, { max: SYNC_MAX_BYTES / MEGABYTE }),
      }
    : {
        icon: 'checkmark-circle-outline',
        title: t('restore.done'),
        text: summaryOf(report, needsPin, t),
        below: needsPin && (
          <Button
            kind="plain"
            testID="restore-pin"
            title={t('pin.set')}
            onPress={onSetPin}
            style={styles.action}
          />
        ),
      };
  return (
    <Banner testID="restore-report" {...words}>
      <IconButton
        testID="restore-close"
        icon="close"
        tone="secondary"
        label={t('common.close')}
        onPress={backup.dismissReport}
      />
    </Banner>
  );
}
