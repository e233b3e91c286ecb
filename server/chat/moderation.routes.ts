import { chatRoutes } from '../../contract/chat/routes';
import type { Core } from '../libs/core';
import { handle, type Handler } from '../libs/handler';
import { seqBefore } from '../libs/paging';
import { findModerationsBefore, findMutedBefore } from './moderation.queries';
import type { Moderator } from './moderation.service';
import { pageById, pageBySeq } from './pages';
import { findReportedAfter } from './reports.queries';

export const moderationHandlers = (
  { db, clock }: Core,
  moderator: Moderator,
): Handler[] => [
  handle(chatRoutes.reports, ({ query }) =>
    findReportedAfter(db, Number(query.cursor ?? 0), clock.now()).then(
      pageById,
    ),
  ),
  handle(chatRoutes.mutes, ({ query }) =>
    findMutedBefore(db, seqBefore(query.cursor), clock.now()).then(pageBySeq),
  ),
  handle(chatRoutes.log, ({ query }) =>
    findModerationsBefore(db, seqBefore(query.cursor)).then(pageById),
  ),
  handle(chatRoutes.deleteMessage, async ({ tx, caller, params }) => {
    await moderator.deleteMessage(tx, caller.id, params.id);
    return {};
  }),
  handle(chatRoutes.dismissReports, async ({ tx, caller, params }) => {
    await moderator.dismissReports(tx, caller.id, params.id);
    return {};
  }),
  handle(chatRoutes.mute, ({ tx, caller, params, body }) =>
    moderator.mute(tx, caller.id, params.id, body.minutes),
  ),
  handle(chatRoutes.unmute, async ({ tx, caller, params }) => {
    await moderator.unmute(tx, caller.id, params.id);
    return {};
  }),
];
