import { createStore, type StoreApi } from 'zustand/vanilla';

export type ToastTone = 'success' | 'info' | 'error';

export interface Toast {
  id: number;
  message: string;
  tone: ToastTone;
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the toast on screen. `tone` defaults to `success`. */
  showToast(message: string, tone?: ToastTone): void;
  hideToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let nextId = 0;
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (message, tone = 'success') => set({ toast: { id: nextId++, message, tone } }),
    hideToast: () => set({ toast: null }),
  }));
}
