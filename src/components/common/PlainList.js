import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { GUTTER, READING_WIDTH } from '../../config/theme';
import { makeStyles } from '../../context/look';

const NO_ANCHOR = { disabled: true };

const useStyles = makeStyles((colors) => ({
  list: { flex: 1, width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  content: { padding: GUTTER, paddingTop: 8 },
  card: { marginBottom: 6, borderRadius: 12, backgroundColor: colors.surface },
}));

export const ListCard = ({ children }) => <View style={useStyles().card}>{children}</View>;

// A list of any length at reading width. Each item has an `id`, and a `type` if they differ.
export function PlainList(props) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      <FlashList
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={NO_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...props}
      />
    </View>
  );
}
