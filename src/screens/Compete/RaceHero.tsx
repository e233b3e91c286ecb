import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { competeRoutes } from '../../../contract/compete/routes';
import type { Race } from '../../../contract/compete/schemas';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Countdown from '../../components/Countdown';
import Glow from '../../components/Glow';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useRoundName } from '../../libs/hooks/useRoundName';
import { useUnit } from '../../libs/hooks/useUnit';
import { space } from '../../libs/theme';
import Podium from './Podium';

interface RaceHeroProps {
  race: Race;
  /** Given in the list of races, where it opens the race's own screen. */
  onPress?(): void;
}

const RaceHero: React.FC<RaceHeroProps> = ({ race, onPress }) => {
  const { t } = useTranslation();
  const unit = useUnit();
  const name = useRoundName('compete.race.names', race);
  const { status } = race;
  return (
    <Card look="ink" onPress={onPress} style={styles.hero}>
      <Glow />
      <Row>
        <Column fill>
          <Label variant="heading">{name}</Label>
          {status === 'upcoming' || status === 'active' ? (
            <Countdown
              until={status === 'active' ? race.endsAt : race.startsAt}
              outdates={onPress ? competeRoutes.races : competeRoutes.race}
              word={time => t(`compete.race.status.${status}`, { time })}
            />
          ) : (
            <Label variant="note" tone="muted">
              {t(`compete.race.status.${status}`)}
            </Label>
          )}
        </Column>
        {race.me && status !== 'final' && (
          <Badge look="brand" label={t('compete.race.joined')} />
        )}
      </Row>
      <Podium
        items={race.prizes}
        renderInside={(prize, place) => (
          <>
            {place === 'first' && <Icon name="trophy" tone="brand" />}
            <Label variant="control" numberOfLines={1} adjustsFontSizeToFit>
              {unit.amount(prize)}
            </Label>
            <Label variant="note" style={styles.place}>
              {t(`compete.places.${place}`)}
            </Label>
          </>
        )}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  hero: { padding: space.l, gap: space.m },
  place: { opacity: 0.8 },
});

export default RaceHero;
