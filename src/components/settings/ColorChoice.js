import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACCENT_NAMES } from '../../config/theme';
import { makeStyles } from '../../context/look';
import { Avatar } from '../common/Avatar';
import { Tap } from '../common/Tap';

const useStyles = makeStyles((colors) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  swatch: { padding: 2, borderRadius: 26, borderWidth: 3, borderColor: colors.background },
  chosen: { borderColor: colors.text },
}));

export function ColorChoice({ name, value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.line} role="radiogroup" aria-label={t('profile.color')}>
      {ACCENT_NAMES.map((color) => (
        <Tap
          key={color}
          role="radio"
          aria-checked={color === value}
          label={t(`accent.${color}`)}
          onPress={() => onChange(color)}
          style={[styles.swatch, color === value && styles.chosen]}
        >
          <Avatar name={name} color={color} />
        </Tap>
      ))}
    </View>
  );
}
