import type { EventOf, ServerEvent } from '../../../contract/socket';
import type { PushMessage } from '../../types/ports.types';

export interface Reaction<Event> {
  /** Brings the cache up to date. */
  update?(event: Event): void;
  /** What to tell the member, if anything. */
  notice?(event: Event): PushMessage | undefined;
}

export type Reactions = {
  [Type in ServerEvent['type']]?: Reaction<EventOf<Type>>;
};
