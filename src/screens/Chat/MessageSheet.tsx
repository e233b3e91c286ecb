import { useTranslation } from 'react-i18next';
import type { ChatMessage } from '../../../contract/chat/schemas';
import Card from '../../components/Card';
import Label from '../../components/Label';
import Sheet from '../../components/Sheet';

interface MessageSheetProps {
  message: ChatMessage;
  onClose(): void;
  /** What can be done about it. */
  children: React.ReactNode;
}

const MessageSheet: React.FC<MessageSheetProps> = ({
  message,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  return (
    <Sheet title={message.authorName} onClose={onClose}>
      <Card>
        <Label
          ownDirection
          numberOfLines={4}
          tone={message.deleted ? 'muted' : 'text'}
        >
          {message.deleted ? t('chat.removed') : message.body}
        </Label>
      </Card>
      {children}
    </Sheet>
  );
};

export default MessageSheet;
