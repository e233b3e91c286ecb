import { z } from 'zod';
import {
  inLanguage,
  operatorTextSchema,
  slugSchema,
  type OperatorText,
} from '../../contract/common';
import type { Language } from '../../contract/languages';
import {
  replyOccasionSchema,
  type AgentTicket,
  type SavedReply,
} from '../../contract/support/agent-schemas';
import {
  REPLY_VARIABLES,
  fillReply,
  isReplyVariable,
  placeholdersIn,
  type ReplyValues,
} from '../../contract/support/rules';
import type { Caller } from '../libs/caller';
import type { Config, ConfigSection } from '../libs/config';
import { translatorFor } from '../libs/translate';
import { uniqueIds } from '../libs/unique-ids';

const BUILT_IN: Pick<SavedReply, 'id' | 'after'>[] = [
  { id: 'credited', after: 'credit' },
  { id: 'asked', after: 'wait' },
  { id: 'screenshot' },
  { id: 'upheld' },
  { id: 'declined', after: 'decline' },
  { id: 'moved', after: 'country' },
];

const templates: Record<string, string> = {};

const templateOf = (language: Language, key: string): string =>
  (templates[`${language}:${key}`] ??= translatorFor(language)(key, {
    skipInterpolation: true,
  }));

const usesKnownVariables = (text: OperatorText): boolean =>
  (typeof text === 'string' ? [text] : Object.values(text))
    .flatMap(placeholdersIn)
    .every(isReplyVariable);

export const savedRepliesSection = {
  name: 'savedReplies',
  schema: z
    .array(
      z.strictObject({
        id: slugSchema,
        title: operatorTextSchema,
        body: operatorTextSchema.refine(
          usesKnownVariables,
          `The variables are ${REPLY_VARIABLES.join(', ')}`,
        ),
        /** Fills the agent's empty composer after this action. */
        after: replyOccasionSchema.optional(),
      }),
    )
    .check(uniqueIds)
    .default([]),
} satisfies ConfigSection;

/** Titles come in the agent's language, and bodies in the ticket's. */
export const savedRepliesFor = (
  config: Config,
  agent: Caller,
  { language, followUpAt, ...ticket }: AgentTicket,
  memberTimeZone: string,
): SavedReply[] => {
  const credited = ticket.events.findLast(({ kind }) => kind === 'credited');
  const values: ReplyValues = {
    member: ticket.memberName,
    agent: agent.displayName,
    ticket: String(ticket.number),
    item: ticket.item?.title,
    partner: ticket.item?.partnerName,
    credited: credited?.coins?.toLocaleString(language, {
      numberingSystem: 'latn',
    }),
    followUp:
      followUpAt &&
      new Date(followUpAt).toLocaleDateString(language, {
        day: 'numeric',
        month: 'long',
        numberingSystem: 'latn',
        timeZone: memberTimeZone,
      }),
  };
  const configured = config.get(savedRepliesSection).map(reply => ({
    ...reply,
    title: inLanguage(reply.title, agent.language),
    body: inLanguage(reply.body, language),
  }));
  const builtIn = BUILT_IN.filter(
    ({ id }) => !configured.some(reply => reply.id === id),
  ).map(reply => ({
    title: templateOf(agent.language, `support.saved.${reply.id}.title`),
    body: templateOf(language, `support.saved.${reply.id}.body`),
    ...reply,
  }));
  return [...configured, ...builtIn].map(reply => ({
    ...reply,
    body: fillReply(reply.body, values),
  }));
};
