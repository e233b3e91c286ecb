import { StyleSheet } from 'react-native';
import type { LedgerEntry } from '../../../contract/ledger/schemas';
import Label from '../../components/Label';
import { useUnit } from '../../libs/hooks/useUnit';
import type { TypeVariant } from '../../libs/theme';
import { toneOf } from './entry-looks';

interface EntrySumProps {
  entry: LedgerEntry;
  variant: TypeVariant;
}

const EntrySum: React.FC<EntrySumProps> = ({ entry, variant }) => (
  <Label
    variant={variant}
    tone={toneOf(entry)}
    numberOfLines={1}
    adjustsFontSizeToFit
    style={entry.status === 'reversed' && styles.struck}
  >
    {useUnit().signed(entry.coins)}
  </Label>
);

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});

export default EntrySum;
