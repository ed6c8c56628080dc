import { clsx } from 'clsx';
import { type ReactNode, useContext } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps } from 'react-native';

import { FocusableContext } from '@/components/ui/prerendered';
import { isDoubleTap, type Tap } from '@/lib/double-tap';
import { isKeyPress, pressOnSpace } from '@/web/keys';

// Shared by all controls, because a double tap's second half usually lands on a different one.
let lastTap: (Tap & { repeatable: boolean }) | null = null;

function acceptTap(event: GestureResponderEvent, repeatable: boolean): boolean {
  if (isKeyPress(event)) return true;
  const { nativeEvent, timeStamp } = event;
  const tap = { x: nativeEvent.pageX, y: nativeEvent.pageY, atMs: timeStamp, repeatable };
  const isQuickRun = repeatable && lastTap?.repeatable;
  if (!isQuickRun && isDoubleTap(lastTap, tap)) return false;
  lastTap = tap;
  return true;
}

export interface TappableProps extends Omit<PressableProps, 'onPress' | 'children'> {
  onPress: () => void;
  /** For controls that people tap in quick runs, such as a stepper. */
  repeatable?: boolean;
  children?: ReactNode;
}

/** The base of every control: it has a role, shows the press, and takes a double tap as one. */
export function Tappable({
  onPress,
  repeatable = false,
  role = 'button',
  className,
  ...rest
}: TappableProps): ReactNode {
  const isFocusable = useContext(FocusableContext);
  return (
    <Pressable
      role={role}
      accessible={isFocusable}
      focusable={isFocusable}
      className={clsx('active:opacity-70 web:select-none', className)}
      onPress={(event) => acceptTap(event, repeatable) && onPress()}
      {...(role !== 'button' && !rest.disabled && pressOnSpace(onPress))}
      {...rest}
    />
  );
}
