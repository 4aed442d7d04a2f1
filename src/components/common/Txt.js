import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTones } from '../../context/look';

const KINDS = StyleSheet.create({
  display: { fontSize: 26, fontWeight: '700' },
  heading: { fontSize: 20, fontWeight: '600' },
  label: { fontSize: 16, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 23 },
  title: { fontSize: 15, fontWeight: '600', lineHeight: 20 },
  note: { fontSize: 14, lineHeight: 20 },
  strong: { fontSize: 12, fontWeight: '600' },
  small: { fontSize: 12 },
  caption: { fontSize: 11, fontWeight: '500' },
  centered: { textAlign: 'center' },
});

// `tone` is the name of a theme colour.
export const Txt = memo(function Txt({ kind = 'body', tone = 'text', isCentered, style, ...props }) {
  const tones = useTones();
  return <Text {...props} style={[KINDS[kind], tones[tone], isCentered && KINDS.centered, style]} />;
});
