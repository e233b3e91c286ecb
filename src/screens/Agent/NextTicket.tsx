import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { agentRoutes } from '../../../contract/support/agent-routes';
import Button from '../../components/Button';
import { useApi } from '../../libs/hooks/useApi';
import { useTakeNext } from './useTakeNext';

/** Leads from a ticket that is dealt with to the next, while any is waiting. */
const NextTicket: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = useApi(agentRoutes.desk, {}).data?.open.unassigned ?? 0;
  const { take, busy } = useTakeNext(id => {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('AgentTicket', { id }));
    }
  });
  return (
    (waiting > 0 || busy) && (
      <Button
        small
        needsNetwork
        label={t('agent.queue.takeNext')}
        busy={busy}
        onPress={take}
      />
    )
  );
};

export default NextTicket;
