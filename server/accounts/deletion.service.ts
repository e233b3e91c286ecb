import { ERASE_AFTER_DAYS } from '../../contract/accounts/rules';
import type { Deletion } from '../../contract/accounts/schemas';
import { daysFrom } from '../libs/calendar';
import type { Core } from '../libs/core';
import type { Sql, Transaction } from '../libs/database';
import { Refusal, orNotFound } from '../libs/refusal';
import type { Subject } from '../libs/subject';
import { translatorFor } from '../libs/translate';
import { deleteCode } from './codes.queries';
import {
  anonymiseMember,
  clearDeletionRequest,
  findDueForErasure,
  lockIfStillDue,
  setDeletionRequest,
} from './deletion.queries';
import { getMember, type Member } from './members.queries';
import type { Sessions } from './sessions.service';

const presentDeletion = (requestedAt: string): Deletion => ({
  requestedAt,
  eraseAt: daysFrom(requestedAt, ERASE_AFTER_DAYS),
});

export const getDeletion = async (
  sql: Sql,
  memberId: string,
): Promise<Deletion> =>
  presentDeletion(
    orNotFound((await getMember(sql, memberId)).deletionRequestedAt),
  );

export const requestDeletion = async (
  { clock, mail }: Core,
  tx: Transaction,
  sessions: Sessions,
  memberId: string,
): Promise<Deletion> => {
  const deletion = presentDeletion(clock.now().toISOString());
  const member = await setDeletionRequest(tx, memberId, deletion.requestedAt);
  if (!member) {
    return getDeletion(tx, memberId);
  }
  sessions.refresh(tx, memberId);

  const { email, language, timeZone } = member;
  const t = translatorFor(language);
  const date = new Date(deletion.eraseAt).toLocaleDateString(language, {
    dateStyle: 'long',
    numberingSystem: 'latn',
    timeZone,
  });
  await mail.queue(tx, {
    memberId,
    to: email,
    subject: t('accounts.deletion.subject'),
    text: t('accounts.deletion.text', { date }),
  });
  return deletion;
};

export const cancelDeletion = async (
  tx: Transaction,
  sessions: Sessions,
  memberId: string,
): Promise<Member> => {
  const member = await clearDeletionRequest(tx, memberId);
  if (!member) {
    throw new Refusal('signed_out');
  }
  sessions.refresh(tx, memberId);
  return member;
};

/** Erases each member whose wait is over and who has nothing left to settle. */
export const eraseDueMembers = async (
  { db, clock, vault, log }: Core,
  sessions: Sessions,
  subjects: Subject[],
): Promise<void> => {
  const requestedBy = daysFrom(clock.now(), -ERASE_AFTER_DAYS);

  const erase = async (tx: Transaction, memberId: string): Promise<void> => {
    const member = await lockIfStillDue(tx, memberId, requestedBy);
    if (!member) {
      return;
    }
    for (const subject of subjects) {
      if (await subject.delaysErasure?.(tx, memberId)) {
        return;
      }
    }
    for (const subject of subjects) {
      await subject.erase?.(tx, memberId);
    }
    await sessions.end(tx, memberId);
    await anonymiseMember(tx, memberId, clock.now());
    await deleteCode(tx, vault.digest(member.email));
  };

  for (const { id } of await findDueForErasure(db, requestedBy)) {
    // One that fails is tried again next time, and holds up nobody else's.
    await db
      .transaction(tx => erase(tx, id))
      .catch((err: unknown) => log.error({ err, id }, 'Erasure failed'));
  }
};
