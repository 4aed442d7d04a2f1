import { useTranslation } from 'react-i18next';
import { SYNC_FILE_NAME } from '../../config/syncLimits';
import { useApp, useAppState } from '../../context/appContext';
import { formatDateTime } from '../../utils/format';
import { Group, Row, ToggleRow } from '../common/Rows';
import { confirmSetAside } from './confirmSetAside';

function askWhere(app, t) {
  const { overlay, sync } = app;
  const option = (name, icon, onPress) => ({
    testID: `sync-${name}`,
    icon,
    title: t(`sync.${name}`),
    note: t(`sync.${name}.note`, { name: SYNC_FILE_NAME }),
    onPress,
  });
  overlay.showSheet({
    title: t('sync.where'),
    options: [
      option('pickFile', 'document-outline', () => sync.turnOn('file')),
      option(
        'saveFile',
        'cloud-upload-outline',
        async () => (await sync.shareEmptyFile()) === true && askWhere(app, t),
      ),
      option('pickFolder', 'folder-outline', () => sync.turnOn('folder')),
    ],
  });
}

export function SyncToggle(props) {
  const { t } = useTranslation();
  const app = useApp();
  const { services, sync } = app;
  const { state, cause, syncedAt } = useAppState(sync.status);
  const { kind } = services.syncFolder;
  const status = t(`sync.${state}`, { time: syncedAt && formatDateTime(syncedAt) });
  const turnOn = () => (kind === 'fileOrFolder' ? askWhere(app, t) : sync.turnOn());
  return (
    <ToggleRow
      icon="cloud-outline"
      note={state === 'pending' && cause ? `${status} – ${t(`problem.${cause}`)}` : status}
      isOn={state !== 'off'}
      disabled={kind === 'none'}
      isRepeatable={false}
      onChange={(isOn) => (isOn ? turnOn() : sync.turnOff())}
      {...props}
    />
  );
}

export function SyncRows() {
  const { t } = useTranslation();
  const { overlay, services, sync } = useApp();
  const { state, offersSetAside } = useAppState(sync.status);

  async function setAside() {
    if (await confirmSetAside(overlay, t, 'sync')) sync.setAside();
  }

  return (
    <Group title={t('sync.title')} note={t(`sync.about.${services.syncFolder.kind}`)}>
      <SyncToggle testID="settings-sync" title={t('sync.toggle')} />
      {state !== 'off' && (
        <Row
          testID="settings-sync-now"
          icon={state === 'working' ? 'hourglass-outline' : 'sync-outline'}
          title={t('sync.now')}
          aria-busy={state === 'working'}
          onPress={sync.run}
        />
      )}
      {offersSetAside && <Row icon="archive-outline" title={t('sync.setAside')} onPress={setAside} />}
    </Group>
  );
}
