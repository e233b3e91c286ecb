import { isAfter } from 'date-fns/isAfter';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { accountRoutes } from '../../../contract/accounts/routes';
import Banner from '../../components/Banner';
import Body from '../../components/Body';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { useAction } from '../../libs/hooks/useAction';
import { useApi } from '../../libs/hooks/useApi';
import { useFormat } from '../../libs/hooks/useFormat';
import { serverNow } from '../../libs/utils/server-time.utils';
import { showMe } from '../../services/member.service';
import { toastSuccess } from '../../services/toast.service';
import type { ScreenProps } from '../../types/navigation.types';
import OpenRequest from '../Requests/OpenRequest';
import { useUnreadTickets } from '../Support/useUnreadTickets';
import SignOutButton from './SignOutButton';

const LockedScreen: React.FC<ScreenProps<'Locked'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const unread = useUnreadTickets();
  const deletion = useApi(accountRoutes.deletion, {}, { keepOffline: true });
  const keep = useAction(accountRoutes.cancelDeletion, {
    refreshes: [accountRoutes.me],
    onDone: async me => {
      await showMe(me);
      toastSuccess(t('accounts.deletion.kept'));
    },
  });

  return (
    <Screen title={t('accounts.deletion.locked')}>
      <Body>
        <View style={styles.date}>
          <Loaded query={deletion} rows={2}>
            {({ eraseAt }) => (
              <EmptyState
                icon="lock-clock"
                title={
                  isAfter(eraseAt, serverNow())
                    ? t('accounts.deletion.eraseOn', {
                        date: format.date(eraseAt),
                      })
                    : t('accounts.deletion.eraseSoon')
                }
                detail={t('accounts.deletion.lockedDetail')}
              />
            )}
          </Loaded>
        </View>
        <OpenRequest />
        <Banner
          look="plain"
          icon="lifebuoy"
          title={t('accounts.deletion.support')}
          detail={
            unread > 0
              ? t('accounts.more.unread', { count: unread })
              : undefined
          }
          onPress={() => navigation.navigate('Tickets')}
        />
        <Button
          needsNetwork
          label={t('accounts.deletion.keep')}
          busy={keep.busy}
          onPress={() => keep.run({})}
        />
        <SignOutButton />
      </Body>
    </Screen>
  );
};

// Keeps the buttons in place while the date loads.
const styles = StyleSheet.create({ date: { flexGrow: 1 } });

export default LockedScreen;
