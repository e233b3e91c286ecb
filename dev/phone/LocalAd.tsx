import { useTranslation } from 'react-i18next';
import Badge from '../../src/components/Badge';
import Card from '../../src/components/Card';
import Label from '../../src/components/Label';
import Row from '../../src/components/Row';

/** Holds the place of an ad network's banner. */
const LocalAd: React.FC = () => {
  const { t } = useTranslation();
  return (
    <Card look="outline">
      <Row>
        <Badge look="outline" label={t('bonuses.ad.mark')} />
        <Label variant="note" tone="muted">
          {t('bonuses.ad.slot')}
        </Label>
      </Row>
    </Card>
  );
};

export default LocalAd;
