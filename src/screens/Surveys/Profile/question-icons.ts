import type { QuestionId } from '../../../../contract/surveys/questions';
import type { IconName } from '../../../components/Icon';

export const QUESTION_ICONS: Record<QuestionId, IconName> = {
  gender: 'account-outline',
  postcode: 'map-marker-outline',
  area: 'city-variant-outline',
  education: 'school-outline',
  relationship: 'heart-outline',
  employment: 'briefcase-outline',
  industry: 'factory',
  jobLevel: 'badge-account-outline',
  companySize: 'office-building-outline',
  householdSize: 'account-multiple-outline',
  income: 'cash-multiple',
  children: 'baby-face-outline',
  housing: 'home-outline',
  cars: 'car-outline',
  pets: 'paw-outline',
  shoppingRole: 'cart-outline',
  devices: 'devices',
  interests: 'palette-outline',
  trips: 'bag-suitcase-outline',
  health: 'heart-pulse',
  ethnicity: 'earth',
};
