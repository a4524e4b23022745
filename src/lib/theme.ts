import { useColorScheme } from 'react-native';
import { type Palette, PALETTES } from './palette';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
