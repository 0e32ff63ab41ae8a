/** The one source of the look. Tailwind's theme and the SVG drawings both read it. */

export const colors = {
  page: '#0A0A0A',
  surface: '#121212',
  raised: '#1A1A1A',
  high: '#252525',
  glass: 'rgba(255, 255, 255, 0.05)',
  selected: 'rgba(255, 255, 255, 0.08)',
  hairline: 'rgba(255, 255, 255, 0.09)',
  ink: '#FFFFFF',
  muted: '#A1A1AA',
  faint: '#8A8A8A',
  accent: '#F44A22',
  accentLight: '#FF6B4A',
  onAccent: '#0A0A0A',
  success: '#00D68F',
  warning: '#FFAA00',
  danger: '#FF3D71',
  info: '#818CF8',
  // Small text in the two darker status colours needs these to reach 4.5:1 on its own tint.
  dangerLight: '#FF7A9E',
  infoLight: '#A5B0FC',
} as const;

/** What a colour means, as text and icons wear it. */
export const toneColors = {
  default: colors.ink,
  muted: colors.muted,
  accent: colors.accentLight,
  onAccent: colors.onAccent,
  success: colors.success,
  warning: colors.warning,
  danger: colors.dangerLight,
  info: colors.infoLight,
} as const;

export type Tone = keyof typeof toneColors;

export const gradients = {
  accent: [colors.accent, colors.accentLight],
  scrim: ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.4)', 'rgba(0, 0, 0, 0.9)'],
  missingPhoto: ['#141014', '#3A1710', '#A83316'],
  wash: ['rgba(244, 74, 34, 0.28)', 'rgba(244, 74, 34, 0)'],
} as const;

/** Each keeps white initials above 4.5:1. */
export const avatarColors = ['#7B2D8E', '#1F6A8A', '#8A5A1C', '#1E6F55', '#9C2F4F', '#4348A8'] as const;

/** A phone picks a weight by family name, so each weight is a family of its own. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  black: 'Inter_900Black',
} as const;

export interface TypeStyle {
  size: number;
  line: number;
  font: keyof typeof fonts;
  tone: Tone;
  tracking?: number;
  capitals?: boolean;
}

export const typeScale = {
  poster: { size: 34, line: 36, font: 'black', tone: 'default', tracking: -1, capitals: true },
  title: { size: 30, line: 36, font: 'extrabold', tone: 'default', tracking: -1 },
  heading: { size: 22, line: 28, font: 'extrabold', tone: 'default', tracking: -0.5 },
  section: { size: 18, line: 24, font: 'extrabold', tone: 'default', tracking: -0.3 },
  figure: { size: 28, line: 34, font: 'semibold', tone: 'default', tracking: -0.5 },
  bar: { size: 17, line: 22, font: 'semibold', tone: 'default' },
  strong: { size: 16, line: 22, font: 'bold', tone: 'default' },
  label: { size: 15, line: 20, font: 'semibold', tone: 'default' },
  body: { size: 15, line: 24, font: 'regular', tone: 'default' },
  detail: { size: 13, line: 18, font: 'semibold', tone: 'muted' },
  caption: { size: 13, line: 18, font: 'medium', tone: 'muted' },
  micro: { size: 11, line: 14, font: 'bold', tone: 'muted' },
  eyebrow: { size: 11, line: 16, font: 'extrabold', tone: 'accent', tracking: 1.6, capitals: true },
} as const satisfies Record<string, TypeStyle>;

export const radii = { tag: 8, tile: 12, input: 16, card: 24, hero: 32, pill: 999 } as const;

export const sizes = {
  gutter: 20,
  target: 44,
  tabBar: 70,
  /** Below the last row of a tab's screen. */
  tabBarClearance: 120,
  /** From this window width, Operations has its side menu and lists have their inspector. */
  wide: 900,
  column: 640,
  grid: 1120,
} as const;

export const durations = { fast: 150, base: 250, slow: 400 } as const;

/** Under the one primary control. */
export const glow = { boxShadow: '0 6px 22px rgba(244, 74, 34, 0.28)' } as const;
