import { useTranslation } from 'react-i18next';
import { PODIUM_SIZE, type Race } from '../../../contract/compete/schemas';
import Amount from '../../components/Amount';
import Card from '../../components/Card';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useFormat } from '../../libs/hooks/useFormat';

interface RaceTermsProps {
  race: Race;
}

interface PrizeBand {
  from: number;
  to: number;
  coins: number;
}

/** The prizes below the podium, with ranks that win the same on one line. */
const lowerPrizesOf = (prizes: number[]): PrizeBand[] => {
  const bands: PrizeBand[] = [];
  prizes.slice(PODIUM_SIZE).forEach((coins, index) => {
    const rank = PODIUM_SIZE + index + 1;
    const last = bands[bands.length - 1];
    if (last?.coins === coins) {
      last.to = rank;
    } else {
      bands.push({ from: rank, to: rank, coins });
    }
  });
  return bands;
};

const RaceTerms: React.FC<RaceTermsProps> = ({ race }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      {lowerPrizesOf(race.prizes).map(({ from, to, coins }) => (
        <Row key={from} spread>
          <Label tone="muted">
            {t(
              from === to
                ? 'compete.race.rankPrize'
                : 'compete.race.ranksPrize',
              { from, to },
            )}
          </Label>
          <Amount coins={coins} variant="secondary" />
        </Row>
      ))}
      {(['startsAt', 'endsAt'] as const).map(edge => (
        <Row key={edge} spread wrap>
          <Label tone="muted">{t(`compete.race.${edge}`)}</Label>
          <Label weight="semibold">{`${format.date(race[edge])} · ${format.time(race[edge])}`}</Label>
        </Row>
      ))}
      <Label variant="note" tone="muted">
        {t('compete.race.rules')}
      </Label>
    </Card>
  );
};

export default RaceTerms;
