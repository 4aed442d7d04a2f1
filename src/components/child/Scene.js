import { View } from 'react-native';
import { makeStyles } from '../../context/look';
import { Icon } from '../common/Icon';
import { Txt } from '../common/Txt';

const useStyles = makeStyles((colors) => ({
  scene: { alignItems: 'center', gap: 6, padding: 12 },
  disc: { padding: 22, borderRadius: 100, backgroundColor: colors.tint },
}));

// A picture of how things stand, with a few words for a grown-up who is looking on.
export function Scene({ icon, text, testID }) {
  const styles = useStyles();
  return (
    <View style={styles.scene} testID={testID}>
      <View style={styles.disc}>
        <Icon name={icon} size={64} tone="accent" />
      </View>
      <Txt kind="note" tone="secondary" isCentered>
        {text}
      </Txt>
    </View>
  );
}
