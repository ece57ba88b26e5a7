import { colors } from './colors';

interface ToneStyle {
  color: string;
  text: string;
  tint: string;
  border: string;
}

/** Class names are spelled out, because Tailwind finds them by reading this file. */
export const tones = {
  plain: { color: colors.ink, text: 'text-ink', tint: 'bg-surface', border: 'border-border' },
  inverse: {
    color: colors.background,
    text: 'text-background',
    tint: 'bg-primary-ink',
    border: 'border-background',
  },
  muted: {
    color: colors.muted.ink,
    text: 'text-muted',
    tint: 'bg-muted-tint',
    border: 'border-muted',
  },
  primary: {
    color: colors.primary.ink,
    text: 'text-primary-ink',
    tint: 'bg-primary-tint',
    border: 'border-primary',
  },
  secondary: {
    color: colors.secondary.ink,
    text: 'text-secondary-ink',
    tint: 'bg-secondary-tint',
    border: 'border-secondary',
  },
  success: {
    color: colors.success.ink,
    text: 'text-success-ink',
    tint: 'bg-success-tint',
    border: 'border-success',
  },
  warning: {
    color: colors.warning.ink,
    text: 'text-warning-ink',
    tint: 'bg-warning-tint',
    border: 'border-warning',
  },
  danger: {
    color: colors.danger.ink,
    text: 'text-danger-ink',
    tint: 'bg-danger-tint',
    border: 'border-danger',
  },
  gold: {
    color: colors.gold.ink,
    text: 'text-gold-ink',
    tint: 'bg-gold-light',
    border: 'border-gold',
  },
} satisfies Record<string, ToneStyle>;

export type Tone = keyof typeof tones;
