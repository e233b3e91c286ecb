import { addSeconds } from 'date-fns';
import type { PartnerStatus } from '../../contract/ledger/schemas';
import { finishPath } from '../../contract/surveys/attempts';
import type { Answer, QuestionId } from '../../contract/surveys/questions';
import { surveyRoutes } from '../../contract/surveys/routes';
import type { Topic } from '../../contract/surveys/topics';
import {
  lockCatalogue,
  saveFigures,
} from '../../server/surveys/supply/surveys.queries';
import type { SignedIn } from '../api-client';
import { PANELS } from '../partners/surveys/panels';
import {
  panelRoutes,
  type PanelId,
  type PanelSurvey,
} from '../partners/surveys/panels.contract';
import { STANDING_SUPPLY } from '../partners/surveys/sample-supply';
import { sendCallbackFor } from '../partners/stand-in-partner';
import type { Stage } from '../stage';
import type { Seeder } from './cast';

type Past = [
  daysAgo: number,
  title: string,
  panel: PanelId,
  topic: Topic,
  coins: number,
  minutes: number,
  /** The partner's word; null when it never came. */
  word?: PartnerStatus | null,
];

const UNREPORTED: Past = [
  3,
  'Pet food brands',
  'harbor',
  'pets',
  1100,
  13,
  null,
];

/** The sample member's month. */
const HISTORY: Past[] = [
  [28, 'Morning routines', 'northlight', 'general', 420, 5],
  [27, 'Phone plans', 'civic-pulse', 'technology', 760, 9],
  [25, 'Airline loyalty', 'harbor', 'travel', 1300, 16, 'screened_out'],
  [24, 'Breakfast cereals', 'fieldnote', 'food', 540, 7],
  [22, 'Online returns', 'fieldnote', 'shopping', 880, 11],
  [21, 'Local news', 'civic-pulse', 'society', 610, 8],
  [19, 'Credit cards', 'harbor', 'finance', 1250, 15],
  [17, 'Fitness apps', 'northlight', 'sport', 700, 9, 'quota_full'],
  [16, 'Film trailers', 'northlight', 'entertainment', 950, 10],
  [14, 'Laundry day', 'fieldnote', 'home', 480, 6],
  [12, 'Mobile games', 'northlight', 'games', 830, 10],
  [11, 'Car insurance', 'harbor', 'cars', 1400, 17],
  [9, 'Sleep habits', 'civic-pulse', 'health', 660, 8],
  [6, 'Weekend trips', 'northlight', 'travel', 1150, 12],
  [5, 'Headphones', 'fieldnote', 'technology', 720, 7],
  [4, 'Takeaway apps', 'civic-pulse', 'food', 980, 10],
  [3, 'Coffee at home', 'fieldnote', 'food', 840, 8],
  UNREPORTED,
  [2, 'Music festivals', 'northlight', 'entertainment', 1050, 10],
  [1, 'Loyalty cards', 'fieldnote', 'shopping', 690, 6],
  [0, 'Home insurance', 'civic-pulse', 'finance', 900, 12, 'screened_out'],
  [0, 'Evening television', 'northlight', 'entertainment', 620, 6, 'pending'],
];

const ANSWERS: Partial<Record<QuestionId, Answer>> = {
  gender: ['woman'],
  postcode: '60614',
  area: ['city'],
  education: ['bachelor'],
  employment: ['fullTime'],
  householdSize: 3,
  children: ['child'],
  pets: ['dog'],
  shoppingRole: ['main'],
  devices: ['computer', 'tv'],
};

export const fillSampleProfile = async (member: SignedIn): Promise<void> => {
  for (const [question, answer] of Object.entries(ANSWERS)) {
    await member.call(surveyRoutes.answer, {
      params: { question: question as QuestionId },
      body: { answer },
    });
  }
};

const surveyOf = (past: Past): PanelSurvey => {
  const [, title, panel, topic, coins, minutes] = past;
  return {
    id: `past-${HISTORY.indexOf(past)}`,
    title,
    panel,
    topic,
    coins,
    minutes,
    countries: ['US', 'GB', 'CA'],
    language: 'en',
  };
};

const listedIdOf = ({ panel, id }: PanelSurvey): string =>
  (PANELS[panel].feed.idPrefix ?? `${panel}:`) + id;

const take = async (
  stage: Stage,
  member: SignedIn,
  past: Past,
): Promise<void> => {
  const [, , partnerId, , coins, minutes, word = 'confirmed'] = past;
  const isCutShort = word === 'screened_out' || word === 'quota_full';
  const { id } = await member.call(surveyRoutes.start, {
    params: { id: listedIdOf(surveyOf(past)) },
  });
  stage.clock.set(
    addSeconds(stage.clock.now(), isCutShort ? 110 : minutes * 66),
  );
  if (word) {
    await sendCallbackFor(stage, {
      partnerId,
      memberId: member.id,
      kind: 'survey',
      transactionId: id,
      attemptId: id,
      status: word,
      coins: isCutShort ? 0 : coins,
    });
  }
  await fetch(stage.url + finishPath(id)).then(page => page.text());
};

/** Stands for other members' attempts at the sample supply. The shortest surveys are left unmeasured. */
const measureSupply = ({ core }: Stage): Promise<unknown> => {
  const figures = STANDING_SUPPLY.flatMap(survey => {
    const [minutes, rating] = [survey.minutes ?? 0, survey.rating ?? 0];
    const ended = 100 + minutes * 10;
    const completed = Math.round(ended * (0.26 * rating - 0.39));
    const ratings = Math.round(ended * 0.76);
    const measured = {
      ended,
      completed,
      completedSeconds: Math.round(
        completed * minutes * 60 * (2.2 - rating / 4),
      ),
      lostSeconds: (ended - completed) * 130,
      ratings,
      ratingSum: Math.round(ratings * rating),
    };
    return minutes > 5 ? [[listedIdOf(survey), measured] as const] : [];
  });
  return core.db.transaction(async tx => {
    await lockCatalogue(tx);
    await saveFigures(tx, new Map(figures));
  });
};

export const surveySeeder: Seeder = {
  liveDay: async (stage, { member, crowd }, daysAgo) => {
    if (daysAgo === HISTORY[0]?.[0]) {
      await measureSupply(stage);
      await member.call(panelRoutes.add, { body: HISTORY.map(surveyOf) });
      await fillSampleProfile(member);
    }
    for (const past of HISTORY.filter(([day]) => day === daysAgo)) {
      for (const taker of past === UNREPORTED
        ? [member, ...crowd.slice(0, 4)]
        : [member]) {
        await take(stage, taker, past);
      }
    }
  },
  finish: async (_stage, { member }) => {
    await member.call(panelRoutes.restore);
  },
};
