import { useTranslation } from 'react-i18next';
import { hasEnded } from '../../../contract/offers/rules';
import type { Offer } from '../../../contract/offers/schemas';
import Badge from '../../components/Badge';
import { useFormat } from '../../libs/hooks/useFormat';
import { serverNow } from '../../libs/utils/server-time.utils';

const DeadlineBadge: React.FC<Pick<Offer, 'expiresAt'>> = ({ expiresAt }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return expiresAt ? (
    <Badge
      look="outline"
      label={
        hasEnded({ expiresAt }, serverNow())
          ? t('offers.ended')
          : t('offers.ends', { moment: format.moment(expiresAt) })
      }
    />
  ) : null;
};

export default DeadlineBadge;
