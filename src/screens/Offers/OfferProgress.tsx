import { useTranslation } from 'react-i18next';
import { isCredited } from '../../../contract/offers/rules';
import type { OfferClick } from '../../../contract/offers/schemas';
import Column from '../../components/Column';
import Label from '../../components/Label';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import { useUnit } from '../../libs/hooks/useUnit';

const OfferProgress: React.FC<Pick<OfferClick, 'progress'>> = ({
  progress,
}) => {
  const { t } = useTranslation();
  const unit = useUnit();
  const credited = progress.filter(isCredited);
  const earned = credited.reduce((sum, step) => sum + step.coins, 0);
  const label = t('offers.stepsDone', {
    done: credited.length,
    count: progress.length,
  });
  return (
    <Column gap="s">
      <Row spread>
        <Label variant="note" tone="muted">
          {label}
        </Label>
        {earned > 0 && (
          <Label weight="bold" tone="good">
            {unit.signed(earned)}
          </Label>
        )}
      </Row>
      <ProgressBar fraction={credited.length / progress.length} label={label} />
    </Column>
  );
};

export default OfferProgress;
