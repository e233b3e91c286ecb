import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useColors } from '../libs/hooks/useColors';
import { useIsCovered } from '../libs/hooks/useIsCovered';
import { useDirection } from '../libs/hooks/useLanguage';
import { useReducedMotion } from '../libs/hooks/useReducedMotion';
import { space } from '../libs/theme';
import Toasts from './Toasts';

interface OverlayProps {
  /** What a screen reader calls it. */
  label: string;
  place: 'bottom' | 'center';
  onClose(): void;
  panelStyle: StyleProp<ViewStyle>;
  children: React.ReactNode;
}

// React Native has this, but its TypeScript types leave it out.
const { Context: OuterScroll } = ScrollView as typeof ScrollView & {
  Context: React.Context<null>;
};

const OpenOverlay: React.FC<OverlayProps> = ({
  label,
  place,
  onClose,
  panelStyle,
  children,
}) => {
  const { t } = useTranslation();
  const colors = useColors();
  const reducedMotion = useReducedMotion();
  // KeyboardAvoidingView knows only of a keyboard that opens after it, so close any before a field can focus.
  useState(() => Keyboard.dismiss());
  const [arrival] = useState(() => new Animated.Value(reducedMotion ? 1 : 0));
  useEffect(() => {
    Animated.timing(arrival, {
      toValue: 1,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [arrival]);
  const translateY = arrival.interpolate({
    inputRange: [0, 1],
    outputRange: [place === 'bottom' ? 320 : 24, 0],
  });

  const layers = (
    <>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim, opacity: arrival },
        ]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[
          styles[place],
          {
            direction: useDirection(),
            paddingTop: useSafeAreaInsets().top + space.xxl,
          },
        ]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.panel,
            { backgroundColor: colors.page, transform: [{ translateY }] },
            panelStyle,
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      <Toasts />
    </>
  );

  // iOS presents one Modal at a time, and freezes when two open or close together.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>
      {/* As in a Modal, a list in here is not part of the screen's scrolling. */}
      <OuterScroll value={null}>{layers}</OuterScroll>
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {layers}
    </Modal>
  );
};

/** The scrim and panel under sheets and dialogs. It is open while it is rendered and its screen is on show. */
const Overlay: React.FC<OverlayProps> = overlay =>
  !useIsCovered() && <OpenOverlay {...overlay} />;

const styles = StyleSheet.create({
  bottom: { flex: 1, justifyContent: 'flex-end' },
  center: { flex: 1, justifyContent: 'center', paddingHorizontal: space.xxl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    overflow: 'hidden',
  },
});

export default Overlay;
