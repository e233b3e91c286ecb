import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import Card from '../../components/Card';
import Label from '../../components/Label';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import { useApi } from '../../libs/hooks/useApi';
import { useFormat } from '../../libs/hooks/useFormat';
import { useUnit } from '../../libs/hooks/useUnit';
import { space } from '../../libs/theme';
import BarGraph from './BarGraph';

const EarningsCard: React.FC = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useUnit();
  const earnings = useApi(ledgerRoutes.earnings, {}, { keepOffline: true });
  const [touched, setTouched] = useState<number>();

  return (
    <Loaded compact query={earnings} rowHeight={156}>
      {({ days }) => {
        const values = days.map(day => day.coins);
        const total = values.reduce((sum, coins) => sum + coins, 0);
        const marked = touched ?? days.length - 1;
        // A bare date would be read as midnight in UTC, which is the day before in the Americas.
        const dateAt = (index: number): string =>
          format.date(`${days[index]?.date}T12:00:00`);
        const reading = `${dateAt(marked)} · ${unit.worded(values[marked] ?? 0)}`;
        return (
          <Card look="outline">
            <Row spread wrap>
              <Label role="heading" variant="control">
                {t('wallet.last30Days')}
              </Label>
              <Label variant="control" tone="accent">
                {unit.amount(total)}
              </Label>
            </Row>
            <View>
              {total === 0 && (
                <Label variant="note" tone="muted" center style={styles.blank}>
                  {t('wallet.noEarnings')}
                </Label>
              )}
              <BarGraph
                label={t('wallet.last30Days')}
                values={values}
                marked={marked}
                reading={reading}
                onMark={setTouched}
              />
            </View>
            {touched === undefined ? (
              <Row spread>
                <Label variant="note" tone="muted">
                  {dateAt(0)}
                </Label>
                <Label variant="note" tone="muted">
                  {t('common.today')}
                </Label>
              </Row>
            ) : (
              <Label variant="note" weight="semibold" center>
                {reading}
              </Label>
            )}
          </Card>
        );
      }}
    </Loaded>
  );
};

const styles = StyleSheet.create({
  blank: { position: 'absolute', top: space.l, start: 0, end: 0 },
});

export default EarningsCard;
