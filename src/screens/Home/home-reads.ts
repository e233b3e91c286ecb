import { bonusRoutes } from '../../../contract/bonuses/routes';

export const HOME_READS = [
  bonusRoutes.daily,
  bonusRoutes.drops,
  bonusRoutes.missions,
];
