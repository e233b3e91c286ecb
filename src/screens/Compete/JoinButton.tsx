import { useTranslation } from 'react-i18next';
import { competeRoutes } from '../../../contract/compete/routes';
import type { Race } from '../../../contract/compete/schemas';
import Button from '../../components/Button';
import { useAction } from '../../libs/hooks/useAction';
import { useMe } from '../../libs/hooks/useMe';
import { toastSuccess } from '../../services/toast.service';

interface JoinButtonProps {
  race: Race;
  small?: boolean;
}

/** Hidden from staff, who are not ranked. */
const JoinButton: React.FC<JoinButtonProps> = ({ race, small }) => {
  const { t } = useTranslation();
  const join = useAction(competeRoutes.joinRace, {
    refreshes: [competeRoutes.races, competeRoutes.race],
    onDone: () => toastSuccess(t('compete.race.welcome')),
  });
  return (
    useMe(me => me.role === 'member') && (
      <Button
        needsNetwork
        small={small}
        label={t('compete.race.join')}
        busy={join.busy}
        onPress={() => join.run({ params: { id: race.id } })}
      />
    )
  );
};

export default JoinButton;
