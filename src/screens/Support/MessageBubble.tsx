import type { TicketMessage } from '../../../contract/support/schemas';
import Bubble from '../../components/Bubble';
import Row from '../../components/Row';
import { useFormat } from '../../libs/hooks/useFormat';
import StoredImage from './StoredImage';

interface MessageBubbleProps {
  message: TicketMessage;
  mine: boolean;
  author?: string;
}

const MessageBubble: React.FC<MessageBubbleProps> = ({
  message,
  ...bubble
}) => (
  <Bubble
    {...bubble}
    text={message.body}
    footnote={useFormat().time(message.at)}
  >
    {message.imageIds.length > 0 && (
      <Row wrap gap="xs">
        {message.imageIds.map(id => (
          <StoredImage key={id} id={id} />
        ))}
      </Row>
    )}
  </Bubble>
);

export default MessageBubble;
