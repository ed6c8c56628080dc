import { createContext, type ReactNode, useContext, useState } from 'react';

import type { Services } from '@/lib/services';
import { createStores, type Stores } from '@/store/stores';

interface Provided {
  services: Services;
  stores: Stores;
}

const ProvidedContext = createContext<Provided | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  const [provided] = useState(() => ({ services, stores: createStores(services) }));
  return <ProvidedContext value={provided}>{children}</ProvidedContext>;
}

function useProvided(): Provided {
  const provided = useContext(ProvidedContext);
  if (!provided) throw new Error('The app must be rendered inside a ServicesProvider.');
  return provided;
}

export function useServices(): Services {
  return useProvided().services;
}

export function useStores(): Stores {
  return useProvided().stores;
}
