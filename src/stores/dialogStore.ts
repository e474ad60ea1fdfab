import { createStore, type StoreApi } from 'zustand/vanilla';

import { toConnError } from '@/lib/errors';

export interface DialogChoice<Value = string> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface DialogRequest<Value = string> {
  title: string;
  message?: string;
  choices: DialogChoice<Value>[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

export interface ConfirmRequest extends Omit<DialogRequest, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface Dialog extends DialogRequest {
  id: number;
  /** `value` is null for the cancel button. */
  respond: (value: string | null) => void;
}

export interface DialogState {
  /** Only the first is on screen. */
  queue: Dialog[];
  /** Resolves with the chosen value, or null on cancel and for a repeat of a queued dialog, as from a double tap. */
  choose<Value extends string>(request: DialogRequest<Value>): Promise<Value | null>;
  confirm(request: ConfirmRequest): Promise<boolean>;
  /** Shows the cause and the detail line of `error`. */
  showError(title: string, error: unknown): Promise<void>;
}

export type DialogStore = StoreApi<DialogState>;

export function createDialogStore(): DialogStore {
  let nextId = 0;

  return createStore<DialogState>((set, get) => ({
    queue: [],

    choose<Value extends string>(request: DialogRequest<Value>): Promise<Value | null> {
      if (get().queue.some(({ title, message }) => title === request.title && message === request.message))
        return Promise.resolve(null);
      const id = nextId++;
      return new Promise((resolve) => {
        const respond = (value: string | null): void => {
          set({ queue: get().queue.filter((dialog) => dialog.id !== id) });
          resolve(request.choices.find((choice) => choice.value === value)?.value ?? null);
        };
        set({ queue: [...get().queue, { ...request, id, respond }] });
      });
    },

    async confirm({ confirmLabel, isDestructive, ...request }: ConfirmRequest): Promise<boolean> {
      const choices = [{ label: confirmLabel, value: 'confirm', isDestructive }];
      return (await get().choose({ ...request, choices })) !== null;
    },

    async showError(title: string, error: unknown): Promise<void> {
      const { message, detail } = toConnError(error);
      await get().choose({
        title,
        message: `${message}\n\n${detail}`.trim(),
        choices: [],
        cancelLabel: 'OK',
      });
    },
  }));
}
