export type AccountParams = {
  Welcome: undefined;
  Locked: undefined;
  Settings: undefined;
  Passkeys: undefined;
};
