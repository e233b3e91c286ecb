import { useState } from 'react';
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
  // The button stays until the standings have been read again.
  const [joined, setJoined] = useState(false);
  const join = useAction(competeRoutes.joinRace, {
    refreshes: [competeRoutes.races, competeRoutes.race],
    onDone: () => {
      setJoined(true);
      toastSuccess(t('compete.race.welcome'));
    },
  });
  return (
    useMe(me => me.role === 'member') && (
      <Button
        needsNetwork
        small={small}
        label={t(joined ? 'compete.race.joined' : 'compete.race.join')}
        disabled={joined}
        busy={join.busy && !joined}
        onPress={() => join.run({ params: { id: race.id } })}
      />
    )
  );
};

export default JoinButton;
