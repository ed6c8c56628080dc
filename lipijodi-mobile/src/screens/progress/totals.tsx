import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Panel } from '@/components/ui/panel';
import { UiText } from '@/components/ui/ui-text';
import { useColors } from '@/hooks/use-colors';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n/translate';
import { MASTERY_LEVELS, type MasteryCounts } from '@/learning/mastery';
import { HeatCells } from '@/screens/progress/heat-cells';

const BEST_FIRST = [...MASTERY_LEVELS].reverse();
const SWATCH = { x: 0, y: 0, width: 26, height: 14 };

interface TotalsProps {
  counts: MasteryCounts;
  dueToday: number;
}

/** The counts, which double as the heatmap's key. */
export function Totals({ counts, dueToday }: TotalsProps): ReactNode {
  const colors = useColors();
  const { hasLargeText } = useLayout();
  return (
    <Panel>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View accessible className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
          <UiText variant="title">{counts.met}</UiText>
          <UiText variant="caption" tone="muted" className="shrink">
            {t('progress.met', counts)}
          </UiText>
        </View>
        <View className="flex-row items-center gap-1.5">
          <View className="size-3.5 rounded border-2 border-ink" />
          <UiText variant="label">{t('progress.dueToday', { count: dueToday })}</UiText>
        </View>
      </View>

      <View className="h-2.5 flex-row overflow-hidden rounded-full">
        {BEST_FIRST.map((level) => (
          <View key={level} style={{ flexGrow: counts[level], backgroundColor: colors[level] }} />
        ))}
      </View>

      <View className="flex-row flex-wrap justify-between gap-2">
        {BEST_FIRST.map((level) => (
          <View
            key={level}
            accessible
            testID={`total-${level}`}
            className={hasLargeText ? 'min-w-[45%]' : 'min-w-0'}
          >
            <View className="flex-row items-center gap-1.5">
              <Svg width={SWATCH.width} height={SWATCH.height}>
                <HeatCells rects={[SWATCH]} mastery={level} />
              </Svg>
              <UiText variant="strong">{counts[level]}</UiText>
            </View>
            <UiText variant="small" tone="muted">
              {t(`mastery.${level}`)}
            </UiText>
          </View>
        ))}
      </View>
    </Panel>
  );
}
