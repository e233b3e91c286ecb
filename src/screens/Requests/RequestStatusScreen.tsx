import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { payoutRoutes } from '../../../contract/payouts/routes';
import type { Withdrawal } from '../../../contract/payouts/schemas';
import Body from '../../components/Body';
import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useApi } from '../../libs/hooks/useApi';
import { useMe } from '../../libs/hooks/useMe';
import { findListed } from '../../services/cached-lists.service';
import type { ScreenProps } from '../../types/navigation.types';
import CancelRequest from './CancelRequest';
import RequestDetails from './RequestDetails';
import VoucherSheet from './VoucherSheet';

/** The list has all of a request but its gift. */
const asListed = (id: string): Withdrawal | undefined => {
  const listed = findListed(payoutRoutes.list, id);
  const hasGift = listed?.card && listed.status === 'paid';
  return listed && !hasGift ? { ...listed, gift: null } : undefined;
};

const RequestStatusScreen: React.FC<ScreenProps<'RequestStatus'>> = ({
  route,
  navigation,
}) => {
  const { t } = useTranslation();
  const { id } = route.params;
  // Not kept offline, since the device's cache is no place for a gift code.
  const query = useApi(
    payoutRoutes.request,
    { params: { id } },
    { startWith: () => asListed(id) },
  );
  const request = query.data;
  const isLocked = useMe(me => me.deletionRequestedAt !== null);
  const cancellable = request?.status === 'requested' && !isLocked;
  const [voucherClosed, setVoucherClosed] = useState(false);

  const footer = request && (
    <Row wrap gap="m">
      <Button
        fill
        look="outline"
        label={t('wallet.getHelp')}
        onPress={() =>
          navigation.navigate('NewTicket', {
            about: { kind: 'withdrawal', id },
          })
        }
      />
      {cancellable && <CancelRequest id={id} />}
      {request.gift && (
        <Button
          fill
          label={t('payouts.gift.show')}
          onPress={() => setVoucherClosed(false)}
        />
      )}
    </Row>
  );

  return (
    <Screen title={t('payouts.requestStatus')} footer={footer}>
      <Body gap="l" onRefresh={query.refetch}>
        <Loaded query={query} rows={3}>
          {loaded => (
            <RequestDetails request={loaded} cancellable={cancellable} />
          )}
        </Loaded>
      </Body>
      {request?.gift && !voucherClosed && (
        <VoucherSheet
          request={request}
          gift={request.gift}
          onClose={() => setVoucherClosed(true)}
        />
      )}
    </Screen>
  );
};

export default RequestStatusScreen;
