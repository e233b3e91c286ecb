export const MINIMUM_AGE = 17;
export const CODE_LENGTH = 6;
export const TOKEN_DAYS = 30;
export const ERASE_AFTER_DAYS = 30;

/** Takes calendar dates. Someone born on 29 February comes of age on 1 March. */
export const isOldEnough = (birthDate: string, today: string): boolean => {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hadBirthday = today.slice(5) >= birthDate.slice(5);
  return (hadBirthday ? years : years - 1) >= MINIMUM_AGE;
};
