export type WalletParams = {
  Entry: { id: string };
  Withdraw: undefined;
  GiftCards: undefined;
  GiftCard: { id: string };
  Requests: undefined;
  RequestStatus: { id: string };
};
