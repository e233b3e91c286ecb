import { useFormat } from '../../libs/hooks/useFormat';

/** Writes a gift card's value as it is printed on one: $10, not $10.00. */
export const useFaceValue = (currency: string): ((value: string) => string) => {
  const { money } = useFormat();
  const noCents = /0(\D0+)/.exec(money(0, currency))?.[1] ?? '';
  return value => money(value, currency).replace(noCents, '');
};
