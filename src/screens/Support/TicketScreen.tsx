import { useIsFocused } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { supportRoutes } from '../../../contract/support/routes';
import { canReopen } from '../../../contract/support/rules';
import type { Ticket } from '../../../contract/support/schemas';
import Button from '../../components/Button';
import Label from '../../components/Label';
import MenuSheet from '../../components/MenuSheet';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useAction } from '../../libs/hooks/useAction';
import { useApi } from '../../libs/hooks/useApi';
import { useFormat } from '../../libs/hooks/useFormat';
import { dropDraft } from '../../libs/stores/drafts.store';
import type { Format } from '../../libs/utils/format.utils';
import { serverNow } from '../../libs/utils/server-time.utils';
import { callApi } from '../../services/api.service';
import { queueMessage } from '../../services/outbox.service';
import { refresh, updateCached } from '../../services/query.service';
import type { ScreenProps } from '../../types/navigation.types';
import DraftComposer from './DraftComposer';
import LoadingScreen from './LoadingScreen';
import MemberThread from './MemberThread';

const DAY_MS = 86_400_000;

/** What happens next. */
const outlookOf = (
  { closedAt, closesAt, followUpAt }: Ticket,
  t: TFunction,
  format: Format,
): string => {
  if (closedAt) {
    return t(
      canReopen(closedAt, serverNow())
        ? 'support.next.reopens'
        : 'support.next.continues',
    );
  }
  if (followUpAt) {
    return t('support.next.followUp', { date: format.date(followUpAt) });
  }
  if (closesAt) {
    const days = (Date.parse(closesAt) - serverNow().getTime()) / DAY_MS;
    return t('support.next.closes', { count: Math.max(1, Math.round(days)) });
  }
  return t('support.next.reply');
};

const useMarkRead = (id: string, ticket: Ticket | undefined): void => {
  const seq =
    useIsFocused() && ticket?.unread
      ? Math.max(
          ...[...ticket.messages, ...ticket.events].map(part => part.seq),
        )
      : 0;
  useEffect(() => {
    if (seq) {
      callApi(supportRoutes.markRead, { params: { id }, body: { seq } }).then(
        () => refresh(supportRoutes.unread, supportRoutes.list),
        // It stays unread until the next visit, which is harmless.
        () => {},
      );
    }
  }, [id, seq]);
};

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
