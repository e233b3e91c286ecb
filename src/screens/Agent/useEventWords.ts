import { useTranslation } from 'react-i18next';
import type { AuditEvent } from '../../../contract/support/agent-schemas';
import { useCountries } from '../../libs/hooks/useCountries';
import { useFormat } from '../../libs/hooks/useFormat';

/** Says what happened, without who did it. */
export const useEventWords = (): ((event: AuditEvent) => string) => {
  const { t } = useTranslation();
  const format = useFormat();
  const known = useCountries().data?.items;
  return ({ kind, coins, until, assigneeName, countries }) => {
    const [from, to] =
      countries?.map(
        code => known?.find(country => country.code === code)?.name ?? code,
      ) ?? [];
    return t(`agent.events.${kind}`, {
      amount: t('common.coins', { count: coins ?? 0 }),
      date: until && format.date(until),
      name: assigneeName,
      from,
      to,
    });
  };
};
