import { FlatList, StyleSheet, View } from 'react-native';
import type { Place, Standing } from '../../../contract/compete/schemas';
import Column from '../../components/Column';
import { useColors } from '../../libs/hooks/useColors';
import { usePullToRefresh } from '../../libs/hooks/usePullToRefresh';
import { space } from '../../libs/theme';
import StandingRow from './StandingRow';

interface StandingListProps {
  standings: Standing[];
  /** Stays in view under the list. */
  me?: Place | null;
  prizes?: number[];
  header: React.ReactNode;
  empty?: React.ReactElement;
  onRefresh(): Promise<unknown>;
}

const StandingList: React.FC<StandingListProps> = ({
  standings,
  me,
  prizes = [],
  header,
  empty,
  onRefresh,
}) => {
  const { hairline } = useColors();
  const prizeAt = (rank: number | null): number | undefined =>
    prizes[(rank ?? 0) - 1];
  return (
    <>
      <FlatList
        tabIndex={0}
        data={standings}
        renderItem={({ item }) => (
          <StandingRow {...item} prize={prizeAt(item.rank)} />
        )}
        ListHeaderComponent={
          <Column gap="m" style={styles.header}>
            {header}
          </Column>
        }
        ListEmptyComponent={empty}
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={styles.content}
      />
      {me && (
        <View style={[styles.mine, { borderColor: hairline }]}>
          <StandingRow
            isMe
            rank={me.rank}
            coins={me.coins}
            prize={prizeAt(me.rank)}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.l },
  header: { marginBottom: space.s },
  mine: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopWidth: 1,
  },
});

export default StandingList;
