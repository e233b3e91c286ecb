import { Option, type Command } from 'commander';
import { stringify } from 'yaml';
import {
  findUnsettledCalls,
  type CallFilter,
  type LoggedCall,
} from '../../callbacks/calls.queries';
import {
  dismissCall,
  getCall,
  replayCall,
} from '../../callbacks/replay.service';
import { fromStored } from '../../callbacks/stored-call';
import type { Verdict } from '../../callbacks/verdicts';
import type { Core } from '../../libs/core';
import { partnersSection } from '../../partners/partners.config';
import { memberWithEmail, partnerWithId, wholeNumber } from '../arguments';
import {
  recorderFor,
  withApp,
  withChange,
  withContext,
  type AppContext,
  type Context,
} from '../context';
import { counted, print, printTable, shortTime } from '../output';

interface ReplayFlags extends CallFilter {
  all?: boolean;
  member?: string;
  approve?: boolean;
}

// A replay remembers no flag, so a call that is held twice over needs both at once.
const FLAG_TO_ADD: Partial<Record<Verdict, string>> = {
  unmatched: '--member EMAIL',
  over_cap: '--approve',
  reused_signature: '--approve',
};

const callId = wholeNumber(Number.MAX_SAFE_INTEGER);
const callIds = (text: string, ids: number[] = []): number[] => [
  ...ids,
  callId(text),
];

/** A removed partner may still have calls, but a mistyped one must not look clear. */
const findCalls = async (
  { db, config }: Core,
  filter: CallFilter,
): Promise<LoggedCall[]> => {
  const calls = await findUnsettledCalls(db, filter);
  if (calls.length === 0 && filter.partner) {
    partnerWithId(config.get(partnersSection), filter.partner);
  }
  return calls;
};

const list = async ({ core }: Context, filter: CallFilter): Promise<void> => {
  const calls = await findCalls(core, filter);
  if (calls.length === 0) {
    return print(`No calls are ${filter.refused ? 'refused' : 'held'}.`);
  }
  printTable(
    ['Id', 'Received', 'Partner', 'Verdict', 'Coins', 'About'],
    calls.map(({ id, receivedAt, partnerId, verdict, event, problem }) => [
      String(id),
      shortTime(receivedAt),
      partnerId,
      verdict,
      event?.coins,
      problem ??
        (event && `${event.status} ${event.kind} ${event.transactionId}`),
    ]),
  );
  if (calls.length === filter.limit) {
    print('There may be more. Raise --limit to see them.');
  }
};

const replay = async (
  { core, app }: AppContext,
  ids: number[],
  { all, member, approve, ...filter }: ReplayFlags,
): Promise<void> => {
  const memberId = member && (await memberWithEmail(core.db, member)).id;
  const calls = all
    ? await findCalls(core, filter)
    : await Promise.all(ids.map(id => getCall(core.db, id)));

  // A commit for each call, so that no wallet stays locked while the rest are tried.
  for (const { id, verdict: before } of calls) {
    const outcome = await core.db.transaction(async tx => {
      const { verdict, problem } = await replayCall(
        core,
        tx,
        app.settleRewards,
        {
          id,
          memberId,
          approve,
        },
      );
      const line = `Call ${id}: ${before} -> ${verdict}`;
      await recorderFor(core, tx)(
        `callbacks replay${approve ? ' --approve' : ''}${memberId ? ` --member ${memberId}` : ''}`,
        verdict === before ? [] : [line],
      );
      const flag = FLAG_TO_ADD[verdict];
      const remark = flag ? `to credit it, also give ${flag}` : problem;
      return remark ? `${line} (${remark})` : line;
    });
    print(outcome);
  }
  print(`Replayed ${counted(calls.length, 'call')}.`);
};

const withFilters = (command: Command): Command =>
  command
    .option('--partner <id>', 'only this partner’s')
    .option('--refused', 'those with a bad signature or address instead');

export const addCallbacksCommands = (program: Command): void => {
  const callbacks = program
    .command('callbacks')
    .description('deal with partners’ calls that credited nothing');

  withFilters(callbacks.command('list'))
    .description('list the calls that are held for a person, oldest first')
    .option('--limit <count>', 'how many', wholeNumber(1000), 50)
    .action((filter: CallFilter) =>
      withContext(context => list(context, filter)),
    );

  callbacks
    .command('show')
    .description('show a call as it came, and as it was read')
    .argument('<id>', 'from "callbacks list"', callId)
    .action(async (id: number) => {
      const { raw, ...call } = await withContext(({ core }) =>
        getCall(core.db, id),
      );
      const shown = { ...call, request: fromStored(raw) };
      print(stringify(shown, { lineWidth: 0 }).trimEnd());
    });

  withFilters(callbacks.command('replay').option('--all', 'every held call'))
    .description('read calls again by today’s configuration, and credit them')
    .argument('[ids...]', 'from "callbacks list"', callIds)
    .addOption(
      new Option('--member <email>', 'who an unmatched call is for').conflicts(
        'all',
      ),
    )
    .addOption(
      new Option('--approve', 'pass the cap, or a reused signature').conflicts(
        'all',
      ),
    )
    .action((ids: number[], flags: ReplayFlags, command: Command) => {
      if (Boolean(flags.all) === ids.length > 0) {
        command.error('error: give either ids or --all');
      }
      return withApp(context => replay(context, ids, flags));
    });

  callbacks
    .command('dismiss')
    .description('take calls off the list, crediting nothing')
    .argument('<ids...>', 'from "callbacks list"', callIds)
    .action(async (ids: number[]) => {
      await withChange(async ({ tx, record }) => {
        for (const id of ids) {
          await dismissCall(tx, id);
        }
        await record(
          'callbacks dismiss',
          ids.map(id => `Call ${id}`),
        );
      });
      print(`Dismissed ${counted(ids.length, 'call')}.`);
    });
};
