import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { palettes, type Colors, type Scheme } from '../theme';

/** Fixes the scheme for a part that is dark in both themes. */
export const SchemeOverride = createContext<Scheme | null>(null);

export const useScheme = (): Scheme => {
  const system = useColorScheme();
  return useContext(SchemeOverride) ?? (system === 'dark' ? 'dark' : 'light');
};

export const useColors = (): Colors => palettes[useScheme()];
