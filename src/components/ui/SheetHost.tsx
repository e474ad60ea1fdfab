import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { SheetProps } from './Sheet';
import { SheetFrame } from './SheetFrame';

interface SheetEntry {
  id: string;
  props: SheetProps;
  /** The owner has unmounted. The entry stays until its exit animation ends. */
  isClosing: boolean;
}

interface SheetStack {
  entries: SheetEntry[];
  showSheet(id: string, props: SheetProps): void;
  closeSheet(id: string): void;
  removeSheet(id: string): void;
}

function getTopSheetId(entries: SheetEntry[]): string | undefined {
  return entries.filter(({ isClosing }) => !isClosing).pop()?.id;
}

function createSheetStack(): StoreApi<SheetStack> {
  return createStore<SheetStack>((set, get) => ({
    entries: [],
    showSheet(id: string, props: SheetProps): void {
      const entries = [...get().entries];
      const index = entries.findIndex((entry) => entry.id === id);
      entries[index === -1 ? entries.length : index] = { id, props, isClosing: false };
      set({ entries });
    },
    closeSheet(id: string): void {
      const { entries } = get();
      // The sheet's field would otherwise keep the keyboard open until the exit animation ends.
      if (id === getTopSheetId(entries)) Keyboard.dismiss();
      set({ entries: entries.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)) });
    },
    removeSheet: (id) => set({ entries: get().entries.filter((entry) => entry.id !== id) }),
  }));
}

export const SheetStackContext = createContext<StoreApi<SheetStack> | null>(null);

/**
 * Draws every Sheet above `children`. Sheets are views rather than native modals because iOS drops a
 * modal that is presented while another is open or closing, and a login can ask a question at any time.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetStack] = useState(createSheetStack);
  const { entries, removeSheet } = useStore(sheetStack);
  const topSheetId = getTopSheetId(entries);

  return (
    <SheetStackContext value={sheetStack}>
      <View aria-hidden={topSheetId !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map(({ id, props, isClosing }) => (
        <SheetFrame
          key={id}
          {...props}
          isTop={id === topSheetId}
          isClosing={isClosing}
          onExited={() => removeSheet(id)}
        />
      ))}
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
