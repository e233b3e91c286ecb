import { handle, type Handler } from '../server/libs/handler';
import { sendCallbackFor } from './partners/stand-in-partner';
import { devRoutes } from './routes.contract';
import type { Stage, StandIn } from './stage';
import { makeTestLogin } from './test-logins';

export const devHandlers = (stage: Stage, standIns: StandIn[]): Handler[] => [
  handle(devRoutes.testLogin, ({ body }) => makeTestLogin(stage, body)),
  handle(devRoutes.mail, ({ query }) => ({
    items: stage.mailbox.received.filter(
      mail => !query.to || mail.to === query.to,
    ),
    nextCursor: null,
  })),
  handle(devRoutes.moveClock, async ({ body }) => {
    stage.clock.set(body.now);
    await stage.core.jobs.runAll();
    return { now: stage.clock.now().toISOString() };
  }),
  handle(devRoutes.callback, async ({ body }) => {
    const { attemptId } = body;
    const owners = attemptId
      ? await Promise.all(
          standIns.map(standIn => standIn.partnerOfAttempt?.(attemptId)),
        )
      : [];
    return sendCallbackFor(stage, {
      ...body,
      partnerId: body.partnerId ?? owners.find(Boolean),
    });
  }),
];
