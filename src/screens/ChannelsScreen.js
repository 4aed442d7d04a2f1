import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createFolder } from '../components/channels/channelActions';
import { ChannelList } from '../components/channels/ChannelList';
import { Button, IconButton } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { Txt } from '../components/common/Txt';
import { Blocked } from '../components/parent/Blocked';
import { FREE_CHANNELS } from '../config/limits';
import { useApp, useAppState } from '../context/appContext';
import { mayWatch } from '../rules/access';

const styles = StyleSheet.create({
  plan: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  count: { flex: 1 },
});

// The active profile's channels, or with a `profileId` any profile's, from Settings.
export function ChannelsScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const app = useApp();
  const { profileId, name, standing, isPremium, used } = useAppState(({ profiles, premium, library }) => ({
    profileId: params?.profileId ?? profiles.activeId(),
    name: profiles.get(params?.profileId)?.name,
    standing: profiles.standing(),
    isPremium: premium.isActive(),
    used: library.followed().size,
  }));
  if (!params && !mayWatch(standing)) return <Blocked />;

  const isEditable = Boolean(params) || standing === 'adult';
  const add = () => navigation.navigate('AddChannel', params);
  const plan = isPremium ? null : (
    <View style={styles.plan}>
      <Txt kind="note" tone="secondary" style={styles.count}>
        {t('channels.used', { used, max: FREE_CHANNELS })}
      </Txt>
      <Button kind="plain" title={t('paywall.see')} onPress={() => navigation.navigate('Paywall')} />
    </View>
  );
  return (
    <Screen
      isBare
      title={params ? t('channels.of', { name }) : t('tab.channels')}
      onBack={params && navigation.goBack}
      actions={
        isEditable && (
          <>
            {params && (
              <IconButton
                icon="download-outline"
                caption={t('import.short')}
                label={t('import.title', { name })}
                onPress={() => app.transfer.importInto(profileId)}
              />
            )}
            <IconButton
              icon="folder-open-outline"
              caption={t('folder.title')}
              label={t('folder.new')}
              onPress={() => createFolder(app, t, profileId)}
            />
            <IconButton
              testID={params ? 'managed-add' : 'channels-add'}
              icon="add"
              caption={t('feed.add')}
              label={t('add.title')}
              onPress={add}
            />
          </>
        )
      }
    >
      <ChannelList
        profileId={profileId}
        isEditable={isEditable}
        idPrefix={params ? 'managed-channel-' : 'channel-'}
        header={plan}
        empty={
          <EmptyState
            icon="tv-outline"
            title={t('empty.noChannels.title')}
            text={t(isEditable ? 'empty.noChannels.text' : 'empty.noChannels.kid')}
          >
            <Button title={t('add.title')} onPress={add} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
