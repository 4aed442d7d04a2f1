import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Group, Row } from '../components/common/Rows';
import { Screen } from '../components/common/Screen';
import { Txt } from '../components/common/Txt';
import { useApp } from '../context/appContext';
import { formatDateTime } from '../utils/format';

export function LogScreen({ navigation }) {
  const { t } = useTranslation();
  const { log, overlay } = useApp();
  const { entries } = useStore(log.store);
  useEffect(() => void log.read(), [log]);
  const share = () => log.share().catch(() => overlay.toast({ key: 'export.failed' }));
  return (
    <Screen
      title={t('log.title')}
      onBack={navigation.goBack}
      actions={
        entries.length > 0 && (
          <IconButton testID="log-share" icon="share-outline" caption={t('button.share')} onPress={share} />
        )
      }
    >
      {entries.length === 0 && <EmptyState icon="checkmark-circle-outline" title={t('log.empty')} />}
      {/* The page has no control, and a keyboard needs one stop on it to scroll from. */}
      <Txt kind="note" tone="secondary" isCentered={!entries.length} tabIndex={0}>
        {t('log.note')}
      </Txt>
      {entries.map(({ at, text }) => (
        <Group key={text}>
          <Row title={formatDateTime(at)} note={text} />
        </Group>
      ))}
    </Screen>
  );
}
