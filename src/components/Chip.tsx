import { StyleSheet } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { TOUCH_TARGET, radius, space, type Tone } from '../libs/theme';
import Icon, { type IconName } from './Icon';
import Label from './Label';
import Row from './Row';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Given when the chip is one of a set to choose from. */
  chosen?: boolean;
  icon?: IconName;
  /** Shows that it opens a list. */
  opensList?: boolean;
  ground?: Tone;
}

const Chip: React.FC<ChipProps> = ({
  label,
  onPress,
  chosen,
  icon,
  opensList,
  ground = 'card',
}) => {
  const colors = useColors();
  const tone = chosen ? 'onButton' : 'text';
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'tab'}
      aria-selected={chosen}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row
        gap="xs"
        style={[
          styles.pill,
          { backgroundColor: chosen ? colors.button : colors[ground] },
        ]}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Label variant="note" weight="semibold" tone={tone} numberOfLines={1}>
          {label}
        </Label>
        {opensList && <Icon name="chevron-down" size={16} tone={tone} />}
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
  },
});

export default Chip;
