import type { ChatMessage } from '../../../contract/chat/schemas';
import type { Page } from '../../../contract/common';

/** Joins fetched pages with what was heard live: newest first, each once, in whatever order they came. */
export const mergeMessages = (
  pages: Page<ChatMessage>[],
  heard: ChatMessage[],
  deletedIds: number[],
): ChatMessage[] => {
  const fetched = pages.flatMap(page => page.items);
  // Below the oldest page there may be a gap, left by time spent offline.
  const floor = pages.at(-1)?.nextCursor ? (fetched.at(-1)?.id ?? 0) : 0;
  const known = [...heard.filter(message => message.id >= floor), ...fetched];
  const deleted = new Set(deletedIds);
  return [...new Map(known.map(message => [message.id, message])).values()]
    .map(message =>
      deleted.has(message.id)
        ? { ...message, body: '', deleted: true }
        : message,
    )
    .sort((one, other) => other.id - one.id);
};
