import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { type Palette, PALETTES } from './palette';

function watchScheme(onChange: () => void): () => void {
  const changes = Appearance.addChangeListener(onChange);
  return () => changes.remove();
}

const currentPalette = (): Palette =>
  Appearance.getColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;

/** Not `useColorScheme`: in a browser it subscribes again at each render, and can miss a change. */
export const usePalette = (): Palette => useSyncExternalStore(watchScheme, currentPalette);
