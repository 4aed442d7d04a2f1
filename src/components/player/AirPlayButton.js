import { VideoAirPlayButton } from 'expo-video';
import { TARGET } from '../../config/theme';
import { useColors } from '../../context/look';

const SIZE = { width: TARGET, height: TARGET };

export function AirPlayButton({ label }) {
  const { accent } = useColors();
  return (
    <VideoAirPlayButton
      accessibilityLabel={label}
      tint={accent}
      activeTint={accent}
      prioritizeVideoDevices
      style={SIZE}
    />
  );
}
