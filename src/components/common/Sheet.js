import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, READING_WIDTH } from '../../config/theme';
import { useApp } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { useBack } from '../../context/useBack';
import { useTapGuard } from '../../context/useTapGuard';
import { Icon } from './Icon';
import { Row } from './Rows';
import { Txt } from './Txt';

const QUICK = { duration: 160 };

const useStyles = makeStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  ground: { backgroundColor: colors.surface, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  handle: { height: 20, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.outline },
  title: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  heading: {
    marginTop: 4,
    paddingTop: 12,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

// The library's own handle and background announce themselves as sliders, in English.
const Ground = ({ style }) => <View style={style} />;
function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

// A Row's props, which may be `isSelected`, or a `heading` for the options after it.
function Option({ heading, isSelected, onPress, ...row }) {
  const styles = useStyles();
  const { overlay } = useApp();
  if (heading)
    return (
      <Txt kind="strong" tone="secondary" role="heading" style={styles.heading}>
        {heading}
      </Txt>
    );
  function choose() {
    overlay.closePrompts();
    onPress();
  }
  return (
    <Row
      {...row}
      {...(isSelected !== undefined && { role: 'radio', 'aria-checked': isSelected })}
      trailing={isSelected ? <Icon name="checkmark" tone="accent" /> : null}
      onPress={onPress && choose}
    />
  );
}

export function Sheet({ title, options }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { overlay } = useApp();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const guarded = useTapGuard();
  // The sheet makes no room for a keyboard that it did not open.
  useEffect(() => Keyboard.dismiss(), []);
  useBack(true, overlay.closePrompts);
  return (
    <View style={StyleSheet.absoluteFill} role="dialog" aria-label={title} aria-modal>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={guarded(overlay.closePrompts)}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        onClose={overlay.closePrompts}
        animationConfigs={QUICK}
        maxDynamicContentSize={height - insets.top - 48}
        handleComponent={Handle}
        backgroundComponent={Ground}
        backgroundStyle={styles.ground}
        style={{ marginHorizontal: Math.max(0, (width - READING_WIDTH) / 2) }}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom + 12 }}>
          <Txt kind="title" tone="secondary" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Txt>
          {options.filter(Boolean).map((option, index) => (
            <Option key={index} {...option} />
          ))}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
