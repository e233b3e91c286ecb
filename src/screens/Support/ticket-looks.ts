import type { TFunction } from 'i18next';
import type { Category, LinkedItem } from '../../../contract/support/schemas';
import type { IconName } from '../../components/Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  missing_coins: 'clipboard-alert-outline',
  reversed_reward: 'undo-variant',
  withdrawal: 'bank-transfer-out',
  account: 'account-outline',
  other: 'help-circle-outline',
};

export const titleOfItem = (
  { title, topic, source = 'offer' }: LinkedItem,
  t: TFunction,
): string =>
  title ?? t(topic ? `surveys.topics.${topic}` : `wallet.sources.${source}`);
