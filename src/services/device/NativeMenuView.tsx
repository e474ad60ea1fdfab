import type { ReactElement } from 'react';
import { Platform, processColor } from 'react-native';
import ContextMenu, { type ContextMenuAction } from 'react-native-context-menu-view';

import { icons } from '@/constants/icons';
import { colors } from '@/constants/theme';
import type { MenuItem, MenuTriggerProps, MenuViewProps } from '@/services/Services';

import { getMenuDrawable } from './androidResources';

/**
 * The native view detects the gesture itself. Without a long-press handler, the Pressable inside
 * would also report a press when the finger lifts.
 */
const TRIGGER_PROPS: Record<MenuViewProps['trigger'], MenuTriggerProps> = {
  press: {},
  longPress: { onLongPress: () => {} },
};

function getItemColor({ isDisabled, isDestructive }: MenuItem, defaultColor: string): string {
  if (isDisabled) return colors.textTertiary;
  return isDestructive ? colors.danger : defaultColor;
}

/** The library overrides the colour of every title, so the destructive and disabled colours are explicit. */
function toIosActions(sections: MenuItem[][]): ContextMenuAction[] {
  return sections
    .filter((items) => items.length > 0)
    .map((items) => ({
      title: '',
      inlineChildren: true,
      actions: items.map((item) => ({
        title: item.label,
        // The library converts the colours of top-level actions only, and its native side rejects a string.
        titleColor: processColor(getItemColor(item, colors.textPrimary)) as unknown as string,
        systemIcon: item.icon && icons[item.icon].symbol,
        destructive: item.isDestructive ?? false,
        selected: item.isSelected ?? false,
        disabled: item.isDisabled ?? false,
      })),
    }));
}

/**
 * On Android the library has no separator and no check mark, and its destructive red is below 4.5:1
 * on a dark menu. The icon shows both states instead.
 */
function toAndroidActions(sections: MenuItem[][]): ContextMenuAction[] {
  return sections.flat().map((item) => {
    const icon = item.isSelected ? 'check' : item.icon;
    return {
      title: item.label,
      disabled: item.isDisabled ?? false,
      ...(icon && { icon: getMenuDrawable(icon) }),
      iconColor: getItemColor(item, item.isSelected ? colors.accent : colors.textSecondary),
    };
  });
}

/** The platform's context menu. Labels must be unique within one menu, and menus must not be nested. */
export function NativeMenuView({ title, sections, trigger, style, children }: MenuViewProps): ReactElement {
  // An open menu does not follow `sections`, so an index could address another item by now.
  function selectItem(label: string): void {
    const item = sections.flat().find((candidate) => candidate.label === label);
    if (item && !item.isDisabled) item.onSelect();
  }

  return (
    <ContextMenu
      title={title ?? ''}
      actions={Platform.OS === 'ios' ? toIosActions(sections) : toAndroidActions(sections)}
      dropdownMenuMode={trigger === 'press'}
      previewBackgroundColor={trigger === 'press' ? 'transparent' : colors.surface}
      onPress={({ nativeEvent }) => selectItem(nativeEvent.name)}
      style={style}
    >
      {children(TRIGGER_PROPS[trigger])}
    </ContextMenu>
  );
}
