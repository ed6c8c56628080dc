import { type Category, comparison, type ComparisonRow, lettersOf } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SpellingTile, TileRows, tileWidth } from '@/components/spelling-tiles';
import { SectionTitle } from '@/components/ui/panel';
import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n/translate';
import type { ScriptPair } from '@/learning/card';
import { openLetter } from '@/lib/navigation';

/** School charts set ka to ma out as five families of five. */
const FAMILY_SIZE = 5;

interface ChartGroupProps {
  pair: ScriptPair;
  category: Category;
  onLayout: (category: Category, top: number) => void;
}

export function ChartGroup({ pair, category, onLayout }: ChartGroupProps): ReactNode {
  const width = tileWidth(useLayout().contentWidth, FAMILY_SIZE);
  const rows = comparison(pair.knownScript, pair.targetScript).filter(
    (row) => row.category === category,
  );

  return (
    <View
      className="gap-2 pt-1"
      onLayout={({ nativeEvent }) => onLayout(category, nativeEvent.layout.y)}
    >
      <SectionTitle>
        {t('chart.group', { name: t(`chart.${category}`), count: rows.length })}
      </SectionTitle>
      <TileRows>
        {(category === 'consonant' ? inFamilies(rows) : rows).map((row, place) =>
          row ? (
            <ChartCell key={place} pair={pair} row={row} width={width} />
          ) : (
            <View key={place} style={{ width }} />
          ),
        )}
      </TileRows>
    </View>
  );
}

/** Leaves a gap for each letter that a family lacks, as Tamil's do, so the columns hold. */
function inFamilies(consonants: readonly ComparisonRow[]): (ComparisonRow | undefined)[] {
  // Devanagari has a letter in every place.
  const ids = lettersOf('deva').map((letter) => letter.phonemeId);
  const places = ids.slice(ids.indexOf('ka'), ids.indexOf('ma') + 1);
  return [
    ...places.map((id) => consonants.find((row) => row.phonemeId === id)),
    ...consonants.filter((row) => !places.includes(row.phonemeId)),
  ];
}

interface ChartCellProps {
  pair: ScriptPair;
  row: ComparisonRow;
  width: number;
}

function ChartCell({ pair, row: { phonemeId, face, exact }, width }: ChartCellProps): ReactNode {
  return (
    <Tappable
      testID="chart-cell"
      aria-label={t(exact ? 'chart.exactCell' : 'chart.closestCell', face)}
      className="rounded-xl"
      onPress={() => openLetter(phonemeId)}
    >
      <SpellingTile pair={pair} spelling={face} width={width} label={face.label} />
      {!exact && (
        // On the tile's edge, where it cannot be mistaken for part of a wide glyph.
        <View className="absolute bottom-7 right-px h-[18px] w-4 items-center justify-center rounded-tl-lg bg-known-fill">
          <UiText variant="barLabel" tone="known">
            ≈
          </UiText>
        </View>
      )}
    </Tappable>
  );
}
