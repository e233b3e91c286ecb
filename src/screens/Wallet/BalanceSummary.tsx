import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { payoutRoutes } from '../../../contract/payouts/routes';
import Balance from '../../components/Balance';
import Banner from '../../components/Banner';
import Chip from '../../components/Chip';
import Column from '../../components/Column';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useApi } from '../../libs/hooks/useApi';
import { useMe } from '../../libs/hooks/useMe';
import { useUnit } from '../../libs/hooks/useUnit';
import UnitSheet from './UnitSheet';

const BalanceSummary: React.FC = () => {
  const { t } = useTranslation();
  const unit = useUnit();
  const chosen = useMe(me => me.displayUnit);
  const { confirmed = 0, pending = 0 } = useMe(me => me.balance) ?? {};
  const local = useApi(payoutRoutes.localRate, {}, { keepOffline: true }).data;
  const currency = chosen === 'local' && local ? local.currency : 'USD';
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      <Column>
        <Row spread wrap gap="xs">
          <Balance />
          <Chip
            opensList
            label={unit.isCoins ? t('wallet.units.coins') : currency}
            onPress={() => setChoosing(true)}
          />
        </Row>
        <Label variant="note" tone="muted">
          {pending > 0
            ? t('wallet.morePending', { amount: unit.amount(pending) })
            : t('wallet.nonePending')}
        </Label>
      </Column>
      {chosen === 'local' && local && unit.isCoins && (
        <Banner
          look="plain"
          icon="swap-horizontal"
          title={t('wallet.noRate')}
        />
      )}
      {confirmed < 0 && (
        <Banner
          look="bad"
          icon="alert-circle-outline"
          title={t('wallet.negative')}
          detail={t('wallet.negativeDetail')}
        />
      )}
      {choosing && <UnitSheet onClose={() => setChoosing(false)} />}
    </>
  );
};

export default BalanceSummary;
