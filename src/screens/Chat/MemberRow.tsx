import { StyleSheet } from 'react-native';
import type { chatRoutes } from '../../../contract/chat/routes';
import type { Route } from '../../../contract/route';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Disc from '../../components/Disc';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useAction } from '../../libs/hooks/useAction';

interface MemberRowProps {
  id: string;
  name: string;
  detail?: string;
  /** Lifts the block or the mute. */
  lift: {
    label: string;
    route: (typeof chatRoutes)['unblock' | 'unmute'];
    refreshes: Route[];
  };
}

const MemberRow: React.FC<MemberRowProps> = ({
  id,
  name,
  detail,
  lift: { label, route, refreshes },
}) => {
  const { run, busy } = useAction(route, { refreshes });
  return (
    <Card>
      <Row gap="m" wrap>
        <Disc name={name} />
        <Column fill style={styles.text}>
          <Label variant="control">{name}</Label>
          {detail ? (
            <Label variant="note" tone="muted">
              {detail}
            </Label>
          ) : null}
        </Column>
        <Button
          small
          needsNetwork
          look="outline"
          label={label}
          busy={busy}
          onPress={() => run({ params: { id } })}
        />
      </Row>
    </Card>
  );
};

// Any narrower, and the button moves to a line of its own.
const styles = StyleSheet.create({ text: { minWidth: 130 } });

export default MemberRow;
