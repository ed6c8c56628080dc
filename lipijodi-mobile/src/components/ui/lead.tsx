import type { ReactNode } from 'react';
import { View } from 'react-native';

import { UiText } from '@/components/ui/ui-text';

interface LeadProps {
  title: string;
  body: string;
}

/** The large title that opens a step, with a line under it. */
export function Lead({ title, body }: LeadProps): ReactNode {
  return (
    <View className="gap-1 pb-1">
      <UiText role="heading" aria-level={2} variant="title">
        {title}
      </UiText>
      <UiText tone="muted">{body}</UiText>
    </View>
  );
}
