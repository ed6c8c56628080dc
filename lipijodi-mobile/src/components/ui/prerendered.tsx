import { clsx } from 'clsx';
import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

const HIDDEN_CLASSES = 'pointer-events-none invisible absolute inset-0 overflow-hidden';

interface PrerenderedProps {
  isVisible: boolean;
  className?: string;
  children: ReactNode;
}

/**
 * Mounts `children` ahead of time, so that setting `isVisible` creates no views. While hidden they
 * render at low priority, take no layout space, and receive no touches or accessibility focus.
 */
export function Prerendered({ isVisible, className, children }: PrerenderedProps): ReactNode {
  const deferredChildren = useDeferredValue(children, null);
  return (
    <View
      // Without this, view flattening would reparent the native children on every toggle.
      collapsable={false}
      aria-hidden={!isVisible}
      className={clsx(className, !isVisible && HIDDEN_CLASSES)}
    >
      {isVisible ? children : deferredChildren}
    </View>
  );
}
