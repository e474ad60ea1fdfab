import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type ColorName, getTintedFill } from '@/constants/theme';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  color: ColorName;
  /** 28 in a form row, 32 in a list row, 64 at the top of a sheet or an empty state. */
  size?: number;
  isRound?: boolean;
}

/** An icon on its tinted fill. */
export function IconTile({ icon, color, size = 64, isRound }: IconTileProps): ReactElement {
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: getTintedFill(color) },
      ]}
    >
      <Icon name={icon} color={color} size={Math.round(size * (size > 40 ? 0.53 : 0.6))} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
