import { View } from 'react-native';
import { GUTTER, TARGET } from '../../config/theme';
import { makeStyles } from '../../context/look';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

const useStyles = makeStyles((colors) => ({
  banner: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: GUTTER,
    paddingRight: 8,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  words: { flex: 1, paddingVertical: 8 },
}));

// `children` are its buttons. With `onPress` it is one itself.
export function Banner({ icon, tone = 'accent', title, text, testID, onPress, below, children }) {
  const styles = useStyles();
  const Box = onPress ? Tap : View;
  return (
    <Box style={styles.banner} testID={testID} {...(onPress ? { onPress } : { role: 'alert' })}>
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.words}>
        {title && <Txt kind="title">{title}</Txt>}
        <Txt kind="note">{text}</Txt>
        {below}
      </View>
      {children}
      {onPress && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </Box>
  );
}
