import type { RefusalTable } from '../refusal';

export const chatRefusals = {
  muted: [403, 'You are muted until {{until}}'],
  cannot_mute_moderator: [403, 'A moderator cannot be muted'],
} as const satisfies RefusalTable;
