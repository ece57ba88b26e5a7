export const shadows = {
  small: { boxShadow: '0 1px 2px rgba(15, 23, 42, 0.06)' },
  medium: { boxShadow: '0 2px 6px rgba(15, 23, 42, 0.08)' },
  large: { boxShadow: '0 4px 12px rgba(15, 23, 42, 0.1)' },
} as const;
