import { StyleSheet } from 'react-native';
import Column from '../../components/Column';
import Label from '../../components/Label';
import Touchable from '../../components/Touchable';
import { space } from '../../libs/theme';

interface SumRowProps {
  picture: React.ReactNode;
  title: string;
  /** Joined into one line, without the empty ones. */
  notes: (string | null | undefined)[];
  onPress(): void;
  /** The sum. */
  children: React.ReactNode;
}

const SumRow: React.FC<SumRowProps> = ({
  picture,
  title,
  notes,
  onPress,
  children,
}) => (
  <Touchable onPress={() => onPress()} style={styles.row}>
    {picture}
    <Column fill>
      <Label variant="control" numberOfLines={3}>
        {title}
      </Label>
      <Label variant="note" tone="muted">
        {notes.filter(Boolean).join(' · ')}
      </Label>
    </Column>
    <Column align="end" style={styles.sum}>
      {children}
    </Column>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: 6,
  },
  sum: { maxWidth: '40%' },
});

export default SumRow;
