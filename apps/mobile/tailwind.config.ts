import type { Config } from 'tailwindcss';

import { colors } from './src/theme/colors';

export default {
  content: ['./src/{app,features,components,theme}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: { colors } },
} satisfies Config;
