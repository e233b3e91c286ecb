import { chatRoutes } from '../../../contract/chat/routes';

export const BLOCKING_OUTDATES = [chatRoutes.history, chatRoutes.blocks];

export const MODERATING_OUTDATES = [
  chatRoutes.reports,
  chatRoutes.mutes,
  chatRoutes.log,
];
