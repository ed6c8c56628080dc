import { comparison } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { IndicText } from '@/components/indic-text';
import { toneOn } from '@/components/ui/pill';
import { Tappable } from '@/components/ui/tappable';
import { useFirstFrameDrawn } from '@/hooks/use-first-frame-drawn';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n/translate';
import { cardOf, type Cards, type ScriptPair } from '@/learning/card';
import { isDueToday } from '@/learning/due';
import { MASTERY_LEVELS, masteryOf } from '@/learning/mastery';
import { openLetter } from '@/lib/navigation';
import { DueOutlines, HeatCells } from '@/screens/progress/heat-cells';

const MIN_CELL_WIDTH_PX = 36;
const CELL_HEIGHT_PX = 46;
const GLYPH_HEIGHT_PX = 38;
const GAP_PX = 4;

interface HeatmapProps {
  pair: ScriptPair;
  cards: Cards;
  now: number;
}

export function Heatmap({ pair, cards, now }: HeatmapProps): ReactNode {
  const isFirstFrameDrawn = useFirstFrameDrawn();
  const { panelWidth } = useLayout();
  const rows = comparison(pair.knownScript, pair.targetScript);

  const columns = Math.floor((panelWidth + GAP_PX) / (MIN_CELL_WIDTH_PX + GAP_PX));
  const stepX = (panelWidth + GAP_PX) / columns;
  const stepY = CELL_HEIGHT_PX + GAP_PX;
  const size = { width: stepX - GAP_PX, height: CELL_HEIGHT_PX };
  const fit = { size: 19, maxWidth: size.width - 4, height: GLYPH_HEIGHT_PX };

  const cells = rows.map(({ phonemeId, face }, index) => {
    const card = cardOf(cards, phonemeId);
    const rect = { x: (index % columns) * stepX, y: Math.floor(index / columns) * stepY, ...size };
    return { phonemeId, face, rect, mastery: masteryOf(card), isDue: isDueToday(card, now) };
  });
  const labelledCells = isFirstFrameDrawn ? cells : cells.slice(0, columns);

  return (
    <View>
      <Svg width={panelWidth} height={Math.ceil(rows.length / columns) * stepY - GAP_PX}>
        {MASTERY_LEVELS.map((level) => (
          <HeatCells
            key={level}
            mastery={level}
            rects={cells.filter((cell) => cell.mastery === level).map((cell) => cell.rect)}
          />
        ))}
        <DueOutlines rects={cells.filter((cell) => cell.isDue).map((cell) => cell.rect)} />
      </Svg>
      {/* Text views overlay the SVG, because native SVG text does not shape Indic syllables. */}
      {labelledCells.map(({ phonemeId, face, rect, mastery, isDue }) => (
        <Tappable
          key={phonemeId}
          testID="heat-cell"
          aria-label={t(isDue ? 'progress.cellDue' : 'progress.cell', {
            ...face,
            state: t(`mastery.${mastery}`),
          })}
          className="absolute items-center rounded-lg"
          style={{ left: rect.x, top: rect.y, ...size }}
          onPress={() => openLetter(phonemeId)}
        >
          <IndicText script={pair.targetScript} tone={toneOn(mastery)} fit={fit}>
            {face.text}
          </IndicText>
        </Tappable>
      ))}
    </View>
  );
}
