import { useTranslation } from 'react-i18next';
import { shownStatusOf } from '../../../contract/payouts/rules';
import type { WithdrawalStatus } from '../../../contract/payouts/schemas';
import Badge, { type BadgeLook } from '../../components/Badge';
import Label from '../../components/Label';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useFormat } from '../../libs/hooks/useFormat';
import type { ScreenProps } from '../../types/navigation.types';
import SumRow from '../Wallet/SumRow';
import RequestPicture from './RequestPicture';
import { useRequests } from './useRequests';

const BADGE_LOOKS: Record<WithdrawalStatus, BadgeLook> = {
  requested: 'tint',
  processing: 'tint',
  paid: 'good',
  failed: 'bad',
  cancelled: 'outline',
};

const RequestsScreen: React.FC<ScreenProps<'Requests'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Screen title={t('payouts.requests')}>
      <PagedList
        query={useRequests()}
        empty={{
          icon: 'receipt-text-outline',
          title: t('payouts.noRequests'),
          detail: t('payouts.noRequestsDetail'),
        }}
        renderItem={request => (
          <SumRow
            picture={<RequestPicture request={request} size={44} />}
            title={request.title}
            notes={[format.moment(request.createdAt)]}
            onPress={() =>
              navigation.navigate('RequestStatus', { id: request.id })
            }
          >
            <Label variant="control">
              {format.money(request.fiatAmount, request.currency)}
            </Label>
            <Badge
              look={BADGE_LOOKS[request.status]}
              label={t(`payouts.status.${shownStatusOf(request)}`)}
            />
          </SumRow>
        )}
      />
    </Screen>
  );
};

export default RequestsScreen;
