import type { Screens } from '../../types/navigation.types';
import NewTicketScreen from './NewTicketScreen';
import TicketScreen from './TicketScreen';
import TicketsScreen from './TicketsScreen';

export const supportScreens: Screens = {
  Tickets: TicketsScreen,
  NewTicket: NewTicketScreen,
  Ticket: TicketScreen,
};
