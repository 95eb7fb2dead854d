import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { fontFamilies } from './theme/fonts';
import { darkPalette, lightPalette, type Palette } from './theme/palette';

function toCssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [`--color-${name}`, hex]),
  );
}

export default {
  content: {
    relative: true,
    files: [
      './App.tsx',
      './components/**/*.ts',
      './{components,screens,services,dev}/**/*.tsx',
      './theme/*.ts',
    ],
  },
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(lightPalette).map(name => [name, `var(--color-${name})`]),
      ),
    },
    extend: {
      borderRadius: { card: '20px', field: '14px', badge: '8px' },
      fontFamily: fontFamilies,
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': toCssVariables(lightPalette),
        '@media (prefers-color-scheme: dark)': {
          ':root': toCssVariables(darkPalette),
        },
      }),
    ),
  ],
} satisfies Config;
