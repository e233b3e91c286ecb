import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VIP_TIERS, tierFor } from '../../../contract/ledger/rules';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Label from '../../components/Label';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import { useFormat } from '../../libs/hooks/useFormat';
import { useMe } from '../../libs/hooks/useMe';
import { useUnit } from '../../libs/hooks/useUnit';
import VipSheet from './VipSheet';

const VipCard: React.FC = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useUnit();
  const lifetimeCoins = useMe(me => me.lifetimeCoins) ?? 0;
  const [explaining, setExplaining] = useState(false);
  const tier = tierFor(lifetimeCoins);
  const next = VIP_TIERS.find(({ level }) => level > tier.level);
  const progress = next
    ? t('wallet.vip.toNext', {
        amount: unit.worded(next.fromCoins - lifetimeCoins),
        level: next.level,
        percent: format.percent(next.cashbackPercent / 100),
      })
    : t('wallet.vip.top');

  return (
    <>
      <Card onPress={() => setExplaining(true)}>
        <Row spread wrap>
          <Label variant="control">
            {t('wallet.vip.tier', { level: tier.level })}
          </Label>
          <Badge
            label={t('wallet.vip.cashback', {
              percent: format.percent(tier.cashbackPercent / 100),
            })}
          />
        </Row>
        <ProgressBar
          label={t('wallet.vip.title')}
          fraction={
            next
              ? (lifetimeCoins - tier.fromCoins) /
                (next.fromCoins - tier.fromCoins)
              : 1
          }
        />
        <Label variant="note" tone="muted">
          {progress}
        </Label>
      </Card>
      {explaining && (
        <VipSheet
          lifetimeCoins={lifetimeCoins}
          onClose={() => setExplaining(false)}
        />
      )}
    </>
  );
};

export default VipCard;
