import { chatRoutes } from '../../contract/chat/routes';
import type { Core } from '../libs/core';
import { handle, type Handler } from '../libs/handler';
import { limitsSection } from '../libs/limits';
import { seqBefore } from '../libs/paging';
import { orNotFound } from '../libs/refusal';
import { deleteBlock, findBlocksBefore, insertBlock } from './blocks.queries';
import { findMessagesBefore } from './messages.queries';
import type { Messages } from './messages.service';
import { pageById, pageBySeq } from './pages';

export const REPORTS_PER_HOUR = 30;

export const chatHandlers = (
  { db, config }: Core,
  messages: Messages,
): Handler[] => [
  handle(chatRoutes.history, ({ caller, params, query }) =>
    findMessagesBefore(
      db,
      caller.id,
      params.room,
      seqBefore(query.cursor),
    ).then(pageById),
  ),
  handle(
    chatRoutes.send,
    ({ tx, caller, params, body }) =>
      messages.send(tx, caller, params.room, body.body),
    ({ caller }) => [
      {
        name: 'chat',
        key: caller.id,
        max: config.get(limitsSection).chatMessagesPerMinute,
        seconds: 60,
      },
    ],
  ),
  handle(
    chatRoutes.report,
    async ({ tx, caller, params, body }) => {
      await messages.report(tx, caller.id, params.id, body.reason);
      return {};
    },
    ({ caller }) => [
      { name: 'report', key: caller.id, max: REPORTS_PER_HOUR, seconds: 3600 },
    ],
  ),
  handle(chatRoutes.blocks, ({ caller, query }) =>
    findBlocksBefore(db, caller.id, seqBefore(query.cursor)).then(pageBySeq),
  ),
  handle(chatRoutes.block, async ({ tx, caller, params }) => {
    orNotFound(await insertBlock(tx, caller.id, params.id));
    return {};
  }),
  handle(chatRoutes.unblock, async ({ tx, caller, params }) => {
    await deleteBlock(tx, caller.id, params.id);
    return {};
  }),
];
