import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import { useApp, useAppValue } from '../../context/appContext';
import { IconButton } from '../common/Button';
import { choiceSheet } from '../common/choiceSheet';
import { SearchBox } from '../common/SearchBox';

const LAYOUT_ICONS = { rows: 'list-outline', grid: 'grid-outline', large: 'image-outline' };

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  alone: { paddingLeft: GUTTER, paddingRight: 8, paddingTop: 8, paddingBottom: 2 },
  field: { flex: 1, marginRight: 4 },
  fieldInHeader: { width: 170, marginHorizontal: 4 },
});

function SearchField({ style }) {
  const { t } = useTranslation();
  const { feed, search } = useApp();
  const query = useAppValue(() => search.store.getState().query);
  return (
    <SearchBox
      testID="feed-search"
      label={t('feed.search')}
      value={query}
      onChangeText={feed.type}
      onClear={search.close}
      onFocus={search.readAhead}
      onBlur={search.release}
      style={style}
    />
  );
}

export function FeedTools({ isInHeader }) {
  const { t } = useTranslation();
  const { feed, overlay, profiles } = useApp();
  const { sort, grouping, layout } = useAppValue(profiles.preferences);
  const isArrangeable = useAppValue(feed.isArrangeable);
  const sheetFor = (name, current) => choiceSheet(t, name, current, (value) => feed.arrange(name, value));

  function chooseGrouping() {
    const sheet = sheetFor('grouping', grouping);
    const collapses = feed.hasOpenGroup();
    const all = feed.isGrouped() && {
      testID: 'groups-all',
      icon: collapses ? 'chevron-collapse-outline' : 'chevron-expand-outline',
      title: t(collapses ? 'feed.collapseAll' : 'feed.expandAll'),
      onPress: () => feed.collapseAll(collapses),
    };
    overlay.showSheet({ ...sheet, options: [...sheet.options, all] });
  }

  return (
    <View style={[styles.bar, !isInHeader && styles.alone]}>
      <SearchField style={isInHeader ? styles.fieldInHeader : styles.field} />
      {isArrangeable && (
        <>
          <IconButton
            testID="feed-sort"
            icon={sort === 'newest' ? 'arrow-down' : 'arrow-up'}
            caption={t(`feed.${sort}`)}
            label={t('feed.sortIs', { sort: t(`sort.${sort}`) })}
            onPress={() => feed.arrange('sort', sort === 'newest' ? 'oldest' : 'newest')}
          />
          <IconButton
            testID="feed-grouping"
            icon={grouping === 'none' ? 'layers-outline' : 'layers'}
            caption={t('feed.group')}
            onPress={chooseGrouping}
          />
        </>
      )}
      <IconButton
        testID="feed-layout"
        icon={LAYOUT_ICONS[layout]}
        caption={t('preference.layout')}
        onPress={() => overlay.showSheet(sheetFor('layout', layout))}
      />
    </View>
  );
}
