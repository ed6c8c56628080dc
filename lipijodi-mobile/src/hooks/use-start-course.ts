import { useStores } from '@/hooks/use-services';
import type { ScriptPair } from '@/learning/card';
import { saveOrWarn } from '@/lib/toasts';
import type { Settings } from '@/store/format';

/** Resolves to true once the course is stored and active. */
export function useStartCourse(): (
  pair: ScriptPair,
  settings?: Partial<Settings>,
) => Promise<boolean> {
  const { profile, outbox } = useStores();
  return async (pair, settings) => {
    const saved = await saveOrWarn(profile.addCourse(pair, settings));
    if (saved) void outbox.record({ name: 'course_started', pair, counts: {} });
    return saved;
  };
}
