import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../libs/hooks/useColors';
import { space } from '../libs/theme';
import Button, { type ButtonProps } from './Button';
import Icon, { type IconName } from './Icon';
import Label from './Label';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  action?: ButtonProps;
}

const EmptyState: React.FC<EmptyStateProps> = ({
  icon,
  title,
  detail,
  action,
}) => {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <View aria-hidden style={styles.picture}>
        <Svg width={168} height={128} style={StyleSheet.absoluteFill}>
          <Circle cx={120} cy={44} r={36} fill={colors.card} />
          <Path
            d="M84 14a50 50 0 1 1 0 100H42a8 8 0 0 1-8-8V64a50 50 0 0 1 50-50Z"
            fill={colors.tint}
          />
          <Path d="m22 18 3 8 8 3-8 3-3 8-3-8-8-3 8-3Z" fill={colors.brand} />
          <Circle cx={148} cy={98} r={6} fill={colors.brand} />
          <Circle cx={16} cy={84} r={4} fill={colors.track} />
        </Svg>
        <View>
          <Icon name={icon} size={48} tone="accent" />
        </View>
      </View>
      <Label variant="body" weight="semibold" center>
        {title}
      </Label>
      {detail ? (
        <Label tone="muted" center>
          {detail}
        </Label>
      ) : null}
      {action && (
        <Button look="outline" small {...action} style={styles.action} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.xxl,
  },
  picture: {
    width: 168,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { marginTop: space.s, minWidth: 140 },
});

export default EmptyState;
