import { useTranslation } from 'react-i18next';
import { useApp, useAppValue } from '../../context/appContext';
import { Group, Row } from '../common/Rows';

export function RestoreRow(props) {
  const { t } = useTranslation();
  const { backup } = useApp();
  return (
    <Row
      icon="arrow-undo-outline"
      title={t('restore.action')}
      note={t('restore.note')}
      onPress={backup.restore}
      {...props}
    />
  );
}

// For the copy that the system's backup has brought from another phone.
export function FoundCopyRow(props) {
  const { t } = useTranslation();
  const { overlay, systemCopy } = useApp();
  async function ask() {
    const action = await overlay.ask({
      icon: 'phone-portrait-outline',
      title: t('restore.found'),
      text: t('restore.foundText'),
      buttons: [
        { testID: 'confirm', title: t('restore.action'), value: systemCopy.restore },
        { kind: 'danger', title: t('restore.discard'), value: systemCopy.discard },
      ],
    });
    action?.();
  }
  return (
    <Row
      testID="found-copy"
      icon="phone-portrait-outline"
      title={t('restore.found')}
      note={t('restore.foundNote')}
      onPress={ask}
      {...props}
    />
  );
}

export function BackupRows() {
  const { t } = useTranslation();
  const { backup, systemCopy } = useApp();
  const isFound = useAppValue(systemCopy.isFound);
  return (
    <Group title={t('backup.title')}>
      <Row
        testID="settings-backup"
        icon="save-outline"
        title={t('backup.action')}
        note={t('backup.note')}
        onPress={backup.backUp}
      />
      <RestoreRow testID="settings-restore" />
      {isFound && <FoundCopyRow />}
    </Group>
  );
}
