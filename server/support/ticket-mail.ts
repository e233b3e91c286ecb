import { getAddressee } from '../accounts/members.queries';
import { translatorFor } from '../libs/translate';
import type { TicketEdit } from './ticket-edit';

type Translate = ReturnType<typeof translatorFor>;

// What people wrote is set beside the wording, never passed through it as a template.
const mailMember = async (
  { core, tx, ticket }: TicketEdit,
  subjectKey: string,
  paragraphsOf: (t: Translate, timeZone: string) => (string | false)[],
): Promise<void> => {
  const { id, email, language, timeZone } = await getAddressee(
    tx,
    ticket.memberId,
  );
  const t = translatorFor(language);
  await core.mail.queue(tx, {
    memberId: id,
    to: email,
    subject: `${t(subjectKey, { number: ticket.number })}: ${ticket.subject}`,
    text: [...paragraphsOf(t, timeZone), t('support.howToAnswer')]
      .filter(Boolean)
      .join('\n\n'),
  });
};

export const mailReply = (
  edit: TicketEdit,
  reply: { agentName: string; body: string; hasImages: boolean },
): Promise<void> =>
  mailMember(edit, 'support.replySubject', t => [
    t('support.replyFrom', { name: reply.agentName }),
    reply.body,
    reply.hasImages && t('support.replyHasImages'),
    edit.ticket.status === 'closed' && t('support.replyClosed'),
  ]);

export const mailReminder = (
  edit: TicketEdit,
  closesAt: string,
): Promise<void> =>
  mailMember(edit, 'support.reminderSubject', (t, timeZone) => [
    t('support.reminder', {
      date: new Date(closesAt),
      formatParams: {
        date: { dateStyle: 'long', numberingSystem: 'latn', timeZone },
      },
    }),
  ]);
