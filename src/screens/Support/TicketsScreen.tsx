import { useTranslation } from 'react-i18next';
import { supportRoutes } from '../../../contract/support/routes';
import Button from '../../components/Button';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { usePagedApi } from '../../libs/hooks/useApi';
import { useFormat } from '../../libs/hooks/useFormat';
import type { ScreenProps } from '../../types/navigation.types';
import TicketRow from './TicketRow';
import WaitBanner from './WaitBanner';

const TicketsScreen: React.FC<ScreenProps<'Tickets'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Screen
      title={t('support.title')}
      footer={
        <Button
          label={t('support.newTicket')}
          onPress={() => navigation.navigate('NewTicket')}
        />
      }
    >
      <PagedList
        flush
        query={usePagedApi(
          supportRoutes.list,
          { query: {} },
          { keepOffline: true },
        )}
        header={<WaitBanner />}
        empty={{
          icon: 'lifebuoy',
          title: t('support.empty'),
          detail: t('support.emptyDetail'),
        }}
        renderItem={ticket => (
          <TicketRow
            ticket={ticket}
            unread={ticket.unread}
            notes={[format.moment(ticket.updatedAt)]}
            onPress={() => navigation.navigate('Ticket', { id: ticket.id })}
          />
        )}
      />
    </Screen>
  );
};

export default TicketsScreen;
