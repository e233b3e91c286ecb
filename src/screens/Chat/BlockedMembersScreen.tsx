import { useTranslation } from 'react-i18next';
import { chatRoutes } from '../../../contract/chat/routes';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useAction } from '../../libs/hooks/useAction';
import { usePagedApi } from '../../libs/hooks/useApi';
import MemberRow from './MemberRow';
import { BLOCKING_OUTDATES } from './outdated-reads';

const BlockedMembersScreen: React.FC = () => {
  const { t } = useTranslation();
  const unblock = useAction(chatRoutes.unblock, {
    refreshes: BLOCKING_OUTDATES,
  });
  return (
    <Screen title={t('chat.blocks')}>
      <PagedList
        query={usePagedApi(chatRoutes.blocks, { query: {} })}
        renderItem={({ id, name }) => (
          <MemberRow
            name={name}
            action={{
              label: t('chat.unblock'),
              disabled: unblock.busy,
              onPress: () => unblock.run({ params: { id } }),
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
