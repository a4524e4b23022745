import { Appearance } from 'react-native';
import { create } from 'zustand';
import { type Palette, PALETTES } from './palette';

/** Read once, then followed. `useColorScheme` reads at each render, and in Chromium can then miss a change. */
const useScheme = create(() => ({ dark: Appearance.getColorScheme() === 'dark' }));
Appearance.addChangeListener(({ colorScheme }) => useScheme.setState({ dark: colorScheme === 'dark' }));

export const usePalette = (): Palette => useScheme(({ dark }) => (dark ? PALETTES.dark : PALETTES.light));
