import { Icon } from './Icon';
import { Row } from './Rows';

// One of many that can be ticked. Ticks move nothing, so they can come as fast as a person likes.
export const TickRow = ({ isTicked, onChange, ...props }) => (
  <Row
    role="checkbox"
    aria-checked={isTicked}
    isRepeatable
    trailing={
      <Icon
        name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        tone={isTicked ? 'accent' : 'outline'}
      />
    }
    onPress={() => onChange(!isTicked)}
    {...props}
  />
);
