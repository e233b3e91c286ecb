import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../libs/hooks/useColors';
import { useDirection } from '../libs/hooks/useLanguage';

interface GlowProps {
  /** How far down its centre sits and how far it reaches, as shares of the parent's height. */
  top?: number;
  reach?: number;
}

/** The orange light in the far corner of a dark surface. It fills its parent. */
const Glow: React.FC<GlowProps> = ({ top = 0, reach = 1.1 }) => {
  const id = `glow${useId().replace(/\W/g, '')}`;
  const { brand } = useColors();
  const across = useDirection() === 'rtl' ? 0.08 : 0.92;
  return (
    // On a phone, 100% of the parent itself would leave out its padding.
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient
            id={id}
            cx={0}
            cy={0}
            r={1}
            gradientUnits="userSpaceOnUse"
            gradientTransform={`translate(${across} ${top}) scale(0.95 ${reach})`}
          >
            <Stop offset={0} stopColor={brand} stopOpacity={0.36} />
            <Stop offset={1} stopColor={brand} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

export default Glow;
