import { FlashList } from '@shopify/flash-list';
import groupBy from 'lodash/groupBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GUTTER, READING_WIDTH, TARGET } from '../../config/theme';
import { useApp, useAppState, useAppValue } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { NO_FOLDER } from '../../rules/feedList';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/Button';
import { Icon } from '../common/Icon';
import { Row } from '../common/Rows';
import { Txt } from '../common/Txt';
import { showChannelMenu, showFolderMenu } from './channelActions';

const NO_ANCHOR = { disabled: true };

const useStyles = makeStyles((colors) => ({
  list: { flex: 1, width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  content: { padding: GUTTER, paddingTop: 8 },
  channel: { marginBottom: 6, borderRadius: 12, backgroundColor: colors.surface },
  folder: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  name: { flex: 1 },
}));

function ChannelRow({ profileId, channel, isEditable, testID }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const app = useApp();
  const { status, url } = useAppState(({ library, channelInfo }) => ({
    status: library.statusOf(channel.id),
    url: channelInfo.get(channel.id).avatarUrl,
  }));
  return (
    <Row
      testID={testID}
      leading={<Avatar name={channel.name} url={url} />}
      title={channel.name}
      note={status !== 'ok' && t(`status.${status}`)}
      noteTone={status === 'needsPremium' ? 'secondary' : 'danger'}
      trailing={isEditable && <Icon name="ellipsis-horizontal" size={18} tone="secondary" />}
      onPress={isEditable ? () => showChannelMenu(app, t, profileId, channel) : undefined}
      style={styles.channel}
    />
  );
}

function FolderRow({ profileId, folder, isEditable }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const app = useApp();
  return (
    <View style={styles.folder}>
      <Icon name="folder-outline" size={18} tone="secondary" />
      <Txt kind="title" role="heading" numberOfLines={1} style={styles.name}>
        {t('view.counted', { view: folder.name || t('folder.none'), total: folder.count })}
      </Txt>
      {isEditable && folder.id !== NO_FOLDER && (
        <IconButton
          icon="ellipsis-horizontal"
          size={18}
          tone="secondary"
          label={t('video.menu', { title: folder.name })}
          onPress={() => showFolderMenu(app, t, profileId, folder)}
        />
      )}
    </View>
  );
}

function rowsOf(channels, folders) {
  if (!folders.length) return channels;
  const inFolder = groupBy(channels, 'folderId');
  return [...folders, ...(inFolder[NO_FOLDER] ? [{ id: NO_FOLDER, name: '' }] : [])].flatMap((folder) => [
    { ...folder, isFolder: true, count: inFolder[folder.id]?.length ?? 0 },
    ...(inFolder[folder.id] ?? []),
  ]);
}

// One profile's channels by folder. `idPrefix` begins each row's test id.
export function ChannelList({ profileId, isEditable, idPrefix, header, empty }) {
  const styles = useStyles();
  const channels = useAppValue(({ library }) => library.channelsOf(profileId));
  const folders = useAppValue(({ library }) => library.foldersOf(profileId));
  const rows = useMemo(() => rowsOf(channels, folders), [channels, folders]);
  return (
    <View style={styles.list}>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.isFolder ? 'folder' : 'channel')}
        maintainVisibleContentPosition={NO_ANCHOR}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        renderItem={({ item }) =>
          item.isFolder ? (
            <FolderRow profileId={profileId} folder={item} isEditable={isEditable} />
          ) : (
            <ChannelRow
              profileId={profileId}
              channel={item}
              isEditable={isEditable}
              testID={`${idPrefix}${item.id}`}
            />
          )
        }
      />
    </View>
  );
}
