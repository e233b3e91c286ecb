import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ticket } from '../../../contract/support/schemas';
import Banner from '../../components/Banner';
import Bubble from '../../components/Bubble';
import Row from '../../components/Row';
import { useIsOnline } from '../../libs/stores/connection.store';
import { changeDraft, useDraft } from '../../libs/stores/drafts.store';
import {
  useOutboxStore,
  type UnsentMessage,
} from '../../libs/stores/outbox.store';
import { ApiError, describeError } from '../../libs/utils/api-error.utils';
import { takeBackMessage } from '../../services/outbox.service';
import Thumbnail from './Thumbnail';

interface UnsentMessagesProps {
  ticket: Ticket;
}

/** When only the answer was lost, the thread shows the message before the outbox knows. */
const hasArrived = (
  { text, afterSeq, refusal }: UnsentMessage,
  { messages }: Ticket,
): boolean =>
  !refusal &&
  messages.some(
    ({ seq, body, agentName }) =>
      seq > afterSeq && agentName === null && body === text,
  );

const UnsentMessages: React.FC<UnsentMessagesProps> = ({ ticket }) => {
  const { t } = useTranslation();
  const progress = useIsOnline() ? 'sending' : 'waiting';
  const draftKey = `message:${ticket.id}` as const;
  const draft = useDraft(draftKey);

  const edit = (message: UnsentMessage): void => {
    changeDraft(draftKey, {
      text: `${message.text}\n${draft.text}`.trim(),
      images: [...message.images, ...draft.images],
    });
    takeBackMessage(message);
  };

  return useOutboxStore(outbox => outbox.messages)
    .filter(
      message => message.ticketId === ticket.id && !hasArrived(message, ticket),
    )
    .map(message => (
      <Fragment key={message.key}>
        <Bubble
          mine
          faded
          text={message.text}
          footnote={t(
            `support.unsent.${message.refusal ? 'refused' : progress}`,
          )}
        >
          <Row wrap gap="xs">
            {message.images.map(uri => (
              <Thumbnail key={uri} uri={uri} />
            ))}
          </Row>
        </Bubble>
        {message.refusal && (
          <Banner
            look="bad"
            icon="alert-circle"
            title={describeError(
              new ApiError(message.refusal.code, message.refusal.details),
            )}
            detail={t('support.unsent.edit')}
            onPress={() => edit(message)}
          />
        )}
      </Fragment>
    ));
};

export default UnsentMessages;
