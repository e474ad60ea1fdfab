// The names of the drawables that plugins/withAndroidDrawables.ts generates.
import type { IconName } from '@/constants/icons';

export const NOTIFICATION_DRAWABLE = 'notification_icon';
export const MENU_BACKGROUND_DRAWABLE = 'context_menu_background';

/** A resource name allows no capital letter. */
export function getMenuDrawable(icon: IconName): string {
  return `menu_${icon.replace(/[A-Z]/g, '_$&').toLowerCase()}`;
}
