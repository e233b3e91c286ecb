import { useQuery } from '@tanstack/react-query';
import { supportRoutes } from '../../../contract/support/routes';
import type { TicketMessage } from '../../../contract/support/schemas';
import Bubble from '../../components/Bubble';
import Row from '../../components/Row';
import { useFormat } from '../../libs/hooks/useFormat';
import { queryFor } from '../../services/query.service';
import Thumbnail from './Thumbnail';

interface MessageBubbleProps {
  message: TicketMessage;
  mine: boolean;
  author?: string;
}

const StoredImage: React.FC<{ id: string }> = ({ id }) => {
  // An image never changes, so nothing fetches it a second time.
  const { data, refetch } = useQuery({
    ...queryFor(supportRoutes.image, { params: { id } }),
    staleTime: 'static',
    gcTime: 60_000,
  });
  return <Thumbnail uri={data?.uri} onRetry={refetch} />;
};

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
