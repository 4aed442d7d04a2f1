import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChannelList } from '../components/channels/ChannelList';
import { createFolder, offerImport } from '../components/channels/channelMenus';
import { SameChannelsAs } from '../components/channels/Siblings';
import { Button, IconButton } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { SearchBox } from '../components/common/SearchBox';
import { Txt } from '../components/common/Txt';
import { ActiveProfile } from '../components/parent/ActiveProfile';
import { Blocked } from '../components/parent/Blocked';
import { FREE_CHANNELS } from '../config/limits';
import { useApp, useAppState, useAppValue } from '../context/appContext';

const styles = StyleSheet.create({
  plan: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  count: { flex: 1 },
  same: { gap: 6, marginBottom: 6 },
  search: { marginBottom: 6 },
});

// The active profile's channels, or with a `profileId` any profile's, from Settings.
export function ChannelsScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const app = useApp();
  const { profileId, name, isChild, blockReason, isPremium, used } = useAppState(
    ({ profiles, access, premium, library }) => ({
      profileId: params?.profileId ?? profiles.activeId(),
      name: profiles.get(params?.profileId)?.name,
      isChild: profiles.isChild(),
      blockReason: access.blockReason(),
      isPremium: premium.isActive(),
      used: library.followed().size,
    }),
  );
  const [query, setQuery] = useState('');
  const count = useAppValue(({ library }) => library.channelsOf(profileId).length);
  const isFocused = useIsFocused();
  // The Feed draws a child's channels and stop screen too, and only one of the two is ever needed.
  if (!params && !isFocused && (isChild || blockReason)) return null;
  if (!params && blockReason) return <Blocked />;

  const isEditable = Boolean(params) || !isChild;
  const add = () => navigation.navigate('AddChannel', params);
  const plan = isPremium ? null : (
    <View style={styles.plan}>
      <Txt kind="note" tone="secondary" style={styles.count}>
        {t('channels.used', { used, max: FREE_CHANNELS })}
        {used > count && `. ${t('channels.usedElsewhere', { count: used - count })}`}
        {used > FREE_CHANNELS && used === count && `. ${t('channels.usedOver', { max: FREE_CHANNELS })}`}
      </Txt>
      <Button kind="plain" title={t('paywall.see')} onPress={() => navigation.navigate('Paywall')} />
    </View>
  );
  return (
    <Screen
      isBare
      title={params ? t('channels.of', { name }) : t('tab.channels')}
      leading={!params && <ActiveProfile />}
      onBack={params && navigation.goBack}
      actions={
        isEditable && (
          <>
            <IconButton
              testID="channels-import"
              icon="download-outline"
              caption={t('import.short')}
              label={t('import.title')}
              onPress={() => offerImport(app, t, profileId)}
            />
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
        isManaged={Boolean(params)}
        query={query}
        header={
          <>
            {count > 1 && (
              <SearchBox
                testID="channels-search"
                label={t('channels.search')}
                value={query}
                onChangeText={setQuery}
                style={styles.search}
              />
            )}
            {params && (
              <View style={styles.same}>
                <SameChannelsAs profileId={profileId} />
              </View>
            )}
            {plan}
          </>
        }
        empty={
          query ? (
            <EmptyState icon="search-outline" title={t('add.noResults')} />
          ) : (
            <EmptyState
              icon="tv-outline"
              title={t('empty.noChannels.title')}
              text={t(isEditable ? 'empty.noChannels.text' : 'empty.noChannels.kid')}
            >
              <Button title={t('add.title')} onPress={add} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
