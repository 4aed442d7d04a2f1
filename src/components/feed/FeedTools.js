import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { GUTTER, TARGET } from '../../config/theme';
import { useApp, useAppState, useAppValue } from '../../context/appContext';
import { makeStyles, useColors } from '../../context/look';
import { IconButton } from '../common/Button';
import { choiceSheet } from '../common/choiceSheet';
import { Icon } from '../common/Icon';

const LAYOUT_ICONS = { rows: 'list-outline', grid: 'grid-outline', large: 'image-outline' };

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: GUTTER,
    paddingRight: 8,
    paddingTop: 8,
    paddingBottom: 2,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: 4,
    paddingLeft: 12,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: 8,
    marginLeft: 4,
    borderRadius: 12,
    fontSize: 16,
    color: colors.text,
  },
}));

function SearchField() {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation();
  const { feed, search } = useApp();
  const query = useAppValue(() => search.store.getState().query);
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} tone="secondary" />
      <TextInput
        testID="feed-search"
        aria-label={t('feed.search')}
        placeholder={t('feed.search')}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={colors.scheme}
        value={query}
        onChangeText={feed.type}
        onFocus={search.renew}
        onBlur={search.release}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query ? (
        <IconButton
          icon="close-circle"
          size={18}
          tone="secondary"
          label={t('feed.clearSearch')}
          onPress={search.close}
        />
      ) : null}
    </View>
  );
}

export function FeedTools() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { feed, overlay } = useApp();
  const state = useAppState(({ profiles }) => ({
    ...profiles.preferences(),
    isArrangeable: feed.isArrangeable(),
  }));
  const chooser = (name) => () =>
    overlay.showSheet(choiceSheet(t, name, state[name], (value) => feed.arrange(name, value)));
  return (
    <View style={styles.bar}>
      <SearchField />
      {state.isArrangeable && (
        <IconButton
          testID="feed-grouping"
          icon={state.grouping === 'none' ? 'layers-outline' : 'layers'}
          caption={t('feed.group')}
          onPress={chooser('grouping')}
        />
      )}
      <IconButton
        testID="feed-layout"
        icon={LAYOUT_ICONS[state.layout]}
        caption={t('preference.layout')}
        onPress={chooser('layout')}
      />
    </View>
  );
}
