import { useTranslation } from 'react-i18next';
import { agentRoutes } from '../../../contract/support/agent-routes';
import type { AgentTicket } from '../../../contract/support/agent-schemas';
import { ticketStatusSchema } from '../../../contract/support/schemas';
import Dialog from '../../components/Dialog';
import MenuSheet from '../../components/MenuSheet';
import PickerSheet from '../../components/PickerSheet';
import { useMe } from '../../libs/hooks/useMe';
import CreditSheet from './CreditSheet';
import HandOverSheet from './HandOverSheet';
import { suggestReply } from './suggest-reply';
import type { Task } from './task.types';
import { useTicketAction } from './useTicketAction';
import WaitSheet from './WaitSheet';

interface TaskSheetProps {
  ticket: AgentTicket;
  lastSeenMessageId: string | null;
  task: Task | null;
  onTask(task: Task | null): void;
}

/** Stays mounted, so that an action outlives the sheet that began it. */
const TaskSheet: React.FC<TaskSheetProps> = ({
  ticket,
  lastSeenMessageId,
  task,
  onTask,
}) => {
  const { t } = useTranslation();
  const myId = useMe(me => me.id) ?? null;
  const params = { id: ticket.id };
  const onClose = (): void => onTask(null);
  const assign = useTicketAction(agentRoutes.assign);
  const setStatus = useTicketAction(agentRoutes.status);
  const decisions = {
    approve: useTicketAction(agentRoutes.decide, onClose),
    decline: useTicketAction(agentRoutes.decide, () => {
      onClose();
      suggestReply(ticket.id, 'decline');
    }),
  };
  const assignTo = (agentId: string | null) => () =>
    assign.run({ params, body: { agentId } });

  switch (task) {
    case 'menu':
      return (
        <MenuSheet
          title={t('support.ticket', { number: ticket.number })}
          onClose={onClose}
          items={[
            ticket.assigneeId === myId
              ? {
                  icon: 'account-remove-outline',
                  label: t('agent.menu.release'),
                  onPress: assignTo(null),
                }
              : {
                  icon: 'account-check-outline',
                  label: t('agent.menu.take'),
                  onPress: assignTo(myId),
                },
            {
              icon: 'account-switch-outline',
              label: t('agent.menu.handOver'),
              onPress: () => onTask('handOver'),
            },
            {
              icon: 'tag-outline',
              label: t('agent.menu.status'),
              onPress: () => onTask('status'),
            },
            ticket.status !== 'closed' && {
              icon: 'clock-outline',
              label: t('agent.wait.title'),
              onPress: () => onTask('wait'),
            },
            {
              icon: 'plus-circle-outline',
              label: t('agent.credit.title'),
              onPress: () => onTask('credit'),
            },
          ]}
        />
      );
    case 'status':
      return (
        <PickerSheet
          title={t('agent.menu.status')}
          onClose={onClose}
          value={ticket.status}
          options={ticketStatusSchema.options.map(value => ({
            value,
            label: t(`support.statuses.${value}`),
          }))}
          onChange={status =>
            setStatus.run({ params, body: { status, lastSeenMessageId } })
          }
        />
      );
    case 'approve':
    case 'decline':
      return (
        <Dialog
          title={t(`agent.${task}.question`)}
          message={t(`agent.${task}.detail`)}
          onClose={onClose}
          actions={[
            {
              label: t(`agent.${task}.action`),
              look: task === 'approve' ? 'main' : 'danger',
              needsNetwork: true,
              busy: decisions[task].busy,
              onPress: () =>
                decisions[task].run({
                  params,
                  body: { approve: task === 'approve' },
                }),
            },
          ]}
        />
      );
    case 'credit':
      return <CreditSheet ticket={ticket} onClose={onClose} />;
    case 'wait':
      return <WaitSheet ticket={ticket} onClose={onClose} />;
    case 'handOver':
      return <HandOverSheet ticket={ticket} onClose={onClose} />;
  }
};

export default TaskSheet;
