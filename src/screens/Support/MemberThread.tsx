import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ticketStatusSchema,
  type Ticket,
  type TicketEvent,
} from '../../../contract/support/schemas';
import Banner from '../../components/Banner';
import Label from '../../components/Label';
import Row from '../../components/Row';
import StageBar from '../../components/StageBar';
import { useFormat } from '../../libs/hooks/useFormat';
import { useUnit } from '../../libs/hooks/useUnit';
import EventLine from './EventLine';
import ItemLink from './ItemLink';
import MessageBubble from './MessageBubble';
import RatingCard from './RatingCard';
import Thread, { toParts } from './Thread';
import UnsentMessages from './UnsentMessages';

interface MemberThreadProps {
  ticket: Ticket;
}

const STAGES = ticketStatusSchema.options;

const MemberThread: React.FC<MemberThreadProps> = ({ ticket }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useUnit();
  const navigation = useNavigation();
  const { item, follows, messages } = ticket;

  const wordsFor = ({ kind, coins, until }: TicketEvent): string =>
    t(
      `support.events.${kind === 'partner_confirmed' && !coins ? 'partner_agreed' : kind}`,
      {
        amount: unit.worded(coins ?? 0),
        date: until && format.date(until),
      },
    );
  const parts = [
    ...toParts(messages, message =>
      message.agentName === null ? (
        <MessageBubble mine message={message} />
      ) : (
        <MessageBubble
          mine={false}
          message={message}
          author={t('support.agent', { name: message.agentName })}
        />
      ),
    ),
    ...toParts(ticket.events, event => (
      <EventLine kind={event.kind} text={wordsFor(event)} />
    )),
  ];
  const wasHelped = messages.some(({ agentName }) => agentName !== null);

  return (
    <Thread
      header={
        <>
          <Row>
            <Label role="heading" variant="heading" ownDirection>
              {ticket.subject}
            </Label>
          </Row>
          <StageBar
            stages={STAGES.map(stage => t(`support.statuses.${stage}`))}
            current={STAGES.indexOf(ticket.status)}
          />
          {item && <ItemLink item={item} />}
          {follows && (
            <Banner
              look="plain"
              icon="link-variant"
              title={t('support.continues', { number: follows.number })}
              onPress={() =>
                navigation.navigate('Ticket', { id: follows.id }, { pop: true })
              }
            />
          )}
        </>
      }
      parts={parts}
    >
      {ticket.status === 'closed' && wasHelped && (
        <RatingCard ticket={ticket} />
      )}
      <UnsentMessages ticket={ticket} />
    </Thread>
  );
};

export default MemberThread;
