import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../libs/hooks/useColors';
import { space } from '../libs/theme';
import OfflineBar from './OfflineBar';
import TopBar, { type TopBarProps } from './TopBar';
import WorkingBar from './WorkingBar';

interface ScreenProps extends TopBarProps {
  /** Stays at the bottom, above the keyboard. */
  footer?: React.ReactNode;
  /** Usually a `Body` or a `PagedList`. */
  children: React.ReactNode;
}

const Screen: React.FC<ScreenProps> = ({ footer, children, ...topBar }) => {
  const insets = useSafeAreaInsets();
  const paddingBottom = topBar.tab ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: useColors().page,
          paddingTop: insets.top,
          paddingBottom,
        },
      ]}
    >
      <TopBar {...topBar} />
      <WorkingBar />
      <OfflineBar />
      {/* Edge-to-edge Android does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
});

export default Screen;
