import path from 'node:path';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { colors, fonts, radii, sizes, toneColors, typeScale, type TypeStyle } from './lib/design/tokens';

const px = (points: number): string => `${points}px`;
const kebab = (name: string): string => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

function themed<In, Out>(
  tokens: Record<string, In>,
  to: (token: In) => Out,
  prefix = '',
): Record<string, Out> {
  return Object.fromEntries(Object.entries(tokens).map(([name, token]) => [prefix + kebab(name), to(token)]));
}

function typeRule({ size, line, font, tone, tracking = 0, capitals }: TypeStyle): Record<string, string> {
  return {
    color: toneColors[tone],
    fontFamily: fonts[font],
    fontSize: px(size),
    lineHeight: px(line),
    letterSpacing: px(tracking),
    textTransform: capitals ? 'uppercase' : 'none',
  };
}

export default {
  // Absolute, so that another Expo project can re-export this config.
  content: ['App.tsx', '{app,components}/**/*.{ts,tsx}'].map((glob) => path.join(__dirname, glob)),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its type file is not a module
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-bold` and its siblings pick a family instead.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: themed(colors, (color) => color),
      fontFamily: themed(fonts, (family) => [family]),
      borderRadius: themed(radii, px),
      screens: { wide: px(sizes.wide) },
      maxWidth: { column: px(sizes.column), grid: px(sizes.grid) },
    },
  },
  plugins: [
    // In the components layer, so that any utility a caller adds wins over them.
    plugin(({ addComponents }) =>
      addComponents({
        ...themed<TypeStyle, Record<string, string>>(typeScale, typeRule, '.type-'),
        '.skeleton': { overflow: 'hidden', borderRadius: px(radii.tile), backgroundColor: colors.glass },
        '.card': {
          padding: px(16),
          borderRadius: px(radii.card),
          borderWidth: px(1),
          borderColor: colors.hairline,
          backgroundColor: colors.surface,
        },
      }),
    ),
  ],
} satisfies Config;
