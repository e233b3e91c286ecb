import { useTranslation } from 'react-i18next';
import { chatRoutes } from '../../../contract/chat/routes';
import PagedList from '../../components/PagedList';
import { usePagedApi } from '../../libs/hooks/useApi';
import { useFormat } from '../../libs/hooks/useFormat';
import { MODERATION_READS } from '../../libs/live/chat.live';
import MemberRow from './MemberRow';

const MutedList: React.FC = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PagedList
      query={usePagedApi(chatRoutes.mutes, { query: {} })}
      renderItem={({ id, name, mutedUntil }) => (
        <MemberRow
          id={id}
          name={name}
          detail={t('chat.muteEnds', { moment: format.moment(mutedUntil) })}
          lift={{
            label: t('chat.unmute'),
            route: chatRoutes.unmute,
            refreshes: MODERATION_READS,
          }}
        />
      )}
      empty={{ icon: 'comment-check-outline', title: t('chat.noMutes') }}
    />
  );
};

export default MutedList;
