import type { Language } from '../../contract/languages';
import { signInAs, type SignedIn } from '../api-client';
import { TEST_LOGINS } from '../routes.contract';
import type { Stage } from '../stage';

/** The sample accounts that every part of the seed shares. */
export interface Cast {
  member: SignedIn;
  agent: SignedIn;
  moderator: SignedIn;
  crowd: (SignedIn & { country: string; language: Language })[];
}

/** One subject's part of the seed. The clock runs through the last month, a day at a time. */
export interface Seeder {
  /** Sets the operator's configuration, before any account exists. */
  configure?(stage: Stage): Promise<void>;
  /** What the cast did on one day; 0 is today. It may move the clock forward by up to two hours. */
  liveDay?(stage: Stage, cast: Cast, daysAgo: number): Promise<void>;
  /** Runs with the clock back at the present. */
  finish?(stage: Stage, cast: Cast): Promise<void>;
}

const CROWD: [displayName: string, country: string, language: Language][] = [
  ['QuietOtter', 'US', 'en'],
  ['AmberFinch', 'GB', 'en'],
  ['BriskMarten', 'CA', 'en'],
  ['MellowFox', 'US', 'en'],
  ['NobleOryx', 'EG', 'ar'],
  ['SwiftFalcon', 'SA', 'ar'],
  ['CleverLynx', 'DE', 'de'],
  ['BrightIbis', 'ES', 'es'],
  ['GentleHare', 'FR', 'fr'],
  ['LuckyToucan', 'BR', 'pt'],
  ['CalmCrane', 'JP', 'ja'],
  ['BoldMyna', 'IN', 'hi'],
];

export const signInCast = async ({ url }: Stage): Promise<Cast> => ({
  member: await signInAs(url, TEST_LOGINS.member),
  agent: await signInAs(url, TEST_LOGINS.agent),
  moderator: await signInAs(url, TEST_LOGINS.moderator),
  crowd: await Promise.all(
    CROWD.map(async ([displayName, country, language]) => ({
      country,
      language,
      ...(await signInAs(url, {
        email: `${displayName.toLowerCase()}@sayworth.test`,
        displayName,
        country,
        language,
      })),
    })),
  ),
});
