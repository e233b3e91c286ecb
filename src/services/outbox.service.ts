import { nanoid } from 'nanoid/non-secure';
import { supportRoutes } from '../../contract/support/routes';
import type { Ticket } from '../../contract/support/schemas';
import {
  onBackOnline,
  useConnectionStore,
} from '../libs/stores/connection.store';
import type { Draft } from '../libs/stores/drafts.store';
import {
  useOutboxStore,
  type UnsentMessage,
} from '../libs/stores/outbox.store';
import { useSessionStore } from '../libs/stores/session.store';
import { asApiError } from '../libs/utils/api-error.utils';
import { callApi } from './api.service';
import { readImages, timeoutFor } from './images.service';
import { isOnScreen, openDestination } from './navigation.service';
import { refresh, updateCached } from './query.service';

const RETRY_EVERY_MS = 4000;

let sending = false;

const replaceUnsent = (key: string, ...replacements: UnsentMessage[]): void => {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.flatMap(message =>
      message.key === key ? replacements : message,
    ),
  }));
};

/** Resolves to whether the server gave its answer. */
const deliver = async (
  message: UnsentMessage,
  token: string,
): Promise<boolean> => {
  const { key, ticketId, text, images } = message;
  try {
    const ticket = await callApi(
      supportRoutes.write,
      {
        params: { id: ticketId },
        body: { body: text, images: await readImages(images) },
      },
      { token, idempotencyKey: key, timeoutMs: timeoutFor(images) },
    );
    // The answer is not for whoever has signed in meanwhile.
    if (token !== useSessionStore.getState().token) {
      return false;
    }
    const params = { id: ticket.id };
    updateCached(supportRoutes.ticket, { params }, () => ticket);
    refresh(supportRoutes.ticket, supportRoutes.list);
    replaceUnsent(key);
    if (ticket.id !== ticketId && isOnScreen('Ticket', ticketId)) {
      openDestination({ name: 'Ticket', params });
    }
    return true;
  } catch (error) {
    const { code, details, isRefusal } = asApiError(error);
    const isFinal = isRefusal && code !== 'signed_out';
    if (isFinal) {
      replaceUnsent(key, { ...message, refusal: { code, details } });
    }
    return isFinal;
  }
};

/** One at a time, so that messages arrive in the order they were written. */
const sendNext = async (): Promise<void> => {
  const { token } = useSessionStore.getState();
  const next = useOutboxStore
    .getState()
    .messages.find(({ refusal }) => !refusal);
  if (sending || !next || !token || !useConnectionStore.getState().apiAnswers) {
    return;
  }
  sending = true;
  const answered = await deliver(next, token);
  sending = false;
  if (answered) {
    await sendNext();
  }
};

export const queueMessage = (
  { id, messages }: Ticket,
  { text, images }: Draft,
): void => {
  const message: UnsentMessage = {
    key: nanoid(),
    ticketId: id,
    text: text.trim(),
    images,
    afterSeq: messages.at(-1)?.seq ?? 0,
  };
  useOutboxStore.setState(outbox => ({
    messages: [...outbox.messages, message],
  }));
  sendNext();
};

export const takeBackMessage = ({ key }: UnsentMessage): void =>
  replaceUnsent(key);

/** Sends what is waiting whenever it can. Returns the function that stops it. */
export const keepOutboxMoving = (): (() => void) => {
  const timer = setInterval(sendNext, RETRY_EVERY_MS);
  const unsubscribe = onBackOnline(sendNext);
  sendNext();
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
};
