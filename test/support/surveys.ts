import { outcomeOf } from '../../contract/surveys/attempts';
import { surveyRoutes } from '../../contract/surveys/routes';
import { panelRoutes } from '../../dev/partners/surveys/panels.contract';

/** A US survey in English, titled by its id. */
export const survey = (id, more = {}) => ({
  id,
  title: id,
  coins: 500,
  minutes: 10,
  rating: 4,
  countries: ['US'],
  language: 'en',
  ...more,
});

/** After this the stand-in panels offer exactly these. */
export const publish = (server, ...surveys) =>
  server.call(panelRoutes.replace, { body: surveys });

export const listed = async (member, query = {}, headers = {}) =>
  (await member.call(surveyRoutes.list, { query }, headers)).items;

export const listedIds = async (member, query = {}, headers = {}) =>
  (await listed(member, query, headers)).map(({ id }) => id);

export const start = (member, id) =>
  member.call(surveyRoutes.start, { params: { id } });

export const answer = (member, question, given, consent?) =>
  member.call(surveyRoutes.answer, {
    params: { question },
    body: { answer: given, consent },
  });

export const attemptOf = (member, { id }) =>
  member.call(surveyRoutes.attempt, { params: { id } });

export const outcomeFor = async (member, attempt) =>
  outcomeOf(await attemptOf(member, attempt));

/** The attempt's partner calls, about one transaction unless `more` names another. */
export const panelSays = (
  server,
  member,
  { id },
  status,
  coins = 500,
  more = {},
) =>
  server.partnerSays(member, status, coins, {
    attemptId: id,
    transactionId: id,
    ...more,
  });

/** Follows the finish link that an attempt's entry link carries. */
export const comeBack = ({ url }) =>
  fetch(new URL(url).searchParams.get('return'));

/** Presses these answers, a page at a time, in the stand-in panel's questionnaire. */
export const answerPanel = async (page, ...answers) => {
  for (const name of answers) {
    await page.frameLocator('iframe').getByRole('button', { name }).click();
  }
};
