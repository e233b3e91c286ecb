import { agentRoutes } from '../../../contract/support/agent-routes';
import type { Topics } from '../../../contract/support/agent-schemas';
import { useAction } from '../../libs/hooks/useAction';
import { useApi } from '../../libs/hooks/useApi';
import { createAccountStore } from '../../libs/stores/account-store';

/** The topic and language that the agent has chosen to work on. */
export const useTopics = createAccountStore<Topics>('queue-topics', {});

export const useTakeNext = (
  onTaken: (id: string) => void,
): { take(): void; busy: boolean; anyWaiting: boolean } => {
  const topics = useTopics();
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
