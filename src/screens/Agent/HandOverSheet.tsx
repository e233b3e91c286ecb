import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { agentRoutes } from '../../../contract/support/agent-routes';
import Loaded from '../../components/Loaded';
import MenuRow from '../../components/MenuRow';
import Sheet from '../../components/Sheet';
import { useApi } from '../../libs/hooks/useApi';
import type { TaskProps } from './task.types';
import { useTicketAction } from './useTicketAction';

const HandOverSheet: React.FC<TaskProps> = ({ ticket, onClose }) => {
  const { t } = useTranslation();
  const assign = useTicketAction(agentRoutes.assign);
  return (
    <Sheet title={t('agent.menu.handOver')} onClose={onClose}>
      <Loaded query={useApi(agentRoutes.colleagues, {})} rows={2}>
        {({ items }) => (
          <View>
            {items
              .filter(({ id }) => id !== ticket.memberId)
              .map(({ id, name }) => (
                <MenuRow
                  key={id}
                  chosen={id === ticket.assigneeId}
                  icon="face-agent"
                  label={name}
                  onPress={() => {
                    onClose();
                    assign.run({
                      params: { id: ticket.id },
                      body: { agentId: id },
                    });
                  }}
                />
              ))}
          </View>
        )}
      </Loaded>
    </Sheet>
  );
};

export default HandOverSheet;
