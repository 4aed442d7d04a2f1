import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CHILD_TARGET, GUTTER, READING_WIDTH } from '../../config/theme';
import { useAppValue } from '../../context/appContext';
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
  large: { width: CHILD_TARGET, height: CHILD_TARGET },
  title: { flex: 1, minWidth: 0 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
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

function BackButton({ onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  // A child who cannot read, and has found the parent check, needs a way back that is as large as their others.
  const isLarge = useAppValue(
    ({ access, parentSession }) => access.usesPictures() && !parentSession.isOpen(),
  );
  return (
    <IconButton
      testID="back"
      icon="chevron-back"
      label={t('common.back')}
      onPress={onPress}
      size={isLarge ? 34 : undefined}
      style={[styles.back, isLarge && styles.large]}
    />
  );
}

// A header over content that scrolls clear of the keyboard. A screen that brings its own list is `isBare`.
export function Screen({ title, onBack, leading, actions, footer, isBare, testID, children }) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} testID={testID}>
      <HeaderBar>
        {onBack && <BackButton onPress={onBack} />}
        {leading}
        <Txt kind="heading" role="heading" numberOfLines={2} style={styles.title}>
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
      {footer && (
        <View style={styles.footer}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
