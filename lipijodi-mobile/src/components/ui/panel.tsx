import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import { UiText } from '@/components/ui/ui-text';

export const PANEL_CLASSES = 'rounded-card border border-line bg-card';

interface ChildrenProps {
  children: ReactNode;
}

interface PanelProps extends ViewProps {
  title?: string;
}

export function Panel({ title, className, children, ...rest }: PanelProps): ReactNode {
  return (
    <View className={clsx(PANEL_CLASSES, 'gap-3 p-4', className)} {...rest}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      {children}
    </View>
  );
}

/** Fills the room that it is given, centres what is in it, and scrolls if that does not fit. */
export function StagePanel({ children }: ChildrenProps): ReactNode {
  return (
    <View className={clsx(PANEL_CLASSES, 'flex-1 overflow-hidden')}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerClassName="grow items-center justify-center gap-3 p-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** A titled part of a centred panel, under a rule. */
export function StageSection({ title, children }: ChildrenProps & { title: string }): ReactNode {
  return (
    <View className="w-full items-center gap-2 border-t border-line pt-3">
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}

export function SectionTitle({ children }: ChildrenProps): ReactNode {
  return (
    <UiText role="heading" aria-level={2} variant="label" tone="muted">
      {children}
    </UiText>
  );
}
