import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { agentRoutes } from '../../../contract/support/agent-routes';
import type { AgentTicket } from '../../../contract/support/agent-schemas';
import Chip from '../../components/Chip';
import Chips from '../../components/Chips';
import { useMe } from '../../libs/hooks/useMe';
import {
  changeDraft,
  dropSentDraft,
  hasContent,
  useDraft,
  type Draft,
} from '../../libs/stores/drafts.store';
import { readCached, updateCached } from '../../services/query.service';
import { toastError } from '../../services/toast.service';
import DraftComposer from '../Support/DraftComposer';
import { useSending } from '../Support/useSending';
import NextTicket from './NextTicket';
import SavedRepliesSheet from './SavedRepliesSheet';
import { newestMessageId } from './useTicketAction';
import { withReply } from './with-reply';

interface AgentComposerProps {
  ticket: AgentTicket;
  reload(): Promise<{ data?: AgentTicket }>;
}

const MODES = ['reply', 'note'] as const;

const AgentComposer: React.FC<AgentComposerProps> = ({ ticket, reload }) => {
  const { t } = useTranslation();
  const agentName = useMe(me => me.displayName) ?? '';
  const params = { id: ticket.id };
  const replyKey = `reply:${ticket.id}` as const;
  const [mode, setMode] = useState<(typeof MODES)[number]>('reply');
  const [choosingSaved, setChoosingSaved] = useState(false);
  const reply = useDraft(replyKey);
  const isWriting = hasContent(reply);

  // A message that arrives while the agent types is on screen, but has not been read.
  const hasBegun = reply.seenMessageId !== undefined;
  useEffect(() => {
    if (isWriting !== hasBegun) {
      // The cache has the agent's own reply a moment before this component does.
      const latest =
        readCached(agentRoutes.ticket, { params: { id: ticket.id } }) ?? ticket;
      changeDraft(replyKey, {
        seenMessageId: isWriting ? newestMessageId(latest) : undefined,
      });
    }
  }, [isWriting, hasBegun, ticket, replyKey]);

  const replying = useSending(agentRoutes.reply, {
    done: (outcome, { body: { body } }) => {
      updateCached(
        agentRoutes.ticket,
        { params },
        shown => shown && withReply(shown, outcome, { body, agentName }),
      );
      dropSentDraft(replyKey, body);
      reload();
    },
    error: async error => {
      toastError(error);
      if (error.code === 'stale_ticket') {
        const { data = ticket } = await reload();
        changeDraft(replyKey, { seenMessageId: newestMessageId(data) });
      }
    },
  });
  const noting = useSending(agentRoutes.note, {
    error: toastError,
    done: async (_, { body: { body } }) => {
      await reload();
      dropSentDraft(`note:${ticket.id}`, body);
    },
  });
  const sendReply = (
    { text, images: uris, seenMessageId }: Draft,
    close = false,
  ): void =>
    replying.send(uris, images => ({
      params,
      body: {
        body: text,
        images,
        close,
        lastSeenMessageId: seenMessageId,
      },
    }));
  const sendNote = ({ text }: Draft): void =>
    noting.send([], () => ({ params, body: { body: text } }));

  return (
    <>
      {ticket.status !== 'open' && mode === 'reply' && !isWriting && (
        <NextTicket />
      )}
      <Chips
        value={mode}
        onChange={setMode}
        options={MODES.map(value => ({
          value,
          label: t(`agent.composer.${value}`),
        }))}
      >
        {mode === 'reply' && isWriting && !ticket.held && !replying.busy && (
          <Chip
            icon="check"
            ground="tint"
            label={t('agent.composer.sendAndClose')}
            onPress={() => sendReply(reply, true)}
          />
        )}
        <Chip
          label={t('agent.saved.title')}
          onPress={() => setChoosingSaved(true)}
        />
      </Chips>
      <DraftComposer
        draftKey={`${mode}:${ticket.id}`}
        placeholder={t(`agent.composer.${mode}Hint`, {
          language: ticket.languageName,
        })}
        textOnly={mode === 'note'}
        busy={replying.busy || noting.busy}
        onSend={mode === 'note' ? sendNote : sendReply}
      />
      {choosingSaved && (
        <SavedRepliesSheet
          ticketId={ticket.id}
          onClose={() => setChoosingSaved(false)}
          onChoose={body => {
            changeDraft(replyKey, { text: `${reply.text}\n${body}`.trim() });
            setMode('reply');
          }}
        />
      )}
    </>
  );
};

export default AgentComposer;
