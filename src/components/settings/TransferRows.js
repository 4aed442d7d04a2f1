import { useTranslation } from 'react-i18next';
import { useApp, useAppValue } from '../../context/appContext';
import { Group, Row } from '../common/Rows';

export function TransferRows({ profileId, idPrefix }) {
  const { t } = useTranslation();
  const { overlay, transfer } = useApp();
  const name = useAppValue(({ profiles }) => profiles.get(profileId)?.name);
  async function exportList() {
    if (!(await transfer.exportFrom(profileId))) overlay.toast({ key: 'export.failed' });
  }
  return (
    <Group title={t('settings.list', { name })} note={t('import.steps')}>
      <Row
        testID={`${idPrefix}-import`}
        icon="download-outline"
        title={t('import.title')}
        note={t('import.note')}
        onPress={() => transfer.importInto(profileId)}
      />
      <Row
        testID={`${idPrefix}-export`}
        icon="share-outline"
        title={t('export.title')}
        note={t('export.note')}
        onPress={exportList}
      />
    </Group>
  );
}
