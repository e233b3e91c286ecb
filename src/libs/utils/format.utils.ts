import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getFixedT } from 'i18next';
import { toAsciiDigits } from '../../../contract/digits';
import { directionOf, type Language } from '../../../contract/languages';
import { moneyFor } from '../../../contract/payouts/rules';
import { serverNow } from './server-time.utils';

type Instant = string | Date;

export interface Format {
  number(value: number): string;
  /** With one decimal, as for a rating. */
  decimal(value: number): string;
  /** 0.86 as 86%. */
  percent(fraction: number): string;
  money(amount: number | string, currency: string): string;
  /** An exchange rate, with the decimals that it is applied with. */
  rate(amount: string, currency: string): string;
  /** What coins would pay in a currency. */
  worth(coins: number, currency: string, perUsd: string): string;
  usd(coins: number): string;
  time(instant: Instant): string;
  date(instant: Instant): string;
  /** Today, Yesterday, a weekday or a date. */
  day(instant: Instant): string;
  /** The time, with its day unless that is today. */
  moment(instant: Instant): string;
  /** The same, without a capital on "tomorrow" or "yesterday". */
  momentInSentence(instant: Instant): string;
  /** 34 min, 2 h 06 or 1 d 6 h. */
  duration(minutes: number): string;
  /** 04:12 in the last hour, and a duration before that. */
  countdown(seconds: number): string;
  /** Keeps an email, code or signed number in order inside right-to-left text. */
  leftToRight(text: string): string;
}

const RATE_DECIMALS = 4;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

const createFormat = (language: Language): Format => {
  // Figures, references and codes share one set of digits in every language.
  const locale = `${language}-u-nu-latn`;
  const t = getFixedT(language);
  const numbers = (options?: Intl.NumberFormatOptions): Format['number'] => {
    const formatter = new Intl.NumberFormat(locale, options);
    return value => formatter.format(value);
  };
  const dates = (options: Intl.DateTimeFormatOptions): Format['date'] => {
    const formatter = new Intl.DateTimeFormat(locale, options);
    // Hermes on iOS ignores the numbering system for dates.
    return instant => toAsciiDigits(formatter.format(new Date(instant)));
  };

  const leftToRight: Format['leftToRight'] = text =>
    directionOf(language) === 'rtl'
      ? `\u2066${text.replace(/[\u200f\u2066\u2069]/g, '')}\u2069`
      : text;

  const currencies: Record<string, Intl.NumberFormat> = {};
  const usualFormatOf = (currency: string): Intl.NumberFormat =>
    (currencies[currency] ??= new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
    }));
  const money: Format['money'] = (amount, currency) =>
    leftToRight(usualFormatOf(currency).format(Number(amount)));
  const rate: Format['rate'] = (amount, currency) =>
    leftToRight(
      numbers({
        style: 'currency',
        currency,
        maximumFractionDigits: RATE_DECIMALS,
      })(Number(amount)),
    );
  const worth: Format['worth'] = (coins, currency, perUsd) => {
    const { maximumFractionDigits = 2 } =
      usualFormatOf(currency).resolvedOptions();
    const payable = moneyFor(coins, perUsd, maximumFractionDigits);
    // A few coins of cashback must not look like nothing.
    return coins !== 0 && Number(payable) === 0
      ? rate(moneyFor(coins, perUsd, RATE_DECIMALS), currency)
      : money(payable, currency);
  };

  const time = dates({ hour: 'numeric', minute: '2-digit' });
  const weekday = dates({ weekday: 'long' });
  const dayAndMonth = dates({ day: 'numeric', month: 'short' });
  const fullDate = dates({ day: 'numeric', month: 'short', year: 'numeric' });
  const daysAgo = (instant: Instant): number =>
    differenceInCalendarDays(serverNow(), instant);
  const date: Format['date'] = instant =>
    (Math.abs(daysAgo(instant)) < 180 ? dayAndMonth : fullDate)(instant);

  const day: Format['day'] = instant => {
    const ago = daysAgo(instant);
    const near = (['tomorrow', 'today', 'yesterday'] as const)[ago + 1];
    return near
      ? t(`common.${near}`)
      : (ago > 0 && ago < 7 ? weekday : date)(instant);
  };

  const withTime = (dayName: string, instant: Instant): string =>
    daysAgo(instant) === 0 ? time(instant) : `${dayName} ${time(instant)}`;

  const duration: Format['duration'] = exactMinutes => {
    const total = Math.round(exactMinutes);
    const [days, hours, minutes] = [
      Math.floor(total / 1440),
      Math.floor(total / 60) % 24,
      total % 60,
    ];
    if (days > 0) {
      return hours > 0
        ? t('common.daysHours', { days, hours })
        : t('common.days', { count: days });
    }
    if (hours > 0) {
      return minutes > 0
        ? t('common.hoursMinutes', { hours, minutes: twoDigits(minutes) })
        : t('common.hours', { hours });
    }
    return t('common.minutes', { minutes });
  };

  return {
    number: numbers(),
    decimal: numbers({ minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    percent: numbers({ style: 'percent' }),
    money,
    rate,
    worth,
    usd: coins => worth(coins, 'USD', '1'),
    time,
    date,
    day,
    duration,
    moment: instant => withTime(day(instant), instant),
    momentInSentence: instant =>
      withTime(
        Math.abs(daysAgo(instant)) === 1
          ? day(instant).toLocaleLowerCase(language)
          : day(instant),
        instant,
      ),
    countdown: seconds =>
      seconds < 3600
        ? `${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`
        : duration(seconds / 60),
    leftToRight,
  };
};

const formats: Partial<Record<Language, Format>> = {};

export const formatFor = (language: Language): Format =>
  (formats[language] ??= createFormat(language));
