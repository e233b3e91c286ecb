import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import SwitchRow from '../../components/SwitchRow';
import { useNotificationsStore } from '../../libs/stores/notifications.store';
import { space } from '../../libs/theme';
import {
  enableNotifications,
  systemWillShow,
} from '../../services/notifications.service';

const NotificationsRow: React.FC = () => {
  const { t } = useTranslation();
  const wanted = useNotificationsStore(state => state.enabled);
  // Like every query, it is read again on coming back from the phone's settings.
  const permission = useQuery({
    queryKey: ['notification-permission', wanted],
    queryFn: systemWillShow,
    gcTime: 0,
  });
  const blocked = wanted && permission.data === false;

  return (
    <>
      <SwitchRow
        icon="bell-outline"
        label={t('accounts.settings.notifications')}
        detail={t('accounts.settings.notificationsHint')}
        on={wanted}
        onChange={on =>
          on
            ? enableNotifications()
            : useNotificationsStore.setState({ enabled: false })
        }
      />
      {blocked && (
        <View style={styles.notice}>
          <Banner
            icon="bell-off-outline"
            title={t('accounts.settings.notificationsDenied')}
            detail={t('accounts.settings.notificationsDeniedDetail')}
            onPress={Linking.openSettings}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({ notice: { paddingTop: space.s } });

export default NotificationsRow;
