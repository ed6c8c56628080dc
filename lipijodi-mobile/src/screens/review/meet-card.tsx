import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { LetterLesson, type ShownLetter } from '@/components/letter-lesson';
import { StagePanel, StageSection } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { WordReading } from '@/components/word-reading';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n/translate';
import type { MeetStep } from '@/learning/sitting-plan';

interface MeetCardProps extends ShownLetter {
  step: MeetStep;
}

export function MeetCard({ step, ...letter }: MeetCardProps): ReactNode {
  const { panelWidth } = useLayout();
  const isSign = letter.face.text !== letter.row.glyph;
  return (
    <StagePanel>
      <Pill icon={Sparkles} label={t(isSign ? 'review.newSign' : 'review.newLetter', step)} />
      <LetterLesson {...letter} testIDs={{ target: 'meet-glyph' }} />
      {step.unlockedWord && (
        <StageSection title={t('review.unlocked')}>
          <WordReading pair={letter.pair} word={step.unlockedWord} width={panelWidth} isCentred />
        </StageSection>
      )}
    </StagePanel>
  );
}
