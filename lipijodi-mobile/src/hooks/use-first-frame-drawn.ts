import { startTransition, useEffect, useState } from 'react';

/** Lets a long screen open with what is in view, and add the rest just afterwards. */
export function useFirstFrameDrawn(): boolean {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsDrawn(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDrawn;
}
