import { ActivityIndicator, StyleSheet } from 'react-native';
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
  busy?: boolean;
  disabled?: boolean;
}

const IconButton: React.FC<IconButtonProps> = ({
  icon,
  label,
  onPress,
  tone = 'muted',
  ground = 'clear',
  size,
  busy,
  disabled,
}) => {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[ground] },
        disabled && !busy && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        <Icon name={icon} tone={tone} size={size} />
      )}
    </Touchable>
  );
};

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
