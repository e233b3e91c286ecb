import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { payoutRoutes } from '../../../contract/payouts/routes';
import Body from '../../components/Body';
import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useApi } from '../../libs/hooks/useApi';
import { useMe } from '../../libs/hooks/useMe';
import type { ScreenProps } from '../../types/navigation.types';
import CancelRequest from './CancelRequest';
import RequestDetails from './RequestDetails';
import VoucherSheet from './VoucherSheet';

const RequestStatusScreen: React.FC<ScreenProps<'RequestStatus'>> = ({
  route,
  navigation,
}) => {
  const { t } = useTranslation();
  const { id } = route.params;
  // Not kept offline, since the device's cache is no place for a gift code.
  const query = useApi(payoutRoutes.request, { params: { id } });
  const request = query.data;
  const isLocked = useMe(me => me.deletionRequestedAt !== null);
  const cancellable = request?.status === 'requested' && !isLocked;
  const [voucherClosed, setVoucherClosed] = useState(false);

  const footer = request && (
    <Row gap="m">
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
