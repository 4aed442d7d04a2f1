import { TextInput, View } from 'react-native';
import { TARGET } from '../../config/theme';
import { useApp } from '../../context/appContext';
import { makeStyles, useColors } from '../../context/look';
import { Txt } from './Txt';

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET + 4,
    paddingHorizontal: 12,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: 16,
  },
}));

export const Fault = ({ text, ...props }) =>
  text ? (
    <Txt kind="note" tone="danger" role="alert" {...props}>
      {text}
    </Txt>
  ) : null;

// A labelled input with its error beside it. `children` go at its end.
export function Field({ label, error, children, onChangeText, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const { parentSession } = useApp();
  return (
    <View style={styles.field}>
      <Txt kind="note" tone="secondary">
        {label}
      </Txt>
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={colors.scheme}
          autoCorrect={false}
          autoComplete="off"
          {...props}
          onChangeText={(text) => {
            parentSession.touch();
            onChangeText(text);
          }}
          style={styles.input}
        />
        {children}
      </View>
      <Fault text={error} />
    </View>
  );
}
