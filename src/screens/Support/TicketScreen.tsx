import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { supportRoutes } from '../../../contract/support/routes';
import Button from '../../components/Button';
import Label from '../../components/Label';
import LoadingScreen from '../../components/LoadingScreen';
import MenuSheet from '../../components/MenuSheet';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useAction } from '../../libs/hooks/useAction';
import { useApi } from '../../libs/hooks/useApi';
import { useFormat } from '../../libs/hooks/useFormat';
import { dropDraft } from '../../libs/stores/drafts.store';
import { queueMessage } from '../../services/outbox.service';
import { updateCached } from '../../services/query.service';
import type { ScreenProps } from '../../types/navigation.types';
import DraftComposer from './DraftComposer';
import MemberThread from './MemberThread';
import { outlookOf } from './ticket-outlook';
import { useMarkRead } from './useMarkRead';

const TicketScreen: React.FC<ScreenProps<'Ticket'>> = ({
  navigation,
  route,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = route.params;
  const query = useApi(
    supportRoutes.ticket,
    { params: { id } },
    { keepOffline: true },
  );
  const ticket = query.data;
  const [menuOpen, setMenuOpen] = useState(false);
  const closing = useAction(supportRoutes.close, {
    refreshes: [supportRoutes.ticket, supportRoutes.list],
    onDone: (closed, input) =>
      updateCached(supportRoutes.ticket, input, () => closed),
  });
  const close = (): void => closing.run({ params: { id } });
  useMarkRead(id, ticket);

  if (!ticket) {
    return <LoadingScreen title={t('support.title')} query={query} />;
  }
  const title = t('support.ticket', { number: ticket.number });
  return (
    <Screen
      title={title}
      action={{
        icon: 'dots-horizontal',
        label: t('common.options'),
        onPress: () => setMenuOpen(true),
      }}
      footer={
        <>
          <Row>
            <Label variant="note" tone="muted" fill center={!ticket.closesAt}>
              {outlookOf(ticket, t, format)}
            </Label>
            {ticket.closesAt !== null && (
              <Button
                small
                needsNetwork
                look="outline"
                label={t('support.solved')}
                busy={closing.busy}
                onPress={close}
                style={styles.solved}
              />
            )}
          </Row>
          <DraftComposer
            draftKey={`message:${id}`}
            placeholder={t('support.writeReply')}
            onSend={draft => {
              queueMessage(ticket, draft);
              dropDraft(`message:${id}`);
            }}
          />
        </>
      }
    >
      <MemberThread ticket={ticket} />
      {menuOpen && (
        <MenuSheet
          title={title}
          onClose={() => setMenuOpen(false)}
          items={[
            ticket.status !== 'closed' &&
              !ticket.held && {
                icon: 'check-circle-outline',
                label: t('support.closeTicket'),
                onPress: close,
              },
            {
              icon: 'format-list-bulleted',
              label: t('support.allTickets'),
              onPress: () => navigation.popTo('Tickets'),
            },
          ]}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ solved: { maxWidth: '55%' } });

export default TicketScreen;
