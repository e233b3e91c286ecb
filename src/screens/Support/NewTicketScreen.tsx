import { StackActions, useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { supportRoutes } from '../../../contract/support/routes';
import type { TicketAbout } from '../../../contract/support/schemas';
import LoadingScreen from '../../components/LoadingScreen';
import { useApi } from '../../libs/hooks/useApi';
import type { ScreenProps } from '../../types/navigation.types';
import TicketForm from './TicketForm';

interface FilledInFormProps {
  about: TicketAbout;
  onTicket(id: string): void;
}

const FilledInForm: React.FC<FilledInFormProps> = ({ about, onTicket }) => {
  const { t } = useTranslation();
  const query = useApi(supportRoutes.prefill, { query: about });
  const existingId = query.data?.ticketId;
  useEffect(() => {
    if (existingId) {
      onTicket(existingId);
    }
  }, [existingId, onTicket]);

  return query.data && !existingId ? (
    <TicketForm prefill={{ ...query.data, about }} onSent={onTicket} />
  ) : (
    <LoadingScreen title={t('support.newTicket')} query={query} />
  );
};

const NewTicketScreen: React.FC<ScreenProps<'NewTicket'>> = ({
  navigation,
  route,
}) => {
  const [ticketId, setTicketId] = useState<string>();
  const isInFront = useIsFocused();
  useEffect(() => {
    if (!ticketId || !isInFront) {
      return;
    }
    // The member may have come to the item from this very ticket.
    const isBelow = navigation
      .getState()
      .routes.some(
        ({ name, params }) =>
          name === 'Ticket' &&
          params &&
          'id' in params &&
          params.id === ticketId,
      );
    navigation.dispatch(
      StackActions[isBelow ? 'popTo' : 'replace']('Ticket', { id: ticketId }),
    );
  }, [navigation, ticketId, isInFront]);

  return route.params ? (
    <FilledInForm about={route.params.about} onTicket={setTicketId} />
  ) : (
    <TicketForm onSent={setTicketId} />
  );
};

export default NewTicketScreen;
