import { differenceInHours } from 'date-fns/differenceInHours';
import { useTranslation } from 'react-i18next';
import type { Round, TitledRound } from '../../../contract/bonuses/schemas';
import { inLanguage } from '../../../contract/common';
import { useLanguage } from './useLanguage';

const FRIDAY = 5;

const spanOf = ({
  startsAt,
  endsAt,
}: Round): 'day' | 'weekend' | 'week' | 'other' => {
  const days = differenceInHours(endsAt, startsAt) / 24;
  if (days === 1) {
    return 'day';
  }
  if (days >= 2 && days <= 3 && new Date(startsAt).getUTCDay() >= FRIDAY) {
    return 'weekend';
  }
  return days === 7 ? 'week' : 'other';
};

/** The operator's title for a mission or race, or else a name that suits its length. */
export const useRoundName = (
  names: 'bonuses.mission.names' | 'compete.race.names',
  round: TitledRound,
): string => {
  const { t } = useTranslation();
  const language = useLanguage();
  return round.title
    ? inLanguage(round.title, language)
    : t(`${names}.${spanOf(round)}`);
};
