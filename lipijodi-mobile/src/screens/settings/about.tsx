import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/ui/brand-mark';
import { UiText } from '@/components/ui/ui-text';
import { t } from '@/i18n/translate';

import appConfig from '../../../app.json';

export function About(): ReactNode {
  return (
    <View className="items-center gap-2 px-2 py-5">
      <BrandMark width={64} />
      <UiText variant="label" tone="muted" className="text-center">
        {t('settings.about', { version: appConfig.expo.version })}
      </UiText>
      <UiText variant="small" tone="muted" className="text-center">
        {t('settings.credits')} {t('settings.contentCaveat')}
      </UiText>
    </View>
  );
}
