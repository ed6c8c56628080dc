import { clsx } from 'clsx';
import { createContext, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

const HIDDEN_CLASSES = 'pointer-events-none invisible absolute inset-0 overflow-hidden';

/** False inside a hidden `Prerendered`, because Android gives keyboard focus to transparent views. */
export const FocusableContext = createContext(true);

interface PrerenderedProps {
  isVisible: boolean;
  className?: string;
  children: ReactNode;
}

/**
 * Mounts `children` ahead of time, so that setting `isVisible` creates no views. While hidden they
 * render at low priority, take no layout space, and receive no touches or focus.
 */
export function Prerendered({ isVisible, className, children }: PrerenderedProps): ReactNode {
  const deferredChildren = useDeferredValue(children, null);
  const isFocusable = useDeferredValue(isVisible);
  return (
    <View
      // Without this, view flattening would reparent the native children on every toggle.
      collapsable={false}
      aria-hidden={!isVisible}
      className={clsx(className, !isVisible && HIDDEN_CLASSES)}
    >
      <FocusableContext value={isFocusable}>
        {isVisible ? children : deferredChildren}
      </FocusableContext>
    </View>
  );
}
