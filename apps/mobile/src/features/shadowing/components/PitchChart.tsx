import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import type { Contour } from '@/domain/shadowing/contour';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { colors } from '@/theme/colors';

const [WIDTH, HEIGHT, MARGIN] = [320, 128, 8];
const LEAST_REACH_SEMITONES = 6;
/** Told apart by width as well as by colour. */
const VOICE_LINE = { stroke: colors.secondary.DEFAULT, strokeWidth: 9 };
const OWN_LINE = { stroke: colors.primary.ink, strokeWidth: 3 };
const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function outlineOf(contour: Contour, reach: number): string {
  const step = (WIDTH - 2 * MARGIN) / (contour.length - 1);
  const points = contour.map((pitch, at) => {
    if (pitch === null) return '';
    const y = HEIGHT / 2 - (pitch / reach) * (HEIGHT / 2 - MARGIN);
    return `${contour[at - 1] == null ? 'M' : 'L'}${(MARGIN + at * step).toFixed(1)} ${y.toFixed(1)}`;
  });
  return points.join('');
}

function Key({ label, line }: { label: string; line: typeof OWN_LINE }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View
        className="w-6 rounded-full"
        style={{ height: line.strokeWidth, backgroundColor: line.stroke }}
      />
      <AppText variant="secondary" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

interface PitchChartProps {
  reference: Contour;
  /** On the reference's time line. */
  attempt?: Contour;
}

export function PitchChart({ reference, attempt }: PitchChartProps): ReactElement {
  const { shadowing } = useCatalogue();
  const pitches = [...reference, ...(attempt ?? [])].map((pitch) => Math.abs(pitch ?? 0));
  const reach = Math.max(LEAST_REACH_SEMITONES, Math.ceil(Math.max(...pitches)));
  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={attempt ? shadowing.chartOfBoth : shadowing.chartOfVoice}
        className="rounded-xl border border-border bg-background"
        style={{ aspectRatio: WIDTH / HEIGHT }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Line
            x2={WIDTH}
            y1={HEIGHT / 2}
            y2={HEIGHT / 2}
            stroke={colors.border}
            strokeDasharray="4 4"
          />
          <Path testID="contour" d={outlineOf(reference, reach)} {...ROUND} {...VOICE_LINE} />
          {attempt && (
            <Path testID="contour" d={outlineOf(attempt, reach)} {...ROUND} {...OWN_LINE} />
          )}
        </Svg>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-4">
        <Key label={shadowing.voice} line={VOICE_LINE} />
        <Key label={shadowing.you} line={OWN_LINE} />
        <AppText variant="caption" tone="muted" className="grow text-right">
          {shadowing.scale(reach)}
        </AppText>
      </View>
    </View>
  );
}
