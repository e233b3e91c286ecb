import { useTranslation } from 'react-i18next';
import { tierFor } from '../../../contract/ledger/rules';
import Badge from '../../components/Badge';
import Balance from '../../components/Balance';
import Column from '../../components/Column';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useFormat } from '../../libs/hooks/useFormat';
import { useMe } from '../../libs/hooks/useMe';
import { useUnit } from '../../libs/hooks/useUnit';

const BalanceHeader: React.FC = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useUnit();
  const { confirmed = 0, pending = 0 } = useMe(me => me.balance) ?? {};
  const tier = useMe(me => tierFor(me.lifetimeCoins));
  const worth = unit.other(confirmed);
  return (
    <Column>
      <Label variant="note" tone="muted">
        {t('bonuses.balance')}
      </Label>
      <Row spread wrap gap="xs">
        <Balance />
        {tier && tier.level > 0 && (
          <Badge
            label={t('bonuses.vip', {
              level: tier.level,
              percent: format.percent(tier.cashbackPercent / 100),
            })}
          />
        )}
      </Row>
      <Label variant="note" tone="muted">
        {pending > 0
          ? t('bonuses.worthAndPending', {
              worth,
              amount: unit.amount(pending),
            })
          : worth}
      </Label>
    </Column>
  );
};

export default BalanceHeader;
