import type { GiftCategory } from '../../../contract/payouts/schemas';
import type { IconName } from '../../components/Icon';

export const CATEGORY_ICONS: Record<GiftCategory, IconName> = {
  shopping: 'shopping',
  books: 'book-open-variant',
  games: 'gamepad-variant',
  music: 'music',
  films: 'movie-open',
  food: 'silverware-fork-knife',
  coffee: 'coffee',
  travel: 'airplane',
};
