import { offerRoutes } from '../../../contract/offers/routes';
import { earnTab } from '../../libs/utils/tabs.utils';
import { openDestination } from '../../services/navigation.service';
import { refresh } from '../../services/query.service';

export const browseOffers = (): void => {
  refresh(offerRoutes.list);
  openDestination({ name: 'Tabs', params: earnTab('offers') });
};
