import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, READING_WIDTH } from '../../config/theme';
import { makeStyles } from '../../context/look';
import { IconButton } from './Button';
import { Txt } from './Txt';

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.border },
  line: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: GUTTER,
    paddingRight: 8,
  },
  back: { marginLeft: -12 },
  title: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    padding: GUTTER,
    gap: 20,
  },
}));

export function HeaderBar({ children }) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.line}>{children}</View>
    </View>
  );
}

// The second tap of a double tap would otherwise go on to leave the tab.
function BackButton({ onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      testID="back"
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => navigation.isFocused() && onPress()}
      style={styles.back}
    />
  );
}

// A header over content that scrolls clear of the keyboard. A screen that brings its own list is `isBare`.
export function Screen({ title, onBack, actions, isBare, testID, children }) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} testID={testID}>
      <HeaderBar>
        {onBack && <BackButton onPress={onBack} />}
        <Txt kind="heading" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Txt>
        {actions}
      </HeaderBar>
      {isBare ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}
