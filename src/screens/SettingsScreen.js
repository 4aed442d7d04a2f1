import { useTranslation } from 'react-i18next';
import { version } from '../../package.json';
import { Group, LinkRow, Row } from '../components/common/Rows';
import { Screen } from '../components/common/Screen';
import { AppearanceRow } from '../components/settings/AppearanceRow';
import { BackupRows } from '../components/settings/BackupRows';
import { confirmSetAside } from '../components/settings/confirmSetAside';
import { LockRows } from '../components/settings/LockRows';
import { PreferenceRows } from '../components/settings/PreferenceRows';
import { SyncRows } from '../components/settings/SyncRows';
import { TransferRows } from '../components/settings/TransferRows';
import { useApp, useAppState } from '../context/appContext';

const PAGES = {
  help: 'help-circle-outline',
  privacy: 'shield-checkmark-outline',
  terms: 'document-text-outline',
};

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { overlay, repair, storage } = useApp();
  const { profileId, isPremium, hasUnreadable } = useAppState(({ profiles, premium }) => ({
    profileId: profiles.active()?.id,
    isPremium: premium.isActive(),
    hasUnreadable: storage.hasUnreadable(''),
  }));

  async function setAside() {
    if (!(await confirmSetAside(overlay, t, 'storage'))) return;
    if ((await repair.setAsideUnreadable()) === 'unsaved') overlay.toast({ key: 'storage.setAsideFailed' });
  }

  return (
    <Screen title={t('tab.settings')} testID="settings">
      <Group>
        <LinkRow
          testID="settings-premium"
          icon="sparkles-outline"
          title={t('paywall.title')}
          note={t(isPremium ? 'paywall.active' : 'paywall.pitch')}
          onPress={() => navigation.navigate('Paywall')}
        />
        <LinkRow
          testID="settings-profiles"
          icon="people-outline"
          title={t('tab.profiles')}
          note={t('settings.profilesNote')}
          onPress={() => navigation.navigate('ProfileList')}
        />
        <AppearanceRow />
        {hasUnreadable && (
          <Row icon="archive-outline" tone="danger" title={t('storage.setAside')} onPress={setAside} />
        )}
      </Group>
      {profileId && <PreferenceRows profileId={profileId} idPrefix="settings" />}
      <LockRows onPin={(removes) => navigation.navigate('Pin', { removes })} />
      {profileId && <TransferRows profileId={profileId} idPrefix="settings" />}
      <SyncRows />
      <BackupRows />
      <Group
        title={t('settings.about')}
        note={`${t('settings.version', { version })} ${t('app.notAffiliated')}`}
      >
        {Object.entries(PAGES).map(([page, icon]) => (
          <LinkRow
            key={page}
            testID={`settings-${page}`}
            icon={icon}
            title={t(`page.${page}`)}
            onPress={() => navigation.navigate('Page', { page })}
          />
        ))}
        <LinkRow
          testID="settings-log"
          icon="bug-outline"
          title={t('log.title')}
          onPress={() => navigation.navigate('Log')}
        />
      </Group>
    </Screen>
  );
}
