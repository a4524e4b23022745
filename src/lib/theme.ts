import { Appearance } from 'react-native';
import { create } from 'zustand';
import { type Palette, PALETTES } from './palette';

/** One subscription for the whole app, so that no icon or chart can disagree with another. */
const useScheme = create(() => ({ dark: Appearance.getColorScheme() === 'dark' }));
Appearance.addChangeListener(({ colorScheme }) => useScheme.setState({ dark: colorScheme === 'dark' }));

export const usePalette = (): Palette => useScheme(({ dark }) => (dark ? PALETTES.dark : PALETTES.light));
