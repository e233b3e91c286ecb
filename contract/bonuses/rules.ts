/** The streak rises first, so day 1 pays 15 and days from the 30th on pay 160. */
export const dailyCoins = (day: number): number => 10 + 5 * Math.min(day, 30);

export const dailyRefId = (date: string, day: number): string =>
  `${date}:${day}`;

export const streakDayOf = (refId: string): number =>
  Number(refId.split(':')[1]);
