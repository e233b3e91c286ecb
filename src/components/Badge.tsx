import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { radius, type Tone } from '../libs/theme';
import Label from './Label';

const LOOKS = {
  tint: ['tint', 'accent'],
  good: ['goodGround', 'good'],
  bad: ['badGround', 'bad'],
  brand: ['brand', 'onBrand'],
  outline: ['clear', 'muted'],
} satisfies Record<string, [ground: Tone, text: Tone]>;

export type BadgeLook = keyof typeof LOOKS;

interface BadgeProps {
  label: string;
  look?: BadgeLook;
}

const Badge: React.FC<BadgeProps> = ({ label, look = 'tint' }) => {
  const colors = useColors();
  const [ground, text] = LOOKS[look];
  const edge = look === 'outline' ? 'track' : ground;
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[ground], borderColor: colors[edge] },
      ]}
    >
      <Label variant="badge" tone={text} center>
        {label}
      </Label>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 9,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});

export default Badge;
