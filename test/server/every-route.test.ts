import { beforeAll, describe, expect, test } from 'vitest';
import { accountRoutes } from '../../contract/accounts/routes';
import { DEFAULT_MAX_BODY_BYTES } from '../../contract/route';
import { routesBySubject } from '../../contract/routes';
import { seedOnce } from '../../dev/seed';
import { signInCast } from '../../dev/seed/cast';
import { AWKWARD_VALUES, sampleOf } from '../support/samples';
import { withServer } from '../support/server';

const server = withServer();
const routes = Object.values(routesBySubject).flatMap(Object.values);
const PARTS = ['params', 'query', 'body'];
// What members say in a room is there for all to read.
const PUBLIC_TABLES = ['chat_messages'];

let owner;
let ownedTables;
let ownedIds;

const rowsOfOwner = () =>
  Promise.all(
    ownedTables.map(table =>
      server.core.db.rows(
        `SELECT * FROM ${table} WHERE member_id = $1 ORDER BY id`,
        [owner.id],
      ),
    ),
  );

beforeAll(async () => {
  await seedOnce(server);
  owner = (await signInCast(server)).member;
  const tables = await server.core.db.rows(
    `SELECT table_name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name IN ('id', 'member_id') AND data_type = 'uuid'
     GROUP BY 1 HAVING count(*) = 2`,
  );
  ownedTables = tables
    .map(row => row.tableName)
    .filter(table => !PUBLIC_TABLES.includes(table));
  ownedIds = (await rowsOfOwner()).flatMap(rows => rows[0]?.id ?? []);
});

const asText = value =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

const inputFor = (route, id?) =>
  Object.fromEntries(PARTS.map(part => [part, sampleOf(route[part], id)]));

const send = async (
  route,
  who,
  { params, query, body, raw = JSON.stringify(body) },
) => {
  const path = route.path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(asText(params[name])),
  );
  const search = new URLSearchParams(
    Object.entries(query ?? {}).map(([name, value]) => [name, asText(value)]),
  );
  const response = await fetch(`${server.url}${path}?${search}`, {
    method: route.method,
    headers: {
      'content-type': 'application/json',
      ...(who && { authorization: `Bearer ${who.token}` }),
    },
    body: raw,
  });
  const text = await response.text();
  return { status: response.status, code: JSON.parse(text)?.code, text };
};

const allowedOn = route =>
  server.signIn({ role: route.access === 'public' ? 'member' : route.access });

test('the seeded member owns something of each kind that routes take an id of', () => {
  expect(ownedTables).toEqual(
    expect.arrayContaining(['ledger_entries', 'tickets', 'withdrawals']),
  );
  expect(ownedIds.length).toBeGreaterThanOrEqual(5);
});

describe.each(routes)('$method $path', route => {
  if (route.access !== 'public') {
    test('is refused to nobody, and to a forged token', async () => {
      for (const who of [null, { token: `${owner.token.slice(0, -4)}AAAA` }]) {
        expect(await send(route, who, inputFor(route))).toMatchObject({
          status: 401,
          code: 'signed_out',
        });
      }
    });

    test('admits a locked account only if it says so', async () => {
      const locked = await allowedOn(route);
      await locked.call(accountRoutes.requestDeletion);
      const { code, status } = await send(route, locked, inputFor(route));
      expect(status).toBeLessThan(500);
      expect(code === 'account_locked').toBe(!route.whileLocked);
    });
  }

  test.each(['member', 'moderator'])(
    "shows a %s nothing of another member's, and changes none of it",
    async role => {
      const before = await rowsOfOwner();
      for (const id of ownedIds) {
        const { status, text } = await send(
          route,
          await server.signIn({ role }),
          inputFor(route, id),
        );
        expect(status).toBeLessThan(500);
        expect(
          [owner.email, ...ownedIds].filter(secret => text.includes(secret)),
        ).toEqual([]);
        if (!['public', 'member', role].includes(route.access)) {
          expect(status).toBe(403);
        }
      }
      expect(await rowsOfOwner()).toEqual(before);
    },
  );

  if (route.body) {
    test('refuses a body that is unreadable or too large', async () => {
      const who = await allowedOn(route);
      for (const raw of [
        '{"a":',
        'null',
        '[]',
        '['.repeat(20_000) + ']'.repeat(20_000),
      ]) {
        expect(
          (await send(route, who, { ...inputFor(route), raw })).status,
        ).toBe(400);
      }
      const raw = JSON.stringify({
        a: 'x'.repeat(route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES),
      });
      expect(await send(route, who, { ...inputFor(route), raw })).toMatchObject(
        { status: 413, code: 'too_large' },
      );
    });
  }
});

// Last, since it writes to the seeded member's own things.
test.each(routes.filter(route => PARTS.some(part => route[part])))(
  '$method $path answers any value in any field without a 500',
  async route => {
    const who = route.access === 'member' ? owner : await allowedOn(route);
    let input = inputFor(route);
    for (const id of ownedIds) {
      if ((await send(route, who, input)).status === 404) {
        input = inputFor(route, id);
      }
    }

    const faults = [];
    for (const part of PARTS) {
      for (const field of Object.keys(input[part] ?? {})) {
        const required = Object.entries(input[part]).filter(
          ([name]) => !route[part].shape?.[name].safeParse(undefined).success,
        );
        for (const value of AWKWARD_VALUES) {
          const { status, code } = await send(route, who, {
            ...input,
            [part]: { ...Object.fromEntries(required), [field]: value },
          });
          if (status >= 500 || (status >= 400 && !code)) {
            faults.push(
              `${part}.${field} = ${JSON.stringify(value).slice(0, 40)}: ${status}`,
            );
          }
        }
      }
    }
    expect(faults).toEqual([]);
  },
);
