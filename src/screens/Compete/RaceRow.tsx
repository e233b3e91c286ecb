import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { competeRoutes } from '../../../contract/compete/routes';
import type { Race } from '../../../contract/compete/schemas';
import ActionRow from '../../components/ActionRow';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Countdown from '../../components/Countdown';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useFormat } from '../../libs/hooks/useFormat';
import { useRoundName } from '../../libs/hooks/useRoundName';
import { useUnit } from '../../libs/hooks/useUnit';
import JoinButton from './JoinButton';
import { prizeWon } from './prize-won';

interface RaceRowProps {
  race: Race;
}

/** A race that is still to come, or over. */
const RaceRow: React.FC<RaceRowProps> = ({ race }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const unit = useUnit();
  const name = useRoundName('compete.race.names', race);
  const open = (): void => navigation.navigate('Race', { id: race.id });
  const { me, status } = race;

  if (status === 'upcoming') {
    const amount = unit.amount(
      race.prizes.reduce((sum, prize) => sum + prize, 0),
    );
    return (
      <Card look="outline">
        <ActionRow
          title={name}
          onPress={open}
          action={
            me ? (
              <Badge look="brand" label={t('compete.race.joined')} />
            ) : (
              <JoinButton small race={race} />
            )
          }
        >
          <Countdown
            until={race.startsAt}
            outdates={competeRoutes.races}
            word={time => t('compete.race.startsWithPrizes', { time, amount })}
          />
        </ActionRow>
      </Card>
    );
  }

  const prize = prizeWon(race);
  const date = format.date(race.endsAt);
  const result = me?.rank
    ? t('compete.race.endedWithRank', { date, rank: me.rank })
    : t('compete.race.ended', { date });
  return (
    <Card onPress={open}>
      <Row gap="xs">
        <Column fill>
          <ActionRow
            title={name}
            action={
              prize !== undefined && (
                <Badge
                  look="good"
                  label={t('compete.race.won', { amount: unit.amount(prize) })}
                />
              )
            }
          >
            <Label variant="note" tone="muted">
              {status === 'final' ? result : t('compete.race.status.counting')}
            </Label>
          </ActionRow>
        </Column>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
};

export default RaceRow;
