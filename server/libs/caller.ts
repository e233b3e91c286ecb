import type { Role } from '../../contract/accounts/schemas';
import type { Language } from '../../contract/languages';

/** The member behind a token. */
export interface Caller {
  id: string;
  sessionId: string;
  /** In epoch milliseconds. */
  tokenExpiresAt: number;
  role: Role;
  country: string;
  language: Language;
  timeZone: string;
  displayName: string;
  /** Waiting for erasure. */
  locked: boolean;
}

export interface Authenticator {
  /** Refuses a token that is missing, forged, expired or ended. */
  authenticate(token: string | undefined): Promise<Caller>;
  /** Called, in every process, when a member's tokens or details have changed. */
  onChange(listener: (memberId: string) => void): void;
}

export const bearerToken = (
  authorization: string | undefined,
): string | undefined => authorization?.match(/^Bearer (\S+)$/i)?.[1];
