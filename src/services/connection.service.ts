import NetInfo from '@react-native-community/netinfo';
import { accountRoutes } from '../../contract/accounts/routes';
import { applyEvent } from '../libs/live';
import {
  onBackOnline,
  useConnectionStore,
} from '../libs/stores/connection.store';
import { onForeground } from '../libs/utils/foreground.utils';
import { API_URL, probeApi } from './api.service';
import { queryClient, refresh } from './query.service';
import { keepSocketOpen, onServerEvent } from './socket.service';

const PROBE_EVERY_MS = 5000;

// By default NetInfo would probe an address of Google's.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityTest: async response => response.ok,
});

const refetchAll = (): Promise<void> => queryClient.invalidateQueries();

/** Keeps a signed-in app in step with the server. Returns the function that stops it. */
export const stayConnected = (token: string): (() => void) => {
  const socket = keepSocketOpen(token, {
    open: refetchAll,
    // A socket cannot say why it failed. This call finds out: offline, or signed out.
    lost: () => refresh(accountRoutes.me),
  });
  const catchUp = (): void => {
    socket.reopen();
    refetchAll();
  };

  const probing = setInterval(
    () => useConnectionStore.getState().apiAnswers || probeApi(),
    PROBE_EVERY_MS,
  );
  let network: string | undefined;
  const stops = [
    onServerEvent(applyEvent),
    NetInfo.addEventListener(({ type }) => {
      probeApi();
      if (network && network !== type) {
        socket.reopen();
      }
      network = type;
    }),
    onBackOnline(catchUp),
    onForeground(catchUp),
    () => clearInterval(probing),
    socket.close,
  ];
  return () => stops.forEach(stop => stop());
};
