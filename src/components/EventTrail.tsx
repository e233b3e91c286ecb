import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { useFormat } from '../libs/hooks/useFormat';
import { radius, space } from '../libs/theme';
import Column from './Column';
import Label from './Label';

interface EventTrailProps {
  /** Oldest first. */
  events: { title: string; at: string; detail?: string; bad?: boolean }[];
}

const EventTrail: React.FC<EventTrailProps> = ({ events }) => {
  const colors = useColors();
  const format = useFormat();
  return (
    <View role="list">
      {events.map(({ title, at, detail, bad }, index) => {
        const goesOn = index < events.length - 1;
        return (
          <View key={index} accessible role="listitem" style={styles.event}>
            <View style={styles.rail}>
              <View
                style={[
                  styles.dot,
                  { backgroundColor: bad ? colors.bad : colors.brand },
                ]}
              />
              {goesOn && (
                <View
                  style={[styles.thread, { backgroundColor: colors.track }]}
                />
              )}
            </View>
            <Column fill style={goesOn && styles.spaced}>
              <Label weight="semibold" tone={bad ? 'bad' : 'text'}>
                {title}
              </Label>
              <Label variant="note" tone="muted">
                {[format.moment(at), detail].filter(Boolean).join(' · ')}
              </Label>
            </Column>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: space.m },
  rail: { alignItems: 'center', gap: space.xs, paddingTop: space.xs },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
  thread: { flex: 1, width: 2, borderRadius: radius.pill },
  spaced: { paddingBottom: space.m },
});

export default EventTrail;
