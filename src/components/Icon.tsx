import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { useDirection } from '../libs/hooks/useLanguage';
import type { Tone } from '../libs/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For a partner's colours, which the theme does not hold. */
  color?: string;
}

const POINTS_SIDEWAYS =
  /-(left|right)\b|^(logout|login|send|undo|reply|open-in-new|bank-transfer|trending)/;

const Icon: React.FC<IconProps> = ({
  name,
  size = 24,
  tone = 'text',
  color,
}) => {
  const colors = useColors();
  const mirrored = useDirection() === 'rtl' && POINTS_SIDEWAYS.test(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={mirrored && styles.mirrored}
    />
  );
};

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });

export default Icon;
