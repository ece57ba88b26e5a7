import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import { type Glyph, glyphs } from '@/theme/icons';
import { type Tone, tones } from '@/theme/tones';

interface IconProps {
  name: Glyph;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'plain', size = 20 }: IconProps): ReactElement {
  return <Feather aria-hidden name={glyphs[name]} size={size} color={tones[tone].color} />;
}
