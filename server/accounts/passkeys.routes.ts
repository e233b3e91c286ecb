import { passkeyRoutes } from '../../contract/accounts/passkey-routes';
import type { Core } from '../libs/core';
import { handle, type Handler } from '../libs/handler';
import type { RateLimit } from '../libs/rate-limit';
import { orNotFound } from '../libs/refusal';
import { deletePasskey, findPasskeys } from './passkeys.queries';
import { createPasskeys } from './passkeys.service';
import type { Sessions } from './sessions.service';

export const CHALLENGE_LIMIT = {
  name: 'passkey-challenges',
  max: 600,
  seconds: 600,
};

const challengeLimit = (key: string): RateLimit[] => [
  { ...CHALLENGE_LIMIT, key },
];

export const passkeyHandlers = (core: Core, sessions: Sessions): Handler[] => {
  const passkeys = createPasskeys(core, sessions);
  return [
    handle(
      passkeyRoutes.startPasskeySignIn,
      passkeys.startSignIn,
      ({ client }) => challengeLimit(client.ip),
    ),
    handle(passkeyRoutes.signInWithPasskey, async ({ body, client }) => ({
      token: await passkeys.signIn(body, client.deviceId),
    })),
    handle(passkeyRoutes.passkeys, async ({ caller }) => ({
      items: await findPasskeys(core.db, caller.id),
      nextCursor: null,
    })),
    handle(
      passkeyRoutes.startPasskey,
      ({ tx, caller }) => passkeys.startAdding(tx, caller.id),
      ({ caller }) => challengeLimit(caller.id),
    ),
    handle(passkeyRoutes.addPasskey, ({ tx, caller, body }) =>
      passkeys.add(tx, caller.id, body),
    ),
    handle(passkeyRoutes.removePasskey, async ({ tx, caller, params }) => {
      orNotFound(await deletePasskey(tx, caller.id, params.id));
      return {};
    }),
  ];
};
