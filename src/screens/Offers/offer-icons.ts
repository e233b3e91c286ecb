import type {
  Offer,
  OfferTopic,
  OfferType,
} from '../../../contract/offers/schemas';
import type { IconName } from '../../components/Icon';

const ICONS: Record<OfferTopic | OfferType, IconName> = {
  game: 'gamepad-variant',
  level: 'flag-checkered',
  signup: 'account-plus',
  task: 'clipboard-check',
  strategy: 'castle',
  puzzle: 'puzzle',
  farming: 'sprout',
  space: 'rocket-launch-outline',
  racing: 'car-sports',
  cards: 'cards-playing',
  music: 'music',
  video: 'movie-open',
  reading: 'book-open-variant',
  learning: 'school',
  shopping: 'receipt-text',
  food: 'silverware-fork-knife',
  fitness: 'run',
  finance: 'bank',
  travel: 'airplane',
  photo: 'camera',
};

export const iconOfOffer = ({
  topic,
  type,
}: Pick<Offer, 'topic' | 'type'>): IconName => ICONS[topic ?? type];
