import { useTranslation } from 'react-i18next';
import { useAppState } from '../../context/appContext';
import { Banner } from './Banner';
import { Button } from './Button';

// What must be seen on every screen until it is dealt with.
export function Notices({ app, relaunch }) {
  const { t } = useTranslation();
  const { hasUnsaved, unreadable } = useAppState(() => app.storage.store.getState());
  return (
    <>
      {hasUnsaved && (
        <Banner icon="warning-outline" tone="danger" text={t('storage.unsaved')}>
          <Button kind="plain" title={t('common.retry')} onPress={() => app.storage.isSaved()} />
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
