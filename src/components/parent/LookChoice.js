import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACCENT_NAMES, AVATAR_ICONS } from '../../config/theme';
import { makeStyles } from '../../context/look';
import { avatarIconOf } from '../../rules/family/avatars';
import { Avatar } from '../common/Avatar';
import { Tap } from '../common/Tap';

const useStyles = makeStyles((colors) => ({
  choices: { gap: 12 },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  swatch: { padding: 2, borderRadius: 32, borderWidth: 3, borderColor: colors.background },
  chosen: { borderColor: colors.text },
}));

// A profile's picture and colour. `onChange` is given the field that changed.
export function LookChoice({ profile, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const icon = avatarIconOf(profile);
  const swatch = (name, isChosen, label, changes, avatar) => (
    <Tap
      key={name}
      testID={`look-${name}`}
      role="radio"
      aria-checked={isChosen}
      isRepeatable
      label={label}
      onPress={() => onChange(changes)}
      style={[styles.swatch, isChosen && styles.chosen]}
    >
      <Avatar name="" color={profile.avatarColor} {...avatar} />
    </Tap>
  );
  return (
    <View style={styles.choices}>
      <View style={styles.line} role="radiogroup" aria-label={t('profile.picture')}>
        {AVATAR_ICONS.map((name) =>
          swatch(name, name === icon, t(`picture.${name}`), { avatarIcon: name }, { icon: name, size: 46 }),
        )}
      </View>
      <View style={styles.line} role="radiogroup" aria-label={t('profile.color')}>
        {ACCENT_NAMES.map((color) =>
          swatch(
            color,
            color === profile.avatarColor,
            t(`accent.${color}`),
            { avatarColor: color },
            { color, size: 34 },
          ),
        )}
      </View>
    </View>
  );
}
