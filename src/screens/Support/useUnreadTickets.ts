export const useUnreadTickets = (): number => 0;
