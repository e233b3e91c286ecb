import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { radius, type Tone } from '../libs/theme';
import Icon, { type IconName } from './Icon';
import Label from './Label';

interface DiscProps {
  icon?: IconName;
  /** Makes it an avatar, showing this name's initial. */
  name?: string;
  size?: number;
  ground?: Tone;
  tone?: Tone;
}

const Disc: React.FC<DiscProps> = ({
  icon,
  name = '',
  size = 40,
  ground = 'tint',
  tone = 'accent',
}) => (
  <View
    aria-hidden
    style={[
      styles.disc,
      { width: size, height: size, backgroundColor: useColors()[ground] },
    ]}
  >
    {icon ? (
      <Icon name={icon} size={Math.round(size / 2)} tone={tone} />
    ) : (
      <Label
        variant={size >= 64 ? 'balance' : 'secondary'}
        weight="bold"
        tone={tone}
        allowFontScaling={false}
      >
        {[...name][0]?.toUpperCase()}
      </Label>
    )}
  </View>
);

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

export default Disc;
