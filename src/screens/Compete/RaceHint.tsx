import { useTranslation } from 'react-i18next';
import type { Race } from '../../../contract/compete/schemas';
import Label from '../../components/Label';
import { useMe } from '../../libs/hooks/useMe';
import { useUnit } from '../../libs/hooks/useUnit';

interface RaceHintProps {
  race: Race;
}

/** The member's next move in an active race. */
const RaceHint: React.FC<RaceHintProps> = ({ race: { me } }) => {
  const { t } = useTranslation();
  const unit = useUnit();
  const isStaff = useMe(({ role }) => role !== 'member');

  const hint = (): string => {
    if (isStaff) {
      return t('compete.race.hints.staff');
    }
    if (!me?.rank) {
      return t(me ? 'compete.unranked' : 'compete.race.hints.join');
    }
    return me.coinsToClimb
      ? t('compete.race.hints.climb', {
          amount: unit.worded(me.coinsToClimb),
          rank: me.rank - 1,
        })
      : t('compete.race.hints.leading');
  };

  return (
    <Label variant="note" tone="muted" center>
      {hint()}
    </Label>
  );
};

export default RaceHint;
