import { useTranslation } from 'react-i18next';
import Amount from '../../components/Amount';
import Card from '../../components/Card';
import Label from '../../components/Label';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import { useMe } from '../../libs/hooks/useMe';
import { useUnit } from '../../libs/hooks/useUnit';
import OpenRequest from '../Requests/OpenRequest';
import { useOpenRequest } from '../Requests/useOpenRequest';

interface SpendingPowerProps {
  neededCoins: number;
}

/** What the member can cash out, or what stands in the way. */
const SpendingPower: React.FC<SpendingPowerProps> = ({ neededCoins }) => {
  const { t } = useTranslation();
  const unit = useUnit();
  const balance = useMe(me => me.balance.confirmed) ?? 0;
  if (useOpenRequest()) {
    return <OpenRequest detail={t('payouts.refusals.request_open')} />;
  }
  const shortfall = t('payouts.toGo', {
    amount: t('common.coins', { count: neededCoins - balance }),
  });
  return (
    <Card>
      <Row spread wrap>
        <Label tone="muted">
          {t('payouts.available')} · {unit.other(Math.max(0, balance))}
        </Label>
        <Amount coins={Math.max(0, balance)} variant="title" />
      </Row>
      {balance < neededCoins && (
        <>
          <ProgressBar fraction={balance / neededCoins} label={shortfall} />
          <Label variant="note" tone="muted">
            {shortfall}
          </Label>
        </>
      )}
    </Card>
  );
};

export default SpendingPower;
