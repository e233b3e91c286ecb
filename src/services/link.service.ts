import { t } from 'i18next';
import { Linking } from 'react-native';
import { accountRoutes } from '../../contract/accounts/routes';
import { queryClient, queryFor } from './query.service';
import { toast, toastError } from './toast.service';

export const openLink = (url: string): Promise<void> =>
  Linking.openURL(url).catch(() =>
    toast({ kind: 'error', title: t('accounts.settings.noAppForLink') }),
  );

export const openLegalPage = (page: 'privacyUrl' | 'termsUrl'): Promise<void> =>
  queryClient
    .ensureQueryData(queryFor(accountRoutes.about, {}, { keepOffline: true }))
    .then(
      about => openLink(about[page]),
      (error: unknown) => toastError(error, () => openLegalPage(page)),
    );
