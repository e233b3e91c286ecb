import { Router } from 'express';
import { dayIn } from '../../../server/libs/calendar';
import { handle } from '../../../server/libs/handler';
import { Refusal } from '../../../server/libs/refusal';
import { SEND_JOB } from '../../../server/payouts/timeline.service';
import type { Stage, StandIn } from '../../stage';
import { PROVIDER_ID, SAMPLE_RATES } from './catalogue';
import { createProvider } from './provider';
import { devPayoutRoutes } from './routes';

/** Skips the time that a member has to cancel. A held request stays held. */
export const sendAtOnce = async (
  { core, app, clock }: Stage,
  id: string,
): Promise<void> => {
  await core.db.run(
    `UPDATE withdrawals SET next_try_at = $2 WHERE id = $1 AND status = 'requested' AND next_try_at IS NOT NULL`,
    [id, clock.now()],
  );
  await app.payouts.jobs?.find(job => job.name === SEND_JOB)?.run();
};

export const createPayoutProvider = (stage: Stage): StandIn => {
  const provider = createProvider(stage);
  return {
    partners: [
      {
        id: PROVIDER_ID,
        name: 'Harbor Pay',
        kind: 'payout',
        brandColor: '#0B7285',
        payouts: {
          url: `${stage.url}/dev/provider`,
          secretEnvs: ['STAND_IN_SECRET'],
          sendAfterSeconds: stage.lively ? 10 : 3600,
          pollEverySeconds: stage.lively ? 60 : 3600,
        },
      },
    ],
    handlers: [
      handle(devPayoutRoutes.report, async ({ params, body }) => {
        await sendAtOnce(stage, params.id);
        const answer = await provider.conclude(params.id, body.status);
        if (answer.verdict === 'unknown') {
          throw new Refusal('not_found');
        }
        return answer;
      }),
    ],
    router: Router()
      .use('/provider', provider.router)
      .get('/rates', (_request, response) => {
        response.json({
          base: 'USD',
          date: dayIn(stage.clock.now(), 'UTC'),
          rates: SAMPLE_RATES,
        });
      }),
    stop: provider.stop,
  };
};
