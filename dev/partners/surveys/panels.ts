import type { Condition } from '../../../contract/surveys/matching';
import { TRAITS, optionsOf } from '../../../contract/surveys/questions';
import { memberCoinsOf } from '../../../server/partners/amounts';
import type { PartnerInput } from '../../../server/partners/partners.config';
import { STAND_IN_SIGNING } from '../stand-in-partner';
import type { PanelId, PanelSurvey } from './panels.contract';

type FeedSettings = Omit<
  NonNullable<PartnerInput['surveys']>,
  'url' | 'questions'
>;

interface Panel {
  name: string;
  brandColor: string;
  confirmsWithinHours: number;
  feed: FeedSettings;
  /** Its question ids count up from here. Without one, it uses ours. */
  firstQuestionId?: number;
}

/** Each speaks its own dialect, as real panels do. */
export const PANELS: Record<PanelId, Panel> = {
  northlight: {
    name: 'Northlight Panel',
    brandColor: '#2456D6',
    confirmsWithinHours: 24,
    feed: { idPrefix: '' },
    firstQuestionId: 40,
  },
  fieldnote: {
    name: 'Fieldnote',
    brandColor: '#147A4A',
    confirmsWithinHours: 12,
    feed: { rewardUnit: 'cents', conversionUnit: 'percent' },
    firstQuestionId: 210,
  },
  'civic-pulse': {
    name: 'Civic Pulse',
    brandColor: '#6B3FD0',
    confirmsWithinHours: 6,
    feed: {},
  },
  harbor: {
    name: 'Harbor Research',
    brandColor: '#0B7285',
    confirmsWithinHours: 2,
    feed: {
      rewardUnit: 'usd',
      fields: {
        id: 'studyNumber',
        reward: 'price',
        minutes: 'length',
        conversion: 'incidence',
      },
    },
    firstQuestionId: 80,
  },
  lantern: {
    name: 'Lantern Polls',
    brandColor: '#B4461A',
    confirmsWithinHours: 24,
    feed: { kind: 'member', conversionUnit: 'percent' },
  },
};

export const PANEL_IDS = Object.keys(PANELS) as PanelId[];

const questionMapFrom = (firstId: number) =>
  Object.fromEntries(
    TRAITS.map((question, index) => {
      const answers = optionsOf(question)?.map((option, at) => [
        at + 1,
        [option],
      ]);
      return [
        firstId + index,
        { question, answers: answers && Object.fromEntries(answers) },
      ];
    }),
  );

export const partnerOf = (id: PanelId, siteUrl: string): PartnerInput => {
  const { feed, firstQuestionId, ...panel } = PANELS[id];
  return {
    id,
    kind: 'survey',
    ...panel,
    ...STAND_IN_SIGNING,
    surveys: {
      ...feed,
      url: `${siteUrl}/dev/panels/${id}/feed`,
      everyMinutes: 1,
      questions: firstQuestionId ? questionMapFrom(firstQuestionId) : undefined,
    },
  };
};

/** A survey as its panel's feed lists it. */
export const feedItemOf = (
  { panel, coins, conversion, qualifications, quotas, ...survey }: PanelSurvey,
  siteUrl: string,
): Record<string, unknown> => {
  const { feed, firstQuestionId } = PANELS[panel];
  const inOwnIds = (condition: Condition): unknown => {
    const options = optionsOf(condition.question);
    const answerId = (value: string): string | number =>
      options ? options.indexOf(value) + 1 : value;
    return firstQuestionId
      ? {
          question: firstQuestionId + TRAITS.indexOf(condition.question),
          anyOf: condition.anyOf?.map(answerId),
          noneOf: condition.noneOf?.map(answerId),
          ranges: condition.ranges,
        }
      : condition;
  };
  const item = {
    ...survey,
    url: `${siteUrl}/dev/panels/${panel}/take?${new URLSearchParams({ survey: survey.id })}`,
    reward: (coins / memberCoinsOf(1, feed.rewardUnit ?? 'coins', 100)).toFixed(
      4,
    ),
    conversion:
      conversion && conversion * (feed.conversionUnit === 'percent' ? 100 : 1),
    qualifications: qualifications?.map(inOwnIds),
    quotas: quotas?.map(quota => ({
      ...quota,
      conditions: quota.conditions.map(inOwnIds),
    })),
  };
  const names: Record<string, string | undefined> = feed.fields ?? {};
  return Object.fromEntries(
    Object.entries(item).map(([name, value]) => [names[name] ?? name, value]),
  );
};
