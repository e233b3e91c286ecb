export type ChatParams = {
  Chat: undefined;
  ChatReports: undefined;
};
