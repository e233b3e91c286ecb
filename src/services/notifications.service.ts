import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { noticesOf } from '../libs/live';
import { useNotificationsStore } from '../libs/stores/notifications.store';
import { palettes } from '../libs/theme';
import type { Destination } from '../types/navigation.types';
import type { PushGateway, PushMessage } from '../types/ports.types';
import { openDestination, rootNavigation } from './navigation.service';
import { onServerEvent } from './socket.service';
import { toast } from './toast.service';

/**
 * Asks the system for leave to notify, and resolves to whether it was given. The member's
 * wish is kept either way, so allowing it later in the system's settings is enough.
 */
export const enableNotifications = async (): Promise<boolean> => {
  const allowed =
    (await notifee.requestPermission()).authorizationStatus >=
    AuthorizationStatus.AUTHORIZED;
  useNotificationsStore.setState({ enabled: true });
  return allowed;
};

// The member can take the permission back in the system's settings at any time.
export const systemWillShow = async (): Promise<boolean> =>
  (await notifee.getNotificationSettings()).authorizationStatus >=
  AuthorizationStatus.AUTHORIZED;

const showInApp = ({ title, body, destination }: PushMessage): void =>
  toast({
    kind: 'info',
    title,
    body,
    action: {
      label: t('common.open'),
      run: () => openDestination(destination),
    },
  });

// On Android notifee reads a notification's words as HTML.
const asText = Platform.OS === 'android' ? escapeHtml : String;

const showInSystem = async ({
  title,
  body,
  destination,
}: PushMessage): Promise<void> => {
  const channelId = await notifee.createChannel({
    id: 'updates',
    name: 'Sayworth',
    importance: AndroidImportance.HIGH,
  });
  const place = JSON.stringify(destination);
  await notifee.displayNotification({
    // News that comes by both the socket and the gateway makes one notification.
    id: `${title} ${place}`,
    title: asText(title),
    body: asText(body),
    data: { destination: place },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: palettes.light.brand,
      pressAction: { id: 'default' },
    },
  });
};

const open = (notification: Notification | undefined): void => {
  const destination = notification?.data?.destination;
  if (typeof destination === 'string' && rootNavigation.isReady()) {
    openDestination(JSON.parse(destination) as Destination);
  }
};

const openIfPressed = async ({ type, detail }: Event): Promise<void> => {
  if (type === EventType.PRESS) {
    open(detail.notification);
  }
};

notifee.onBackgroundEvent(openIfPressed);

// Android names the notification that launched the app every time it is asked.
let launchHandled = false;

/**
 * Shows the socket's news and the gateway's messages as notifications, or inside the app
 * without a gateway or the permission. Returns the function that stops it.
 */
export const deliverNotices = (
  memberId: string,
  gateway: PushGateway | undefined,
): (() => void) => {
  // A failed registration is tried again at the next launch.
  gateway?.register(memberId).catch(() => {});
  if (!launchHandled) {
    launchHandled = true;
    notifee
      .getInitialNotification()
      .then(initial => open(initial?.notification));
  }
  const show = async (message: PushMessage): Promise<void> =>
    gateway && (await systemWillShow())
      ? showInSystem(message)
      : showInApp(message);
  const stops = [
    onServerEvent(event => noticesOf(event).forEach(show)),
    gateway?.onMessage(show),
    notifee.onForegroundEvent(openIfPressed),
    () => notifee.cancelAllNotifications(),
  ];
  return () => stops.forEach(stop => stop?.());
};
