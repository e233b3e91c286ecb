export const bonusEvents = [] as const;
