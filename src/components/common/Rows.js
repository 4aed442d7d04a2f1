import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { GUTTER } from '../../config/theme';
import { makeStyles } from '../../context/look';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

const useStyles = makeStyles((colors) => ({
  section: { gap: 8 },
  heading: { textTransform: 'uppercase', letterSpacing: 0.5, paddingHorizontal: 4 },
  group: { backgroundColor: colors.surface, borderRadius: 12, overflow: 'hidden' },
  rule: { height: 1, marginLeft: GUTTER, backgroundColor: colors.border },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
  track: { width: 46, height: 28, borderRadius: 14, padding: 3, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.surface },
}));

export function Group({ title, note, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && (
        <Txt kind="strong" tone="secondary" role="heading" style={styles.heading}>
          {title}
        </Txt>
      )}
      <View style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.rule} />}
            {child}
          </Fragment>
        ))}
      </View>
      {note && (
        <Txt kind="note" tone="secondary">
          {note}
        </Txt>
      )}
    </View>
  );
}

export function Row({
  icon,
  leading,
  title,
  note,
  noteTone = 'secondary',
  value,
  trailing,
  tone,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const Box = onPress ? Tap : View;
  return (
    <Box {...props} {...(onPress && { onPress })} style={[styles.row, style]}>
      {icon ? <Icon name={icon} tone={tone ?? 'accent'} /> : leading}
      <View style={styles.words}>
        <Txt kind="label" tone={tone}>
          {title}
        </Txt>
        {note ? (
          <Txt kind="note" tone={noteTone}>
            {note}
          </Txt>
        ) : null}
      </View>
      {value !== undefined && (
        <Txt kind="note" tone="secondary" maxFontSizeMultiplier={1.6} style={styles.value}>
          {value}
        </Txt>
      )}
      {trailing}
    </Box>
  );
}

export const LinkRow = (props) => (
  <Row trailing={<Icon name="chevron-forward" size={18} tone="secondary" />} {...props} />
);

// The whole row is the switch, so that it is one control with one label.
export function ToggleRow({ isOn, onChange, ...props }) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Row
      role="switch"
      isRepeatable
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={track}
      {...props}
    />
  );
}
