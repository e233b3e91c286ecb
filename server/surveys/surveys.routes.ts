import { QUESTION_IDS } from '../../contract/surveys/questions';
import { surveyRoutes as routes } from '../../contract/surveys/routes';
import type { Core } from '../libs/core';
import { handle, handlePrepared, type Handler } from '../libs/handler';
import type { Attempts } from './attempts/attempts.service';
import type { Matcher } from './matching/matching.service';
import {
  deleteAnswers,
  hideSurvey,
  saveAlerts,
  showSurveys,
} from './profile/profile.queries';
import { saveAnswer } from './profile/profile.service';
import type { Respondents } from './profile/respondents.service';

const done = (): Record<string, never> => ({});

export const surveyHandlers = (
  { clock }: Core,
  respondents: Respondents,
  matcher: Matcher,
  attempts: Attempts,
): Handler[] => [
  handle(routes.list, request =>
    matcher.list(request, request.query.order, request.query.cursor),
  ),
  handle(routes.matches, async request => {
    const [summary, unfinished] = await Promise.all([
      matcher.summarise(request),
      attempts.latestUnfinished(request.caller.id),
    ]);
    return { unfinished, ...summary };
  }),
  handle(routes.details, request =>
    matcher.describe(request, request.params.id),
  ),
  handle(routes.setHidden, ({ tx, caller, params, body }) =>
    (body.hidden ? hideSurvey : showSurveys)(tx, caller.id, params.id).then(
      done,
    ),
  ),
  handle(routes.showHidden, ({ tx, caller }) =>
    showSurveys(tx, caller.id).then(done),
  ),

  handlePrepared(
    routes.start,
    request => matcher.lookUp(request, request.params.id),
    attempts.start,
  ),
  handle(routes.resume, attempts.resume),
  handle(routes.leave, attempts.leave),
  handle(routes.finish, attempts.finish),
  handle(routes.rate, request => attempts.rate(request, request.body.stars)),
  handle(routes.attempts, ({ caller, query }) =>
    attempts.list(caller.id, query.cursor),
  ),
  handle(routes.attempt, ({ caller, params }) =>
    attempts.get(caller.id, params.id),
  ),
  handle(routes.pay, ({ caller }) => attempts.payOf(caller.id)),

  handle(routes.profile, async ({ caller }) => {
    const { profile, hidden } = await respondents.load(caller);
    return { items: profile, hiddenSurveys: hidden.size };
  }),
  handle(routes.answer, ({ tx, caller, params, body }) =>
    saveAnswer(tx, caller, params.question, body, clock.now()).then(done),
  ),
  handle(routes.deleteAnswer, ({ tx, caller, params }) =>
    deleteAnswers(tx, caller.id, [params.question]).then(done),
  ),
  handle(routes.deleteAnswers, ({ tx, caller }) =>
    deleteAnswers(tx, caller.id, QUESTION_IDS).then(done),
  ),
  handle(
    routes.alerts,
    async ({ caller }) => (await respondents.load(caller)).alerts,
  ),
  handle(routes.setAlerts, ({ tx, caller, body }) =>
    saveAlerts(tx, caller.id, body).then(() => body),
  ),
];
