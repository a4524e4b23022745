/** The one source of colour: Tailwind's classes, the charts and the navigator all read it. */
const light = {
  background: '#FFFFFF',
  foreground: '#09090B',
  primary: '#18181B',
  'on-primary': '#FAFAFA',
  secondary: '#F4F4F5',
  raised: '#FFFFFF',
  muted: '#65656D',
  faint: '#A1A1AA',
  border: '#E4E4E7',
  red: '#DC2626',
  'on-red': '#FFFFFF',
  'red-text': '#C81E1E',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: '#09090B',
  foreground: '#FAFAFA',
  primary: '#FAFAFA',
  'on-primary': '#18181B',
  secondary: '#27272A',
  raised: '#09090B',
  muted: '#A1A1AA',
  faint: '#5B5B64',
  border: '#27272A',
  red: '#DC2828',
  'on-red': '#FFFFFF',
  'red-text': '#F87171',
};

export const PALETTES = { light, dark };

/** Phones pick a weight by family name, so each weight is a family. */
export const FONTS = {
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
  heavy: 'Inter-Bold',
  mono: 'RobotoMono-Medium',
};
