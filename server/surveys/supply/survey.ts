import type { Audience } from '../../../contract/surveys/matching';
import type { Measured, Stated } from '../../../contract/surveys/ranking';
import type { Topic } from '../../../contract/surveys/topics';
import type { Config } from '../../libs/config';
import { partnersSection, type Partner } from '../../partners/partners.config';
import type { SurveyFeed } from '../../partners/survey-feed.config';

/** A feed's item, in our own words. */
export interface Survey extends Stated, Audience {
  id: string;
  partnerId: string;
  /** The partner's own id for it. */
  itemId: string;
  title: string | null;
  topic: Topic;
  url: string;
  exclusionGroup: string | null;
  /** In epoch milliseconds. */
  expiresAt: number | null;
}

export interface Figures extends Measured {
  /** In epoch milliseconds. */
  pausedUntil?: number;
}

export type Panel = Partner & { surveys: SurveyFeed };

export const panelsWith = (config: Config, kind: SurveyFeed['kind']): Panel[] =>
  config
    .get(partnersSection)
    .filter((partner): partner is Panel => partner.surveys?.kind === kind);

export const idPrefixOf = ({ id, surveys }: Panel): string =>
  surveys.idPrefix ?? `${id}:`;
