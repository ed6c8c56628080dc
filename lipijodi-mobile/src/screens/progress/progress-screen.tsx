import { wordsOf } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Header } from '@/components/ui/header';
import { Panel } from '@/components/ui/panel';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { UiText } from '@/components/ui/ui-text';
import { useCards, useCourse } from '@/hooks/use-course';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n/translate';
import { metLetters } from '@/learning/card';
import { isDueToday } from '@/learning/due';
import { countMastery } from '@/learning/mastery';
import { readableWords } from '@/learning/words';
import { Heatmap } from '@/screens/progress/heatmap';
import { Totals } from '@/screens/progress/totals';

export default function ProgressScreen(): ReactNode {
  const course = useCourse();
  const cards = useCards(course);
  const now = useNow();

  const dueToday = Object.values(cards).filter((card) => isDueToday(card, now)).length;
  const readable = readableWords(course.targetScript, metLetters(cards)).length;
  const total = wordsOf(course.targetScript).length;

  return (
    <Screen title={t('progress.title')} header={<Header title={t('progress.title')} />}>
      <ScrollBody>
        <Totals counts={countMastery(course.targetScript, cards)} dueToday={dueToday} />
        <Panel>
          <Heatmap pair={course} cards={cards} now={now} />
        </Panel>
        <Panel>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <UiText variant="strong" className="shrink">
              {t('progress.words')}
            </UiText>
            <UiText variant="caption" tone="muted">
              {t('progress.wordCount', { readable, total })}
            </UiText>
          </View>
          <ProgressBar label={t('progress.words')} value={readable} max={total} />
        </Panel>
      </ScrollBody>
    </Screen>
  );
}
