import { subHours } from 'date-fns';
import { daysFrom } from '../libs/calendar';
import type { Core } from '../libs/core';
import type { Job } from '../libs/jobs';
import { limitsSection } from '../libs/limits';
import { lockDueTickets, type Sweep } from './sweeps.queries';
import { TicketEdit } from './ticket-edit';
import { mailReminder } from './ticket-mail';

const IDLE_ASSIGNMENT_HOURS = 4;

/** `act` must leave the ticket no longer due, in the transaction that found it, so it acts once. */
const sweep = async (
  core: Core,
  name: Sweep,
  cutoff: string | Date,
  act: (edit: TicketEdit) => Promise<void>,
): Promise<void> => {
  let found: number;
  do {
    found = await core.db.transaction(async tx => {
      const tickets = await lockDueTickets(tx, name, cutoff);
      for (const ticket of tickets) {
        await act(new TicketEdit(core, tx, ticket));
      }
      return tickets.length;
    });
  } while (found > 0);
};

const returnToQueue = async (edit: TicketEdit): Promise<void> => {
  edit.ticket.followUpAt = null;
  edit.moveTo('open');
  edit.addEvent({ kind: 'followed_up' });
  await edit.save();
};

const expire = async (edit: TicketEdit): Promise<void> => {
  edit.moveTo('closed');
  edit.addEvent({ kind: 'expired' });
  await edit.save();
};

const lapse = async (edit: TicketEdit): Promise<void> => {
  edit.ticket.assigneeId = null;
  edit.addEvent({ kind: 'lapsed' });
  await edit.save();
};

export const createTicketSweep = (core: Core): Job => ({
  name: 'sweep-tickets',
  run: async () => {
    const now = core.clock.now();
    const { remindAfterDays, closeAfterDays } = core.config.get(limitsSection);
    await sweep(core, 'followUp', now, returnToQueue);
    // A held withdrawal cannot close, and must not be forgotten either.
    await sweep(core, 'closing', daysFrom(now, -closeAfterDays), edit =>
      edit.ticket.held ? returnToQueue(edit) : expire(edit),
    );
    await sweep(
      core,
      'reminder',
      daysFrom(now, -remindAfterDays),
      async edit => {
        edit.ticket.reminded = true;
        await mailReminder(
          edit,
          daysFrom(edit.ticket.statusAt, closeAfterDays),
        );
        await edit.save('reminder');
      },
    );
    await sweep(core, 'lapse', subHours(now, IDLE_ASSIGNMENT_HOURS), lapse);
  },
});
