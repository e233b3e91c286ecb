import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chatRoutes } from '../../../contract/chat/routes';
import type { ChatMessage } from '../../../contract/chat/schemas';
import Button from '../../components/Button';
import Column from '../../components/Column';
import { useAction } from '../../libs/hooks/useAction';
import { MODERATION_READS } from '../../libs/live/chat.live';
import MuteChoice from './MuteChoice';

interface ModeratorActionsProps {
  message: ChatMessage;
  onDone(): void;
}

const ModeratorActions: React.FC<ModeratorActionsProps> = ({
  message,
  onDone,
}) => {
  const { t } = useTranslation();
  const [muting, setMuting] = useState(false);
  const remove = useAction(chatRoutes.deleteMessage, {
    refreshes: MODERATION_READS,
    onDone,
  });
  return muting ? (
    <MuteChoice memberId={message.authorId} onDone={onDone} />
  ) : (
    <Column gap="s">
      {!message.fromModerator && (
        <Button
          look="outline"
          icon="comment-off-outline"
          label={t('chat.mute')}
          onPress={() => setMuting(true)}
        />
      )}
      {!message.deleted && (
        <Button
          needsNetwork
          look="danger"
          icon="trash-can-outline"
          label={t('chat.delete')}
          busy={remove.busy}
          onPress={() => remove.run({ params: { id: message.id } })}
        />
      )}
    </Column>
  );
};

export default ModeratorActions;
