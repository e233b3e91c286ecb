import { useTranslation } from 'react-i18next';
import { chatRoutes } from '../../../contract/chat/routes';
import PagedList from '../../components/PagedList';
import { useAction } from '../../libs/hooks/useAction';
import { usePagedApi } from '../../libs/hooks/useApi';
import { useFormat } from '../../libs/hooks/useFormat';
import MemberRow from './MemberRow';
import { MODERATING_OUTDATES } from './outdated-reads';

const MutedList: React.FC = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const unmute = useAction(chatRoutes.unmute, {
    refreshes: MODERATING_OUTDATES,
  });
  return (
    <PagedList
      query={usePagedApi(chatRoutes.mutes, { query: {} })}
      renderItem={({ id, name, mutedUntil }) => (
        <MemberRow
          name={name}
          detail={t('chat.muteEnds', { moment: format.moment(mutedUntil) })}
          action={{
            label: t('chat.unmute'),
            disabled: unmute.busy,
            onPress: () => unmute.run({ params: { id } }),
          }}
        />
      )}
      empty={{ icon: 'comment-check-outline', title: t('chat.noMutes') }}
    />
  );
};

export default MutedList;
