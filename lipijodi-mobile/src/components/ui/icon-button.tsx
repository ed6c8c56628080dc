import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Tappable, type TappableProps } from '@/components/ui/tappable';
import type { Tone } from '@/components/ui/ui-text';

const VARIANTS = {
  outline: { box: 'rounded-2xl border border-line bg-card', tone: 'ink' },
  soft: { box: 'rounded-2xl bg-target-fill', tone: 'target' },
  round: { box: 'rounded-full bg-target-fill', tone: 'target' },
  plain: { box: 'rounded-2xl', tone: 'muted' },
} satisfies Record<string, { box: string; tone: Tone }>;

interface IconButtonProps extends TappableProps {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({
  icon,
  label,
  variant = 'outline',
  className,
  ...rest
}: IconButtonProps): ReactNode {
  const { box, tone } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={label}
      className={clsx(
        'size-11 items-center justify-center',
        box,
        rest.disabled && 'opacity-40',
        className,
      )}
      {...rest}
    >
      <Icon icon={icon} tone={tone} size={22} />
    </Tappable>
  );
}
