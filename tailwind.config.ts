import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { FONTS, type Palette, PALETTES } from './src/lib/palette';

const mapValues = (values: Record<string, string>, map: (name: string, value: string) => string[]) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => map(name, value)));

const variables = (palette: Palette) => mapValues(palette, (name, colour) => [`--${name}`, colour]);

export default {
  content: ['./src/{app,components}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's typings export nothing
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: mapValues(PALETTES.light, (name) => [name, `var(--${name})`]),
      fontFamily: mapValues(FONTS, (name, family) => [name, `${family}, system-ui, sans-serif`]),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
