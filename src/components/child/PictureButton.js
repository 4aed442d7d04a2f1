import { CHILD_TARGET } from '../../config/theme';
import { makeStyles } from '../../context/look';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';

const useStyles = makeStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  plain: { backgroundColor: colors.surface, boxShadow: colors.shadow },
  main: { backgroundColor: colors.accent },
  onVideo: { backgroundColor: colors.videoShade },
}));
const TONES = { plain: 'accent', main: 'onAccent', onVideo: 'onVideo' };

// A round button that is only a picture, for a child who cannot read.
export function PictureButton({ icon, kind = 'plain', size = CHILD_TARGET, style, ...props }) {
  const styles = useStyles();
  return (
    <Tap
      {...props}
      style={[styles.button, styles[kind], { width: size, height: size, borderRadius: size / 2 }, style]}
    >
      <Icon name={icon} size={size / 2} tone={TONES[kind]} />
    </Tap>
  );
}
