import { ScrollView, StyleSheet } from 'react-native';
import { usePullToRefresh } from '../libs/hooks/usePullToRefresh';
import { space, type Space } from '../libs/theme';

interface BodyProps {
  gap?: Space;
  onRefresh?(): Promise<unknown>;
  children: React.ReactNode;
}

/** A screen's padded, scrolling content. */
const Body: React.FC<BodyProps> = ({ gap = 'm', onRefresh, children }) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    refreshControl={usePullToRefresh(onRefresh)}
    contentContainerStyle={[styles.content, { gap: space[gap] }]}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.l },
});

export default Body;
