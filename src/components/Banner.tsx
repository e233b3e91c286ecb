import type { Tone } from '../libs/theme';
import Card, { type CardProps } from './Card';
import Column from './Column';
import Icon, { type IconName } from './Icon';
import Label from './Label';
import Row from './Row';

interface BannerProps extends Pick<CardProps, 'look' | 'onPress'> {
  icon: IconName;
  title: string;
  detail?: string;
}

const ICON_TONES: Record<NonNullable<CardProps['look']>, Tone> = {
  plain: 'muted',
  outline: 'muted',
  tint: 'accent',
  good: 'good',
  bad: 'bad',
  ink: 'brand',
};

const Banner: React.FC<BannerProps> = ({
  icon,
  title,
  detail,
  look = 'tint',
  onPress,
}) => (
  <Card look={look} onPress={onPress}>
    <Row gap="m">
      <Icon name={icon} tone={ICON_TONES[look]} />
      <Column fill>
        <Label
          variant={detail ? 'control' : 'secondary'}
          weight="semibold"
          tone={look === 'good' || look === 'bad' ? look : 'text'}
        >
          {title}
        </Label>
        {detail ? (
          <Label variant="note" tone="muted">
            {detail}
          </Label>
        ) : null}
      </Column>
      {onPress && <Icon name="chevron-right" />}
    </Row>
  </Card>
);

export default Banner;
