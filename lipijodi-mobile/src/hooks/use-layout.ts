import { Dimensions, type ScaledSize } from 'react-native';
import { create } from 'zustand';

import { BROWSER_TEXT_SCALE } from '@/web/text-scale';

export const COLUMN_MAX_PX = 480;
export const GUTTER_PX = 20;

/** A panel's padding and border, on one side. */
const PANEL_INSET_PX = 17;
const SHORT_SCREEN_PX = 700;
const NARROW_SCREEN_PX = 360;
const LARGE_TEXT_SCALE = 1.3;

interface Layout {
  /** The learner's text size setting; 1 is the usual size. */
  textScale: number;
  /** The room between the gutters. */
  contentWidth: number;
  /** The room inside a full-width panel. */
  panelWidth: number;
  /** Tiles and glyphs give way, because the screen is short. */
  isTight: boolean;
  /** Ornaments beside text give way, because the screen is narrow or the text is large. */
  isNarrow: boolean;
  /** Things that sit side by side need to stack. */
  hasLargeText: boolean;
}

function layoutOf({ width, height, fontScale }: ScaledSize): Layout {
  const contentWidth = Math.min(width, COLUMN_MAX_PX) - 2 * GUTTER_PX;
  const textScale = fontScale * BROWSER_TEXT_SCALE;
  const hasLargeText = textScale > LARGE_TEXT_SCALE;
  return {
    textScale,
    contentWidth,
    panelWidth: contentWidth - 2 * PANEL_INSET_PX,
    isTight: height < SHORT_SCREEN_PX,
    isNarrow: hasLargeText || width < NARROW_SCREEN_PX,
    hasLargeText,
  };
}

/** A store, so that the hundreds of texts on a chart share one listener. */
export const useLayout = create(() => layoutOf(Dimensions.get('window')));

Dimensions.addEventListener('change', ({ window }) => useLayout.setState(layoutOf(window)));
