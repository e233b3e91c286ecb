import type { Screens } from '../../types/navigation.types';
import BlockedMembersScreen from './BlockedMembersScreen';
import ChatScreen from './ChatScreen';
import ModerationScreen from './ModerationScreen';

export const chatScreens: Screens = {
  Chat: ChatScreen,
  ChatBlocks: BlockedMembersScreen,
};

export const moderatorScreens: Screens = { ChatReports: ModerationScreen };
