import { scriptRuns } from 'lipijodi-content';
import type { ReactNode } from 'react';

import { IndicText } from '@/components/indic-text';
import { useTypeStyle } from '@/components/ui/type-scale';
import { type Tone, UiText } from '@/components/ui/ui-text';
import type { ScriptPair } from '@/learning/card';

interface NoteTextProps {
  pair: ScriptPair;
  tone?: Tone;
  className?: string;
  children: string;
}

/** An English sentence with letters in it: blue for the target script, gold for any other. */
export function NoteText({ pair, children, ...rest }: NoteTextProps): ReactNode {
  const letterStyle = useTypeStyle('noteLetter');
  return (
    <UiText variant="note" {...rest}>
      {scriptRuns(children).map(({ text, scriptId }, index) =>
        scriptId ? (
          <IndicText
            key={index}
            script={scriptId}
            inlineStyle={letterStyle}
            tone={scriptId === pair.targetScript ? 'target' : 'known'}
          >
            {text}
          </IndicText>
        ) : (
          text
        ),
      )}
    </UiText>
  );
}
