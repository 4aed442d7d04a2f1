import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { TARGET } from '../../config/theme';
import { useApp, useAppValue } from '../../context/appContext';
import { makeStyles, useColors } from '../../context/look';
import { IconButton } from './Button';
import { Icon } from './Icon';

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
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
    paddingHorizontal: 6,
    marginLeft: 2,
    borderRadius: 12,
    fontSize: 16,
    color: colors.text,
  },
}));

export function SearchBox({ label, value, onChangeText, onClear = () => onChangeText(''), style, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation();
  const { parentSession, profiles } = useApp();
  const isChild = useAppValue(profiles.isChild);
  return (
    <View style={[styles.box, style]}>
      <Icon name="search" size={18} tone="secondary" />
      <TextInput
        aria-label={label}
        placeholder={t('common.search')}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={colors.scheme}
        value={value}
        onChangeText={(text) => {
          parentSession.touch();
          onChangeText(text);
        }}
        // The system's menu offers a web search.
        contextMenuHidden={isChild}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          size={18}
          tone="secondary"
          label={t('feed.clearSearch')}
          onPress={onClear}
        />
      ) : null}
    </View>
  );
}
