import type { LedgerEntry, Source } from '../../../contract/ledger/schemas';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../libs/theme';

export const SOURCE_ICONS: Record<Source, IconName> = {
  offer: 'tag-outline',
  survey: 'clipboard-text-outline',
  mission: 'flag-outline',
  daily: 'fire',
  drop: 'parachute-outline',
  race: 'trophy-outline',
  achievement: 'medal-outline',
  cashback: 'percent-outline',
  screenout: 'hand-heart-outline',
  support: 'lifebuoy',
  withdrawal: 'bank-outline',
  giftcard: 'gift-outline',
  reversal: 'undo-variant',
};

/** Only coins that have arrived are green. */
export const toneOf = ({ status, coins }: LedgerEntry): Tone => {
  if (status !== 'confirmed') {
    return 'muted';
  }
  return coins > 0 ? 'good' : 'text';
};
