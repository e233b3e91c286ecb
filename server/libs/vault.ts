import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

/** Protects data at rest, with keys derived from the DATA_KEY setting. */
export interface Vault {
  seal(text: string): Buffer;
  open(sealed: Buffer): string;
  /** Equal texts give equal digests, so a secret can be compared without being stored. */
  digest(text: string): string;
  keyFor(purpose: string): Buffer;
}

const IV_BYTES = 12;
const TAG_BYTES = 16;

export const createVault = (dataKey: string): Vault => {
  const keys = new Map<string, Buffer>();
  const keyFor = (purpose: string): Buffer => {
    const key =
      keys.get(purpose) ??
      Buffer.from(hkdfSync('sha256', dataKey, '', purpose, 32));
    keys.set(purpose, key);
    return key;
  };

  return {
    keyFor,
    seal: text => {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', keyFor('seal'), iv);
      return Buffer.concat([
        iv,
        cipher.update(text, 'utf8'),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },
    open: sealed => {
      const decipher = createDecipheriv(
        'aes-256-gcm',
        keyFor('seal'),
        sealed.subarray(0, IV_BYTES),
      );
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]).toString();
    },
    digest: text =>
      createHmac('sha256', keyFor('digest')).update(text).digest('base64url'),
  };
};
