import type { Word } from 'lipijodi-content';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MissingVoiceHint } from '@/components/speaker';
import { Panel, SectionTitle } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';
import { WordReading } from '@/components/word-reading';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n/translate';
import type { ScriptPair } from '@/learning/card';

interface WordCardProps {
  pair: ScriptPair;
  word: Word;
}

export function WordCard({ pair, word }: WordCardProps): ReactNode {
  const { panelWidth } = useLayout();
  const [isShown, setIsShown] = useState(false);
  return (
    <Panel>
      <View className="-my-2.5 flex-row flex-wrap items-center justify-between gap-x-3">
        <SectionTitle>{t('home.wordTitle')}</SectionTitle>
        <Tappable
          aria-expanded={isShown}
          className="min-h-11 justify-center"
          onPress={() => setIsShown(!isShown)}
        >
          <Pill label={t(isShown ? 'home.wordHide' : 'home.wordShow')} />
        </Tappable>
      </View>
      <WordReading pair={pair} word={word} width={panelWidth} isConcealed={!isShown} />
      {/* Always laid out, so that toggling `isShown` does not change the card's height. */}
      <MissingVoiceHint script={pair.targetScript} className={isShown ? 'visible' : 'invisible'} />
      {!isShown && (
        <UiText variant="barNote" tone="muted" className="absolute bottom-4 left-4">
          {t('home.wordHint')}
        </UiText>
      )}
    </Panel>
  );
}
