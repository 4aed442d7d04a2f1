import { makeStyles } from '../../context/look';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

const TONES = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  danger: 'danger',
  onVideo: 'onVideo',
};

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 12,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.accent },
  plain: { paddingHorizontal: 8 },
  danger: { borderWidth: 1, borderColor: colors.danger },
  onVideo: { borderWidth: 1, borderColor: colors.onVideo },
  text: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', gap: 1, paddingHorizontal: 2 },
}));

export function Button({ title, icon, kind = 'primary', style, ...props }) {
  const styles = useStyles();
  return (
    <Tap {...props} style={[styles.button, styles[kind], style]}>
      {icon && <Icon name={icon} size={20} tone={TONES[kind]} />}
      <Txt kind="title" tone={TONES[kind]} isCentered style={styles.text}>
        {title}
      </Txt>
    </Tap>
  );
}

export function IconButton({ icon, caption, label = caption, tone = 'accent', size, style, ...props }) {
  const styles = useStyles();
  return (
    <Tap label={label} {...props} style={[styles.iconButton, style]}>
      <Icon name={icon} tone={tone} size={size} />
      {caption && (
        <Txt kind="caption" tone="secondary" maxFontSizeMultiplier={1.4} numberOfLines={1}>
          {caption}
        </Txt>
      )}
    </Tap>
  );
}
