import { electronicFormatIBAN, isValidIBAN } from 'ibantools';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { emailSchema } from '../accounts/schemas';
import { toAsciiDigits } from '../digits';
import type { DestinationKind, PayoutMethod } from './schemas';
import { tidyTyping } from './typing';

export const MAX_DESTINATION_LENGTH = 254;

type Reader = (text: string, country: string) => string | undefined;

const READERS: Record<DestinationKind, Reader> = {
  email: text => emailSchema.safeParse(text).data,
  phone: (text, country) => {
    const phone = parsePhoneNumberFromString(text, {
      defaultCountry: isSupportedCountry(country) ? country : undefined,
      extract: false,
    });
    return phone?.isValid() && !phone.ext ? phone.number : undefined;
  },
  iban: text => {
    const iban = electronicFormatIBAN(text.replace(/^IBAN:?/i, '')) ?? '';
    return isValidIBAN(iban) ? iban : undefined;
  },
  account: text => text || undefined,
};

/** The one spelling of a destination that is paid and compared, or nothing if it cannot be paid. */
export const parseDestination = (
  typed: string,
  method: Pick<PayoutMethod, 'destinationKind' | 'destinationPattern'>,
  country: string,
): string | undefined => {
  const destination = READERS[method.destinationKind](
    toAsciiDigits(tidyTyping(typed)),
    country,
  );
  const pattern = new RegExp(`^(?:${method.destinationPattern ?? '.+'})$`);
  return destination && pattern.test(destination) ? destination : undefined;
};
