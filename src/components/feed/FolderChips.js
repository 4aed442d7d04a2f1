import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import { useApp, useAppState, useAppValue } from '../../context/appContext';
import { Chip } from '../common/Choices';

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  inHeader: { flex: 1, minWidth: 0 },
  content: { gap: 6, alignItems: 'center' },
  padded: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 2 },
});

function FolderChip({ id, name }) {
  const { t } = useTranslation();
  const { feed, appStatus } = useApp();
  const { count, isChosen } = useAppState(() => ({
    count: appStatus.get().isLoaded && feed.view() !== 'channel' ? feed.countIn(id) : undefined,
    isChosen: feed.folderId() === id,
  }));
  const title = count === undefined ? name : t('view.counted', { view: name, total: count });
  return (
    <Chip testID={`chip-${name}`} title={title} isChosen={isChosen} onPress={() => feed.setFolder(id)} />
  );
}

export function FolderChips({ isInHeader }) {
  const { t } = useTranslation();
  const chips = useAppValue(({ feed }) => feed.chips());
  if (!chips.length) return isInHeader ? <View style={styles.inHeader} /> : null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('folder.title')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={isInHeader ? styles.inHeader : styles.strip}
      contentContainerStyle={[styles.content, !isInHeader && styles.padded]}
    >
      <FolderChip id={null} name={t('view.all')} />
      {chips.map(({ id, name }) => (
        <FolderChip key={id} id={id} name={name || t('folder.none')} />
      ))}
    </ScrollView>
  );
}
