import { StyleSheet } from 'react-native';
import { useFontScale } from '../libs/hooks/useFontScale';
import { TOUCH_TARGET } from '../libs/theme';
import Column from './Column';
import Label from './Label';
import Row from './Row';
import Touchable from './Touchable';

interface ActionRowProps {
  title: string;
  leading?: React.ReactNode;
  action: React.ReactNode;
  /** Makes the text a control of its own, beside the action. */
  onPress?(): void;
  /** The lines under the title. */
  children: React.ReactNode;
}

const ROOM_FOR_TEXT = 150;

/** A card's title and notes, with an action at the end that drops below them when there is no room. */
const ActionRow: React.FC<ActionRowProps> = ({
  title,
  leading,
  action,
  onPress,
  children,
}) => {
  const style = [styles.text, { flexBasis: ROOM_FOR_TEXT * useFontScale() }];
  const text = (
    <Row gap="m">
      {leading}
      <Column fill>
        <Label variant="control">{title}</Label>
        {children}
      </Column>
    </Row>
  );
  return (
    <Row wrap>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={style}>
          {text}
        </Touchable>
      ) : (
        <Column style={style}>{text}</Column>
      )}
      {action ? <Column style={styles.action}>{action}</Column> : null}
    </Row>
  );
};

const styles = StyleSheet.create({
  text: {
    // Takes nearly all the spare room, so the action widens only on a line of its own.
    flexGrow: 1000,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  action: { flexGrow: 1 },
});

export default ActionRow;
