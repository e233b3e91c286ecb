import { useLanguage } from '../../libs/hooks/useLanguage';
import ChatRoom from './ChatRoom';

const ChatScreen: React.FC = () => {
  const language = useLanguage();
  return <ChatRoom key={language} language={language} />;
};

export default ChatScreen;
