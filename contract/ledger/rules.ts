import type { PartnerStatus, Wallet } from './schemas';

export const COINS_PER_USD = 1000;

export interface VipTier {
  level: number;
  fromCoins: number;
  cashbackPercent: number;
}

export const VIP_TIERS = [
  { level: 0, fromCoins: 0, cashbackPercent: 0 },
  { level: 1, fromCoins: 10_000, cashbackPercent: 2 },
  { level: 2, fromCoins: 50_000, cashbackPercent: 5 },
  { level: 3, fromCoins: 200_000, cashbackPercent: 8 },
] as const satisfies VipTier[];

export const tierFor = (lifetimeCoins: number): VipTier =>
  VIP_TIERS.findLast(tier => lifetimeCoins >= tier.fromCoins) ?? VIP_TIERS[0];

/** At the tier held before the earning, rounded down. */
export const cashbackOn = (coins: number, lifetimeBefore: number): number =>
  Math.floor((coins * tierFor(lifetimeBefore).cashbackPercent) / 100);

export interface WalletTotals {
  confirmedCoins: number;
  pendingCoins: number;
  lifetimeCoins: number;
  walletVersion: number;
}

export const walletOf = (totals: WalletTotals): Wallet => ({
  balance: { confirmed: totals.confirmedCoins, pending: totals.pendingCoins },
  lifetimeCoins: totals.lifetimeCoins,
  vipTier: tierFor(totals.lifetimeCoins).level,
  walletVersion: totals.walletVersion,
});

/** The partner says that the member has earned the reward. */
export const isCompletion = (
  status: PartnerStatus,
): status is 'pending' | 'confirmed' =>
  status === 'pending' || status === 'confirmed';

export const isTakeBack = (status: PartnerStatus): boolean =>
  status === 'reversed' || status === 'rejected';
