import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { SignJWT, jwtVerify } from 'jose';
import type { accountRoutes } from '../../contract/accounts/routes';
import { MINIMUM_AGE, isOldEnough } from '../../contract/accounts/rules';
import type { Admission } from '../../contract/accounts/schemas';
import type { RouteRequest } from '../../contract/route';
import { dayIn } from '../libs/calendar';
import type { Core } from '../libs/core';
import { derivedId } from '../libs/derived-id';
import type { Client } from '../libs/handler';
import { Refusal } from '../libs/refusal';
import { deleteCode } from './codes.queries';
import { spendCode } from './codes.service';
import { checkCountry } from './countries';
import { generateDisplayName } from './display-name';
import { insertMember, lockMemberByEmail } from './members.queries';
import { findCaller } from './sessions.queries';
import type { Sessions } from './sessions.service';

const PASS_KEY = 'sign-up';

/** The newcomer carries the proof of their address, so nothing is stored unless they join. */
export const issuePass = (
  { vault, clock }: Core,
  email: string,
): Promise<string> =>
  new SignJWT({ email })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(addHours(clock.now(), 1))
    .sign(vault.keyFor(PASS_KEY));

const emailOfPass = ({ vault, clock }: Core, pass: string): Promise<string> =>
  jwtVerify<{ email: string }>(pass, vault.keyFor(PASS_KEY), {
    algorithms: ['HS256'],
    currentDate: clock.now(),
  }).then(
    ({ payload }) => payload.email,
    () => Promise.reject(new Refusal('sign_up_expired')),
  );

/**
 * The same for a retry of a request, and for no other. The request's session takes
 * it as its id, so a retry finds that session and no reply has to be stored.
 */
const requestIdOf = (
  { vault }: Core,
  { idempotencyKey, deviceId }: Client,
  body: object,
): string =>
  idempotencyKey
    ? derivedId(vault.digest(JSON.stringify([idempotencyKey, deviceId, body])))
    : randomUUID();

export const signIn = async (
  core: Core,
  sessions: Sessions,
  body: RouteRequest<typeof accountRoutes.signIn>['body'],
  client: Client,
): Promise<Admission> => {
  const requestId = requestIdOf(core, client, body);
  const outcome = await core.db.transaction(async tx => {
    const use = await spendCode(core, tx, body, requestId);
    if (use instanceof Refusal) {
      return use;
    }
    const member = await lockMemberByEmail(tx, body.email);
    if (!member) {
      return { signUpPass: await issuePass(core, body.email) };
    }
    if (use === 'spent') {
      return {
        token: await sessions.issue(tx, member, client.deviceId, requestId),
      };
    }
    const session = await findCaller(tx, requestId);
    return session
      ? { token: await sessions.renew(tx, session) }
      : new Refusal('code_expired', { field: 'code' });
  });
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
};

/** Resolves to the new member's token. */
export const signUp = async (
  core: Core,
  sessions: Sessions,
  form: RouteRequest<typeof accountRoutes.signUp>['body'],
  client: Client,
): Promise<string> => {
  const now = core.clock.now();
  const email = await emailOfPass(core, form.signUpPass);
  checkCountry(form.country);
  if (!isOldEnough(form.birthDate, dayIn(now, form.timeZone))) {
    await deleteCode(core.db, core.vault.digest(email));
    throw new Refusal('too_young', { field: 'birthDate', age: MINIMUM_AGE });
  }
  const requestId = requestIdOf(core, client, form);
  return core.db.transaction(async tx => {
    const member = await insertMember(
      tx,
      { ...form, email, displayName: generateDisplayName() },
      now,
    );
    if (member) {
      return sessions.issue(tx, member, client.deviceId, requestId);
    }
    // A pass opens no account but the one that this very request made.
    const session = await findCaller(tx, requestId);
    if (!session) {
      throw new Refusal('sign_up_expired');
    }
    return sessions.renew(tx, session);
  });
};
