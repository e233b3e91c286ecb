import { useTranslation } from 'react-i18next';
import { chatRoutes } from '../../../contract/chat/routes';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { usePagedApi } from '../../libs/hooks/useApi';
import { BLOCK_READS } from '../../libs/live/chat.live';
import MemberRow from './MemberRow';

const BlockedMembersScreen: React.FC = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('chat.blocks')}>
      <PagedList
        query={usePagedApi(chatRoutes.blocks, { query: {} })}
        renderItem={({ id, name }) => (
          <MemberRow
            id={id}
            name={name}
            lift={{
              label: t('chat.unblock'),
              route: chatRoutes.unblock,
              refreshes: BLOCK_READS,
            }}
          />
        )}
        empty={{
          icon: 'account-heart-outline',
          title: t('chat.noBlocks'),
          detail: t('chat.blockingMeans'),
        }}
      />
    </Screen>
  );
};

export default BlockedMembersScreen;
