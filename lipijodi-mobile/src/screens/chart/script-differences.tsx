import { scriptDifferences } from 'lipijodi-content';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';

import { NoteText } from '@/components/note-text';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';
import { scriptNames, t } from '@/i18n/translate';
import type { ScriptPair } from '@/learning/card';

interface ScriptDifferencesProps {
  pair: ScriptPair;
}

/** Opens with only the most useful line, so that the letters themselves stay in view. */
export function ScriptDifferences({ pair }: ScriptDifferencesProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const lines = scriptDifferences(pair.knownScript, pair.targetScript);

  return (
    <Panel>
      <Tappable
        aria-expanded={isOpen}
        className="-my-3 min-h-11 flex-row items-center justify-between gap-2 py-3"
        onPress={() => setIsOpen(!isOpen)}
      >
        <UiText variant="label" tone="muted" className="shrink">
          {t('chart.differences', scriptNames(pair))}
        </UiText>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} />
      </Tappable>
      {(isOpen ? lines : lines.slice(0, 1)).map((line) => (
        <NoteText key={line} pair={pair}>
          {line}
        </NoteText>
      ))}
    </Panel>
  );
}
