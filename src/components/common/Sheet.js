import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, READING_WIDTH } from '../../config/theme';
import { useApp } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { useBack } from '../../context/useBack';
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

// A list of choices. Each option is a Row's props, and may be `isSelected`.
export function Sheet({ title, options }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { overlay } = useApp();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  useBack(true, overlay.closePrompts);
  return (
    <View style={StyleSheet.absoluteFill} role="dialog" aria-label={title} aria-modal>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={overlay.closePrompts}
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
          {options.filter(Boolean).map(({ isSelected, onPress, ...option }, index) => (
            <Row
              key={index}
              {...option}
              {...(isSelected !== undefined && { role: 'radio', 'aria-checked': isSelected })}
              trailing={isSelected ? <Icon name="checkmark" tone="accent" /> : null}
              onPress={() => {
                overlay.closePrompts();
                onPress();
              }}
            />
          ))}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
