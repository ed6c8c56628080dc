import type { ReactNode } from 'react';

import { LetterChips } from '@/components/letter-chips';
import { LetterLesson, type ShownLetter } from '@/components/letter-lesson';
import { StagePanel, StageSection } from '@/components/ui/panel';
import { t } from '@/i18n/translate';

const LOOK_ALIKES_SHOWN = 2;

export function CardBack(letter: ShownLetter): ReactNode {
  const lookAlikes = letter.row.lookAlikes.slice(0, LOOK_ALIKES_SHOWN);
  return (
    <StagePanel>
      <LetterLesson {...letter} testIDs={{ known: 'card-answer' }} />
      <StageSection title={t('letter.lookAlikes')}>
        <LetterChips
          pair={letter.pair}
          letters={lookAlikes}
          carrierId={letter.carrierId}
          className="justify-center"
        />
      </StageSection>
    </StagePanel>
  );
}
