import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { space, type Tone } from '../libs/theme';
import Column from './Column';
import Icon, { type IconName } from './Icon';
import Label from './Label';
import Row from './Row';
import Touchable, { type TouchableProps } from './Touchable';

export interface MenuRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked'
> {
  label: string;
  icon?: IconName;
  detail?: string;
  /** The current setting, shown at the end. */
  value?: string;
  tone?: Tone;
  /** Takes the chevron's place; null leaves it empty. */
  trailing?: React.ReactNode;
  /** Given when the row is one of a set to choose from. */
  chosen?: boolean;
  onPress?(): void;
}

const MenuRow: React.FC<MenuRowProps> = ({
  label,
  icon,
  detail,
  value,
  tone,
  trailing,
  chosen,
  onPress,
  ...access
}) => {
  const isChoice = chosen !== undefined;
  const style = [styles.row, { borderColor: useColors().hairline }];
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'muted'} />}
      <Column fill>
        <Row spread wrap style={styles.heading}>
          <Label variant="control" weight="medium" tone={tone}>
            {label}
          </Label>
          {value ? <Label tone="muted">{value}</Label> : null}
        </Row>
        {detail ? (
          <Label variant="note" tone="muted">
            {detail}
          </Label>
        ) : null}
      </Column>
      {chosen && <Icon name="check-circle" tone="figure" />}
      {trailing === undefined && onPress && !isChoice ? (
        <Icon name="chevron-right" tone="muted" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={chosen}
      {...access}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 54,
    paddingVertical: space.s,
    borderBottomWidth: 1,
  },
  heading: { rowGap: 2 },
});

export default MenuRow;
