import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IndicText } from '@/components/indic-text';
import type { ShownLetter } from '@/components/letter-lesson';
import { PANEL_CLASSES } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { UiText } from '@/components/ui/ui-text';
import { useLayout } from '@/hooks/use-layout';
import { scriptNames, t } from '@/i18n/translate';

interface CardFrontProps extends ShownLetter {
  isSecondLook: boolean;
  testID?: string;
}

export function CardFront({ pair, row, face, isSecondLook, testID }: CardFrontProps): ReactNode {
  const { panelWidth, isTight } = useLayout();
  const size = isTight ? 120 : 168;
  const prompt = t(
    face.text === row.glyph ? 'review.promptLetter' : 'review.promptSyllable',
    scriptNames(pair),
  );

  return (
    <View className={clsx(PANEL_CLASSES, 'flex-1 items-center p-4')}>
      {isSecondLook && <Pill label={t('review.secondLook')} />}
      {/* Hidden from screen readers, which would say the answer by reading the letter. */}
      <View aria-hidden className="flex-1 justify-center">
        <IndicText
          testID={testID}
          script={pair.targetScript}
          tone="target"
          fit={{ size, maxWidth: panelWidth, height: size }}
        >
          {face.text}
        </IndicText>
      </View>
      <UiText variant="caption" tone="muted" className="mb-2 text-center">
        {prompt}
      </UiText>
    </View>
  );
}
