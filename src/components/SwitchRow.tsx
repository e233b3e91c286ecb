import { Switch } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import MenuRow, { type MenuRowProps } from './MenuRow';

interface SwitchRowProps extends Pick<
  MenuRowProps,
  'label' | 'icon' | 'detail'
> {
  on: boolean;
  onChange(on: boolean): void;
}

const SwitchRow: React.FC<SwitchRowProps> = ({ on, onChange, ...row }) => {
  const colors = useColors();
  return (
    <MenuRow
      {...row}
      trailing={
        <Switch
          // A native switch ignores `aria-label`.
          accessibilityLabel={row.label}
          value={on}
          onValueChange={onChange}
          thumbColor={colors.white}
          trackColor={{ false: colors.track, true: colors.brand }}
        />
      }
    />
  );
};

export default SwitchRow;
