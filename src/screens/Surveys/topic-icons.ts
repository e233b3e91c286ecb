import type { Topic } from '../../../contract/surveys/topics';
import type { IconName } from '../../components/Icon';

export const TOPIC_ICONS: Record<Topic, IconName> = {
  general: 'clipboard-text-outline',
  entertainment: 'television-play',
  shopping: 'cart-outline',
  finance: 'bank-outline',
  cars: 'car-electric-outline',
  pets: 'paw',
  food: 'coffee-outline',
  travel: 'airplane',
  health: 'heart-pulse',
  technology: 'cellphone',
  work: 'briefcase-outline',
  home: 'home-outline',
  sport: 'run',
  games: 'gamepad-variant-outline',
  society: 'account-group-outline',
};
