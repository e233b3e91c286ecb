import type { Notification } from '@notifee/react-native';

export const AndroidImportance = { HIGH: 4 };
export const AuthorizationStatus = { DENIED: 0, AUTHORIZED: 1 };
export const EventType = { PRESS: 1 };

const SHOWN_FOR_MS = 6000;
const BANNER_STYLE = `position: fixed; z-index: 99999; top: 8px; inset-inline: 8px; padding: 12px 16px;
  border: 0; border-radius: 20px; background: #ececf0; color: #111; box-shadow: 0 6px 24px #0005;
  font: 14px/1.4 system-ui; text-align: start; white-space: pre-line; cursor: pointer`;

const listeners = new Set<(event: object) => void>();

/** Set `sessionStorage.notifications` to "denied" to play a member who said no. */
const permission = async (): Promise<object> => ({
  authorizationStatus:
    sessionStorage.notifications === 'denied'
      ? AuthorizationStatus.DENIED
      : AuthorizationStatus.AUTHORIZED,
});

const removeBanners = (): void =>
  document
    .querySelectorAll('[data-notification]')
    .forEach(banner => banner.remove());

export default {
  requestPermission: permission,
  getNotificationSettings: permission,
  cancelAllNotifications: async (): Promise<void> => removeBanners(),
  createChannel: async ({ id }: { id: string }): Promise<string> => id,
  getInitialNotification: async (): Promise<null> => null,
  onBackgroundEvent: (): void => {},
  onForegroundEvent: (listener: (event: object) => void): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  displayNotification: async (notification: Notification): Promise<void> => {
    if (sessionStorage.notifications === 'denied') {
      return;
    }
    removeBanners();
    const banner = document.body.appendChild(document.createElement('button'));
    banner.dataset.notification = '';
    banner.style.cssText = BANNER_STYLE;
    banner.textContent = `${notification.title}\n${notification.body}`;
    banner.onclick = () => {
      banner.remove();
      listeners.forEach(listener =>
        listener({ type: EventType.PRESS, detail: { notification } }),
      );
    };
    setTimeout(() => banner.remove(), SHOWN_FOR_MS);
  },
};
