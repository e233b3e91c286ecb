import type { Transaction } from '../libs/database';

const ERASURES = [
  'DELETE FROM chat_messages WHERE author_id = $1',
  'DELETE FROM chat_reports WHERE reporter_id = $1',
  'DELETE FROM chat_blocks WHERE blocker_id = $1 OR blocked_id = $1',
  'DELETE FROM chat_moderations WHERE member_id = $1',
  'UPDATE chat_moderations SET moderator_id = NULL WHERE moderator_id = $1',
];

export const eraseFromChat = async (
  tx: Transaction,
  memberId: string,
): Promise<void> => {
  for (const statement of ERASURES) {
    await tx.run(statement, [memberId]);
  }
};
