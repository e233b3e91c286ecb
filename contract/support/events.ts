export const supportEvents = [] as const;
