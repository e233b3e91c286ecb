import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TicketHead } from '../../../contract/support/schemas';
import Column from '../../components/Column';
import Disc from '../../components/Disc';
import Label from '../../components/Label';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { useColors } from '../../libs/hooks/useColors';
import { radius, space } from '../../libs/theme';
import StatusBadge from './StatusBadge';
import { CATEGORY_ICONS } from './ticket-looks';

interface TicketRowProps {
  ticket: TicketHead & { preview: string };
  /** Shown after the ticket's number. */
  notes: (string | null)[];
  /** Takes the status badge's place. */
  badge?: React.ReactNode;
  unread?: boolean;
  onPress(): void;
}

const TicketRow: React.FC<TicketRowProps> = ({
  ticket,
  notes,
  badge,
  unread,
  onPress,
}) => {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.row, { borderColor: colors.hairline }]}
    >
      <View>
        <Disc icon={CATEGORY_ICONS[ticket.category]} size={44} />
        {unread && (
          <View
            role="img"
            aria-label={t('common.unread')}
            style={[
              styles.mark,
              { backgroundColor: colors.brand, borderColor: colors.page },
            ]}
          />
        )}
      </View>
      <Column fill>
        <Row spread>
          <Label
            variant="control"
            weight={unread ? 'bold' : undefined}
            numberOfLines={2}
            ownDirection
          >
            {ticket.subject}
          </Label>
          {badge ?? <StatusBadge ticket={ticket} />}
        </Row>
        <Row>
          <Label
            weight={unread ? 'semibold' : undefined}
            numberOfLines={1}
            ownDirection
          >
            {ticket.preview || t(`support.categories.${ticket.category}`)}
          </Label>
        </Row>
        <Label variant="note" tone="muted">
          {[ticket.number, ...notes]
            .filter(Boolean)
            // Isolated, so that a Latin name cannot reorder an Arabic line.
            .map(note => `\u2068${note}\u2069`)
            .join(' · ')}
        </Label>
      </Column>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.m,
    paddingVertical: space.m,
    borderBottomWidth: 1,
  },
  mark: {
    position: 'absolute',
    top: -2,
    end: -2,
    width: 16,
    height: 16,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});

export default TicketRow;
