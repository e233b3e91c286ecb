import { isAfter } from 'date-fns/isAfter';
import { getTimeZone } from 'react-native-localize';
import { accountRoutes } from '../../contract/accounts/routes';
import { timeZoneSchema, type Me } from '../../contract/accounts/schemas';
import { onBackOnline } from '../libs/stores/connection.store';
import { useLanguageStore } from '../libs/stores/language.store';
import { asApiError } from '../libs/utils/api-error.utils';
import { onForeground } from '../libs/utils/foreground.utils';
import { serverNow } from '../libs/utils/server-time.utils';
import { settleLanguage } from './language.service';
import { reportPreferences } from './member.service';
import { queryClient, readCached, refresh } from './query.service';
import { renewTokenIfDue } from './session.service';

const EVERY_MS = 60_000;

/** The server may keep its own name for a zone, so each is reported only once. */
const createZoneReporter = (): ((me: Me) => Promise<void>) => {
  let reported: string | undefined;
  return async me => {
    const timeZone = getTimeZone();
    if (
      ![me.timeZone, reported].includes(timeZone) &&
      !me.deletionRequestedAt &&
      isAfter(serverNow(), me.timeZoneFixedUntil ?? 0) &&
      timeZoneSchema.safeParse(timeZone).success
    ) {
      await reportPreferences({ timeZone });
      reported = timeZone;
      // The member's day has moved, and the daily bonus and graph with it.
      queryClient.invalidateQueries();
    }
  };
};

/** A deletion asked for on another phone shows here first as a refusal. */
const noticeLock = (error: unknown): void => {
  if (asApiError(error).code === 'account_locked') {
    refresh(accountRoutes.me);
  }
};

/** Keeps the token, language and time zone current. Returns the function that stops it. */
export const keepAccountCurrent = (): (() => void) => {
  const chores = [renewTokenIfDue, settleLanguage, createZoneReporter()];
  let running = false;
  let wanted = false;

  // One at a time, so that two choices reach the server in the order they were made.
  const run = async (): Promise<void> => {
    wanted = true;
    while (wanted && !running) {
      [wanted, running] = [false, true];
      for (const chore of chores) {
        const me = readCached(accountRoutes.me, {});
        // What fails is still due, and is tried again on the next round.
        await (me && chore(me).catch(() => {}));
      }
      running = false;
    }
  };

  run();
  const timer = setInterval(run, EVERY_MS);
  const stops = [
    useLanguageStore.subscribe(run),
    onBackOnline(run),
    queryClient.getQueryCache().subscribe(event => {
      const action = event.type === 'updated' ? event.action : undefined;
      if (action?.type === 'error') {
        noticeLock(action.error);
      } else if (
        action?.type === 'success' &&
        !action.manual &&
        event.query.queryKey[0] === accountRoutes.me.path
      ) {
        run();
      }
    }),
    queryClient.getMutationCache().subscribe(event => {
      if (event.type === 'updated' && event.action.type === 'error') {
        noticeLock(event.action.error);
      }
    }),
    () => clearInterval(timer),
    onForeground(run),
  ];
  return () => stops.forEach(stop => stop());
};
