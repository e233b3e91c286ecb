import { StyleSheet } from 'react-native';
import type { EventKind } from '../../../contract/support/agent-schemas';
import Banner from '../../components/Banner';
import Icon, { type IconName } from '../../components/Icon';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { space } from '../../libs/theme';

interface EventLineProps {
  kind: EventKind;
  text: string;
}

const EVENT_ICONS: Record<EventKind, IconName> = {
  credited: 'check-circle',
  partner_confirmed: 'check-decagram',
  approved: 'check-circle',
  held: 'shield-search',
  waiting: 'clock-outline',
  declined: 'close-circle',
  followed_up: 'bell-outline',
  country_changed: 'earth',
  cancelled: 'cancel',
  closed: 'check',
  expired: 'check',
  reopened: 'refresh',
  assigned: 'account-check-outline',
  released: 'account-remove-outline',
  lapsed: 'timer-sand-complete',
  marked_open: 'tag-outline',
  marked_answered: 'tag-outline',
};

/** What concerns coins gets a banner; the rest is a quiet line. */
const BANNER_LOOKS: Partial<Record<EventKind, 'good' | 'tint' | 'bad'>> = {
  credited: 'good',
  partner_confirmed: 'good',
  approved: 'good',
  held: 'tint',
  declined: 'bad',
};

/** Something that happened to a ticket, drawn so that it is never taken for a reply. */
const EventLine: React.FC<EventLineProps> = ({ kind, text }) => {
  const look = BANNER_LOOKS[kind];
  return look ? (
    <Banner look={look} icon={EVENT_ICONS[kind]} title={text} />
  ) : (
    <Row gap="xs" style={styles.line}>
      <Icon name={EVENT_ICONS[kind]} size={16} tone="muted" />
      <Label variant="note" tone="muted" center>
        {text}
      </Label>
    </Row>
  );
};

const styles = StyleSheet.create({
  line: { justifyContent: 'center', paddingHorizontal: space.s },
});

export default EventLine;
