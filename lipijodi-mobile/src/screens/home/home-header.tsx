import { clsx } from 'clsx';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PairTiles } from '@/components/letter-tile';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';
import { useLayout } from '@/hooks/use-layout';
import { pairName, t } from '@/i18n/translate';
import type { ScriptPair } from '@/learning/card';

/** A name longer than this, such as "Devanagari → Malayalam", needs smaller type for one line. */
const LONG_NAME_LENGTH = 19;

interface HomeHeaderProps {
  pair: ScriptPair;
}

export function HomeHeader({ pair }: HomeHeaderProps): ReactNode {
  const { isNarrow } = useLayout();
  const name = pairName(pair);
  return (
    <View className="flex-row items-center gap-2">
      <Tappable
        aria-label={t('home.switchCourse', { pair: name })}
        onPress={() => router.push('/courses')}
        className={clsx(
          'min-h-11 flex-1 flex-row items-center rounded-2xl border border-line bg-card py-1 pr-2',
          isNarrow ? 'pl-3' : 'pl-20',
        )}
      >
        <UiText
          variant={isNarrow || name.length > LONG_NAME_LENGTH ? 'barLabel' : 'strong'}
          className="flex-1"
        >
          {name}
        </UiText>
        <Icon icon={ChevronDown} />
      </Tappable>
      {/* Laid over the button, so that these letters are no part of its name. */}
      {!isNarrow && (
        <View className="pointer-events-none absolute left-1.5">
          <PairTiles pair={pair} size={32} />
        </View>
      )}
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => router.push('/settings')}
      />
    </View>
  );
}
