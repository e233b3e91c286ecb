import type { ServerEvent } from '../../../contract/socket';
import type { PushMessage } from '../../types/ports.types';
import { bonusReactions } from './bonuses.live';
import { chatReactions } from './chat.live';
import type { Reaction } from './live.types';
import { offerReactions } from './offers.live';
import { supportReactions } from './support.live';
import { surveyReactions } from './surveys.live';
import { walletReactions } from './wallet.live';

const tables = [
  walletReactions,
  surveyReactions,
  offerReactions,
  bonusReactions,
  supportReactions,
  chatReactions,
];

const reactionsTo = (event: ServerEvent): Reaction<ServerEvent>[] =>
  tables.flatMap(table => table[event.type] ?? []);

export const applyEvent = (event: ServerEvent): void =>
  reactionsTo(event).forEach(reaction => reaction.update?.(event));

export const noticesOf = (event: ServerEvent): PushMessage[] =>
  reactionsTo(event).flatMap(reaction => reaction.notice?.(event) ?? []);
