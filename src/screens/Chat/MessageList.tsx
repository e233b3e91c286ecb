import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { ChatMessage } from '../../../contract/chat/schemas';
import Body from '../../components/Body';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import { useIsLive } from '../../libs/stores/connection.store';
import { space } from '../../libs/theme';
import MessageRow from './MessageRow';
import type { Room } from './useRoom';

interface MessageListProps {
  room: Room;
  onHold(messageId: number): void;
  ref: React.Ref<FlatList<ChatMessage>>;
}

// Follows new messages, unless the reader has scrolled back.
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

const MessageList: React.FC<MessageListProps> = ({
  room: { history, messages },
  onHold,
  ref,
}) => {
  const { t } = useTranslation();
  const isLive = useIsLive();
  // Cancelling a refetch would lose the messages that it was to catch up on.
  const loadEarlier = (): unknown =>
    history.fetchNextPage({ cancelRefetch: false });

  if (!history.data || messages.length === 0) {
    return (
      <Body>
        <Loaded query={history} rows={6} rowHeight={72}>
          {() => <EmptyState icon="chat-outline" title={t('chat.empty')} />}
        </Loaded>
      </Body>
    );
  }
  return (
    <>
      <FlatList
        ref={ref}
        inverted
        tabIndex={0}
        data={messages}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            earlier={messages[index + 1]}
            onHold={onHold}
          />
        )}
        initialNumToRender={15}
        maintainVisibleContentPosition={HOLD_POSITION}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onEndReached={() =>
          history.hasNextPage && !history.isError && loadEarlier()
        }
        ListFooterComponent={
          history.hasNextPage && !history.isRefetchError ? (
            <Button
              small
              look="quiet"
              label={t('chat.earlier')}
              busy={history.isFetchingNextPage}
              onPress={loadEarlier}
            />
          ) : undefined
        }
      />
      {history.isRefetchError && isLive && (
        <Button
          small
          look="quiet"
          icon="refresh"
          label={t('chat.catchUp')}
          onPress={history.refetch}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingVertical: space.s },
});

export default MessageList;
