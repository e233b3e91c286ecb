export const payoutEvents = [] as const;
