import type { Core } from '../libs/core';
import type { Subject } from '../libs/subject';
import { chatHandlers } from './chat.routes';
import { createAnnouncer } from './delivery.service';
import { eraseFromChat } from './erasure.queries';
import { createMessages } from './messages.service';
import { moderationHandlers } from './moderation.routes';
import { createModerator } from './moderation.service';

export const createChat = (core: Core): Subject => {
  const announce = createAnnouncer(core);
  return {
    handlers: [
      ...chatHandlers(core, createMessages(core, announce)),
      ...moderationHandlers(core, createModerator(core, announce)),
    ],
    erase: eraseFromChat,
  };
};
