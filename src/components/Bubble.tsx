import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { radius } from '../libs/theme';
import Label from './Label';
import Touchable from './Touchable';

interface BubbleProps {
  /** Written by the person looking at it. */
  mine: boolean;
  author?: string;
  text: string;
  /** The time, or how sending is going. */
  footnote: string;
  /** For words that stand in for a message, such as "removed". */
  faded?: boolean;
  /** Opens the message's menu. */
  onLongPress?(): void;
  /** Shown under the text. */
  children?: React.ReactNode;
}

/** One message in a ticket or in chat. */
const Bubble: React.FC<BubbleProps> = ({
  mine,
  author,
  text,
  footnote,
  faded,
  onLongPress,
  children,
}) => {
  const { t } = useTranslation();
  const colors = useColors();
  const side = mine ? styles.mine : styles.theirs;
  const style = [
    styles.bubble,
    side,
    { backgroundColor: mine ? colors.tint : colors.card },
  ];
  const content = (
    <>
      {author ? (
        <Label variant="note" weight="semibold" tone="accent">
          {author}
        </Label>
      ) : null}
      {text ? (
        <Label
          tone={faded ? 'muted' : 'text'}
          selectable={!onLongPress}
          ownDirection
        >
          {text}
        </Label>
      ) : null}
      {children}
      <Label variant="badge" weight="regular" tone="muted" style={side}>
        {footnote}
      </Label>
    </>
  );
  return onLongPress ? (
    <Touchable
      onLongPress={onLongPress}
      accessibilityActions={[{ name: 'longpress', label: t('common.options') }]}
      onAccessibilityAction={onLongPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
};

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.l,
  },
  mine: { alignSelf: 'flex-end' },
  theirs: { alignSelf: 'flex-start' },
});

export default Bubble;
