import type { ReactNode } from 'react';
import type { LayoutRectangle } from 'react-native';
import { Path } from 'react-native-svg';

import { toneOn } from '@/components/ui/pill';
import { useColors } from '@/hooks/use-colors';
import { type Mastery, MASTERY_LEVELS } from '@/learning/mastery';

const OUTLINE_PX = 2;
const MAX_RADIUS_PX = 9;
const DOT_PX = 3.5;
const DOT_PITCH_PX = 6;
const DOT_BOTTOM_PX = 7;

interface DueOutlinesProps {
  rects: readonly LayoutRectangle[];
}

interface HeatCellsProps extends DueOutlinesProps {
  mastery: Mastery;
}

/**
 * Draws all `rects` as one path, because each SVG element is a native view.
 * Zero to three dots per cell show `mastery` without colour.
 */
export function HeatCells({ rects, mastery }: HeatCellsProps): ReactNode {
  const colors = useColors();
  if (rects.length === 0) return null;
  const dotCount = MASTERY_LEVELS.indexOf(mastery);

  return (
    <>
      <Path
        d={rects.map(buildCellPath).join('')}
        fill={colors[mastery]}
        stroke={colors[mastery]}
        strokeWidth={OUTLINE_PX}
      />
      {dotCount > 0 && (
        <Path
          d={rects.map((rect) => buildDotsPath(rect, dotCount)).join('')}
          stroke={colors[toneOn(mastery)]}
          strokeWidth={DOT_PX}
          strokeLinecap="round"
        />
      )}
    </>
  );
}

export function DueOutlines({ rects }: DueOutlinesProps): ReactNode {
  const { ink } = useColors();
  if (rects.length === 0) return null;
  return (
    <Path d={rects.map(buildCellPath).join('')} fill="none" stroke={ink} strokeWidth={OUTLINE_PX} />
  );
}

/** A rounded rectangle, inset so that its stroke stays inside the given bounds. */
function buildCellPath({ x, y, width, height }: LayoutRectangle): string {
  const radius = Math.min(MAX_RADIUS_PX, height / 3);
  const left = x + OUTLINE_PX / 2;
  const top = y + OUTLINE_PX / 2;
  const right = x + width - OUTLINE_PX / 2;
  const bottom = y + height - OUTLINE_PX / 2;
  const arcTo = `A${radius} ${radius} 0 0 1`;
  return [
    `M${left + radius} ${top}`,
    `H${right - radius} ${arcTo} ${right} ${top + radius}`,
    `V${bottom - radius} ${arcTo} ${right - radius} ${bottom}`,
    `H${left + radius} ${arcTo} ${left} ${bottom - radius}`,
    `V${top + radius} ${arcTo} ${left + radius} ${top}Z`,
  ].join('');
}

/** Each dot is the round cap of a line 0.01 px long. */
function buildDotsPath({ x, y, width, height }: LayoutRectangle, dotCount: number): string {
  const firstDotX = x + (width - (dotCount - 1) * DOT_PITCH_PX) / 2;
  const dot = `h0.01m${DOT_PITCH_PX} 0`;
  return `M${firstDotX} ${y + height - DOT_BOTTOM_PX}${dot.repeat(dotCount)}`;
}
