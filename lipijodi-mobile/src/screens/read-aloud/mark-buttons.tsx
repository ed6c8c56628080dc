import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Grid } from '@/components/ui/grid';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n/translate';

const MARKS = [
  {
    value: false,
    label: t('read.missed'),
    icon: X,
    tone: 'danger',
    chosen: 'border-danger bg-danger-fill',
  },
  {
    value: true,
    label: t('app.gotIt'),
    icon: Check,
    tone: 'success',
    chosen: 'border-success bg-success-fill',
  },
] as const;

interface MarkButtonsProps {
  gotIt: boolean | undefined;
  onMark: (gotIt: boolean) => void;
}

export function MarkButtons({ gotIt, onMark }: MarkButtonsProps): ReactNode {
  const { hasLargeText } = useLayout();
  return (
    <Grid role="radiogroup" aria-label={t('read.mark')} columns={2} gap={10}>
      {MARKS.map(({ value, label, icon, tone, chosen }) => (
        <Tappable
          key={label}
          role="radio"
          aria-checked={value === gotIt}
          onPress={() => onMark(value)}
          className={clsx(
            'min-h-14 flex-row items-center justify-center gap-2 rounded-2xl',
            value === gotIt ? ['border-2', chosen] : 'border border-line bg-card',
          )}
        >
          {!hasLargeText && <Icon icon={icon} tone={tone} />}
          <UiText variant="button" tone={tone}>
            {label}
          </UiText>
        </Tappable>
      ))}
    </Grid>
  );
}
