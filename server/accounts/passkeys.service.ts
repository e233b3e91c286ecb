import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { addMilliseconds } from 'date-fns';
import {
  passkeyRoutes,
  type SavedPasskey,
} from '../../contract/accounts/passkey-routes';
import type { RouteRequest, RouteResponse } from '../../contract/route';
import type { Core } from '../libs/core';
import type { Sql, Transaction } from '../libs/database';
import { Refusal } from '../libs/refusal';
import { getMember, takeMemberLock } from './members.queries';
import {
  deleteChallenge,
  findCredentialIds,
  insertChallenge,
  insertPasskey,
  noteCredentialUse,
  redeemChallenge,
} from './passkeys.queries';
import { relyingPartyOf } from './relying-party';
import type { Sessions } from './sessions.service';

type Routes = typeof passkeyRoutes;

interface Passkeys {
  startAdding(
    tx: Transaction,
    memberId: string,
  ): Promise<RouteResponse<Routes['startPasskey']>>;
  add(
    tx: Transaction,
    memberId: string,
    answer: RouteRequest<Routes['addPasskey']>['body'],
  ): Promise<SavedPasskey>;
  startSignIn(): Promise<RouteResponse<Routes['startPasskeySignIn']>>;
  /** Resolves to a token. */
  signIn(
    answer: RouteRequest<Routes['signInWithPasskey']>['body'],
    deviceId: string | null,
  ): Promise<string>;
}

const MAX_PASSKEYS = 10;
const CHALLENGE_MS = 5 * 60_000;
const CREDENTIAL_KIND = {
  type: 'public-key',
  clientExtensionResults: {},
} as const;

const refuse = (): never => {
  throw new Refusal('passkey_refused');
};

/** The member's credentials so far. Refuses when there is no room for another. */
const checkRoom = async (
  sql: Sql,
  memberId: string,
): Promise<{ id: string }[]> => {
  const credentials = await findCredentialIds(sql, memberId);
  if (credentials.length >= MAX_PASSKEYS) {
    throw new Refusal('too_many_passkeys', { max: MAX_PASSKEYS });
  }
  return credentials;
};

export const createPasskeys = (
  { db, clock, settings }: Core,
  sessions: Sessions,
): Passkeys => {
  const party = relyingPartyOf(settings);
  const ceremony = { rpID: party.id, timeout: CHALLENGE_MS };
  const expected = { expectedRPID: party.id, expectedOrigin: party.origins };
  const deadline = (): Date => addMilliseconds(clock.now(), CHALLENGE_MS);

  return {
    startAdding: async (tx, memberId) => {
      const { email, displayName } = await getMember(tx, memberId);
      const options = await generateRegistrationOptions({
        ...ceremony,
        rpName: 'Sayworth',
        userID: Buffer.from(memberId),
        userName: email,
        userDisplayName: displayName,
        excludeCredentials: await checkRoom(tx, memberId),
        authenticatorSelection: {
          residentKey: 'required',
          userVerification: 'required',
        },
      });
      await insertChallenge(tx, options.challenge, memberId, deadline());
      return passkeyRoutes.startPasskey.response.parse(options);
    },

    add: async (tx, memberId, { challenge, credential, deviceName }) => {
      const now = clock.now();
      const [, , wasAsked] = await Promise.all([
        takeMemberLock(tx, memberId),
        checkRoom(tx, memberId),
        deleteChallenge(tx, challenge, memberId, now),
      ]);
      if (!wasAsked) {
        return refuse();
      }
      const { registrationInfo } = await verifyRegistrationResponse({
        expectedChallenge: challenge,
        ...expected,
        response: { rawId: credential.id, ...CREDENTIAL_KIND, ...credential },
      }).catch(refuse);
      const made = registrationInfo?.credential;
      if (made?.id !== credential.id) {
        return refuse();
      }
      return (
        (await insertPasskey(tx, memberId, made, deviceName, now)) ?? refuse()
      );
    },

    startSignIn: async () => {
      const options = await generateAuthenticationOptions({
        ...ceremony,
        userVerification: 'required',
      });
      await insertChallenge(db, options.challenge, null, deadline());
      return passkeyRoutes.startPasskeySignIn.response.parse(options);
    },

    signIn: async ({ challenge, credential }, deviceId) => {
      const now = clock.now();
      const saved =
        (await redeemChallenge(db, challenge, credential.id, now)) ?? refuse();
      const { verified, authenticationInfo } =
        await verifyAuthenticationResponse({
          expectedChallenge: challenge,
          ...expected,
          response: { rawId: credential.id, ...CREDENTIAL_KIND, ...credential },
          credential: saved,
        }).catch(refuse);
      if (!verified) {
        return refuse();
      }
      return db.transaction(async tx => {
        const member = await noteCredentialUse(
          tx,
          saved,
          authenticationInfo.newCounter,
          now,
        );
        return sessions.issue(tx, member ?? refuse(), deviceId);
      });
    },
  };
};
