import { useTranslation } from 'react-i18next';
import { accountRoutes } from '../../../contract/accounts/routes';
import { chatRoutes } from '../../../contract/chat/routes';
import {
  CHAT_MESSAGE_LIMIT,
  type ChatMessage,
} from '../../../contract/chat/schemas';
import type { Language } from '../../../contract/languages';
import Banner from '../../components/Banner';
import Composer from '../../components/Composer';
import { useAction } from '../../libs/hooks/useAction';
import { useFormat } from '../../libs/hooks/useFormat';
import { useMe } from '../../libs/hooks/useMe';
import { useSecondsUntil } from '../../libs/hooks/useSecondsUntil';
import { createAccountStore } from '../../libs/stores/account-store';
import { useIsLive } from '../../libs/stores/connection.store';
import { refresh } from '../../services/query.service';

interface ChatComposerProps {
  room: Language;
  onSent(message: ChatMessage): void;
}

const LONG_AGO = new Date(0).toISOString();

const useDraft = createAccountStore('chat-draft', { text: '' });

const ChatComposer: React.FC<ChatComposerProps> = ({ room, onSent }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const draft = useDraft(state => state.text);
  const isLive = useIsLive();
  const mutedSeconds = useSecondsUntil(useMe(me => me.mutedUntil) ?? LONG_AGO);

  const send = useAction(chatRoutes.send, {
    onDone: (sent, { body: { body } }) => {
      // Whatever was typed while this was on its way stays.
      useDraft.setState(({ text }) => ({
        text: text.startsWith(body) ? text.slice(body.length) : text,
      }));
      onSent({ ...sent, body: body.trim() });
    },
    onError: ({ code }) => {
      if (code === 'muted') {
        refresh(accountRoutes.me);
      }
    },
  });

  return (
    <>
      {mutedSeconds > 0 && (
        <Banner
          look="bad"
          icon="comment-off-outline"
          title={t('chat.youAreMuted')}
          detail={t('chat.writeAgainIn', {
            duration: format.duration(Math.max(1, mutedSeconds / 60)),
          })}
        />
      )}
      <Composer
        value={draft}
        onChange={text => useDraft.setState({ text })}
        onSend={() => send.run({ params: { room }, body: { body: draft } })}
        placeholder={t('chat.placeholder')}
        limit={CHAT_MESSAGE_LIMIT}
        disabled={!isLive || mutedSeconds > 0}
        busy={send.busy}
      />
    </>
  );
};

export default ChatComposer;
