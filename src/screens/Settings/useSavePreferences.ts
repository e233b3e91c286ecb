import { accountRoutes } from '../../../contract/accounts/routes';
import { useAction, type Action } from '../../libs/hooks/useAction';
import { showMe } from '../../services/member.service';
import { queryClient } from '../../services/query.service';

export const useSavePreferences = (
  onSaved: () => void,
): Action<typeof accountRoutes.updateMe> =>
  useAction(accountRoutes.updateMe, {
    onDone: async me => {
      await showMe(me);
      onSaved();
      // Boards carry the name, and the survey list follows the languages.
      queryClient.invalidateQueries();
    },
  });
