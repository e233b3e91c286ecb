import { StyleSheet } from 'react-native';
import Button, { type ButtonProps } from '../../components/Button';
import Column from '../../components/Column';
import Disc from '../../components/Disc';
import Label from '../../components/Label';
import Row from '../../components/Row';
import Card from '../../components/Card';

interface MemberRowProps {
  name: string;
  detail?: string;
  /** Lifts the block or the mute. */
  action: ButtonProps;
}

const MemberRow: React.FC<MemberRowProps> = ({ name, detail, action }) => (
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
      <Button small needsNetwork look="outline" {...action} />
    </Row>
  </Card>
);

// Any narrower, and the button moves to a line of its own.
const styles = StyleSheet.create({ text: { minWidth: 130 } });

export default MemberRow;
