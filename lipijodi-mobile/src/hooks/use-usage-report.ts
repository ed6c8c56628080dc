import { useEffect, useEffectEvent, useRef } from 'react';

import type { SittingEvent } from '@/api/usage-events';
import { useStores } from '@/hooks/use-services';

/** Records one event for a sitting that had any answers: when it ends, or when it is left. */
export function useUsageReport(event: SittingEvent, isOver: boolean): void {
  const { outbox } = useStores();
  const reported = useRef(false);

  const report = useEffectEvent(() => {
    if (reported.current || event.counts.answered === 0) return;
    reported.current = true;
    void outbox.record(event);
  });

  useEffect(() => {
    if (isOver) report();
    return () => report();
  }, [isOver]);
}
