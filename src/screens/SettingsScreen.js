import { useTranslation } from 'react-i18next';
import { version } from '../../package.json';
import { Group, LinkRow, Row } from '../components/common/Rows';
import { Screen } from '../components/common/Screen';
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
  const { overlay, setAsideUnreadable } = useApp();
  const { profileId, isPremium, hasUnreadable } = useAppState(({ profiles, premium, vault }) => ({
    profileId: profiles.active()?.id,
    isPremium: premium.isActive(),
    hasUnreadable: vault.hasUnreadable(''),
  }));

  async function setAside() {
    if (await confirmSetAside(overlay, t, 'storage'))
      setAsideUnreadable().catch(() => overlay.toast({ key: 'storage.setAsideFailed' }));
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
        {hasUnreadable && (
          <Row icon="archive-outline" tone="danger" title={t('storage.setAside')} onPress={setAside} />
        )}
      </Group>
      {profileId && (
        <PreferenceRows
          profileId={profileId}
          idPrefix="settings"
          onArrangeButtons={() => navigation.navigate('Buttons', { profileId })}
        />
      )}
      <LockRows onPin={(removes) => navigation.navigate('Pin', { removes })} />
      {profileId && <TransferRows profileId={profileId} idPrefix="settings" />}
      <SyncRows />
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
      </Group>
    </Screen>
  );
}
