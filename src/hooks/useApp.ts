import { createContext, useContext } from 'react';
import { type ExtractState, type StoreApi, useStore } from 'zustand';

import type { Services } from '@/services/Services';
import type { AppStores } from '@/stores/createAppStores';

type AppStates = { [Name in keyof AppStores]: ExtractState<AppStores[Name]> };

interface AppContextValue {
  services: Services;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const context = useContext(AppContext);
  if (!context) throw new Error('AppContext has no provider above this component');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** Returns the stores without subscribing to them, for use in event handlers. */
export function useStores(): AppStores {
  return useAppContext().stores;
}

/** Subscribes to part of one store. `selector` must return a stable value; see zustand's `useShallow`. */
export function useAppStore<Name extends keyof AppStates, Selection>(
  name: Name,
  selector: (state: AppStates[Name]) => Selection,
): Selection {
  const stores: { [Key in keyof AppStates]: StoreApi<AppStates[Key]> } = useStores();
  return useStore<StoreApi<AppStates[Name]>, Selection>(stores[name], selector);
}
