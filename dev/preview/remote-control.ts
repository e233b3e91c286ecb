import {
  openDestination,
  rootNavigation,
} from '../../src/services/navigation.service';
import { queryClient } from '../../src/services/query.service';
import { findMisfits } from './misfits';

// What `npm run screens` needs of the running app.
Object.assign(window, {
  remote: {
    isReady: rootNavigation.isReady,
    open: openDestination,
    refetch: () => queryClient.invalidateQueries(),
    findMisfits,
  },
});
