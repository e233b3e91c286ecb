import { StyleSheet } from 'react-native';
import Column from '../../components/Column';
import Row from '../../components/Row';
import { useColors } from '../../libs/hooks/useColors';
import { radius, space } from '../../libs/theme';

const STEPS = [
  { place: 'second', index: 1, minHeight: 64 },
  { place: 'first', index: 0, minHeight: 84 },
  { place: 'third', index: 2, minHeight: 52 },
] as const;

interface PodiumProps<Item> {
  /** Best first. Only the first three are shown. */
  items: Item[];
  renderAbove?(item: Item): React.ReactNode;
  renderInside(
    item: Item,
    place: (typeof STEPS)[number]['place'],
  ): React.ReactNode;
}

/** Three steps on a dark card, with the highest in the middle. */
const Podium = <Item,>({
  items,
  renderAbove,
  renderInside,
}: PodiumProps<Item>): React.ReactNode => {
  const { sheen } = useColors();
  return (
    <Row style={styles.podium}>
      {STEPS.map(({ place, index, minHeight }) => {
        const item = items[index];
        return (
          <Column key={place} accessible fill align="center" gap="xs">
            {item !== undefined && renderAbove?.(item)}
            <Column
              align="center"
              style={[
                styles.step,
                { minHeight, backgroundColor: sheen },
                item === undefined && styles.vacant,
              ]}
            >
              {item !== undefined && renderInside(item, place)}
            </Column>
          </Column>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  podium: { alignItems: 'flex-end' },
  step: {
    gap: 0,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.m,
  },
  vacant: { opacity: 0.4 },
});

export default Podium;
