import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { icons } from '@/constants/icons';
import { colors } from '@/constants/theme';

import type { IconProps } from './IconProps';

export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={icons[name].material} size={size} color={colors[color]} />;
}
