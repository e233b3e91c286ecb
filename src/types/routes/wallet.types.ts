export type WalletParams = {
  Entry: { id: string };
  Requests: undefined;
  RequestStatus: { id: string };
};
