import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { useReducedMotion } from '../libs/hooks/useReducedMotion';
import { radius, space } from '../libs/theme';
import Card from './Card';
import Column from './Column';
import Row from './Row';

export interface SkeletonProps {
  rows?: number;
  rowHeight?: number;
  /** Two upright tiles in each row, for a grid. */
  tiles?: boolean;
}

const Skeleton: React.FC<SkeletonProps> = ({
  tiles,
  rows = tiles ? 2 : 4,
  rowHeight = 88,
}) => {
  const { t } = useTranslation();
  const shade = { backgroundColor: useColors().track };
  const reducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0.8));

  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.4), fadeTo(0.8)]));
    if (!reducedMotion) {
      pulse.start();
    }
    return () => pulse.stop();
  }, [opacity, reducedMotion]);

  const picture = <View style={[styles.picture, shade]} />;
  const lines = (
    <>
      <View style={[styles.line, shade]} />
      <View style={[styles.line, styles.short, shade]} />
    </>
  );
  const tile = (
    <Card style={styles.tile}>
      {picture}
      <Column gap="s">{lines}</Column>
    </Card>
  );
  return (
    <Animated.View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.rows, { opacity }]}
    >
      {Array.from({ length: rows }, (_, index) =>
        tiles ? (
          <Row key={index} gap="m">
            {tile}
            {tile}
          </Row>
        ) : (
          <Card key={index} style={{ minHeight: rowHeight }}>
            <Row gap="m">
              {picture}
              <Column gap="s" fill>
                {lines}
              </Column>
            </Row>
          </Card>
        ),
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  rows: { gap: space.m },
  tile: { flex: 1, height: 180, justifyContent: 'space-between' },
  picture: { width: 44, height: 44, borderRadius: radius.m },
  line: { width: '70%', height: 12, borderRadius: radius.pill },
  short: { width: '40%' },
});

export default Skeleton;
