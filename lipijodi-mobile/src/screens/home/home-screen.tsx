import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Table from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';

import { LetterPreview } from '@/components/letter-preview';
import { Grid } from '@/components/ui/grid';
import { Panel } from '@/components/ui/panel';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useAgenda } from '@/hooks/use-agenda';
import { useCards, useCourse } from '@/hooks/use-course';
import { useLayout } from '@/hooks/use-layout';
import { useNow } from '@/hooks/use-now';
import { plural, t } from '@/i18n/translate';
import { metLetters } from '@/learning/card';
import { countMastery } from '@/learning/mastery';
import { readableWords, wordOfTheDay } from '@/learning/words';
import { HomeHeader } from '@/screens/home/home-header';
import { ModeTile } from '@/screens/home/mode-tile';
import { TodayCard } from '@/screens/home/today-card';
import { WordCard } from '@/screens/home/word-card';

export default function HomeScreen(): ReactNode {
  const course = useCourse();
  const cards = useCards(course);
  const now = useNow();
  const agenda = useAgenda(course, now);
  const { hasLargeText } = useLayout();

  const words = readableWords(course.targetScript, metLetters(cards));
  const word = wordOfTheDay(words, now);
  const readHint =
    words.length > 0 ? plural('home.wordsUnlocked', words.length) : t('home.readHint');
  const progressHint = t('home.progressHint', countMastery(course.targetScript, cards));

  return (
    <Screen title={t('home.title')} header={<HomeHeader pair={course} />}>
      <ScrollBody>
        <TodayCard script={course.targetScript} agenda={agenda} now={now} />
        <Grid columns={hasLargeText ? 1 : 2}>
          <ModeTile
            href="/quiz"
            icon={ListChecks}
            title={t('quiz.title')}
            hint={t('home.quizHint')}
          />
          <ModeTile
            href="/read-aloud"
            icon={BookOpenText}
            title={t('read.title')}
            hint={readHint}
          />
          <ModeTile
            href="/chart"
            icon={Table}
            title={t('chart.title')}
            hint={t('home.chartHint')}
          />
          <ModeTile
            href="/progress"
            icon={ChartColumn}
            title={t('progress.title')}
            hint={progressHint}
          />
        </Grid>
        {word && <WordCard key={word.id} pair={course} word={word} />}
        {!word && agenda.fresh.length > 0 && (
          <Panel title={t('home.upNext')}>
            <LetterPreview pair={course} letters={agenda.fresh} />
          </Panel>
        )}
      </ScrollBody>
    </Screen>
  );
}
