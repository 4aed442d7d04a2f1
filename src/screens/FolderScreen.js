import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../components/common/Avatar';
import { ListCard, PlainList } from '../components/common/PlainList';
import { Screen } from '../components/common/Screen';
import { SearchBox } from '../components/common/SearchBox';
import { TickRow } from '../components/common/TickRow';
import { Txt } from '../components/common/Txt';
import { useApp, useAppValue } from '../context/appContext';
import { channelsMatching, NO_FOLDER } from '../rules/feed/feedList';

const styles = StyleSheet.create({ header: { gap: 8, paddingVertical: 8 } });

// Files many channels at once: each tick moves one into this folder, or back out of it.
export function FolderScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { channels, library, channelInfo } = useApp();
  const { profileId, folderId } = params;
  const all = useAppValue(() => library.channelsOf(profileId));
  const folders = useAppValue(() => library.foldersOf(profileId));
  const [query, setQuery] = useState('');
  // Where each was on opening. That fixes the order, and is where an unticked one goes back to.
  const [first] = useState(() => new Map(all.map((channel) => [channel.id, channel.folderId])));
  const rows = useMemo(
    () =>
      sortBy(
        channelsMatching(all, query),
        ({ id }) => first.get(id) !== folderId,
        ({ id }) => first.get(id) !== NO_FOLDER,
      ),
    [all, query, first, folderId],
  );
  const nameOf = (id) => folders.find((folder) => folder.id === id)?.name;
  const formerFolderOf = ({ id }) =>
    first.get(id) !== folderId && nameOf(first.get(id)) ? first.get(id) : null;

  return (
    <Screen isBare title={nameOf(folderId)} onBack={navigation.goBack}>
      <PlainList
        data={rows}
        ListHeaderComponent={
          <View style={styles.header}>
            <Txt kind="note" tone="secondary">
              {t('folder.tick')}
            </Txt>
            <SearchBox label={t('channels.search')} value={query} onChangeText={setQuery} />
          </View>
        }
        renderItem={({ item }) => (
          <ListCard>
            <TickRow
              testID={`file-${item.id}`}
              leading={<Avatar name={item.name} url={channelInfo.get(item.id).avatarUrl} size={32} />}
              title={item.name}
              value={item.folderId === folderId ? undefined : nameOf(item.folderId)}
              isTicked={item.folderId === folderId}
              onChange={(isTicked) =>
                channels.setFolder(profileId, item.id, isTicked ? folderId : formerFolderOf(item))
              }
            />
          </ListCard>
        )}
      />
    </Screen>
  );
}
