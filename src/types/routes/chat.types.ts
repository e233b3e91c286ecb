export type ChatParams = {
  Chat: undefined;
  ChatBlocks: undefined;
  ChatReports: undefined;
};
