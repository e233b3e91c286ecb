import { agentRoutes } from '../../../contract/support/agent-routes';
import { useAction } from '../../libs/hooks/useAction';
import { useApi } from '../../libs/hooks/useApi';
import { useQueueTopicsStore } from '../../libs/stores/queue-topics.store';

export const useTakeNext = (
  onTaken: (id: string) => void,
): { take(): void; busy: boolean; anyWaiting: boolean } => {
  const topics = useQueueTopicsStore();
  const open = useApi(agentRoutes.desk, {}).data?.open;
  const { run, busy } = useAction(agentRoutes.takeNext, {
    refreshes: [agentRoutes.queue, agentRoutes.desk],
    onDone: ({ id }) => onTaken(id),
  });
  return {
    take: () => run({ body: topics }),
    busy,
    anyWaiting: !open || open.unassigned + open.mine > 0,
  };
};
