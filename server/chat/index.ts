import type { Core } from '../libs/core';
import type { Subject } from '../libs/subject';

export const createChat = (_core: Core): Subject => ({});
