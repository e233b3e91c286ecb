import { getContrast } from 'color2k';

/** Black or white, whichever reads better on a partner's colour. */
export const textColorOn = (ground: string): string =>
  getContrast(ground, 'white') >= 4.5 ? 'white' : 'black';
