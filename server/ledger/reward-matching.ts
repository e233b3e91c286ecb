import {
  rewardKindSchema,
  type RewardKind,
} from '../../contract/ledger/schemas';
import type { Sql, Transaction } from '../libs/database';
import type { PartnerTransaction, PartnerWord } from './partner-transaction';
import { isStray } from './reward-keys';

/** A verified call from a partner. */
export interface RewardCall extends PartnerWord {
  partnerId: string;
  kind: RewardKind;
  transactionId: string;
  step: string;
  memberId: string | null;
  /** Our attempt or click as the partner echoed it, so any text at all. */
  attemptId?: string;
  /** The partner's own id for the survey or offer. */
  itemId?: string;
}

export interface RewardMatch {
  memberId: string;
  rewardKey: string;
  title: string | null;
}

export interface RewardOutcome {
  call: RewardCall;
  verdict: 'applied' | 'repeated' | 'unmatched';
  /** As this call left it. */
  transaction: PartnerTransaction;
}

/** How surveys and offers tie partners' calls to what members did. Both take whole batches. */
export interface RewardSubject {
  /** Finds each call's attempt or step. Runs before the wallets are locked, so it must lock no row. */
  match(sql: Sql, calls: RewardCall[]): Promise<Map<RewardCall, RewardMatch>>;
  /** Hears the calls that changed something, in order, with their wallets locked and their entries still being saved. */
  record(tx: Transaction, outcomes: RewardOutcome[]): Promise<void>;
}

type Matches = Map<RewardCall, RewardMatch & { kind: RewardKind }>;

/** Finds what each call pays for. Our own id counts for more than the kind that a call states. */
export const matchCalls = async (
  sql: Sql,
  subjects: Record<RewardKind, RewardSubject>,
  calls: RewardCall[],
): Promise<Matches> => {
  const matches: Matches = new Map();
  const ask = async (
    kind: RewardKind,
    asked: RewardCall[],
    clues: RewardCall[] = asked,
  ): Promise<void> => {
    if (asked.length > 0) {
      (await subjects[kind].match(sql, clues)).forEach((match, clue) =>
        matches.set(asked[clues.indexOf(clue)] as RewardCall, {
          kind,
          ...match,
        }),
      );
    }
  };
  const isLoose = (call: RewardCall): boolean => {
    const match = matches.get(call);
    return !match || isStray(match.rewardKey);
  };

  for (const kind of rewardKindSchema.options) {
    await ask(
      kind,
      calls.filter(
        call => call.kind === kind && (call.attemptId || call.itemId),
      ),
    );
  }
  for (const kind of rewardKindSchema.options) {
    const others = calls.filter(
      call => call.kind !== kind && call.attemptId && isLoose(call),
    );
    // A partner's ids for surveys and for offers can coincide.
    await ask(
      kind,
      others,
      others.map(call => ({ ...call, itemId: undefined })),
    );
  }
  return matches;
};
