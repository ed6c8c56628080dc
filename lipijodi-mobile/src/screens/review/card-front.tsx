import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IndicText } from '@/components/indic-text';
import type { ShownLetter } from '@/components/letter-lesson';
import { PANEL_CLASSES } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';
import { useLayout } from '@/hooks/use-layout';
import { scriptNames, t } from '@/i18n/translate';

interface CardFrontProps extends ShownLetter {
  isSecondLook: boolean;
  onTurn: () => void;
}

export function CardFront({ pair, row, face, isSecondLook, onTurn }: CardFrontProps): ReactNode {
  const { panelWidth, isTight } = useLayout();
  const size = isTight ? 120 : 168;
  const names = scriptNames(pair);
  const prompt = t(
    face.text === row.glyph ? 'review.promptLetter' : 'review.promptSyllable',
    names,
  );

  return (
    <View className={clsx(PANEL_CLASSES, 'flex-1 items-center p-4')}>
      {isSecondLook && <Pill label={t('review.secondLook')} />}
      {/* Hidden from screen readers, which would say the answer by reading the letter. */}
      <View aria-hidden className="flex-1 justify-center">
        <IndicText
          testID="card-front"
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
      <Tappable
        aria-label={t('review.front', names)}
        className="absolute inset-0 rounded-card"
        onPress={onTurn}
      />
    </View>
  );
}
