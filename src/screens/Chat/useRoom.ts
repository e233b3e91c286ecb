import { useEffect, useMemo, useState } from 'react';
import { chatRoutes } from '../../../contract/chat/routes';
import type { ChatMessage } from '../../../contract/chat/schemas';
import type { Page } from '../../../contract/common';
import type { Language } from '../../../contract/languages';
import { usePagedApi, type PagedQuery } from '../../libs/hooks/useApi';
import { useServerEvent } from '../../libs/hooks/useServerEvent';
import { queryClient, refresh } from '../../services/query.service';
import { joinRoom } from '../../services/socket.service';
import { mergeMessages } from './merge-messages';

export interface Room {
  history: PagedQuery<Page<ChatMessage>>;
  /** Newest first. */
  messages: ChatMessage[];
  add(message: ChatMessage): void;
  forgetAuthor(authorId: string): void;
}

/** Hears one room for as long as the component lives. */
export const useRoom = (room: Language): Room => {
  const history = usePagedApi(chatRoutes.history, {
    params: { room },
    query: {},
  });
  // Kept beside the pages, so that a fetch already on its way cannot overwrite them.
  const [heard, setHeard] = useState<ChatMessage[]>([]);
  const [deletedIds, setDeletedIds] = useState<number[]>([]);

  useEffect(() => {
    joinRoom(room);
    return () => {
      joinRoom(null);
      // Kept pages would show a text that is deleted while nobody listens.
      queryClient.removeQueries({
        queryKey: [chatRoutes.history.path, { params: { room } }],
      });
    };
  }, [room]);

  const add = (message: ChatMessage): void => {
    if (message.room === room) {
      setHeard(earlier => [...earlier, message]);
    }
  };
  useServerEvent('message', event => add(event.message));
  useServerEvent('deleted', ({ id }) => setDeletedIds(ids => [...ids, id]));
  // From the top, not from the last id seen: a lower id can be committed later.
  useServerEvent('joined', () => refresh(chatRoutes.history));

  const pages = history.data?.pages;
  return {
    history,
    messages: useMemo(
      () => mergeMessages(pages ?? [], heard, deletedIds),
      [pages, heard, deletedIds],
    ),
    add,
    forgetAuthor: authorId =>
      setHeard(earlier =>
        earlier.filter(message => message.authorId !== authorId),
      ),
  };
};
