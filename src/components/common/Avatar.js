import { StyleSheet, View } from 'react-native';
import { ACCENT_NAMES, ACCENTS } from '../../config/theme';
import { useColors } from '../../context/look';
import { hashOf, initialOf } from '../../utils/text';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { Txt } from './Txt';

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

// An icon or an initial on a colour, under the picture if there is one.
export function Avatar({ name, color, icon, url, size = 40 }) {
  const accent = ACCENT_NAMES.includes(color) ? color : ACCENT_NAMES[hashOf(name) % ACCENT_NAMES.length];
  const backgroundColor = ACCENTS[accent][useColors().scheme];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.56)} tone="onAccent" />
      ) : (
        <Txt kind="heading" tone="onAccent" allowFontScaling={false} style={{ fontSize: size * 0.44 }}>
          {initialOf(name)}
        </Txt>
      )}
      {url ? <Picture url={url} /> : null}
    </View>
  );
}
