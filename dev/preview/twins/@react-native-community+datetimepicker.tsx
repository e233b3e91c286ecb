import type { IOSNativeProps } from '@react-native-community/datetimepicker';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const DateTimePickerAndroid = {};

const LOOK = {
  padding: 14,
  border: '1px solid #8888',
  borderRadius: 12,
  font: '16px Inter-Regular',
};

/** The browser's date input, where iOS shows its wheels. */
const DateTimePicker: React.FC<IOSNativeProps> = ({
  value,
  onValueChange,
  themeVariant,
  accessibilityLabel,
}) => (
  <input
    autoFocus
    type="date"
    aria-label={accessibilityLabel}
    defaultValue={lightFormat(value, 'yyyy-MM-dd')}
    style={{ ...LOOK, colorScheme: themeVariant }}
    onChange={({ target }) => {
      const date = parseISO(target.value);
      if (isValid(date)) {
        onValueChange?.(
          {
            nativeEvent: {
              timestamp: date.getTime(),
              utcOffset: -date.getTimezoneOffset(),
            },
          },
          date,
        );
      }
    }}
  />
);

export default DateTimePicker;
