import { useMemo } from 'react';
import { PanResponder, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../libs/hooks/useColors';
import { radius, space } from '../libs/theme';
import Label from './Label';
import Overlay from './Overlay';

export interface SheetProps {
  title: string;
  /** For content that draws its own heading. */
  hideTitle?: boolean;
  onClose(): void;
  /** Stays below the scrolling content. */
  footer?: React.ReactNode;
  /** For content that is a list, and scrolls by itself. */
  ownScroll?: boolean;
  cornerRadius?: number;
  children: React.ReactNode;
}

const CLOSING_DRAG = 48;

/** Open while it is rendered. */
const Sheet: React.FC<SheetProps> = ({
  title,
  hideTitle,
  onClose,
  footer,
  ownScroll,
  cornerRadius = radius.xl,
  children,
}) => {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.s) + space.s;
  const drag = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderRelease: (_, { dy }) => dy > CLOSING_DRAG && onClose(),
      }),
    [onClose],
  );
  return (
    <Overlay
      label={title}
      place="bottom"
      onClose={onClose}
      panelStyle={{
        paddingBottom,
        borderTopStartRadius: cornerRadius,
        borderTopEndRadius: cornerRadius,
      }}
    >
      <View {...drag.panHandlers} style={styles.head}>
        <View style={[styles.handle, { backgroundColor: useColors().track }]} />
        {!hideTitle && (
          <Label role="heading" variant="heading" center>
            {title}
          </Label>
        )}
      </View>
      {ownScroll ? (
        <View style={[styles.content, styles.shrinks]}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Overlay>
  );
};

const styles = StyleSheet.create({
  head: {
    gap: space.l,
    paddingHorizontal: space.xl,
    paddingTop: space.m,
    paddingBottom: space.l,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.pill,
  },
  content: { gap: space.l, paddingHorizontal: space.xl },
  shrinks: { flexShrink: 1 },
  footer: { gap: space.s, paddingHorizontal: space.xl, paddingTop: space.l },
});

export default Sheet;
