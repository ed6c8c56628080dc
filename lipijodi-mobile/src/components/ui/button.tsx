import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Tappable, type TappableProps } from '@/components/ui/tappable';
import { type Tone, UiText } from '@/components/ui/ui-text';

const VARIANTS = {
  primary: { box: 'bg-primary', tone: 'onPrimary' },
  soft: { box: 'bg-target-fill', tone: 'target' },
  outline: { box: 'border border-line bg-card', tone: 'ink' },
  danger: { box: 'bg-danger-fill', tone: 'danger' },
  success: { box: 'bg-success-fill', tone: 'success' },
  accent: { box: 'bg-accent', tone: 'onAccent' },
  inverse: { box: 'bg-on-primary', tone: 'primary' },
  onPrimary: { box: 'border border-on-primary/50', tone: 'onPrimary' },
} satisfies Record<string, { box: string; tone: Tone }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends TappableProps {
  label: string;
  /** A smaller second line. */
  detail?: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Button({
  label,
  detail,
  variant = 'primary',
  icon,
  trailingIcon,
  className,
  ...rest
}: ButtonProps): ReactNode {
  const { box, tone } = VARIANTS[variant];
  const shape = detail ? 'px-1' : 'flex-row gap-2 px-4';
  return (
    <Tappable
      className={clsx(
        'min-h-14 items-center justify-center rounded-2xl py-1.5',
        shape,
        box,
        className,
      )}
      {...rest}
    >
      {icon && <Icon icon={icon} tone={tone} />}
      <UiText variant="button" tone={tone} className="shrink text-center">
        {label}
      </UiText>
      {detail !== undefined && (
        <UiText variant="small" tone={tone}>
          {detail}
        </UiText>
      )}
      {trailingIcon && <Icon icon={trailingIcon} tone={tone} />}
    </Tappable>
  );
}
