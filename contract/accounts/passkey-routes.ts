import { z } from 'zod';
import {
  doneSchema,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  typedText,
} from '../common';
import type { Route } from '../route';
import { tokenSchema } from './schemas';

const bytes = z.string().regex(/^[\w-]+={0,2}$/);
const credentialId = bytes.max(1400);
const publicKey = z.literal('public-key');
const required = z.literal('required');

const passkeySchema = z.object({
  id: idSchema,
  /** The phone that it was made on. */
  deviceName: z.string(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});
export type SavedPasskey = z.output<typeof passkeySchema>;

/** Options and credentials are WebAuthn's JSON forms, cut to the fields in use. */
export const passkeyRoutes = {
  startPasskeySignIn: {
    summary: 'A challenge for signing in with a passkey',
    method: 'POST',
    path: '/auth/passkey/options',
    access: 'public',
    response: z.object({
      challenge: bytes,
      rpId: z.string(),
      timeout: z.int(),
      userVerification: required,
    }),
  },
  signInWithPasskey: {
    summary: 'Trade a signed challenge for a token',
    method: 'POST',
    path: '/auth/passkey',
    access: 'public',
    body: z.object({
      challenge: bytes,
      credential: z.object({
        id: credentialId,
        response: z.object({
          clientDataJSON: bytes,
          authenticatorData: bytes,
          signature: bytes,
        }),
      }),
    }),
    response: tokenSchema,
  },
  passkeys: {
    summary: "The member's passkeys",
    method: 'GET',
    path: '/me/passkeys',
    access: 'member',
    response: pageOf(passkeySchema),
  },
  startPasskey: {
    summary: 'The options for making a passkey',
    method: 'POST',
    path: '/me/passkeys/options',
    access: 'member',
    response: z.object({
      challenge: bytes,
      rp: z.object({ id: z.string(), name: z.string() }),
      user: z.object({ id: bytes, name: z.string(), displayName: z.string() }),
      pubKeyCredParams: z.array(z.object({ type: publicKey, alg: z.int() })),
      excludeCredentials: z.array(z.object({ type: publicKey, id: bytes })),
      authenticatorSelection: z.object({
        residentKey: required,
        requireResidentKey: z.boolean(),
        userVerification: required,
      }),
      attestation: z.literal('none'),
      timeout: z.int(),
    }),
  },
  addPasskey: {
    summary: 'Save a new passkey',
    method: 'POST',
    path: '/me/passkeys',
    access: 'member',
    body: z.object({
      challenge: bytes,
      deviceName: typedText(100),
      credential: z.object({
        id: credentialId,
        response: z.object({ clientDataJSON: bytes, attestationObject: bytes }),
      }),
    }),
    response: passkeySchema,
  },
  removePasskey: {
    summary: 'Remove a passkey',
    method: 'DELETE',
    path: '/me/passkeys/:id',
    access: 'member',
    params: idParams,
    response: doneSchema,
  },
} as const satisfies Record<string, Route>;
