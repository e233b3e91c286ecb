import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { accountRoutes } from '../../../contract/accounts/routes';
import { bonusRoutes } from '../../../contract/bonuses/routes';
import type { Drop } from '../../../contract/bonuses/schemas';
import ActionRow from '../../components/ActionRow';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Countdown from '../../components/Countdown';
import Icon from '../../components/Icon';
import { useAction } from '../../libs/hooks/useAction';
import { useApi } from '../../libs/hooks/useApi';
import { useUnit } from '../../libs/hooks/useUnit';
import { space } from '../../libs/theme';
import { withItem } from '../../libs/utils/page.utils';
import { serverNow } from '../../libs/utils/server-time.utils';
import { updateCached } from '../../services/query.service';
import { useAnnounceClaim } from './useAnnounceClaim';

interface DropCardProps {
  drop: Drop;
  nextStartsAt: string | null;
}

const RECOUNT_SECONDS = 15;

const DropCard: React.FC<DropCardProps> = ({ drop, nextStartsAt }) => {
  const { t } = useTranslation();
  const unit = useUnit();
  const announce = useAnnounceClaim();
  const placesLeft = drop.maxClaims - drop.claims;
  const isOpen =
    !drop.claimed && placesLeft > 0 && serverNow() < new Date(drop.endsAt);
  // Keeps the places left true while they can still matter.
  useApi(
    bonusRoutes.drops,
    {},
    {
      keepOffline: true,
      enabled: useIsFocused() && isOpen,
      refetchEverySeconds: RECOUNT_SECONDS,
    },
  );
  const claim = useAction(bonusRoutes.claimDrop, {
    refreshes: [bonusRoutes.drops, accountRoutes.me],
    onDone: claimed => {
      updateCached(bonusRoutes.drops, {}, withItem(claimed));
      announce(claimed.coinsEach);
    },
  });

  return (
    <Card look="ink" style={styles.card}>
      <ActionRow
        leading={<Icon name="parachute-outline" size={32} tone="brand" />}
        title={t('bonuses.drop.title', { amount: unit.amount(drop.coinsEach) })}
        action={
          isOpen ? (
            <Button
              small
              needsNetwork
              label={t('bonuses.claim')}
              busy={claim.busy}
              onPress={() => claim.run({ params: { id: drop.id } })}
            />
          ) : (
            <Badge
              look={drop.claimed ? 'good' : 'outline'}
              label={t(
                drop.claimed
                  ? 'bonuses.claimed'
                  : 'bonuses.refusals.drop_ended',
              )}
            />
          )
        }
      >
        {isOpen || !nextStartsAt ? (
          <Countdown
            until={drop.endsAt}
            outdates={bonusRoutes.drops}
            word={time => t('bonuses.drop.status', { time, count: placesLeft })}
          />
        ) : (
          <Countdown
            until={nextStartsAt}
            outdates={bonusRoutes.drops}
            word={time => t('bonuses.drop.next', { time })}
          />
        )}
      </ActionRow>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingVertical: space.l } });

export default DropCard;
