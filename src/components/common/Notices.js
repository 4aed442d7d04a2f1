import { useTranslation } from 'react-i18next';
import { useAppState } from '../../context/appContext';
import { Banner } from './Banner';
import { Button, IconButton } from './Button';

const COUNTS = ['added', 'duplicates', 'notChannels', 'unresolved', 'overLimit'];

function ImportNotice({ app }) {
  const { t } = useTranslation();
  const { progress, report } = useAppState(() => app.transfer.store.getState());
  if (progress)
    return (
      <Banner
        icon="hourglass-outline"
        text={t(progress.total ? 'import.resolving' : 'import.reading', progress)}
      />
    );
  if (!report) return null;
  const { problem, profileName } = report;
  const counts = COUNTS.filter((name) => name === 'added' || report[name]).map((name) =>
    t(`import.${name}`, { count: report[name] }),
  );
  return (
    <Banner
      testID="import-report"
      icon={problem ? 'alert-circle-outline' : 'checkmark-circle-outline'}
      tone={problem ? 'danger' : 'accent'}
      title={problem ? t('import.invalid') : t('import.done', { name: profileName })}
      text={problem ? t(`problem.${problem.code}`, problem.values) : counts.join(' ')}
    >
      <IconButton
        icon="close"
        tone="secondary"
        label={t('common.close')}
        onPress={app.transfer.dismissReport}
      />
    </Banner>
  );
}

// What must be seen on every screen until it is dealt with.
export function Notices({ app, relaunch }) {
  const { t } = useTranslation();
  const { hasUnsaved, unreadable } = useAppState(() => app.vault.store.getState());
  return (
    <>
      <ImportNotice app={app} />
      {hasUnsaved && (
        <Banner icon="warning-outline" tone="danger" text={t('storage.unsaved')}>
          <Button kind="plain" title={t('common.retry')} onPress={() => app.vault.isSaved()} />
        </Banner>
      )}
      {unreadable.length > 0 && (
        <Banner icon="warning-outline" tone="danger" text={t('storage.partlyUnreadable')}>
          <Button kind="plain" title={t('common.retry')} onPress={relaunch} />
        </Banner>
      )}
    </>
  );
}
