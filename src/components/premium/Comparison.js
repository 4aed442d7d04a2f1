import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FREE_CHANNELS } from '../../config/limits';
import { Group } from '../common/Rows';
import { Txt } from '../common/Txt';

const COMPARED = ['channels', 'profiles', 'kids', 'sync', 'future'];

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingVertical: 10 },
  feature: { flex: 3 },
  cell: { flex: 2 },
});

const Line = ({ feature, free, premium, kind = 'note' }) => (
  <View style={styles.line}>
    <Txt kind={kind} style={styles.feature}>
      {feature}
    </Txt>
    <Txt kind={kind} tone="secondary" isCentered style={styles.cell}>
      {free}
    </Txt>
    <Txt kind="title" tone="accent" isCentered style={styles.cell}>
      {premium}
    </Txt>
  </View>
);

export function Comparison() {
  const { t } = useTranslation();
  return (
    <Group>
      <Line kind="title" feature="" free={t('paywall.free')} premium={t('paywall.title')} />
      {COMPARED.map((name) => (
        <Line
          key={name}
          feature={t(`compare.${name}`)}
          free={t(`compare.${name}.free`, { max: FREE_CHANNELS })}
          premium={t(`compare.${name}.premium`)}
        />
      ))}
    </Group>
  );
}
