import { type ComparisonRow, joinedForms, type Spelling } from 'lipijodi-content';
import type { ReactNode } from 'react';

import { LetterChips } from '@/components/letter-chips';
import { SpellingTile, TileRows, tileWidth } from '@/components/spelling-tiles';
import { Panel } from '@/components/ui/panel';
import { WordReading } from '@/components/word-reading';
import { useCards } from '@/hooks/use-course';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n/translate';
import { metLetters, type ScriptPair } from '@/learning/card';
import { syllablesWith } from '@/learning/letter-syllables';
import { exampleWords } from '@/learning/words';
import { openLetter } from '@/lib/navigation';
import type { Course } from '@/store/format';

const WORDS_SHOWN = 4;

interface LetterInUseProps {
  course: Course;
  row: ComparisonRow;
}

/** The letter in syllables, in joined forms, among its look-alikes and in words. */
export function LetterInUse({ course, row }: LetterInUseProps): ReactNode {
  const { knownScript, targetScript } = course;
  const { panelWidth } = useLayout();
  const met = metLetters(useCards(course));
  const joined = joinedForms(knownScript, targetScript).filter(({ phonemeIds }) =>
    phonemeIds.includes(row.phonemeId),
  );
  const words = exampleWords(targetScript, met, row.phonemeId).slice(0, WORDS_SHOWN);

  return (
    <>
      <Spellings
        pair={course}
        title={t(`letter.syllables.${row.category}`)}
        spellings={syllablesWith(course, row)}
      />
      <Spellings pair={course} title={t('letter.joined')} spellings={joined} />
      <Panel title={t('letter.lookAlikes')}>
        <LetterChips pair={course} letters={row.lookAlikes} onOpen={openLetter} />
      </Panel>
      {words.length > 0 && (
        <Panel title={t('letter.inWords')}>
          {words.map((word) => (
            <WordReading key={word.id} pair={course} word={word} width={panelWidth} />
          ))}
        </Panel>
      )}
    </>
  );
}

interface SpellingsProps {
  pair: ScriptPair;
  title: string;
  /** Joined forms have a sound `label`, because their spelling can mislead. */
  spellings: readonly (Spelling & { label?: string })[];
}

function Spellings({ pair, title, spellings }: SpellingsProps): ReactNode {
  const { panelWidth, isNarrow } = useLayout();
  if (spellings.length === 0) return null;
  const width = tileWidth(panelWidth, isNarrow ? 4 : 5);
  return (
    <Panel title={title}>
      <TileRows>
        {spellings.map((spelling) => (
          <SpellingTile
            key={spelling.text}
            pair={pair}
            spelling={spelling}
            width={width}
            label={spelling.label}
          />
        ))}
      </TileRows>
    </Panel>
  );
}
