import { useTranslation } from 'react-i18next';
import { isCredited } from '../../../contract/offers/rules';
import type { StartedOffer } from '../../../contract/offers/schemas';
import Amount from '../../components/Amount';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useFormat } from '../../libs/hooks/useFormat';
import DeadlineBadge from './DeadlineBadge';
import { iconOfOffer } from './offer-icons';
import OfferProgress from './OfferProgress';
import StatusBadge from './StatusBadge';

interface StartedOfferCardProps {
  offer: StartedOffer;
  onPress(): void;
}

const StartedOfferCard: React.FC<StartedOfferCardProps> = ({
  offer,
  onPress,
}) => {
  const { t } = useTranslation();
  const { progress, startedAt } = offer.click;
  const upTo = progress.findIndex(step => !isCredited(step));
  const current = progress[upTo];
  return (
    <Card onPress={onPress}>
      <Row gap="m">
        <IconTile icon={iconOfOffer(offer)} color={offer.brandColor} />
        <Column fill>
          <Row spread wrap gap="xs">
            <Label variant="control" numberOfLines={2}>
              {offer.title}
            </Label>
            <Amount coins={offer.coins} />
          </Row>
          <Row spread wrap gap="xs">
            <Label variant="note" tone="muted">
              {useFormat().day(startedAt)} · {offer.partnerName}
            </Label>
            {!current && <Badge look="good" label={t('offers.completed')} />}
          </Row>
        </Column>
      </Row>
      {current && (
        <>
          <OfferProgress progress={progress} />
          <Row wrap>
            <Label variant="note" weight="semibold" numberOfLines={2}>
              {current.status === 'todo'
                ? t('offers.next', { step: offer.steps[upTo]?.title })
                : offer.steps[upTo]?.title}
            </Label>
            <StatusBadge status={current.status} />
            <DeadlineBadge expiresAt={offer.expiresAt} />
          </Row>
        </>
      )}
    </Card>
  );
};

export default StartedOfferCard;
