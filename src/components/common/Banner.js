import { View } from 'react-native';
import { GUTTER } from '../../config/theme';
import { makeStyles } from '../../context/look';
import { Icon } from './Icon';
import { Txt } from './Txt';

const useStyles = makeStyles((colors) => ({
  banner: {
    minHeight: 40,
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

// `children` are its buttons.
export function Banner({ icon, tone = 'accent', title, text, testID, children }) {
  const styles = useStyles();
  return (
    <View style={styles.banner} role="alert" testID={testID}>
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.words}>
        {title && <Txt kind="title">{title}</Txt>}
        <Txt kind="note">{text}</Txt>
      </View>
      {children}
    </View>
  );
}
