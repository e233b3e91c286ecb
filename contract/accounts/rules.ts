export const MINIMUM_AGE = 17;
export const CODE_LENGTH = 6;
export const TOKEN_DAYS = 30;
export const ERASE_AFTER_DAYS = 30;

/** Takes calendar dates. Someone born on 29 February turns a year older on 1 March. */
export const ageOn = (birthDate: string, today: string): number => {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hadBirthday = today.slice(5) >= birthDate.slice(5);
  return hadBirthday ? years : years - 1;
};

export const isOldEnough = (birthDate: string, today: string): boolean =>
  ageOn(birthDate, today) >= MINIMUM_AGE;
