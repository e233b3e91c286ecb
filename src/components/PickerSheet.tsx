import type { ChoiceProps } from '../types/choice.types';
import MenuSheet from './MenuSheet';
import type { SheetProps } from './Sheet';

type PickerSheetProps<Value> = ChoiceProps<Value> &
  Pick<SheetProps, 'title' | 'onClose'>;

/** Chooses one of a short list. */
const PickerSheet = <Value,>({
  options,
  value,
  onChange,
  ...sheet
}: PickerSheetProps<Value>): React.ReactNode => (
  <MenuSheet
    {...sheet}
    items={options.map(option => ({
      label: option.label,
      chosen: option.value === value,
      onPress: () => onChange(option.value),
    }))}
  />
);

export default PickerSheet;
