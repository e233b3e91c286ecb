import type { Screens } from '../../types/navigation.types';
import AgentTicketScreen from './AgentTicketScreen';
import QueueScreen from './QueueScreen';
import SearchScreen from './SearchScreen';

export const agentScreens: Screens = {
  AgentQueue: QueueScreen,
  AgentSearch: SearchScreen,
  AgentTicket: AgentTicketScreen,
};
