import { StyleSheet } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { TOUCH_TARGET, radius, type Tone } from '../libs/theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  tone?: Tone;
  ground?: Tone;
  size?: number;
  disabled?: boolean;
}

const IconButton: React.FC<IconButtonProps> = ({
  icon,
  label,
  onPress,
  tone = 'muted',
  ground = 'clear',
  size,
  disabled,
}) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={[
      styles.button,
      { backgroundColor: useColors()[ground] },
      disabled && styles.disabled,
    ]}
  >
    <Icon name={icon} tone={tone} size={size} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});

export default IconButton;
