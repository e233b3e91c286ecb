import { isSameDay } from 'date-fns/isSameDay';
import type { HistoryEntry } from '../../../contract/ledger/history';
import type { Format } from '../../libs/utils/format.utils';
import { serverNow } from '../../libs/utils/server-time.utils';

/** The time or date by which a pending entry is usually confirmed, while that is still ahead. */
export const expectedBy = (
  { expectedAt }: HistoryEntry,
  format: Format,
): string | undefined => {
  if (!expectedAt || new Date(expectedAt) <= serverNow()) {
    return undefined;
  }
  return (isSameDay(expectedAt, serverNow()) ? format.time : format.date)(
    expectedAt,
  );
};
