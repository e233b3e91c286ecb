import type { Screens } from '../../types/navigation.types';
import MyOffersScreen from './MyOffersScreen';
import OfferDetailScreen from './OfferDetailScreen';

export const offerScreens: Screens = {
  OfferDetail: OfferDetailScreen,
  MyOffers: MyOffersScreen,
};
