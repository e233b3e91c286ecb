import { randomUUID, subtle } from 'node:crypto';
import { addHours } from 'date-fns';
import { SignJWT, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';
import { TOKEN_DAYS } from '../../contract/accounts/rules';
import type { Authenticator, Caller } from '../libs/caller';
import type { Core } from '../libs/core';
import type { Sql, Transaction } from '../libs/database';
import { Refusal } from '../libs/refusal';
import type { Member } from './members.queries';
import {
  deleteSessions,
  extendSession,
  findCaller,
  insertSession,
} from './sessions.queries';

type Holder = Pick<Caller, 'id' | 'sessionId' | 'role' | 'country'>;

export interface Sessions extends Authenticator {
  /** Signs a member in, and returns the token. */
  issue(
    tx: Transaction,
    member: Pick<Member, 'id' | 'role' | 'country'>,
    deviceId: string | null,
    sessionId?: string,
  ): Promise<string>;
  /** A new token for the same session: the old one lasts until it expires, and signing out ends both. */
  renew(sql: Sql, holder: Holder): Promise<string>;
  /** Ends one of the member's sessions, or all of them. */
  end(tx: Transaction, memberId: string, sessionId?: string): Promise<void>;
  /** Call after changing anything that a `Caller` holds. */
  refresh(tx: Transaction, memberId: string): void;
}

interface Claims {
  jti: string;
  exp: number;
  role: string;
  country: string;
}

interface Verified {
  caller: Caller;
  checkedAt: number;
}

const TOKEN_HOURS = TOKEN_DAYS * 24;
const CACHE_MS = 60_000;

export const createSessions = ({
  db,
  bus,
  clock,
  settings,
}: Core): Sessions => {
  // jose would import any other kind of key again for each token.
  const key = subtle.importKey(
    'raw',
    Buffer.from(settings.TOKEN_SECRET),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  const changes = bus.topic<string>('sessions');
  const verified = new LRUCache<string, Verified>({
    max: 20_000,
    ttl: CACHE_MS,
  });
  // Outlives every cached check that began before the change.
  const changedAt = new LRUCache<string, number>({
    ttl: 2 * CACHE_MS,
    ttlAutopurge: true,
  });
  changes.listen(memberId => changedAt.set(memberId, performance.now()));
  bus.onGap(() => verified.clear());

  const verify = async (token: string): Promise<Verified> => {
    const checkedAt = performance.now();
    const claims = await jwtVerify<Claims>(token, await key, {
      algorithms: ['HS256'],
      currentDate: clock.now(),
    }).then(
      ({ payload }) => payload,
      () => undefined,
    );
    const caller = claims && (await findCaller(db, claims.jti));
    if (
      !caller ||
      caller.role !== claims.role ||
      caller.country !== claims.country
    ) {
      throw new Refusal('signed_out');
    }
    return {
      caller: { tokenExpiresAt: claims.exp * 1000, ...caller },
      checkedAt,
    };
  };

  const stillHolds = ({ caller, checkedAt }: Verified): boolean =>
    checkedAt > (changedAt.get(caller.id) ?? 0) &&
    caller.tokenExpiresAt > clock.now().getTime();

  const sign = async (
    { id, sessionId, role, country }: Holder,
    expiresAt: Date,
  ): Promise<string> =>
    new SignJWT({ role, country })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(id)
      .setJti(sessionId)
      .setIssuedAt(clock.now())
      .setExpirationTime(expiresAt)
      .sign(await key);

  return {
    authenticate: async (token = '') => {
      let known = verified.get(token);
      if (!known || !stillHolds(known)) {
        known = await verify(token);
        verified.set(token, known);
      }
      return known.caller;
    },
    onChange: changes.listen,
    issue: async (
      tx,
      { id, role, country },
      deviceId,
      sessionId = randomUUID(),
    ) => {
      const now = clock.now();
      const expiresAt = addHours(now, TOKEN_HOURS);
      const token = await sign({ id, role, country, sessionId }, expiresAt);
      tx.pipeline(insertSession(tx, sessionId, id, deviceId, now, expiresAt));
      return token;
    },
    renew: async (sql, holder) => {
      const expiresAt = addHours(clock.now(), TOKEN_HOURS);
      await extendSession(sql, holder.sessionId, expiresAt);
      return sign(holder, expiresAt);
    },
    end: async (tx, memberId, sessionId) => {
      await deleteSessions(tx, memberId, sessionId);
      await changes.sendWith(tx, memberId);
    },
    // A process that dies before it can say so leaves a gap, which empties every cache.
    refresh: (tx, memberId) => tx.afterCommit(() => changes.send(memberId)),
  };
};
