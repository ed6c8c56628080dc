import { router } from 'expo-router';
import { lettersOf, type ScriptId } from 'lipijodi-content';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IndicText } from '@/components/indic-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';
import { useLayout } from '@/hooks/use-layout';
import { describeNextCard } from '@/i18n/time-wording';
import { plural, t } from '@/i18n/translate';
import { type Agenda, estimateMinutes } from '@/learning/agenda';

interface TodayCardProps {
  script: ScriptId;
  agenda: Agenda;
  now: number;
}

export function TodayCard({ script, agenda, now }: TodayCardProps): ReactNode {
  const { due, fresh, early, isPaused, nextDueAt } = agenda;
  const { isNarrow } = useLayout();
  const hasWork = due.length + fresh.length > 0;
  const nextCard = due.length === 0 && nextDueAt !== null ? describeNextCard(nextDueAt, now) : null;
  const isDone = !hasWork && nextCard !== null;

  return (
    <View className="grow justify-between gap-4 overflow-hidden rounded-3xl bg-primary p-5">
      {!isNarrow && <Watermark script={script} />}
      <View className="gap-2">
        {isDone ? (
          <CaughtUp nextCard={nextCard} />
        ) : (
          <UiText role="heading" variant="strong" tone="onPrimary">
            {t('home.today')}
          </UiText>
        )}
        <View className={isDone ? 'flex-row gap-4' : 'flex-row gap-8'}>
          <Count testID="due-count" count={due.length} name={t('home.due')} isSmall={isDone} />
          <Count testID="new-count" count={fresh.length} name={t('home.new')} isSmall={isDone} />
        </View>
      </View>

      <View className="gap-2.5">
        {hasWork && nextCard !== null && (
          <Remark icon={CircleCheck} text={t('home.caughtUpLine', { nextCard })} />
        )}
        {hasWork && <Remark icon={Clock} text={plural('home.minutes', estimateMinutes(agenda))} />}
        {isPaused && (
          <Tappable className="min-h-11 justify-center" onPress={() => router.push('/settings')}>
            <Remark icon={CirclePause} text={t('home.paused')} isLink />
          </Tappable>
        )}
        {(hasWork || early.length === 0) && (
          <Button
            variant={hasWork ? 'accent' : 'inverse'}
            label={t('review.title')}
            trailingIcon={hasWork ? ArrowRight : undefined}
            onPress={() => router.push('/review')}
          />
        )}
        {early.length > 0 && (
          <Button
            variant={hasWork ? 'onPrimary' : 'inverse'}
            label={t('home.reviewEarly', { count: early.length })}
            onPress={() => router.push('/review?early=1')}
          />
        )}
      </View>
    </View>
  );
}

function Watermark({ script }: { script: ScriptId }): ReactNode {
  const ka = lettersOf(script).find(({ phonemeId }) => phonemeId === 'ka');
  return (
    <View aria-hidden className="absolute right-5 top-6 opacity-[0.14]">
      <IndicText script={script} tone="onPrimary" fit={{ size: 140, maxWidth: 120, height: 130 }}>
        {ka?.glyph ?? ''}
      </IndicText>
    </View>
  );
}

function CaughtUp({ nextCard }: { nextCard: string }): ReactNode {
  return (
    <View className="items-start gap-1">
      <Icon icon={CircleCheck} tone="accent" size={40} />
      <UiText role="heading" variant="title" tone="onPrimary">
        {t('app.caughtUp')}
      </UiText>
      <UiText tone="onPrimary">{nextCard}</UiText>
    </View>
  );
}

interface CountProps {
  count: number;
  name: string;
  isSmall: boolean;
  testID: string;
}

function Count({ count, name, isSmall, testID }: CountProps): ReactNode {
  return (
    <View accessible className={isSmall ? 'flex-row gap-1' : 'flex-col'}>
      <UiText testID={testID} variant={isSmall ? 'strong' : 'figure'} tone="onPrimary">
        {count}
      </UiText>
      <UiText tone="onPrimary">{name}</UiText>
    </View>
  );
}

interface RemarkProps {
  icon: LucideIcon;
  text: string;
  isLink?: boolean;
}

function Remark({ icon, text, isLink = false }: RemarkProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} tone="onPrimary" size={16} />
      <UiText variant="caption" tone="onPrimary" className={isLink ? 'shrink underline' : 'shrink'}>
        {text}
      </UiText>
    </View>
  );
}
