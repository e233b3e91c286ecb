import type { TextInputProps } from 'react-native';
import type { DestinationKind } from '../../../contract/payouts/schemas';
import type { IconName } from '../../components/Icon';

export const DESTINATION_LOOKS: Record<
  DestinationKind,
  { icon: IconName; keypad: TextInputProps }
> = {
  email: {
    icon: 'email-fast-outline',
    keypad: {
      inputMode: 'email',
      autoComplete: 'email',
      autoCapitalize: 'none',
    },
  },
  phone: {
    icon: 'cellphone',
    keypad: { inputMode: 'tel', autoComplete: 'tel' },
  },
  iban: { icon: 'bank-outline', keypad: { autoCapitalize: 'characters' } },
  account: { icon: 'wallet-outline', keypad: { autoCapitalize: 'none' } },
};
