import { nameLocalRoots } from '@/lib/files/nameLocalRoots';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';

import { useAppStore } from './useApp';

/** Returns a function that prepares a message for display: local roots by name, control characters as codes. */
export function useMessageText(): (text: string, isMultiline?: boolean) => string {
  const directories = useAppStore('directories', (state) => state.directories);
  return (text, isMultiline) => escapeControlCharacters(nameLocalRoots(text, directories), isMultiline);
}
