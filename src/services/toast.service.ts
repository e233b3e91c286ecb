import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import { useToastStore, type ToastContent } from '../libs/stores/toast.store';
import { asApiError, describeError } from '../libs/utils/api-error.utils';

export const toast = (content: ToastContent): void => {
  const { title, body, action } = content;
  AccessibilityInfo.announceForAccessibility(
    body ? `${title}\n${body}` : title,
  );
  useToastStore.setState({
    current: { ...content, endsAt: Date.now() + (action ? 7000 : 3500) },
  });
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
