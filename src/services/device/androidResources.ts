import type { IconName } from '@/constants/icons';

/** The drawables that plugins/withAndroidDrawables.ts generates. */
export const NOTIFICATION_DRAWABLE = 'notification_icon';

/** A resource name allows no capital letter. */
export function getMenuDrawable(icon: IconName): string {
  return `menu_${icon.replace(/[A-Z]/g, '_$&').toLowerCase()}`;
}
