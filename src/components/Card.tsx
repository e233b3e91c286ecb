import { StyleSheet, View, type ViewProps } from 'react-native';
import { SchemeOverride, useColors } from '../libs/hooks/useColors';
import { radius, space, type Tone } from '../libs/theme';
import Touchable from './Touchable';

const GROUNDS = {
  plain: 'card',
  outline: 'clear',
  tint: 'tint',
  good: 'goodGround',
  bad: 'badGround',
  ink: 'ink',
} satisfies Record<string, Tone>;

export interface CardProps extends ViewProps {
  /** Inside `ink`, everything takes the dark theme's colours. */
  look?: keyof typeof GROUNDS;
  onPress?(): void;
}

const Card: React.FC<CardProps> = ({
  look = 'plain',
  onPress,
  style,
  children,
  ...view
}) => {
  const colors = useColors();
  const props = {
    ...view,
    style: [
      styles.card,
      { backgroundColor: colors[GROUNDS[look]], borderColor: colors.track },
      look === 'outline' && styles.outline,
      style,
    ],
    children:
      look === 'ink' ? (
        <SchemeOverride value="dark">{children}</SchemeOverride>
      ) : (
        children
      ),
  };
  return onPress ? (
    <Touchable {...props} onPress={() => onPress()} />
  ) : (
    <View {...props} />
  );
};

const styles = StyleSheet.create({
  card: {
    padding: 14,
    gap: space.s,
    borderRadius: radius.l,
    overflow: 'hidden',
  },
  outline: { borderWidth: 1 },
});

export default Card;
