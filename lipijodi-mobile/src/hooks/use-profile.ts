import { useStore } from 'zustand';

import { useStores } from '@/hooks/use-services';
import type { Profile } from '@/store/format';

export function useProfile<T>(select: (profile: Profile) => T): T {
  return useStore(useStores().profile, ({ value }) => select(value));
}
