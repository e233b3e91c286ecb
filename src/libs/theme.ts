import { human } from 'react-native-typography';

const light = {
  page: '#FFFFFF',
  card: '#F5F5F5',
  text: '#2A2A2A',
  muted: '#666666',
  hairline: '#EEEEEE',
  track: '#DDDDDD',
  brand: '#FF9500',
  onBrand: '#1A1A1A',
  /** Large figures only: small orange text needs `accent` for contrast. */
  figure: '#E4760F',
  accent: '#A85400',
  tint: '#FFE9D4',
  button: '#1A1A1A',
  onButton: '#FFFFFF',
  good: '#276B2B',
  goodGround: '#E6F3E7',
  bad: '#C62828',
  badGround: '#FDEAEA',
  /** The ground of the entry screen and of feature cards, dark in both themes. */
  ink: '#1A1A1A',
  white: '#FFFFFF',
  /** Lightens part of a dark or coloured ground. */
  sheen: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  clear: 'transparent',
};

export type Colors = typeof light;
export type Tone = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#2A2A2A',
  card: '#222222',
  text: '#FFFFFF',
  muted: '#B0B0B0',
  hairline: '#383838',
  track: '#444444',
  figure: '#FF9500',
  accent: '#FFA733',
  tint: '#43301A',
  button: '#FFFFFF',
  onButton: '#000000',
  good: '#7BD07F',
  goodGround: '#203522',
  bad: '#F28B82',
  badGround: '#452626',
  ink: '#151412',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 24 } as const;
export type Space = keyof typeof space;

export const radius = { s: 8, m: 12, l: 16, xl: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;
export const MAX_FONT_SCALE = 1.6;

export const FONT_WEIGHTS = {
  regular: 'Regular',
  medium: 'Medium',
  semibold: 'SemiBold',
  bold: 'Bold',
} as const;
export type Weight = keyof typeof FONT_WEIGHTS;

interface TypeStep {
  fontSize: number;
  lineHeight: number;
  weight: Weight;
}

const step = (
  { fontSize = 0, lineHeight = 0 }: { fontSize?: number; lineHeight?: number },
  weight: Weight,
): TypeStep => ({
  fontSize,
  lineHeight,
  weight,
});

export const typeScale = {
  balance: step({ fontSize: 40, lineHeight: 48 }, 'bold'),
  figure: step({ fontSize: 24, lineHeight: 30 }, 'bold'),
  heading: step(human.title2Object, 'bold'),
  title: step(human.title3Object, 'semibold'),
  body: step(human.bodyObject, 'regular'),
  control: step(human.calloutObject, 'semibold'),
  secondary: step(human.subheadObject, 'regular'),
  note: step(human.footnoteObject, 'regular'),
  badge: step(human.caption1Object, 'semibold'),
  tab: step(human.caption2Object, 'bold'),
};
export type TypeVariant = keyof typeof typeScale;
