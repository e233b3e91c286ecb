import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { payoutRoutes } from '../../../contract/payouts/routes';
import Body from '../../components/Body';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import { useApi } from '../../libs/hooks/useApi';
import CashOutScreen from './CashOutScreen';
import MethodTiles from './MethodTiles';
import SpendingPower from './SpendingPower';
import WithdrawForm from './WithdrawForm';

const WithdrawScreen: React.FC = () => {
  const { t } = useTranslation();
  const methods = useApi(payoutRoutes.methods, {});
  const [pickedId, setPickedId] = useState<string>();

  return (
    <CashOutScreen title={t('payouts.withdraw')}>
      <Body>
        <Loaded query={methods}>
          {({ items }) => {
            const usable = items.filter(({ perUsd }) => perUsd);
            const method =
              usable.find(({ id }) => id === pickedId) ?? usable[0];
            return method?.perUsd ? (
              <>
                <SpendingPower neededCoins={method.minCoins} />
                <MethodTiles
                  methods={items}
                  chosenId={method.id}
                  onChoose={setPickedId}
                />
                <WithdrawForm method={method} perUsd={method.perUsd} />
              </>
            ) : (
              <EmptyState
                icon="bank-outline"
                title={t('payouts.noMethods')}
                detail={t('payouts.noneDetail')}
                action={{
                  label: t('common.refresh'),
                  busy: methods.isFetching,
                  onPress: methods.refetch,
                }}
              />
            );
          }}
        </Loaded>
      </Body>
    </CashOutScreen>
  );
};

export default WithdrawScreen;
