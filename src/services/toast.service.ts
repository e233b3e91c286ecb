import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { asApiError, describeError } from '../libs/utils/api-error.utils';

export interface ToastContent {
  kind: 'success' | 'error' | 'info';
  title: string;
  body?: string;
  action?: { label: string; run(): void };
}

const SHEET_CLOSING_MS = 50;

export const toast = (content: ToastContent): void => {
  AccessibilityInfo.announceForAccessibility(content.title);
  const visibilityTime = content.action ? 7000 : 3500;
  // A sheet that is closing would take the toast with it.
  setTimeout(
    () => Toast.show({ type: 'sayworth', props: content, visibilityTime }),
    SHEET_CLOSING_MS,
  );
};

export const toastSuccess = (title: string): void =>
  toast({ kind: 'success', title });

/** `retry` is offered only when trying again could help. */
export const toastError = (error: unknown, retry?: () => void): void =>
  toast({
    kind: 'error',
    title: describeError(error),
    action:
      retry && !asApiError(error).isRefusal
        ? { label: t('common.retry'), run: retry }
        : undefined,
  });
