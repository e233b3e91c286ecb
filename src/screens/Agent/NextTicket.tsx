import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useTakeNext } from './useTakeNext';

/** Leads from a ticket that is dealt with to the next, while any is waiting. */
const NextTicket: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { take, busy, anyWaiting } = useTakeNext(id => {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('AgentTicket', { id }));
    }
  });
  return (
    (anyWaiting || busy) && (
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
