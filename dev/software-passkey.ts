import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoBase64URL, isoCBOR } from '@simplewebauthn/server/helpers';
import type { passkeyRoutes } from '../contract/accounts/passkey-routes';
import type { RouteInput } from '../contract/route';

type Routes = typeof passkeyRoutes;

/** Each method answers a challenge with its route's body. */
interface SoftwarePasskey {
  create(challenge: string): RouteInput<Routes['addPasskey']>['body'];
  get(
    challenge: string,
    faults?: { from?: string; unlocked?: boolean },
  ): RouteInput<Routes['signInWithPasskey']>['body'];
}

const PRESENT = 0x01;
const VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

const sha256 = (text: string): Buffer => hash('sha256', text, 'buffer');
const encode = (data: string | Uint8Array): string =>
  Buffer.from(data).toString('base64url');

const header = (flags: number): Buffer =>
  Buffer.concat([sha256('localhost'), Buffer.from([flags, 0, 0, 0, 0])]);

/** A synced passkey for localhost, for the origins, faults and speed that a browser cannot give. */
export const createSoftwarePasskey = (origin: string): SoftwarePasskey => {
  const id = randomBytes(16);
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
  // COSE's numbers for an ES256 key on P-256.
  const coseKey = new Map<number, number | Uint8Array>([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, isoBase64URL.toBuffer(x)],
    [-3, isoBase64URL.toBuffer(y)],
  ]);
  const attestation = new Map<string, string | Uint8Array | Map<never, never>>([
    ['fmt', 'none'],
    ['attStmt', new Map<never, never>()],
    [
      'authData',
      Buffer.concat([
        header(PRESENT + VERIFIED + HAS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        isoCBOR.encode(coseKey),
      ]),
    ],
  ]);

  return {
    create: challenge => ({
      challenge,
      deviceName: 'Test phone',
      credential: {
        id: encode(id),
        response: {
          clientDataJSON: encode(
            JSON.stringify({ type: 'webauthn.create', challenge, origin }),
          ),
          attestationObject: encode(isoCBOR.encode(attestation)),
        },
      },
    }),
    get: (challenge, { from = origin, unlocked = true } = {}) => {
      const authData = header(unlocked ? PRESENT + VERIFIED : PRESENT);
      const clientData = JSON.stringify({
        type: 'webauthn.get',
        challenge,
        origin: from,
      });
      const signed = Buffer.concat([authData, sha256(clientData)]);
      const response = {
        clientDataJSON: encode(clientData),
        authenticatorData: encode(authData),
        signature: encode(sign('sha256', signed, privateKey)),
      };
      return { challenge, credential: { id: encode(id), response } };
    },
  };
};
