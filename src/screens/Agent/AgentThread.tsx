import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgentTicket } from '../../../contract/support/agent-schemas';
import type { Evidence } from '../../../contract/support/evidence';
import { isSharedEvent } from '../../../contract/support/schemas';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useMe } from '../../libs/hooks/useMe';
import EventLine from '../Support/EventLine';
import MessageBubble from '../Support/MessageBubble';
import StatusBadge from '../Support/StatusBadge';
import Thread, { toParts } from '../Support/Thread';
import EvidenceCard from './EvidenceCard';
import NoteBubble from './NoteBubble';
import ReplyClock from './ReplyClock';
import type { Task } from './task.types';
import { useEventWords } from './useEventWords';

interface AgentThreadProps {
  ticket: AgentTicket;
  evidence: UseQueryResult<Evidence>;
  onTask(task: Task): void;
}

const AgentThread: React.FC<AgentThreadProps> = ({
  ticket,
  evidence,
  onTask,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wordsFor = useEventWords();
  const isMine = useMe(me => me.id) === ticket.assigneeId;
  const owner = isMine ? t('agent.yours') : ticket.assigneeName;
  const { item, follows } = ticket;

  const cardSaysSubject =
    ticket.held || (item?.title && ticket.subject.endsWith(item.title));
  const parts = [
    ...toParts(ticket.messages, message => (
      <MessageBubble
        message={message}
        mine={message.agentName !== null}
        author={message.agentName ?? undefined}
      />
    )),
    ...toParts(ticket.notes, note => <NoteBubble note={note} />),
    // Assignments and marks are in the history alone.
    ...toParts(ticket.events.filter(isSharedEvent), event => (
      <EventLine kind={event.kind} text={wordsFor(event)} />
    )),
  ];
  const [partsAtFirst] = useState(parts.length);

  return (
    <Thread
      parts={parts}
      // A new ticket is read from its evidence down.
      staysAtTop={ticket.messages.length <= 1 && parts.length === partsAtFirst}
      header={
        <>
          <Row wrap>
            <StatusBadge ticket={ticket} />
            {owner ? <Badge look="outline" label={owner} /> : null}
            {ticket.replyDueAt !== null && (
              <ReplyClock dueAt={ticket.replyDueAt} />
            )}
            {!item && (
              <Badge
                look="outline"
                label={t(`support.categories.${ticket.category}`)}
              />
            )}
            {ticket.rating !== null && (
              <Badge
                label={t('common.starsOfFive', { stars: ticket.rating })}
              />
            )}
          </Row>
          {!cardSaysSubject && (
            <Row>
              <Label
                role="heading"
                variant={item ? 'control' : 'title'}
                ownDirection
              >
                {ticket.subject}
              </Label>
            </Row>
          )}
          {item && (
            <EvidenceCard
              ticket={ticket}
              item={item}
              query={evidence}
              onTask={onTask}
            />
          )}
          {ticket.category === 'account' && ticket.status === 'open' && (
            <Row>
              <Button
                small
                needsNetwork
                look="outline"
                icon="earth"
                label={t('agent.country.action')}
                onPress={() => onTask('country')}
              />
            </Row>
          )}
          {follows && (
            <Banner
              look="plain"
              icon="link-variant"
              title={t('support.continues', { number: follows.number })}
              onPress={() =>
                navigation.navigate(
                  'AgentTicket',
                  { id: follows.id },
                  { pop: true },
                )
              }
            />
          )}
        </>
      }
    />
  );
};

export default AgentThread;
