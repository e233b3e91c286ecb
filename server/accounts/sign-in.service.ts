import { addHours } from 'date-fns';
import { SignJWT, jwtVerify } from 'jose';
import type { accountRoutes } from '../../contract/accounts/routes';
import { MINIMUM_AGE, isOldEnough } from '../../contract/accounts/rules';
import type { Admission } from '../../contract/accounts/schemas';
import type { RouteRequest } from '../../contract/route';
import { dayIn } from '../libs/calendar';
import type { Core } from '../libs/core';
import { Refusal } from '../libs/refusal';
import { spendCode } from './codes.service';
import { checkCountry } from './countries';
import { generateDisplayName } from './display-name';
import { insertMember, lockMemberByEmail } from './members.queries';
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

export const signIn = async (
  core: Core,
  sessions: Sessions,
  { email, code }: RouteRequest<typeof accountRoutes.signIn>['body'],
  deviceId: string | null,
): Promise<Admission> => {
  await spendCode(core, email, code);
  return core.db.transaction(async tx => {
    const member = await lockMemberByEmail(tx, email);
    return member
      ? { token: await sessions.issue(tx, member, deviceId) }
      : { signUpPass: await issuePass(core, email) };
  });
};

/** Resolves to the new member's token. */
export const signUp = async (
  core: Core,
  sessions: Sessions,
  form: RouteRequest<typeof accountRoutes.signUp>['body'],
  deviceId: string | null,
): Promise<string> => {
  const now = core.clock.now();
  const email = await emailOfPass(core, form.signUpPass);
  checkCountry(form.country);
  if (!isOldEnough(form.birthDate, dayIn(now, form.timeZone))) {
    throw new Refusal('too_young', { field: 'birthDate', age: MINIMUM_AGE });
  }
  return core.db.transaction(async tx => {
    const member = await insertMember(
      tx,
      { ...form, email, displayName: generateDisplayName() },
      now,
    );
    // A pass makes an account; it never opens one that exists.
    if (!member) {
      throw new Refusal('sign_up_expired');
    }
    return sessions.issue(tx, member, deviceId);
  });
};
