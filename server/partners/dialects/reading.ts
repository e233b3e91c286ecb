import { isCompletion, isTakeBack } from '../../../contract/ledger/rules';
import type { PartnerStatus } from '../../../contract/ledger/schemas';
import { memberCoinsOf } from '../amounts';
import { readEvent, type Reading } from '../partner-call';
import { readField, type ValueOf } from './call-values';
import type {
  AmountConfig,
  Condition,
  EndpointConfig,
} from './endpoint.config';

const DECIMAL = /^-?(\d{1,12}(\.\d{0,30})?|\.\d{1,30})$/;
const MAX_REASON = 500;

const holds = (condition: Condition, value: string): boolean => {
  const said = value.trim().toLowerCase();
  if (Array.isArray(condition)) {
    return condition.some(option => option.toLowerCase() === said);
  }
  return 'present' in condition
    ? condition.present === (said !== '')
    : said.startsWith(condition.startsWith.toLowerCase());
};

/** Undefined when a call that pays has no amount that can be trusted. */
const coinsOf = (
  amount: AmountConfig,
  status: PartnerStatus,
  valueOf: ValueOf,
): number | undefined => {
  const pays = isCompletion(status);
  const takesBack = isTakeBack(status);
  if ('fixed' in amount) {
    return pays || status === 'reinstated' ? amount.fixed : 0;
  }
  const text = valueOf(amount.from).trim();
  if (!DECIMAL.test(text)) {
    return takesBack || (!pays && text === '') ? 0 : undefined;
  }
  const coins = memberCoinsOf(text, amount.unit, amount.sharePercent);
  return coins < 0 && !takesBack ? undefined : Math.abs(coins);
};

export const readCall = (
  { kind, fields, rules, amount }: EndpointConfig,
  valueOf: ValueOf,
): Reading => {
  const field = (name: keyof typeof fields): string | undefined =>
    readField(fields[name], valueOf);
  const member = field('member');
  const rule = rules.find(({ when }) =>
    Object.entries(when).every(([reference, condition]) =>
      holds(condition, valueOf(reference)),
    ),
  );
  if (!rule) {
    return { problem: 'No rule fits the call', member };
  }
  const { status } = rule;
  if (status === 'test') {
    return { test: true, member };
  }
  const coins = coinsOf(amount, status, valueOf);
  if (coins === undefined) {
    return {
      problem: 'The amount is missing, negative or not a number',
      member,
    };
  }

  // In a completion, partners fill the original's place with 0 or leave their macro in it.
  const looksBack = isTakeBack(status) || status === 'reinstated';
  return readEvent(
    {
      kind: rule.kind ?? kind,
      transactionId: (looksBack && field('original')) || field('transaction'),
      status,
      coins,
      member,
      attemptId: field('attempt'),
      itemId: field('item'),
      step: field('step'),
      reason:
        [...(field('reason') ?? '')].slice(0, MAX_REASON).join('') || undefined,
    },
    // Nothing else of the call goes in: a retry may carry a new time and signature.
    JSON.stringify([status, field('event') ?? field('transaction')]),
  );
};
