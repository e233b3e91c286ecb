import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { OfferStep, StepProgress } from '../../../contract/offers/schemas';
import Amount from '../../components/Amount';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useFormat } from '../../libs/hooks/useFormat';
import StatusBadge from './StatusBadge';
import StepMark from './StepMark';

interface StepCardProps {
  step: OfferStep;
  number: number;
  progress: StepProgress | undefined;
}

/** Once the step has a ledger entry, it opens that entry's story. */
const StepCard: React.FC<StepCardProps> = ({ step, number, progress }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { status = 'todo', entryId, changedAt } = progress ?? {};
  // A partner's confirmation pays its own amount, which may not be the one shown.
  const coins =
    progress && status !== 'todo' && status !== 'reversed'
      ? progress.coins
      : step.coins;
  return (
    <Card
      onPress={
        entryId
          ? () => navigation.navigate('Entry', { id: entryId })
          : undefined
      }
    >
      <Row gap="m">
        <StepMark number={number} status={status} />
        <Column fill>
          <Label weight="semibold">{step.title}</Label>
          {step.priceUsd ? (
            <Label variant="note" weight="medium" tone="accent">
              {t('offers.stepSpend', {
                price: format.money(step.priceUsd, 'USD'),
              })}
            </Label>
          ) : null}
        </Column>
        <Amount coins={coins} />
      </Row>
      {changedAt ? (
        <Row>
          <Row wrap fill>
            <StatusBadge status={status} />
            <Label variant="note" tone="muted">
              {format.moment(changedAt)}
            </Label>
          </Row>
          <Icon name="chevron-right" size={20} tone="muted" />
        </Row>
      ) : null}
    </Card>
  );
};

export default StepCard;
