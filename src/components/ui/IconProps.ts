import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';

/** Icons are decorative: the control around one carries the accessibility label. */
export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}
