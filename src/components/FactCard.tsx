import { StyleSheet } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { space } from '../libs/theme';
import Card from './Card';
import Label from './Label';
import Row from './Row';

export interface Fact {
  label: string;
  /** A fact without one is left out. */
  value: string | false | null | undefined;
}

interface FactCardProps {
  facts: Fact[];
  /** The figure that the rest add up to. */
  total?: Fact;
}

const FactCard: React.FC<FactCardProps> = ({ facts, total }) => {
  const colors = useColors();
  return (
    <Card look="outline">
      {facts
        .filter(fact => fact.value)
        .map(({ label, value }) => (
          <Row key={label} accessible spread wrap style={styles.fact}>
            <Label tone="muted">{label}</Label>
            <Label weight="medium" selectable>
              {value}
            </Label>
          </Row>
        ))}
      {total && (
        <Row
          accessible
          spread
          wrap
          style={[styles.fact, styles.total, { borderColor: colors.hairline }]}
        >
          <Label variant="control">{total.label}</Label>
          <Label variant="figure" tone="figure">
            {total.value}
          </Label>
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  fact: { rowGap: 0 },
  total: { paddingTop: space.s, borderTopWidth: 1 },
});

export default FactCard;
