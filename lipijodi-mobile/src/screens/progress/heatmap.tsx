import { comparison } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { IndicText } from '@/components/indic-text';
import { toneOn } from '@/components/ui/pill';
import { Tappable } from '@/components/ui/tappable';
import { useColors } from '@/hooks/use-colors';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n/translate';
import { cardOf, type Cards, type ScriptPair } from '@/learning/card';
import { isDueToday } from '@/learning/due';
import { masteryOf } from '@/learning/mastery';
import { openLetter } from '@/lib/navigation';
import { HeatShape } from '@/screens/progress/heat-shape';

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
  const colors = useColors();
  const { panelWidth } = useLayout();
  const rows = comparison(pair.knownScript, pair.targetScript);

  const columns = Math.floor((panelWidth + GAP_PX) / (MIN_CELL_WIDTH_PX + GAP_PX));
  const stepX = (panelWidth + GAP_PX) / columns;
  const stepY = CELL_HEIGHT_PX + GAP_PX;
  const size = { width: stepX - GAP_PX, height: CELL_HEIGHT_PX };
  const fit = { size: 19, maxWidth: size.width - 4, height: GLYPH_HEIGHT_PX };

  const cells = rows.map(({ phonemeId, face }, index) => {
    const card = cardOf(cards, phonemeId);
    const place = { x: (index % columns) * stepX, y: Math.floor(index / columns) * stepY };
    return {
      phonemeId,
      face,
      shape: { ...place, mastery: masteryOf(card), isDueToday: isDueToday(card, now) },
    };
  });

  return (
    <View>
      <Svg width={panelWidth} height={Math.ceil(rows.length / columns) * stepY - GAP_PX}>
        {cells.map(({ phonemeId, shape }) => (
          <HeatShape key={phonemeId} {...shape} {...size} colors={colors} />
        ))}
      </Svg>
      {/* The letters lie over the drawing, because SVG text on phones does not join Indic signs. */}
      {cells.map(({ phonemeId, face, shape }) => (
        <Tappable
          key={phonemeId}
          testID="heat-cell"
          aria-label={t(shape.isDueToday ? 'progress.cellDue' : 'progress.cell', {
            ...face,
            state: t(`mastery.${shape.mastery}`),
          })}
          className="absolute items-center rounded-lg"
          style={{ left: shape.x, top: shape.y, ...size }}
          onPress={() => openLetter(phonemeId)}
        >
          <IndicText script={pair.targetScript} tone={toneOn(shape.mastery)} fit={fit}>
            {face.text}
          </IndicText>
        </Tappable>
      ))}
    </View>
  );
}
