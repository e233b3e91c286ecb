import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme';

/** How much larger than usual the member has set their text. Room kept for words grows by this. */
export const useFontScale = (): number =>
  Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
