import { useTranslation } from 'react-i18next';
import { shownStatusOf } from '../../../contract/payouts/rules';
import type { Withdrawal } from '../../../contract/payouts/schemas';
import Banner from '../../components/Banner';
import Column from '../../components/Column';
import EventTrail from '../../components/EventTrail';
import FactCard from '../../components/FactCard';
import Label from '../../components/Label';
import SectionTitle from '../../components/SectionTitle';
import { useFormat } from '../../libs/hooks/useFormat';
import RequestPicture from './RequestPicture';
import RequestStages from './RequestStages';
import { useQuoteFacts } from './useQuoteFacts';

interface RequestDetailsProps {
  request: Withdrawal;
  cancellable: boolean;
}

const NEWS = {
  requested: { icon: 'clock-outline', look: 'tint' },
  held: { icon: 'account-search-outline', look: 'tint' },
  processing: { icon: 'progress-clock', look: 'tint' },
  paid: { icon: 'check-circle-outline', look: 'good' },
  giftReady: { icon: 'gift-outline', look: 'good' },
  failed: { icon: 'alert-circle-outline', look: 'bad' },
  cancelled: { icon: 'undo-variant', look: 'plain' },
} as const;

const RequestDetails: React.FC<RequestDetailsProps> = ({
  request,
  cancellable,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = useQuoteFacts(request);
  const news = request.gift ? 'giftReady' : shownStatusOf(request);
  const { providerRef } = request;

  return (
    <>
      <Column align="center" gap="xs">
        <RequestPicture request={request} size={56} />
        <Label variant="balance" numberOfLines={1} adjustsFontSizeToFit>
          {format.money(request.fiatAmount, request.currency)}
        </Label>
        <Label tone="muted" center>
          {request.title}
        </Label>
      </Column>
      <RequestStages request={request} />
      <Banner
        {...NEWS[news]}
        title={t(`payouts.news.${news}.title`)}
        detail={
          news === 'requested' && !cancellable
            ? undefined
            : t(`payouts.news.${news}.detail`)
        }
      />
      <SectionTitle title={t('wallet.timeline')} />
      <EventTrail
        events={request.events.map(({ status, reason, at }) => ({
          title: t(`payouts.status.${reason ?? status}`),
          bad: status === 'failed',
          at,
        }))}
      />
      <FactCard
        facts={[
          ...facts,
          {
            label: t('payouts.reference'),
            value: providerRef && format.leftToRight(providerRef),
          },
        ]}
      />
    </>
  );
};

export default RequestDetails;
