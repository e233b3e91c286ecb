import type { TextStyle } from 'react-native';
import type { Language } from '../../../contract/languages';
import {
  FONT_WEIGHTS,
  typeScale,
  type TypeVariant,
  type Weight,
} from '../theme';
import { useLanguage } from './useLanguage';

const TALL_SCRIPT_FAMILIES: Partial<Record<Language, string>> = {
  ar: 'NotoSansArabic',
  hi: 'NotoSansDevanagari',
};
const TALL_LINE = 1.55;
const SHORTEST_TALL_LINE = 20;

export const useTypeStyle = (
  variant: TypeVariant,
  weight?: Weight,
): TextStyle => {
  const tallFamily = TALL_SCRIPT_FAMILIES[useLanguage()];
  const { fontSize, lineHeight, weight: usualWeight } = typeScale[variant];
  return {
    // Each file is named after its PostScript name, so one name serves iOS and Android.
    fontFamily: `${tallFamily ?? 'Inter'}-${FONT_WEIGHTS[weight ?? usualWeight]}`,
    fontSize,
    lineHeight: tallFamily
      ? Math.max(SHORTEST_TALL_LINE, Math.round(fontSize * TALL_LINE))
      : lineHeight,
  };
};
