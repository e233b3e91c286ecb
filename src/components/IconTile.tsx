import { StyleSheet, View } from 'react-native';
import { radius } from '../libs/theme';
import { textColorOn } from '../libs/utils/color.utils';
import Icon, { type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** A partner's or brand's own colour. */
  color: string;
  size?: number;
}

const IconTile: React.FC<IconTileProps> = ({ icon, color, size = 44 }) => (
  <View
    style={[styles.tile, { width: size, height: size, backgroundColor: color }]}
  >
    <Icon
      name={icon}
      size={Math.round(size * 0.55)}
      color={textColorOn(color)}
    />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.m,
  },
});

export default IconTile;
