import { StyleSheet, View } from 'react-native';
import type { StepProgress } from '../../../contract/offers/schemas';
import Disc from '../../components/Disc';
import Label from '../../components/Label';
import { useColors } from '../../libs/hooks/useColors';
import { radius } from '../../libs/theme';

interface StepMarkProps extends Pick<StepProgress, 'status'> {
  number: number;
}

const SIZE = 32;

const DISCS = {
  pending: { icon: 'clock-outline', ground: 'brand', tone: 'onBrand' },
  confirmed: { icon: 'check-bold', ground: 'good', tone: 'page' },
  paid: { icon: 'lifebuoy', ground: 'good', tone: 'page' },
  reversed: { icon: 'undo-variant', ground: 'bad', tone: 'page' },
} as const;

const StepMark: React.FC<StepMarkProps> = ({ number, status }) => {
  const { track } = useColors();
  return status === 'todo' ? (
    <View style={[styles.ring, { borderColor: track }]}>
      <Label variant="note" weight="bold" allowFontScaling={false}>
        {number}
      </Label>
    </View>
  ) : (
    <Disc size={SIZE} {...DISCS[status]} />
  );
};

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});

export default StepMark;
