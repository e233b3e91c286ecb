import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { quoteFor } from '../../../contract/payouts/rules';
import type { PayoutMethod } from '../../../contract/payouts/schemas';
import FactCard from '../../components/FactCard';
import { useFormat } from '../../libs/hooks/useFormat';
import { useQuoteFacts } from '../Requests/useQuoteFacts';

interface QuoteCardProps {
  method: PayoutMethod;
  perUsd: string;
  coins: number;
  destination: string | null;
}

const QuoteCard: React.FC<QuoteCardProps> = ({ method, ...asked }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency, usualHours } = method;
  const { feeCoins, fiatAmount } = quoteFor(asked.coins, method, asked.perUsd);
  const facts = useQuoteFacts({ ...asked, feeCoins, currency });
  return (
    <View style={styles.room}>
      <FactCard
        facts={[
          ...facts,
          {
            label: t('payouts.usualTime'),
            value: format.duration(usualHours * 60),
          },
        ]}
        total={{
          label: t('payouts.youReceive'),
          value: format.money(fiatAmount, currency),
        }}
      />
    </View>
  );
};

// Pushes the slider down to the thumb on a tall phone.
const styles = StyleSheet.create({ room: { flexGrow: 1 } });

export default QuoteCard;
