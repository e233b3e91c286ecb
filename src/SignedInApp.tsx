import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { accountRoutes } from '../contract/accounts/routes';
import Loaded from './components/Loaded';
import { useApi } from './libs/hooks/useApi';
import { useMe } from './libs/hooks/useMe';
import { usePorts } from './libs/hooks/usePorts';
import { useNotificationsStore } from './libs/stores/notifications.store';
import { space } from './libs/theme';
import RootNavigator from './RootNavigator';
import PasskeyOffer from './screens/Welcome/PasskeyOffer';
import { keepAccountCurrent } from './services/account-sync.service';
import { stayConnected } from './services/connection.service';
import { deliverNotices } from './services/notifications.service';
import { keepOutboxMoving } from './services/outbox.service';

interface SignedInAppProps {
  token: string;
}

/** Seen only when nothing is cached, as after an update. */
const AccountLoading: React.FC = () => (
  <SafeAreaView style={styles.loading}>
    <Loaded query={useApi(accountRoutes.me, {}, { keepOffline: true })}>
      {() => null}
    </Loaded>
  </SafeAreaView>
);

const SignedInApp: React.FC<SignedInAppProps> = ({ token }) => {
  const memberId = useMe(me => me.id);
  const standing = useMe(me => (me.deletionRequestedAt ? 'locked' : me.role));
  const { push } = usePorts();
  const gateway = useNotificationsStore(state => state.enabled)
    ? push
    : undefined;

  useEffect(() => stayConnected(token), [token]);
  useEffect(keepAccountCurrent, []);
  useEffect(keepOutboxMoving, []);
  useEffect(
    () => (memberId ? deliverNotices(memberId, gateway) : undefined),
    [memberId, gateway],
  );

  return standing ? (
    <>
      <RootNavigator key={standing} standing={standing} />
      <PasskeyOffer />
    </>
  ) : (
    <AccountLoading />
  );
};

const styles = StyleSheet.create({ loading: { flex: 1, padding: space.l } });

export default SignedInApp;
