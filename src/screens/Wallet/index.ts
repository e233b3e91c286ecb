import type { Screens } from '../../types/navigation.types';
import GiftCardScreen from '../GiftCards/GiftCardScreen';
import GiftCardsScreen from '../GiftCards/GiftCardsScreen';
import RequestsScreen from '../Requests/RequestsScreen';
import RequestStatusScreen from '../Requests/RequestStatusScreen';
import WithdrawScreen from '../Withdraw/WithdrawScreen';
import EntryScreen from './EntryScreen';

export const requestStatusScreens: Screens = {
  RequestStatus: RequestStatusScreen,
};

export const walletScreens: Screens = {
  Entry: EntryScreen,
  Withdraw: WithdrawScreen,
  GiftCards: GiftCardsScreen,
  GiftCard: GiftCardScreen,
  Requests: RequestsScreen,
};
