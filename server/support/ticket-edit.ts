import { randomUUID } from 'node:crypto';
import type { TicketNews } from '../../contract/support/events';
import {
  isSharedEvent,
  type TicketStatus,
} from '../../contract/support/schemas';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { Refusal } from '../libs/refusal';
import {
  insertTicket,
  updateTicket,
  updateTicketWithNews,
  type Additions,
  type NewEvent,
} from './saving.queries';
import { wordsOf } from './search-words';
import {
  moveTo,
  newTicket,
  type TicketStart,
  type TicketState,
} from './ticket-state';

const PREVIEW_CHARACTERS = 100;

/** One change to a new or locked ticket. Nothing is stored or announced until `save`. */
export class TicketEdit {
  readonly now: string;
  private readonly added: Additions = {
    messages: [],
    notes: [],
    events: [],
    images: [],
    words: [],
  };
  private isNew = false;
  private hasMoved = false;
  private hasNews = false;

  constructor(
    readonly core: Core,
    readonly tx: Transaction,
    readonly ticket: TicketState,
  ) {
    this.now = core.clock.now().toISOString();
  }

  static start(core: Core, tx: Transaction, start: TicketStart): TicketEdit {
    const { subject, item } = start;
    const ticket = newTicket(start, core.clock.now().toISOString());
    const edit = new TicketEdit(core, tx, ticket);
    edit.isNew = true;
    edit.index([subject, item?.title, item?.reference, item?.id].join(' '));
    return edit;
  }

  moveTo(status: TicketStatus): void {
    if (status === 'closed' && this.ticket.held) {
      throw new Refusal('ticket_held');
    }
    moveTo(this.ticket, status, this.now);
    this.hasMoved = true;
  }

  close(actorId: string): void {
    if (this.ticket.status !== 'closed') {
      this.moveTo('closed');
      this.addEvent({ kind: 'closed', actorId });
    }
  }

  addMessage(authorId: string, body: string, jpegs: Buffer[]): void {
    const { ticket, added } = this;
    const id = randomUUID();
    const seq = ++ticket.lastSeq;
    const images = jpegs.map(jpeg => ({ id: randomUUID(), jpeg }));
    const imageIds = images.map(image => image.id);
    added.messages.push({ id, seq, authorId, body, imageIds });
    added.images.push(...images);
    this.index(body);
    ticket.lastMessageId = id;
    ticket.preview = [...body.replace(/\s+/g, ' ')]
      .slice(0, PREVIEW_CHARACTERS)
      .join('');
    this.showToMember(seq, authorId);
  }

  addNote(authorId: string, body: string): void {
    this.added.notes.push({ seq: ++this.ticket.lastSeq, authorId, body });
    this.index(body);
  }

  addEvent(event: NewEvent): void {
    const seq = ++this.ticket.lastSeq;
    this.added.events.push({ seq, ...event });
    if (isSharedEvent(event)) {
      this.showToMember(seq, event.actorId);
    }
  }

  /** Ends the edit. With `news`, the member is also notified. */
  async save(news: TicketNews | null = null): Promise<void> {
    const { core, tx, ticket, added, now } = this;
    if (this.isNew) {
      ticket.number = (await insertTicket(tx, ticket, added, now)).number;
    } else {
      const update = this.hasNews ? updateTicketWithNews : updateTicket;
      tx.pipeline(update(tx, ticket, added, now));
    }
    core.hub.publish(tx, 'role:agent', { type: 'queue', id: ticket.id });
    if (this.hasMoved || this.hasNews || news) {
      core.hub.publish(tx, `member:${ticket.memberId}`, {
        type: 'ticket',
        id: ticket.id,
        number: ticket.number,
        news,
        preview: (news === 'reply' && ticket.preview) || ticket.subject,
      });
    }
  }

  private index(text: string): void {
    this.added.words.push(...wordsOf(text));
  }

  private showToMember(seq: number, actorId: string | undefined): void {
    const { ticket } = this;
    // What members do themselves is no news to them, but leaves earlier news unread.
    if (actorId === ticket.memberId && ticket.readSeq === ticket.newsSeq) {
      ticket.readSeq = seq;
    }
    ticket.newsSeq = seq;
    ticket.updatedAt = this.now;
    this.hasNews = true;
  }
}
