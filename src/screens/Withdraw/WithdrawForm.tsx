import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseCoins } from '../../../contract/payouts/amount';
import {
  MAX_DESTINATION_LENGTH,
  parseDestination,
} from '../../../contract/payouts/destination';
import {
  withdrawalFormSchema,
  type CoinsFault,
} from '../../../contract/payouts/form';
import { payoutRoutes } from '../../../contract/payouts/routes';
import { quoteFor } from '../../../contract/payouts/rules';
import type { PayoutMethod } from '../../../contract/payouts/schemas';
import ConfirmSlider from '../../components/ConfirmSlider';
import FormField from '../../components/FormField';
import { useFormat } from '../../libs/hooks/useFormat';
import { useLanguage } from '../../libs/hooks/useLanguage';
import { useMe } from '../../libs/hooks/useMe';
import { useCashOut } from '../Requests/useCashOut';
import { useOpenRequest } from '../Requests/useOpenRequest';
import { DESTINATION_LOOKS } from './destination-looks';
import LeaveGuard from './LeaveGuard';
import QuickAmounts from './QuickAmounts';
import QuoteCard from './QuoteCard';

interface WithdrawFormProps {
  method: PayoutMethod;
  perUsd: string;
}

const WithdrawForm: React.FC<WithdrawFormProps> = ({ method, perUsd }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const balance = useMe(me => me.balance.confirmed) ?? 0;
  const country = useMe(me => me.country) ?? '';
  const openRequest = useOpenRequest();
  const withdraw = useCashOut(payoutRoutes.withdraw);
  const {
    control,
    getFieldState,
    handleSubmit,
    setValue,
    trigger,
    formState: { isDirty, isSubmitted },
  } = useForm({
    defaultValues: { coins: '', destination: '' },
    mode: 'onTouched',
    resolver: zodResolver(
      withdrawalFormSchema({ method, balance, country, language }),
    ),
  });
  const [typedCoins, typedDestination] = useWatch({
    control,
    name: ['coins', 'destination'],
  });
  const { coins } = parseCoins(typedCoins, language);
  const kind = method.destinationKind;

  // An error on show must follow the method and the live balance.
  useEffect(() => {
    for (const field of ['coins', 'destination'] as const) {
      if (isSubmitted || getFieldState(field).isTouched) {
        trigger(field);
      }
    }
  }, [method, balance, isSubmitted, getFieldState, trigger]);

  const submit = handleSubmit(asked =>
    withdraw.run({
      body: {
        ...asked,
        method: method.id,
        quotedAmount: quoteFor(asked.coins, method, perUsd).fiatAmount,
      },
    }),
  );

  return (
    <>
      <FormField
        control={control}
        name="coins"
        label={t('payouts.amount.label')}
        inputMode="numeric"
        maxLength={30}
        describeError={({ message }) => {
          const fault = message as CoinsFault;
          return fault === 'below_minimum' || fault === 'insufficient_balance'
            ? t(`payouts.refusals.${fault}`, { min: method.minCoins })
            : t(`payouts.amount.${fault}`);
        }}
      />
      <QuickAmounts
        least={method.minCoins}
        most={balance}
        coins={coins}
        onChoose={chosen =>
          setValue('coins', format.number(chosen), { shouldValidate: true })
        }
      />
      <FormField
        {...DESTINATION_LOOKS[kind].keypad}
        control={control}
        name="destination"
        label={method.destinationLabel ?? t(`payouts.destination.${kind}`)}
        leftToRight
        autoCorrect={false}
        maxLength={MAX_DESTINATION_LENGTH}
        describeError={() => t(`payouts.destinationFault.${kind}`)}
      />
      <QuoteCard
        method={method}
        perUsd={perUsd}
        coins={coins}
        destination={
          parseDestination(typedDestination, method, country) ?? null
        }
      />
      <ConfirmSlider
        label={t('payouts.slide')}
        busy={withdraw.busy}
        disabled={Boolean(openRequest)}
        onConfirm={submit}
      />
      <LeaveGuard active={isDirty && !withdraw.busy && !openRequest} />
    </>
  );
};

export default WithdrawForm;
