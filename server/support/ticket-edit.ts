import type { TicketNews } from '../../contract/support/events';
import {
  sharedEventKindSchema,
  type TicketStatus,
} from '../../contract/support/schemas';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { Refusal } from '../libs/refusal';
import {
  insertEvent,
  insertMessage,
  insertNote,
  type NewEvent,
} from './parts.queries';
import { wordsOf } from './search-words';
import { moveTo, type TicketStart, type TicketState } from './ticket-state';
import { insertTicket, updateTicket } from './tickets.queries';

const PREVIEW_CHARACTERS = 100;

/** One change to a locked ticket. `save` stores it and tells whoever may know of it. */
export class TicketEdit {
  readonly now: string;
  private memberCanSee = false;

  constructor(
    readonly core: Core,
    readonly tx: Transaction,
    readonly ticket: TicketState,
  ) {
    this.now = core.clock.now().toISOString();
  }

  static async start(
    core: Core,
    tx: Transaction,
    start: TicketStart,
  ): Promise<TicketEdit> {
    const { subject, item } = start;
    const words = wordsOf(
      [subject, item?.title, item?.reference, item?.id].join(' '),
    );
    const now = core.clock.now().toISOString();
    return new TicketEdit(core, tx, await insertTicket(tx, start, words, now));
  }

  moveTo(status: TicketStatus): void {
    if (status === 'closed' && this.ticket.held) {
      throw new Refusal('ticket_held');
    }
    moveTo(this.ticket, status, this.now);
    this.memberCanSee = true;
  }

  async close(actorId: string): Promise<void> {
    if (this.ticket.status !== 'closed') {
      this.moveTo('closed');
      await this.addEvent({ kind: 'closed', actorId });
    }
  }

  async addMessage(
    authorId: string,
    body: string,
    jpegs: Buffer[],
  ): Promise<void> {
    const { tx, ticket, now: at } = this;
    const { id, seq } = await insertMessage(
      tx,
      ticket,
      { authorId, body, at },
      jpegs,
    );
    ticket.lastMessageId = id;
    ticket.preview = [...body.replace(/\s+/g, ' ')]
      .slice(0, PREVIEW_CHARACTERS)
      .join('');
    this.showToMember(seq, authorId);
  }

  async addNote(authorId: string, body: string): Promise<void> {
    await insertNote(this.tx, this.ticket, { authorId, body, at: this.now });
  }

  async addEvent(event: NewEvent): Promise<void> {
    const { seq } = await insertEvent(this.tx, this.ticket.id, event, this.now);
    if (sharedEventKindSchema.safeParse(event.kind).success) {
      this.showToMember(seq, event.actorId);
    }
  }

  /** With `news`, the member is also notified. */
  async save(news: TicketNews | null = null): Promise<void> {
    const { core, tx, ticket } = this;
    const { id, number } = ticket;
    await updateTicket(tx, ticket);
    core.hub.publish(tx, 'role:agent', { type: 'queue', id });
    if (this.memberCanSee || news) {
      core.hub.publish(tx, `member:${ticket.memberId}`, {
        type: 'ticket',
        id,
        number,
        news,
        preview: (news === 'reply' && ticket.preview) || ticket.subject,
      });
    }
  }

  private showToMember(seq: number, actorId: string | undefined): void {
    const { ticket } = this;
    // What members do themselves is no news to them, but leaves earlier news unread.
    if (actorId === ticket.memberId && ticket.readSeq === ticket.newsSeq) {
      ticket.readSeq = seq;
    }
    ticket.newsSeq = seq;
    ticket.updatedAt = this.now;
    this.memberCanSee = true;
  }
}
