import { StyleSheet } from 'react-native';
import type { TypeVariant } from '../libs/theme';
import Column from './Column';
import Icon, { type IconName } from './Icon';
import Label from './Label';
import Row from './Row';

interface PointsProps {
  points: [icon: IconName, text: string][];
  variant?: TypeVariant;
}

/** A few sentences, each behind its icon. */
const Points: React.FC<PointsProps> = ({ points, variant }) => (
  <Column gap="m">
    {points.map(([icon, text]) => (
      <Row key={icon} gap="m" style={styles.point}>
        <Icon name={icon} size={20} tone="accent" />
        <Label variant={variant} fill>
          {text}
        </Label>
      </Row>
    ))}
  </Column>
);

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' } });

export default Points;
