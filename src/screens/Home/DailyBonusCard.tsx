import { useTranslation } from 'react-i18next';
import { accountRoutes } from '../../../contract/accounts/routes';
import { bonusRoutes } from '../../../contract/bonuses/routes';
import { dailyCoins } from '../../../contract/bonuses/rules';
import ActionRow from '../../components/ActionRow';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Countdown from '../../components/Countdown';
import { useAction } from '../../libs/hooks/useAction';
import { useUnit } from '../../libs/hooks/useUnit';
import { updateCached } from '../../services/query.service';
import HomeSection from './HomeSection';
import StreakWeek from './StreakWeek';
import { useAnnounceClaim } from './useAnnounceClaim';

const DailyBonusCard: React.FC = () => {
  const { t } = useTranslation();
  const unit = useUnit();
  // In dollars, 15 today and 20 tomorrow would both be $0.02.
  const inCoins = unit.isCoins ? unit.amount : unit.other;
  const announce = useAnnounceClaim();
  const claim = useAction(bonusRoutes.claimDaily, {
    refreshes: [bonusRoutes.daily, accountRoutes.me],
    onDone: bonus => {
      updateCached(bonusRoutes.daily, {}, () => bonus);
      announce(bonus.coins);
    },
  });

  return (
    <HomeSection route={bonusRoutes.daily} height={142}>
      {({ day, coins, claimed, nextClaimAt }) => (
        <Card look="outline">
          <ActionRow
            title={t('bonuses.daily.title', { day })}
            action={
              claimed ? (
                <Badge look="good" label={t('bonuses.claimed')} />
              ) : (
                <Button
                  small
                  needsNetwork
                  look="claim"
                  label={t('bonuses.claimAmount', {
                    amount: inCoins(coins),
                  })}
                  busy={claim.busy}
                  onPress={() => claim.run({})}
                />
              )
            }
          >
            <Countdown
              until={nextClaimAt}
              outdates={bonusRoutes.daily}
              word={time =>
                t(claimed ? 'bonuses.daily.next' : 'bonuses.daily.tomorrow', {
                  time,
                  amount: inCoins(dailyCoins(day + 1)),
                })
              }
            />
          </ActionRow>
          <StreakWeek today={day} claimed={claimed} />
        </Card>
      )}
    </HomeSection>
  );
};

export default DailyBonusCard;
