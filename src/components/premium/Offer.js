import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/look';
import { Tap } from '../common/Tap';
import { Txt } from '../common/Txt';

const useStyles = makeStyles((colors) => ({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    padding: 14,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  words: { flex: 1, minWidth: 140, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  saving: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.progress,
  },
  price: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 12,
    overflow: 'hidden',
    backgroundColor: colors.accent,
  },
}));

export function Offer({ id, price, saving, ...props }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Tap testID={`buy-${id}`} {...props} style={styles.offer}>
      <View style={styles.words}>
        <View style={styles.line}>
          <Txt kind="heading">{t(`product.${id}.name`)}</Txt>
          {saving > 0 && (
            <Txt kind="strong" tone="night" style={styles.saving}>
              {t('paywall.saving', { saving })}
            </Txt>
          )}
        </View>
        <Txt kind="note" tone="secondary">
          {t(`product.${id}.terms`)}
        </Txt>
      </View>
      <Txt kind="title" tone="onAccent" style={styles.price}>
        {t(`product.${id}`, { price })}
      </Txt>
    </Tap>
  );
}
