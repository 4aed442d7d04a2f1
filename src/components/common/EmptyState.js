import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '../../context/look';
import { Icon } from './Icon';
import { Txt } from './Txt';

const styles = StyleSheet.create({
  fill: { flexGrow: 1, justifyContent: 'center' },
  box: { width: '100%', maxWidth: 400, alignSelf: 'center', alignItems: 'center', gap: 10, padding: 24 },
  buttons: { marginTop: 10, gap: 10 },
});

// `children` are its buttons. With no icon it shows that something is under way.
export function EmptyState({ icon, title, text, children }) {
  const colors = useColors();
  return (
    <View style={styles.box}>
      {icon ? (
        <Icon name={icon} size={72} tone="outline" />
      ) : (
        <ActivityIndicator size="large" color={colors.accent} aria-label={title} />
      )}
      <Txt kind="heading" role="heading" isCentered>
        {title}
      </Txt>
      {text && (
        <Txt tone="secondary" isCentered>
          {text}
        </Txt>
      )}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

export const EmptyPage = (props) => (
  <ScrollView contentContainerStyle={styles.fill}>
    <EmptyState {...props} />
  </ScrollView>
);
