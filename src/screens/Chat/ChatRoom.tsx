import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import type { ChatMessage } from '../../../contract/chat/schemas';
import { LANGUAGE_NAMES, type Language } from '../../../contract/languages';
import Screen from '../../components/Screen';
import { useMe } from '../../libs/hooks/useMe';
import ChatComposer from './ChatComposer';
import MemberActions from './MemberActions';
import MessageList from './MessageList';
import MessageSheet from './MessageSheet';
import ModeratorActions from './ModeratorActions';
import ReportsBar from './ReportsBar';
import RulesBar from './RulesBar';
import { useRoom } from './useRoom';

interface ChatRoomProps {
  language: Language;
}

const ChatRoom: React.FC<ChatRoomProps> = ({ language }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isModerator = useMe(me => me.role === 'moderator');
  const room = useRoom(language);
  const list = useRef<FlatList<ChatMessage>>(null);
  const [heldId, setHeldId] = useState<number>();
  const held = room.messages.find(message => message.id === heldId);
  const release = (): void => setHeldId(undefined);

  const showSent = (message: ChatMessage): void => {
    room.add(message);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <Screen
      title={t('chat.room', { language: LANGUAGE_NAMES[language] })}
      action={{
        icon: 'account-cancel-outline',
        label: t('chat.blocks'),
        onPress: () => navigation.navigate('ChatBlocks'),
      }}
      footer={<ChatComposer room={language} onSent={showSent} />}
    >
      {isModerator ? <ReportsBar /> : <RulesBar />}
      <MessageList ref={list} room={room} onHold={setHeldId} />
      {held && (
        <MessageSheet message={held} onClose={release}>
          {isModerator ? (
            <ModeratorActions message={held} onDone={release} />
          ) : (
            <MemberActions
              message={held}
              onDone={release}
              onBlocked={room.forgetAuthor}
            />
          )}
        </MessageSheet>
      )}
    </Screen>
  );
};

export default ChatRoom;
