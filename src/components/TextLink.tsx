import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, space } from '../libs/theme';
import Label from './Label';
import Touchable from './Touchable';

export interface TextLinkProps {
  label: string;
  onPress(): void;
}

const TextLink: React.FC<TextLinkProps> = ({ label, onPress }) => (
  <Touchable onPress={() => onPress()} style={styles.link}>
    <Label variant="note" weight="semibold" tone="accent">
      {label}
    </Label>
  </Touchable>
);

const styles = StyleSheet.create({
  // A full touch target that takes only a line's room.
  link: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    marginVertical: -space.m,
    justifyContent: 'center',
  },
});

export default TextLink;
