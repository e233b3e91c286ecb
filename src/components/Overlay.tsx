import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../libs/hooks/useColors';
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

/** The scrim and panel under sheets and dialogs. It is open while it is rendered. */
const Overlay: React.FC<OverlayProps> = ({
  label,
  place,
  onClose,
  panelStyle,
  children,
}) => {
  const { t } = useTranslation();
  const colors = useColors();
  const reducedMotion = useReducedMotion();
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

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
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
      {/* A native modal covers the app's own toasts. */}
      <Toasts />
    </Modal>
  );
};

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
