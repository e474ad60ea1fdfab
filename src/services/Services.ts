import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { LocalFileSystem } from '@/lib/files/LocalFileSystem';
import type { KeyOperations } from '@/lib/keys/KeyOperations';
import type { SshProfile, SshTransport } from '@/lib/ssh/SshTransport';
import type { KeyValueStore, SecretStore } from '@/lib/storage/KeyValueStore';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface BackgroundStatus {
  title: string;
  description: string;
  /** From 0 to 100, or null while the total is unknown. */
  percent: number | null;
}

/** Keeps JavaScript running in the background, for as long as the platform allows. Neither method throws. */
export interface BackgroundTask {
  /** Starts the task if it is not running, and shows `status` in its notification. */
  update(status: BackgroundStatus): void;
  stop(): void;
}

export interface MenuItem {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  onSelect: () => void;
}

/** The handlers that the Pressable inside a menu must take. */
export interface MenuTriggerProps {
  onPress?: () => void;
  onLongPress?: () => void;
}

export interface MenuViewProps {
  title?: string;
  /** Groups of items, drawn with a separator between them. */
  sections: MenuItem[][];
  trigger: 'press' | 'longPress';
  style?: StyleProp<ViewStyle>;
  children: (triggerProps: MenuTriggerProps) => ReactNode;
}

export interface TerminalViewHandle {
  postMessage(message: string): void;
  /** Gives the view the keyboard focus. */
  requestFocus(): void;
}

export interface TerminalViewProps {
  ref: Ref<TerminalViewHandle>;
  /** The complete offline page. */
  html: string;
  onMessage: (message: string) => void;
}

/** Everything that the app needs from the device. The entry point hands it to `App`. */
export interface Services {
  /** Creates the transport that will connect to `profile`. */
  createTransport(profile: SshProfile): SshTransport;
  localFileSystem: LocalFileSystem;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  keyOperations: KeyOperations;
  /** Opens the document picker. Resolves with null on cancel; rejects, unread, a file over `maxBytes`. */
  pickFile(maxBytes: number): Promise<PickedFile | null>;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
  networkMonitor: NetworkMonitor;
  backgroundTask: BackgroundTask;
  MenuView: ComponentType<MenuViewProps>;
  TerminalView: ComponentType<TerminalViewProps>;
}
