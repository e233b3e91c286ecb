import { nanoid } from 'nanoid/non-secure';
import type { Category, LinkedItem } from '../../../contract/support/schemas';
import { createAccountStore } from './account-store';

export interface Draft {
  text: string;
  /** Addresses of files on the device. */
  images: string[];
  subject?: string;
  category?: Category;
  item?: LinkedItem;
  /** The newest message when an agent began to write. */
  seenMessageId?: string | null;
  /** Set from the first try at sending until the next change. */
  idempotencyKey?: string;
}

/** What is being written, and for which ticket or item. */
export type DraftKey = `${'new' | 'message' | 'reply' | 'note'}:${string}`;

const EMPTY: Draft = { text: '', images: [] };

const useDraftsStore = createAccountStore<Partial<Record<DraftKey, Draft>>>(
  'drafts',
  {},
);

export const useDraft = (key: DraftKey): Draft =>
  useDraftsStore(drafts => drafts[key] ?? EMPTY);

export const readDraft = (key: DraftKey): Draft =>
  useDraftsStore.getState()[key] ?? EMPTY;

export const hasContent = ({ text, images }: Draft): boolean =>
  text.trim() !== '' || images.length > 0;

export const changeDraft = (key: DraftKey, changes: Partial<Draft>): void => {
  useDraftsStore.setState({
    [key]: { ...readDraft(key), idempotencyKey: undefined, ...changes },
  });
};

/** Makes every send of an unchanged draft one write, across restarts too. */
export const idempotencyKeyOf = (key: DraftKey): string => {
  const { idempotencyKey = nanoid() } = readDraft(key);
  changeDraft(key, { idempotencyKey });
  return idempotencyKey;
};

export const dropDraft = (key: DraftKey): void => {
  useDraftsStore.setState(({ [key]: _dropped, ...others }) => others, true);
};

/** Keeps whatever was typed while `sent` was on its way. */
export const dropSentDraft = (key: DraftKey, sent: string): void => {
  const text = readDraft(key).text.replace(sent, '').trim();
  dropDraft(key);
  if (text) {
    changeDraft(key, { text });
  }
};
