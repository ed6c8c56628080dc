import { pairSyllables, SCRIPT_IDS, type ScriptId, transliterate } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IndicText } from '@/components/indic-text';
import { SpokenLine } from '@/components/speaker';
import { SpellingTile, TileRows, tileWidth } from '@/components/spelling-tiles';
import { UiText } from '@/components/ui/ui-text';
import { SoundsLike } from '@/components/word-reading';
import { useLayout } from '@/hooks/use-layout';
import { useProfile } from '@/hooks/use-profile';
import type { ScriptPair } from '@/learning/card';
import type { DrillItem } from '@/learning/drill-items';

interface ReadingProps {
  pair: ScriptPair;
  item: DrillItem;
}

/** What Check reveals. */
export function Reading({ pair, item: { text, meaning } }: ReadingProps): ReactNode {
  const { knownScript, targetScript } = pair;
  const { panelWidth, isTight } = useLayout();
  const courses = useProfile((profile) => profile.courses);

  const alsoRead = SCRIPT_IDS.filter(
    (id) =>
      id !== knownScript &&
      id !== targetScript &&
      courses.some((course) => course.knownScript === id),
  );
  const syllables = pairSyllables(text, targetScript, knownScript);
  const width = tileWidth(panelWidth, syllables.length > 4 ? 5 : 4);

  const writtenIn = (script: ScriptId, size: number, testID: string): ReactNode => (
    <IndicText
      key={script}
      testID={testID}
      script={script}
      tone="known"
      fit={{ size, maxWidth: panelWidth }}
    >
      {transliterate(text, targetScript, script)}
    </IndicText>
  );

  return (
    <>
      <View className="w-full items-center border-t border-line pt-2">
        {writtenIn(knownScript, isTight ? 28 : 52, 'read-answer')}
        {alsoRead.map((script) => writtenIn(script, 20, 'read-also'))}
        {meaning !== undefined && <SoundsLike pair={pair} word={text} />}
      </View>
      {syllables.length > 1 && (
        <TileRows className="justify-center">
          {syllables.map((spelling, index) => (
            <SpellingTile key={index} pair={pair} spelling={spelling} width={width} />
          ))}
        </TileRows>
      )}
      <SpokenLine script={targetScript} text={text}>
        {meaning !== undefined && (
          <UiText tone="muted" className="shrink">
            {meaning}
          </UiText>
        )}
      </SpokenLine>
    </>
  );
}
