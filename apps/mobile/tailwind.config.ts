import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { COLUMN_WIDTH, colors, radii, textStyles } from './theme/tokens';

// As components, these give way to any utility class that a caller adds.
const defaults = plugin(({ addComponents }) => {
  for (const [name, { size, line, weight, color }] of Object.entries(textStyles)) {
    addComponents({
      [`.type-${name}`]: {
        fontSize: `${size / 16}rem`,
        lineHeight: `${line / 16}rem`,
        fontWeight: String(weight),
        color: colors[color],
      },
    });
  }
  addComponents({
    '.surface': { padding: '16px', borderRadius: `${radii.card}px`, backgroundColor: colors.card },
  });
});

export default {
  content: ['./{app,components,navigation}/**/*.{ts,tsx}', '!./**/*.test.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Tailwind's base styles colour placeholders with gray-400.
    colors: { ...colors, gray: { 400: colors.muted } },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, px]) => [name, `${px}px`]),
      ),
      maxWidth: { column: `${COLUMN_WIDTH}px` },
    },
  },
  plugins: [defaults],
} satisfies Config;
