const TINT_ALPHA_HEX = '29';

/** `ink` is the shade that keeps text readable on white and on the colour's own tint. */
function accent(base: string, ink: string): { DEFAULT: string; tint: string; ink: string } {
  return { DEFAULT: base, tint: `${base}${TINT_ALPHA_HEX}`, ink };
}

export const colors = {
  primary: accent('#2563EB', '#1E40AF'),
  secondary: accent('#14B8A6', '#115E59'),
  success: accent('#22C55E', '#166534'),
  warning: accent('#F59E0B', '#92400E'),
  danger: accent('#EF4444', '#991B1B'),
  muted: accent('#475569', '#475569'),
  /** For returns, and nothing else. */
  gold: { ...accent('#FBBF24', '#78350F'), light: '#FDE68A' },
  background: '#FFFFFF',
  surface: '#F8FAFC',
  ink: '#0F172A',
  border: '#E2E8F0',
  scrim: '#0F172A66',
};
