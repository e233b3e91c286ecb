import type { Outcome } from '../../../../contract/surveys/attempts';
import type { IconName } from '../../../components/Icon';
import type { Mood } from '../Verdict';

export const OUTCOME_LOOKS: Record<Outcome, { icon: IconName; mood: Mood }> = {
  started: { icon: 'progress-pencil', mood: 'tint' },
  abandoned: { icon: 'pause', mood: 'outline' },
  awaiting: { icon: 'timer-sand', mood: 'tint' },
  overdue: { icon: 'clock-alert-outline', mood: 'bad' },
  pending: { icon: 'clock-check-outline', mood: 'tint' },
  confirmed: { icon: 'check-bold', mood: 'good' },
  paid_by_support: { icon: 'hand-heart-outline', mood: 'good' },
  screened_out: { icon: 'filter-outline', mood: 'outline' },
  quota_full: { icon: 'account-group-outline', mood: 'outline' },
  rejected: { icon: 'alert-circle-outline', mood: 'bad' },
  reversed: { icon: 'undo-variant', mood: 'bad' },
};
