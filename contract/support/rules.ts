export const MAX_SUBJECT = 120;
export const MAX_MESSAGE = 5000;
export const MAX_IMAGES = 3;
export const MAX_IMAGE_MEGABYTES = 5;
export const MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024;
export const MAX_FOLLOW_UP_DAYS = 30;
export const MAX_SEARCH = 254;

const REOPEN_MS = 14 * 24 * 3600 * 1000;

/** Whether a member's reply reopens the ticket. Later it starts a linked one. */
export const canReopen = (closedAt: string, now: Date): boolean =>
  now.getTime() - Date.parse(closedAt) <= REOPEN_MS;

/** The cap that a credit would pass, given the coins left under the ticket's and the agent's. */
export const creditFault = (
  coins: number,
  room: { ticket: number; today: number },
):
  | { code: 'credit_over_limit' | 'credit_over_daily_limit'; max: number }
  | undefined => {
  if (coins > room.ticket) {
    return { code: 'credit_over_limit', max: room.ticket };
  }
  return coins > room.today
    ? { code: 'credit_over_daily_limit', max: room.today }
    : undefined;
};

export const REPLY_VARIABLES = [
  'member',
  'agent',
  'ticket',
  'item',
  'partner',
  'credited',
  'followUp',
] as const;
type ReplyVariable = (typeof REPLY_VARIABLES)[number];
export type ReplyValues = Record<ReplyVariable, string | null | undefined>;

const PLACEHOLDER = /{{ ?(\w{1,40}) ?}}/g;

export const isReplyVariable = (name: string): name is ReplyVariable =>
  REPLY_VARIABLES.some(variable => variable === name);

export const placeholdersIn = (text: string): string[] =>
  Array.from(text.matchAll(PLACEHOLDER), ([, name = '']) => name);

export const withBlanks = (text: string): string =>
  text.replace(PLACEHOLDER, '____');

/** A variable with no value stays in place, for the agent to replace. */
export const fillReply = (text: string, values: ReplyValues): string =>
  text.replace(
    PLACEHOLDER,
    (placeholder, name: string) =>
      (isReplyVariable(name) && values[name]) || placeholder,
  );
