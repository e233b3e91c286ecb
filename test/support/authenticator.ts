import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { accountRoutes } from '../../contract/accounts/routes';

const PRESENT = 0x01;
const VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

const sha256 = data => createHash('sha256').update(data).digest();
const encode = data => Buffer.from(data).toString('base64url');
const decode = text => new Uint8Array(Buffer.from(text, 'base64url'));

/** One synced passkey in software, for origins and faults that a browser will not produce. */
export const createAuthenticator = (server, origin = server.url) => {
  const id = randomBytes(16);
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const { x, y } = publicKey.export({ format: 'jwk' });
  const coseKey = isoCBOR.encode(
    new Map()
      .set(1, 2)
      .set(3, -7)
      .set(-1, 1)
      .set(-2, decode(x))
      .set(-3, decode(y)),
  );
  const header = (rpId, flags) =>
    Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

  return {
    id: encode(id),

    addTo: async (member, deviceName = 'Test phone') => {
      const { challenge, rp } = await member.call(accountRoutes.startPasskey);
      const authData = Buffer.concat([
        header(rp.id, PRESENT + VERIFIED + HAS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        coseKey,
      ]);
      const attestation = new Map()
        .set('fmt', 'none')
        .set('attStmt', new Map())
        .set('authData', new Uint8Array(authData));
      const response = {
        clientDataJSON: encode(
          JSON.stringify({ type: 'webauthn.create', challenge, origin }),
        ),
        attestationObject: encode(isoCBOR.encode(attestation)),
      };
      return member.call(accountRoutes.addPasskey, {
        body: {
          challenge,
          deviceName,
          credential: { id: encode(id), response },
        },
      });
    },

    /** The body for signing in. */
    answer: async ({ from = origin, unlocked = true } = {}) => {
      const { challenge, rpId } = await server.call(
        accountRoutes.startPasskeySignIn,
      );
      const authData = header(rpId, unlocked ? PRESENT + VERIFIED : PRESENT);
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
