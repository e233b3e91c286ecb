import { accountRoutes } from '../../../contract/accounts/routes';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import { walletSchema } from '../../../contract/ledger/schemas';
import { refresh, updateCached } from '../../services/query.service';
import type { Reactions } from './live.types';

export const walletReactions: Reactions = {
  balance: {
    update: event => {
      updateCached(
        accountRoutes.me,
        {},
        me => me && { ...me, ...walletSchema.parse(event) },
      );
      refresh(ledgerRoutes.history);
    },
  },
};
