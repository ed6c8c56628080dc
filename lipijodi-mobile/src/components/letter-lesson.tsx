import {
  type ComparisonRow,
  type LetterFace,
  type PhonemeId,
  scriptOf,
  type ScriptId,
} from 'lipijodi-content';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LetterTile, type Side } from '@/components/letter-tile';
import { NoteText } from '@/components/note-text';
import { SpokenLine } from '@/components/speaker';
import { Icon } from '@/components/ui/icon';
import { UiText } from '@/components/ui/ui-text';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n/translate';
import type { ScriptPair } from '@/learning/card';

const SIGN_WIDTH_PX = 36;

export interface ShownLetter {
  pair: ScriptPair;
  row: ComparisonRow;
  face: LetterFace;
  /** The consonant in `face`, when a sign is not on its default carrier. */
  carrierId?: PhonemeId;
}

interface LetterLessonProps extends ShownLetter {
  testIDs?: Partial<Record<Side, string>>;
  /** Goes between the sound and the note. */
  children?: ReactNode;
}

/** What there is to know about one letter: the pair, its sound, its note and any false friend. */
export function LetterLesson({ pair, row, face, testIDs, children }: LetterLessonProps): ReactNode {
  const { panelWidth, isTight } = useLayout();
  const size = Math.min(isTight ? 92 : 132, (panelWidth - SIGN_WIDTH_PX) / 2);

  const namedTile = (side: Side, script: ScriptId, text: string): ReactNode => (
    <View className="items-center gap-1">
      <LetterTile script={script} side={side} size={size} text={text} testID={testIDs?.[side]} />
      <UiText variant="barNote" tone="muted">
        {scriptOf(script).name}
      </UiText>
    </View>
  );

  return (
    <>
      <View className="flex-row">
        {namedTile('target', pair.targetScript, face.text)}
        <View
          accessible
          role="img"
          aria-label={t(row.exact ? 'letter.exactSign' : 'letter.closestSign')}
          className="items-center justify-center"
          style={{ width: SIGN_WIDTH_PX, height: size }}
        >
          <UiText variant="heading" tone="muted">
            {row.exact ? '=' : '≈'}
          </UiText>
        </View>
        {namedTile('known', pair.knownScript, face.knownText)}
      </View>
      <SpokenLine script={pair.targetScript} text={face.text}>
        <UiText variant="title" className="shrink text-center">
          {face.label}
        </UiText>
      </SpokenLine>
      {children}
      {row.note !== null && (
        <NoteText pair={pair} className="text-center">
          {row.note}
        </NoteText>
      )}
      {row.falseFriends.length > 0 && <FalseFriendWarning pair={pair} row={row} />}
    </>
  );
}

function FalseFriendWarning({ pair, row }: Pick<LetterLessonProps, 'pair' | 'row'>): ReactNode {
  const friends = row.falseFriends.map((friend) => t('letter.friend', friend)).join(t('letter.or'));
  return (
    <View className="max-w-full flex-row items-center gap-2 rounded-2xl bg-known-fill px-3 py-2">
      <Icon icon={TriangleAlert} tone="known" />
      <NoteText pair={pair} className="shrink">
        {t('letter.falseFriend', { friends, label: row.label })}
      </NoteText>
    </View>
  );
}
