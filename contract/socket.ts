import { z } from 'zod';
import { bonusEvents } from './bonuses/events';
import { chatEvents, chatFrames } from './chat/events';
import { ledgerEvents } from './ledger/events';
import { payoutEvents } from './payouts/events';
import { supportEvents } from './support/events';
import { surveyEvents } from './surveys/events';

export const SOCKET_PATH = '/socket';

/** The handshake offers `[SOCKET_PROTOCOL, token]`, which keeps the token out of URLs and logs. */
export const SOCKET_PROTOCOL = 'sayworth';

/** The close code for a token that has ended. */
export const CLOSE_SIGNED_OUT = 4401;

export const HEARTBEAT_SECONDS = 25;

export const serverEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('heartbeat') }),
  ...ledgerEvents,
  ...surveyEvents,
  ...payoutEvents,
  ...bonusEvents,
  ...chatEvents,
  ...supportEvents,
]);
export type ServerEvent = z.output<typeof serverEventSchema>;
export type EventOf<Type extends ServerEvent['type']> = Extract<
  ServerEvent,
  { type: Type }
>;

/** What the app may send. Frames only choose what to hear; every write goes over HTTP. */
export const clientFrameSchema = z.discriminatedUnion('type', [...chatFrames]);
export type ClientFrame = z.output<typeof clientFrameSchema>;
