import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useColors } from '../../context/look';

export const Icon = memo(function Icon({ name, size = 22, tone = 'text' }) {
  const color = useColors()[tone];
  // The size is fixed so that nothing moves when the font arrives.
  return (
    <Ionicons
      name={name}
      size={size}
      color={color}
      style={{ width: size, height: size, lineHeight: size }}
      aria-hidden
    />
  );
});
