import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import type { TransferDirection } from '@/lib/transfers/Transfer';

/** A direction has the colour of its destination. */
export const DIRECTION_STYLES: Record<
  TransferDirection,
  { icon: IconName; color: ColorName; label: string }
> = {
  upload: { icon: 'arrowUp', color: 'remote', label: 'Upload' },
  download: { icon: 'arrowDown', color: 'local', label: 'Download' },
};
