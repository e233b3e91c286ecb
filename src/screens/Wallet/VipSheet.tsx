import { useTranslation } from 'react-i18next';
import { VIP_TIERS, tierFor } from '../../../contract/ledger/rules';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Label from '../../components/Label';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { useFormat } from '../../libs/hooks/useFormat';
import { useUnit } from '../../libs/hooks/useUnit';

interface VipSheetProps {
  lifetimeCoins: number;
  onClose(): void;
}

const VipSheet: React.FC<VipSheetProps> = ({ lifetimeCoins, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useUnit();
  return (
    <Sheet title={t('wallet.vip.title')} onClose={onClose}>
      <Label tone="muted" center>
        {t('wallet.vip.about')}
      </Label>
      <Column gap="s">
        {VIP_TIERS.map(({ level, fromCoins, cashbackPercent }) => {
          const isHeld = level === tierFor(lifetimeCoins).level;
          return (
            <Card key={level} accessible look={isHeld ? 'tint' : 'plain'}>
              <Row spread wrap>
                <Column>
                  <Label variant="control">
                    {t('wallet.vip.tier', { level })}
                  </Label>
                  <Label variant="note" tone="muted">
                    {isHeld
                      ? t('wallet.vip.earned', {
                          amount: unit.worded(lifetimeCoins),
                        })
                      : t('wallet.from', { amount: unit.worded(fromCoins) })}
                  </Label>
                </Column>
                <Badge
                  look={isHeld ? 'brand' : 'outline'}
                  label={t('wallet.vip.cashback', {
                    percent: format.percent(cashbackPercent / 100),
                  })}
                />
              </Row>
            </Card>
          );
        })}
      </Column>
    </Sheet>
  );
};

export default VipSheet;
