import { randomUUID } from 'node:crypto';
import type { Language } from '../../contract/languages';
import type {
  Category,
  LinkedItem,
  TicketStatus,
} from '../../contract/support/schemas';

export interface TicketStart {
  memberId: string;
  /** Only questions count toward a member's open tickets. */
  origin: 'question' | 'claim' | 'hold';
  subject: string;
  category: Category;
  language: Language;
  item: LinkedItem | null;
  itemKey: string | null;
  rewardCoins: number | null;
  followsId: string | null;
}

/** A locked ticket's row. It is changed in memory, then saved whole. */
export interface TicketState extends TicketStart {
  id: string;
  /** 0 until the ticket is stored. */
  number: number;
  status: TicketStatus;
  statusAt: string;
  held: boolean;
  waitingSince: string | null;
  unansweredMessages: number;
  followUpAt: string | null;
  reminded: boolean;
  assigneeId: string | null;
  idleSince: string;
  lastMessageId: string | null;
  preview: string;
  lastSeq: number;
  newsSeq: number;
  readSeq: number;
  firstReplyAt: string | null;
  rating: number | null;
  updatedAt: string;
}

export const newTicket = (start: TicketStart, now: string): TicketState => ({
  memberId: start.memberId,
  origin: start.origin,
  subject: start.subject,
  category: start.category,
  language: start.language,
  item: start.item,
  itemKey: start.itemKey,
  rewardCoins: start.rewardCoins,
  followsId: start.followsId,
  id: randomUUID(),
  number: 0,
  status: 'open',
  statusAt: now,
  held: false,
  waitingSince: now,
  unansweredMessages: 0,
  followUpAt: null,
  reminded: false,
  assigneeId: null,
  idleSince: now,
  lastMessageId: null,
  preview: '',
  lastSeq: 0,
  newsSeq: 0,
  readSeq: 0,
  firstReplyAt: null,
  rating: null,
  updatedAt: now,
});

export const moveTo = (
  ticket: TicketState,
  status: TicketStatus,
  now: string,
): void => {
  if (status === 'open') {
    ticket.waitingSince ??= now;
    if (ticket.status !== 'open') {
      ticket.idleSince = now;
    }
  } else if (status === 'answered') {
    ticket.waitingSince = null;
    ticket.unansweredMessages = 0;
  } else {
    ticket.followUpAt = null;
    // Closing answers nothing: if it reopens, an unanswered message keeps its wait.
    ticket.waitingSince =
      ticket.unansweredMessages > 0 ? ticket.waitingSince : null;
  }
  ticket.status = status;
  ticket.statusAt = now;
  ticket.reminded = false;
};
