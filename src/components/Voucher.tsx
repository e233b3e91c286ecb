import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useColors } from '../libs/hooks/useColors';
import { radius, space } from '../libs/theme';
import Column from './Column';

interface VoucherProps {
  /** Above the perforation. */
  children: React.ReactNode;
  /** The part to tear off. */
  stub: React.ReactNode;
}

const NOTCH = 14;

/** A notched, perforated coupon. It must lie on the page's own colour. */
const Voucher: React.FC<VoucherProps> = ({ children, stub }) => {
  const { tint, page } = useColors();
  return (
    <View style={[styles.voucher, { backgroundColor: tint }]}>
      <Column align="center" gap="xs" style={styles.face}>
        {children}
      </Column>
      <Svg aria-hidden width="100%" height={2 * NOTCH}>
        <Line
          x1="7%"
          x2="93%"
          y1={NOTCH}
          y2={NOTCH}
          stroke={page}
          strokeWidth={3}
          strokeDasharray="6 3"
        />
        <Circle cx={0} cy={NOTCH} r={NOTCH} fill={page} />
        <Circle cx="100%" cy={NOTCH} r={NOTCH} fill={page} />
      </Svg>
      <Column align="center" gap="m" style={styles.stub}>
        {stub}
      </Column>
    </View>
  );
};

const styles = StyleSheet.create({
  voucher: { borderRadius: radius.xl },
  face: {
    paddingTop: space.xl,
    paddingBottom: space.s,
    paddingHorizontal: space.l,
  },
  stub: {
    minHeight: 108,
    justifyContent: 'center',
    padding: space.l,
    paddingBottom: space.xxl,
  },
});

export default Voucher;
