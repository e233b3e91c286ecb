import { addHours } from 'date-fns';
import { expect } from 'vitest';
import { ledgerRoutes } from '../../contract/ledger/routes';

/** Applies a section of the operator's file and lets the jobs act on it. */
export const schedule = async (server, section, items) => {
  await server.configure(section, items);
  await server.advance({ seconds: 0 });
};

let storiesTold = 0;

/** Moves to a Monday noon that is weeks away from any other story. */
export const startNewWeek = server =>
  server.moveClock(addHours('2031-01-06T12:00:00Z', 70 * 24 * storiesTold++));

/** The coins of a member's entries from one source, oldest first. */
export const paidTo = async (member, source) =>
  (await member.call(ledgerRoutes.history, { query: { source } })).items
    .map(entry => entry.coins)
    .reverse();

/** Waits for the member's phone to open its socket, since a notice is sent only once. */
export const whenListening = (server, member) =>
  expect
    .poll(() => server.core.hub.connectionsOf(`member:${member.id}`).length)
    .toBe(1);
