import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { payoutRoutes } from '../../../contract/payouts/routes';
import type { GiftCard } from '../../../contract/payouts/schemas';
import ChoiceTiles from '../../components/ChoiceTiles';
import Column from '../../components/Column';
import ConfirmSlider from '../../components/ConfirmSlider';
import Label from '../../components/Label';
import SectionTitle from '../../components/SectionTitle';
import { useMe } from '../../libs/hooks/useMe';
import { useCashOut } from '../Requests/useCashOut';
import { useOpenRequest } from '../Requests/useOpenRequest';
import SpendingPower from '../Withdraw/SpendingPower';
import CardArt from './CardArt';
import { useFaceValue } from './useFaceValue';

interface RedeemFormProps {
  card: GiftCard;
}

const RedeemForm: React.FC<RedeemFormProps> = ({ card }) => {
  const { t } = useTranslation();
  const faceValue = useFaceValue(card.currency);
  const balance = useMe(me => me.balance.confirmed) ?? 0;
  const openRequest = useOpenRequest();
  const redeem = useCashOut(payoutRoutes.redeem);
  const onSale = card.denominations.filter(({ inStock }) => inStock);
  // If the picked value sells out, nothing is chosen: the slider must never move to a dearer one by itself.
  const [picked, setPicked] = useState(onSale[0]?.value);
  const chosen = onSale.find(({ value }) => value === picked);

  return (
    <>
      <Column gap="m" style={styles.choices}>
        <CardArt
          card={card}
          faceValue={chosen ? faceValue(chosen.value) : ''}
        />
        <SectionTitle title={t('payouts.gift.chooseValue')} />
        <ChoiceTiles
          options={card.denominations.map(({ value, coins, inStock }) => ({
            value,
            label: faceValue(value),
            detail: inStock
              ? t('common.coins', { count: coins })
              : t('payouts.gift.soldOut'),
            disabled: !inStock,
          }))}
          chosen={chosen ? [chosen.value] : []}
          onPress={setPicked}
        />
        <SpendingPower neededCoins={chosen?.coins ?? 0} />
      </Column>
      <Label variant="note" tone="muted" center>
        {t('payouts.gift.terms')}
      </Label>
      <ConfirmSlider
        label={t('payouts.gift.slide')}
        busy={redeem.busy}
        disabled={!chosen || chosen.coins > balance || Boolean(openRequest)}
        onConfirm={() =>
          chosen &&
          redeem.run({
            params: { id: card.id },
            body: { value: chosen.value, quotedCoins: chosen.coins },
          })
        }
      />
    </>
  );
};

const styles = StyleSheet.create({ choices: { flexGrow: 1 } });

export default RedeemForm;
