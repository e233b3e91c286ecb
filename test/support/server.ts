import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { add } from 'date-fns';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
} from 'vitest';
import WebSocket from 'ws';
import { accountRoutes } from '../../contract/accounts/routes';
import {
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  serverEventSchema,
} from '../../contract/socket';
import { apiClient, signInAs } from '../../dev/api-client';
import { devRoutes } from '../../dev/routes.contract';
import { startWorld } from '../../dev/world';
import { findWrongTotals } from '../../server/ledger/audit.queries';
import { createDatabase } from './database';

/** The real server and its stand-ins, with shorthands for what stories keep doing. */
export const startServer = async options => {
  const world = await startWorld(options);
  world.open();
  const call = apiClient(world.url);
  const moveClock = now => call(devRoutes.moveClock, { body: { now } });
  const partnerSays = (member, status, coins, more = {}) =>
    call(devRoutes.callback, {
      body: {
        memberId: member.id,
        kind: 'survey',
        transactionId: randomUUID(),
        status,
        coins,
        ...more,
      },
    });

  return {
    ...world,
    /** Calls with no token. */
    call,
    moveClock,
    partnerSays,
    signIn: (login = {}) =>
      signInAs(world.url, { email: `${randomUUID()}@example.com`, ...login }),
    earn: (member, coins, more = {}) =>
      partnerSays(member, 'confirmed', coins, more),
    /** Takes a date-fns duration, and runs the jobs that fall due. */
    advance: duration => moveClock(add(world.clock.now(), duration)),
    configure: (section, value) =>
      world.core.db.transaction(tx =>
        world.core.config.set(tx, section, value),
      ),
    mailTo: email => world.mailbox.received.filter(mail => mail.to === email),
    /** Opens a member's socket until the test ends. */
    listen: async member => {
      const socket = new WebSocket(world.url + SOCKET_PATH, [
        SOCKET_PROTOCOL,
        member.token,
      ]);
      const events = [];
      socket.on('message', data =>
        events.push(serverEventSchema.parse(JSON.parse(String(data)))),
      );
      await once(socket, 'open');
      onTestFinished(() => socket.terminate());
      return {
        socket,
        events,
        ofType: type => events.filter(event => event.type === type),
      };
    },
  };
};

/**
 * A server on a throw-away database for the file, or with `fresh` for each test.
 * When it stops, every balance must equal its ledger.
 */
export const withServer = ({ fresh = false, ...options } = {}) => {
  const server = {} as Awaited<ReturnType<typeof startServer>>;
  let database;
  (fresh ? beforeEach : beforeAll)(async () => {
    database = await createDatabase();
    Object.assign(
      server,
      await startServer({ databaseUrl: database.url, ...options }),
    );
  });
  (fresh ? afterEach : afterAll)(async () => {
    const wrongTotals = await findWrongTotals(server.core.db);
    await server.stop();
    await database.stop();
    expect(wrongTotals).toEqual([]);
  });
  return server;
};

export const balanceOf = async member =>
  (await member.call(accountRoutes.me)).balance;
