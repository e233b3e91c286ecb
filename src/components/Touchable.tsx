import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const Touchable: React.FC<TouchableProps> = ({
  role = 'button',
  style,
  ...pressable
}) => (
  <Pressable
    // iOS has no trait for a tab, so VoiceOver would not say that it can be pressed.
    role={Platform.OS === 'ios' && role === 'tab' ? 'button' : role}
    {...pressable}
    style={({ pressed }) => [style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });

export default Touchable;
