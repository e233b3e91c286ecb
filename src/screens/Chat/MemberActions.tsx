import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chatRoutes } from '../../../contract/chat/routes';
import {
  reportReasonSchema,
  type ChatMessage,
} from '../../../contract/chat/schemas';
import Button from '../../components/Button';
import Column from '../../components/Column';
import { useAction } from '../../libs/hooks/useAction';
import { BLOCK_READS } from '../../libs/live/chat.live';
import { toast, toastSuccess } from '../../services/toast.service';
import ConfirmedChoice from './ConfirmedChoice';

interface MemberActionsProps {
  message: ChatMessage;
  onBlocked(authorId: string): void;
  onDone(): void;
}

const MemberActions: React.FC<MemberActionsProps> = ({
  message,
  onBlocked,
  onDone,
}) => {
  const { t } = useTranslation();
  const [reporting, setReporting] = useState(false);
  const author = { params: { id: message.authorId } };

  const report = useAction(chatRoutes.report, {
    onDone: () => {
      onDone();
      toastSuccess(t('chat.reported'));
    },
  });
  const unblock = useAction(chatRoutes.unblock, {
    refreshes: BLOCK_READS,
  });
  const block = useAction(chatRoutes.block, {
    refreshes: BLOCK_READS,
    onDone: () => {
      onBlocked(message.authorId);
      onDone();
      toast({
        kind: 'info',
        title: t('chat.blocked', { name: message.authorName }),
        action: { label: t('chat.unblock'), run: () => unblock.run(author) },
      });
    },
  });

  return reporting ? (
    <ConfirmedChoice
      question={t('chat.whyReport')}
      options={reportReasonSchema.options.map(value => ({
        value,
        label: t(`chat.reasons.${value}`),
      }))}
      confirmLabel={t('chat.report')}
      busy={report.busy}
      onConfirm={reason =>
        report.run({ params: { id: message.id }, body: { reason } })
      }
    />
  ) : (
    <Column gap="s">
      {!message.deleted && (
        <Button
          look="outline"
          icon="flag-outline"
          label={t('chat.report')}
          onPress={() => setReporting(true)}
        />
      )}
      <Button
        needsNetwork
        look="danger"
        icon="account-cancel-outline"
        label={t('chat.block')}
        busy={block.busy}
        onPress={() => block.run(author)}
      />
    </Column>
  );
};

export default MemberActions;
