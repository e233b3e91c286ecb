import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Achievement } from '../../../contract/compete/schemas';
import Disc from '../../components/Disc';
import type { IconName } from '../../components/Icon';
import { useColors } from '../../libs/hooks/useColors';
import { space } from '../../libs/theme';

interface MedalProps {
  icon: IconName;
  status: Achievement['status'];
  /** How much of the ring is filled, from 0 to 1. */
  fraction: number;
}

const SIZE = 72;
const CENTER = SIZE / 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - 2.5,
  strokeWidth: 5,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const SEALS = {
  locked: { icon: 'lock', ground: 'muted', tone: 'page' },
  claimed: { icon: 'check-bold', ground: 'good', tone: 'page' },
} as const;

const Medal: React.FC<MedalProps> = ({ icon, status, fraction }) => {
  const colors = useColors();
  const isLocked = status === 'locked';
  return (
    <View aria-hidden style={styles.medal}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.track} />
        {fraction > 0 && (
          <Circle
            {...RING}
            stroke={colors.brand}
            strokeLinecap="round"
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Disc
        icon={icon}
        size={54}
        ground={isLocked ? 'page' : 'brand'}
        tone={isLocked ? 'muted' : 'onBrand'}
      />
      {status !== 'unlocked' && (
        <View style={styles.seal}>
          <Disc size={24} {...SEALS[status]} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  medal: {
    width: SIZE,
    height: SIZE,
    marginVertical: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  seal: { position: 'absolute', bottom: 0, end: 0 },
});

export default Medal;
