import { colors } from '@/lib/design/tokens';

interface ToneStyle {
  line: string;
  /** How much of the line's colour fills the table. */
  tint: number;
  name: string;
  caption: string;
  pattern?: 'dashed' | 'hatched';
}

const QUIET_LINE = '#4A4A4A';

const TONES = {
  success: { line: colors.success, tint: 0.15, name: colors.ink, caption: colors.success },
  held: { line: colors.warning, tint: 0.15, name: colors.ink, caption: colors.warning, pattern: 'dashed' },
  taken: { line: QUIET_LINE, tint: 0.12, name: colors.muted, caption: colors.muted, pattern: 'hatched' },
  quiet: { line: QUIET_LINE, tint: 0, name: colors.muted, caption: colors.muted },
  plain: { line: colors.faint, tint: 0.15, name: colors.ink, caption: colors.muted },
  info: { line: colors.info, tint: 0.15, name: colors.ink, caption: colors.infoLight },
  danger: { line: colors.danger, tint: 0.15, name: colors.ink, caption: colors.dangerLight },
  chosen: { line: colors.accent, tint: 1, name: colors.onAccent, caption: colors.onAccent },
} satisfies Record<string, ToneStyle>;

export type TableTone = keyof typeof TONES;

export const tableTones: Record<TableTone, ToneStyle> = TONES;
