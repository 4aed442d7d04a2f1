import { useTranslation } from 'react-i18next';
import { useApp, useAppState } from '../../context/appContext';
import { Group, Row, ToggleRow } from '../common/Rows';
import { confirmSetAside } from './confirmSetAside';

export function SyncRows() {
  const { t } = useTranslation();
  const { overlay, services, sync } = useApp();
  const { state, cause, syncedAt, offersSetAside } = useAppState(sync.status);
  const { kind } = services.syncFolder;
  const time = new Date(syncedAt).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });
  const status = [t(`sync.${state}`, { time }), state === 'pending' && cause && t(`problem.${cause}`)]
    .filter(Boolean)
    .join(' – ');

  async function setAside() {
    if (await confirmSetAside(overlay, t, 'sync')) sync.setAside();
  }

  return (
    <Group title={t('sync.title')} note={t(`sync.about.${kind}`)}>
      <ToggleRow
        testID="settings-sync"
        icon="cloud-outline"
        title={t('sync.toggle')}
        note={status}
        isOn={state !== 'off'}
        disabled={kind === 'none'}
        onChange={(isOn) => (isOn ? sync.turnOn() : sync.turnOff())}
      />
      {state !== 'off' && (
        <Row testID="settings-sync-now" icon="sync-outline" title={t('sync.now')} onPress={sync.run} />
      )}
      {offersSetAside && <Row icon="archive-outline" title={t('sync.setAside')} onPress={setAside} />}
    </Group>
  );
}
