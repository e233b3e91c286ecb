import { useTranslation } from 'react-i18next';
import { chatRoutes } from '../../../contract/chat/routes';
import type { Moderation } from '../../../contract/chat/schemas';
import type { IconName } from '../../components/Icon';
import MenuRow from '../../components/MenuRow';
import PagedList from '../../components/PagedList';
import { usePagedApi } from '../../libs/hooks/useApi';
import { useFormat } from '../../libs/hooks/useFormat';

const ICONS: Record<Moderation['action'], IconName> = {
  delete: 'trash-can-outline',
  dismiss: 'flag-off-outline',
  mute: 'comment-off-outline',
  unmute: 'comment-check-outline',
};

const ModerationLog: React.FC = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PagedList
      flush
      query={usePagedApi(chatRoutes.log, { query: {} })}
      renderItem={({ action, memberName, moderatorName, minutes, at }) => (
        <MenuRow
          icon={ICONS[action]}
          label={t(`chat.deeds.${action}`, {
            name: memberName,
            duration: format.duration(minutes ?? 0),
          })}
          detail={[format.moment(at), moderatorName]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
      empty={{ icon: 'history', title: t('chat.noLog') }}
    />
  );
};

export default ModerationLog;
