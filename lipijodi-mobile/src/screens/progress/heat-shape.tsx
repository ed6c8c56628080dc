import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { toneOn } from '@/components/ui/pill';
import { type Mastery, MASTERY_LEVELS } from '@/learning/mastery';
import type { Colors } from '@/lib/palette';

const OUTLINE_PX = 2;
const DOT_PX = 3.5;
const DOT_PITCH_PX = 6;
const DOT_RISE_PX = 7;

interface HeatShapeProps {
  x: number;
  y: number;
  width: number;
  height: number;
  mastery: Mastery;
  isDueToday?: boolean;
  colors: Colors;
}

/** One cell of the heatmap. It has none to three dots, so its state shows without colour too. */
export function HeatShape({
  x,
  y,
  width,
  height,
  mastery,
  isDueToday,
  colors,
}: HeatShapeProps): ReactNode {
  const dotCount = MASTERY_LEVELS.indexOf(mastery);
  const firstDotX = x + (width - (dotCount - 1) * DOT_PITCH_PX) / 2;
  // Each dot is the round cap of a very short line, so one path draws them all.
  const dots = `M${firstDotX} ${y + height - DOT_RISE_PX}${`h0.01m${DOT_PITCH_PX} 0`.repeat(dotCount)}`;

  return (
    <>
      <Rect
        x={x + OUTLINE_PX / 2}
        y={y + OUTLINE_PX / 2}
        width={width - OUTLINE_PX}
        height={height - OUTLINE_PX}
        rx={Math.min(9, height / 3)}
        fill={colors[mastery]}
        stroke={isDueToday ? colors.ink : colors[mastery]}
        strokeWidth={OUTLINE_PX}
      />
      {dotCount > 0 && (
        <Path
          d={dots}
          stroke={colors[toneOn(mastery)]}
          strokeWidth={DOT_PX}
          strokeLinecap="round"
        />
      )}
    </>
  );
}
