import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '../../config/theme';
import { useApp, useAppState, useAppValue } from '../../context/appContext';
import { useChannelPage } from '../../context/useChannelPage';
import { channelsMatching, NO_FOLDER } from '../../rules/feed/feedList';
import { Avatar } from '../common/Avatar';
import { Button, IconButton } from '../common/Button';
import { Icon } from '../common/Icon';
import { ListCard, PlainList } from '../common/PlainList';
import { Row } from '../common/Rows';
import { Tap } from '../common/Tap';
import { Txt } from '../common/Txt';
import { showChannelMenu, showFolderMenu } from './channelMenus';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  beforeButton: { paddingRight: 0 },
  folder: {
    flex: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
  },
  // With a long name or large text, the link moves below the name.
  folderWords: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});

const MenuButton = ({ name, ...props }) => (
  <IconButton
    icon="ellipsis-horizontal"
    size={18}
    tone="secondary"
    label={useTranslation().t('video.menu', { title: name })}
    {...props}
  />
);

function ChannelRow({ profileId, channel, isEditable, isManaged }) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useNavigation();
  const page = useChannelPage();
  const { status, url, count } = useAppState(({ library, channelInfo, views }) => ({
    status: library.statusOf(channel.id),
    url: channelInfo.get(channel.id).avatarUrl,
    count: isManaged ? 0 : views.unwatchedCountOf(channel.id),
  }));
  const showMenu = () => showChannelMenu(app, t, profileId, channel);
  return (
    <ListCard>
      <View style={styles.line}>
        <Row
          testID={`${isManaged ? 'managed-' : ''}channel-${channel.id}`}
          leading={<Avatar name={channel.name} url={url} />}
          title={channel.name}
          note={
            status === 'failing' || status === 'gone'
              ? t(`status.${status}`)
              : count > 0 && t('channels.unwatched', { count })
          }
          noteTone={status === 'failing' || status === 'gone' ? 'danger' : 'secondary'}
          onPress={isManaged ? showMenu : () => page.open(channel.id, 'ChannelsTab')}
          style={[styles.fill, isEditable && styles.beforeButton]}
        />
        {isEditable && <MenuButton testID={`options-${channel.id}`} name={channel.name} onPress={showMenu} />}
      </View>
      {status === 'needsPremium' && (
        <Button
          kind="plain"
          testID={`upgrade-${channel.id}`}
          icon="sparkles-outline"
          title={t('status.needsPremium')}
          onPress={() => navigation.navigate('Paywall', { reason: 'channels' })}
        />
      )}
    </ListCard>
  );
}

function FolderRow({ profileId, folder, isEditable }) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useNavigation();
  const canEdit = isEditable && folder.id !== NO_FOLDER;
  const Box = canEdit ? Tap : View;
  const open = canEdit && {
    testID: `folder-${folder.name}`,
    onPress: () => navigation.navigate('Folder', { profileId, folderId: folder.id }),
  };
  return (
    <View style={styles.line}>
      <Box style={styles.folder} {...open}>
        <Icon name="folder-outline" size={18} tone="secondary" />
        <View style={styles.folderWords}>
          <Txt kind="title" numberOfLines={1}>
            {t('view.counted', { view: folder.name || t('folder.none'), total: folder.count })}
          </Txt>
          {canEdit && (
            <Txt kind="note" tone="accent">
              {t('folder.choose')}
            </Txt>
          )}
        </View>
      </Box>
      {canEdit && <MenuButton name={folder.name} onPress={() => showFolderMenu(app, t, profileId, folder)} />}
    </View>
  );
}

// An empty folder is shown only to someone who can fill it. To a child it would be an adult's leftover.
function rowsOf(channels, allFolders, showsEmpty) {
  const inFolder = groupBy(channels, 'folderId');
  const folders = allFolders.filter(({ id }) => showsEmpty || inFolder[id]);
  if (!folders.length) return channels;
  return [...folders, ...(inFolder[NO_FOLDER] ? [{ id: NO_FOLDER, name: '' }] : [])].flatMap((folder) => [
    { ...folder, type: 'folder', count: inFolder[folder.id]?.length ?? 0 },
    ...(inFolder[folder.id] ?? []),
  ]);
}

// One profile's channels by folder. It `isManaged` where a parent edits it from Settings.
export function ChannelList({ profileId, query, isEditable, isManaged, header, empty }) {
  const channels = useAppValue(({ library }) => library.channelsOf(profileId));
  const folders = useAppValue(({ library }) => library.foldersOf(profileId));
  const rows = useMemo(
    () => rowsOf(channelsMatching(channels, query), folders, isEditable && !query),
    [channels, folders, isEditable, query],
  );
  return (
    <PlainList
      data={rows}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      renderItem={({ item }) =>
        item.type === 'folder' ? (
          <FolderRow profileId={profileId} folder={item} isEditable={isEditable} />
        ) : (
          <ChannelRow profileId={profileId} channel={item} isEditable={isEditable} isManaged={isManaged} />
        )
      }
    />
  );
}
