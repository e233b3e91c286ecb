import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { useFontScale } from '../libs/hooks/useFontScale';
import { useIsOnline } from '../libs/stores/connection.store';
import { TOUCH_TARGET, radius, space, type Tone } from '../libs/theme';
import Icon, { type IconName } from './Icon';
import Label from './Label';
import Row from './Row';
import Touchable from './Touchable';

const LOOKS = {
  main: { ground: 'button', edge: 'button', text: 'onButton' },
  outline: { ground: 'clear', edge: 'text', text: 'text' },
  claim: { ground: 'brand', edge: 'brand', text: 'onBrand' },
  danger: { ground: 'badGround', edge: 'badGround', text: 'bad' },
  quiet: { ground: 'clear', edge: 'clear', text: 'accent' },
} satisfies Record<string, Record<string, Tone>>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  small?: boolean;
  /** Shares a row equally with its neighbours. In a row that wraps, large text stacks them. */
  fill?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Disables it while the API does not answer. */
  needsNetwork?: boolean;
  style?: StyleProp<ViewStyle>;
}

const ROOM_FOR_LABEL = 112;

const Button: React.FC<ButtonProps> = ({
  label,
  onPress,
  look = 'main',
  icon,
  small,
  fill,
  busy,
  disabled,
  needsNetwork,
  style,
}) => {
  const colors = useColors();
  const isOnline = useIsOnline();
  const flexBasis = ROOM_FOR_LABEL * useFontScale();
  const unavailable = disabled || (needsNetwork && !isOnline);
  const { ground, edge, text } = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={unavailable || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[ground], borderColor: colors[edge] },
        small && styles.small,
        fill && [styles.fill, { flexBasis }],
        unavailable && styles.unavailable,
        style,
      ]}
    >
      <Row style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={20} tone={text} />}
        <Label
          variant={small ? 'secondary' : 'control'}
          weight="semibold"
          tone={text}
          center
        >
          {label}
        </Label>
      </Row>
      {busy && (
        <ActivityIndicator
          aria-hidden
          color={colors[text]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  small: { minHeight: TOUCH_TARGET, paddingVertical: space.xs },
  fill: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    paddingHorizontal: space.s,
  },
  content: { justifyContent: 'center' },
  unavailable: { opacity: 0.4 },
  hidden: { opacity: 0 },
});

export default Button;
