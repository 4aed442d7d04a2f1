import { View } from 'react-native';
import { makeStyles } from '../../context/look';
import { Tap } from './Tap';
import { Txt } from './Txt';

const useStyles = makeStyles((colors) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

export function Chip({ title, isChosen, ...props }) {
  const styles = useStyles();
  return (
    <Tap role="radio" aria-checked={isChosen} {...props} style={[styles.chip, isChosen && styles.chosen]}>
      <Txt kind="title" tone={isChosen ? 'onAccent' : 'text'} numberOfLines={1}>
        {title}
      </Txt>
    </Tap>
  );
}

// One of a few values, all in view. `options` are { value, title, testID }.
export function Choices({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.line} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.title}
          testID={option.testID}
          title={option.title}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
