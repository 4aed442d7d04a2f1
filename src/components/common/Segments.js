import { View } from 'react-native';
import { makeStyles } from '../../context/look';
import { Tap } from './Tap';
import { Txt } from './Txt';

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', borderRadius: 12, backgroundColor: colors.surface, overflow: 'hidden' },
  segment: { flex: 1, justifyContent: 'center', padding: 8 },
  chosen: { backgroundColor: colors.accent },
}));

export function Segments({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.bar} role="tablist">
      {options.map(({ id, title, testID }) => (
        <Tap
          key={id}
          testID={testID}
          role="tab"
          aria-selected={id === value}
          onPress={() => onChange(id)}
          style={[styles.segment, id === value && styles.chosen]}
        >
          <Txt kind="title" tone={id === value ? 'onAccent' : 'text'} isCentered>
            {title}
          </Txt>
        </Tap>
      ))}
    </View>
  );
}
