import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { supportRoutes } from '../../../contract/support/routes';
import type { Ticket } from '../../../contract/support/schemas';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Label from '../../components/Label';
import Stars from '../../components/Stars';
import { useAction } from '../../libs/hooks/useAction';
import { updateCached } from '../../services/query.service';

interface RatingCardProps {
  ticket: Ticket;
}

const RatingCard: React.FC<RatingCardProps> = ({ ticket: { id, rating } }) => {
  const { t } = useTranslation();
  const [stars, setStars] = useState<number | null>(null);
  const params = { id };
  const rate = useAction(supportRoutes.rate, {
    refreshes: [supportRoutes.ticket],
    onDone: rated =>
      updateCached(supportRoutes.ticket, { params }, () => rated),
  });
  if (rating) {
    return (
      <Banner
        icon="star"
        title={t('support.rating.thanks')}
        detail={t('common.starsOfFive', { stars: rating })}
      />
    );
  }
  return (
    <Card look="outline">
      <Label variant="control" center>
        {t('support.rating.question')}
      </Label>
      <Stars value={stars} onChange={setStars} />
      {stars !== null && (
        <Button
          small
          needsNetwork
          label={t('support.rating.send')}
          busy={rate.busy}
          onPress={() => rate.run({ params, body: { stars } })}
        />
      )}
    </Card>
  );
};

export default RatingCard;
