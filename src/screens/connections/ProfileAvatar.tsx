import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { type ColorName, colors, getTintedFill, radii } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';

/** Red is left out: it means only danger. */
const AVATAR_COLORS: ColorName[] = ['teal', 'success', 'warning', 'remote', 'accent', 'pink'];

/** Returns the initials of the first two words, or the first two characters of a single word. */
function getInitials(name: string): string {
  // The addresses of one network differ only at their end.
  const [, lastOctet] = /^\d+\.\d+\.\d+(\.\d{1,3})$/.exec(name) ?? [];
  if (lastOctet) return lastOctet;

  const [firstWord = [], secondWord = []] = name
    .split(/[\s._@[\]:-]+/)
    .filter(Boolean)
    .map((word) => [...word]);
  const initials =
    firstWord.length > 2 && secondWord.length > 1 ? [firstWord[0], secondWord[0]] : firstWord.slice(0, 2);
  return initials.join('').toUpperCase();
}

function getAvatarColor(name: string): ColorName {
  const hash = [...name].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 65521, 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? 'accent';
}

interface ProfileAvatarProps {
  name: string;
  isConnected: boolean;
  /** The colour behind the avatar, which rings the connected dot. */
  backdrop: ColorName;
}

/** The initials of a profile, in grey while the device is offline. */
export function ProfileAvatar({ name, isConnected, backdrop }: ProfileAvatarProps): ReactElement {
  const isOnline = useAppStore('network', (state) => state.isOnline);
  const color = isOnline ? getAvatarColor(name) : 'textSecondary';
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: getTintedFill(color) }]}>
      <Text variant="label" color={color} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
      {isConnected && <View style={[styles.dot, { borderColor: colors[backdrop] }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderCurve: 'continuous',
  },
  dot: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2.5,
    backgroundColor: colors.success,
  },
});
