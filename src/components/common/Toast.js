import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GUTTER } from '../../config/theme';
import { useApp, useAppValue } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { Tap } from './Tap';
import { Txt } from './Txt';

const useStyles = makeStyles((colors) => ({
  place: {
    position: 'absolute',
    bottom: '100%',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: 44,
    marginBottom: 10,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    borderRadius: 12,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  text: { flexShrink: 1, paddingVertical: 8, paddingRight: GUTTER, pointerEvents: 'none' },
  undo: { justifyContent: 'center', paddingRight: GUTTER, paddingLeft: 8 },
}));

// Floats just above its parent. Only its button takes a touch, so it is never in the way of what is under it.
export function Toast() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { overlay } = useApp();
  const toast = useAppValue((app) => app.overlay.store.getState().toast);
  if (!toast) return null;
  return (
    <View style={styles.place}>
      <View style={styles.toast} role="alert" aria-live="polite">
        <Txt kind="note" tone="surface" style={styles.text}>
          {t(toast.key, toast.values)}
        </Txt>
        {(toast.undo || toast.link) && (
          <Tap onPress={overlay.pressToast} style={styles.undo} testID={toast.undo && 'undo'}>
            <Txt kind="title" tone="surface">
              {t(toast.link?.key ?? 'common.undo')}
            </Txt>
          </Tap>
        )}
      </View>
    </View>
  );
}
