import { surveyRoutes } from '../../../contract/surveys/routes';
import { ATTEMPT_KEY_PREFIX } from '../../../server/ledger/reward-keys';
import type { SignedIn } from '../../api-client';
import { devRoutes } from '../../routes.contract';
import { fillSampleProfile } from '../../seed/surveys.seed';
import type { Take } from '../scene';
import { newcomerScene, openMySurveys, shootOutcome } from '../survey-steps';

const HISTORY = [
  ['fieldnote:pets', 'confirmed'],
  ['harbor:snacks', 'paid_by_support'],
  ['civic-pulse:banking', 'overdue'],
  ['fieldnote:grocery', 'pending'],
  ['streaming', 'started'],
] as const;

/** Attempts are backdated, because moving the clock would change every other scene. */
const liveThrough = async (
  { stage, language }: Take,
  member: SignedIn,
  [study, outcome]: (typeof HISTORY)[number],
): Promise<void> => {
  const { db } = stage.core;
  const { id } = await member.call(surveyRoutes.start, {
    params: { id: `${study}-${language}` },
  });
  if (outcome === 'started') {
    return;
  }
  await db.run(
    "UPDATE survey_attempts SET opened_at = opened_at - minutes * interval '1 minute' WHERE id = $1",
    [id],
  );
  const { coins } = await member.call(surveyRoutes.finish, { params: { id } });
  if (outcome === 'confirmed' || outcome === 'pending') {
    await member.call(devRoutes.callback, {
      body: {
        memberId: member.id,
        kind: 'survey',
        attemptId: id,
        transactionId: id,
        status: outcome,
        coins,
      },
    });
  } else if (outcome === 'overdue') {
    await db.run(
      "UPDATE survey_attempts SET due_at = started_at - interval '1 hour' WHERE id = $1",
      [id],
    );
  } else {
    await db.transaction(tx =>
      stage.app.ledger.post(tx, {
        memberId: member.id,
        source: 'support',
        refId: id,
        rewardKey: ATTEMPT_KEY_PREFIX + id,
        coins,
      }),
    );
  }
};

export const surveyHistoryScene = newcomerScene(
  'surveys-history',
  async (take, member) => {
    await fillSampleProfile(member);
    for (const past of HISTORY) {
      await liveThrough(take, member, past);
    }
    await take.page.reload();
    await openMySurveys(take);
    await take.shoot('surveys-mine');
    for (const outcome of ['started', 'overdue', 'paid_by_support']) {
      await take.tap(`surveys.outcomes.${outcome}.badge`);
      await shootOutcome(take, outcome);
      await take.tap('common.back');
    }
  },
);
