import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Label from '../../components/Label';
import { useFormat } from '../../libs/hooks/useFormat';
import { space } from '../../libs/theme';

export interface ThreadPart {
  seq: number;
  at: string;
  node: React.ReactNode;
}

interface ThreadProps {
  header: React.ReactNode;
  /** In any order. */
  parts: ThreadPart[];
  /** Leaves the header in view instead of following the newest part. */
  staysAtTop?: boolean;
  /** Shown after the parts. */
  children?: React.ReactNode;
}

export const toParts = <Item extends Omit<ThreadPart, 'node'>>(
  items: Item[],
  draw: (item: Item) => React.ReactNode,
): ThreadPart[] =>
  items.map(item => ({ seq: item.seq, at: item.at, node: draw(item) }));

/** A ticket's messages and events in order, under their days. */
const Thread: React.FC<ThreadProps> = ({
  header,
  parts,
  staysAtTop,
  children,
}) => {
  const format = useFormat();
  const scroller = useRef<ScrollView>(null);
  const follow = (): void => {
    if (!staysAtTop) {
      scroller.current?.scrollToEnd({ animated: false });
    }
  };
  const ordered = parts
    .map(part => ({ ...part, day: format.day(part.at) }))
    .sort((one, other) => one.seq - other.seq);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={follow}
      onContentSizeChange={follow}
      contentContainerStyle={styles.content}
    >
      {header}
      {ordered.map(({ seq, day, node }, index) => (
        <Fragment key={seq}>
          {day !== ordered[index - 1]?.day && (
            <Label variant="note" tone="muted" center>
              {day}
            </Label>
          )}
          {node}
        </Fragment>
      ))}
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: space.m, padding: space.l },
});

export default Thread;
