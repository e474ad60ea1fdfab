import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Pressable, processColor } from 'react-native';
import ContextMenu from 'react-native-context-menu-view';

import { colors } from '@/constants/theme';
import { NativeMenuView } from '@/services/device/NativeMenuView';
import type { MenuItem, MenuViewProps } from '@/services/Services';

const createItem = (label: string, fields: Partial<MenuItem> = {}) => ({
  label,
  onSelect: jest.fn(),
  ...fields,
});

function createMenu(sections: MenuItem[][], trigger: MenuViewProps['trigger'] = 'longPress') {
  return (
    <NativeMenuView sections={sections} trigger={trigger}>
      {(triggerProps) => <Pressable {...triggerProps} />}
    </NativeMenuView>
  );
}

const getMenu = () => screen.UNSAFE_getByType(ContextMenu);

it('describes its items in the form that the platform supports', () => {
  render(
    createMenu([
      [
        createItem('Name', { icon: 'sort', isSelected: true }),
        createItem('New folder', { icon: 'directoryAdd' }),
      ],
      [],
      [createItem('Delete', { icon: 'delete', isDestructive: true })],
    ]),
  );

  expect(getMenu().props.actions).toMatchObject(
    Platform.select<object[]>({
      ios: [
        { inlineChildren: true, actions: [{ selected: true }, { systemIcon: 'folder.badge.plus' }] },
        {
          inlineChildren: true,
          actions: [{ title: 'Delete', destructive: true, titleColor: processColor(colors.danger) }],
        },
      ],
      default: [
        { title: 'Name', icon: 'menu_check' },
        { title: 'New folder', icon: 'menu_directory_add' },
        { title: 'Delete', icon: 'menu_delete', iconColor: colors.danger },
      ],
    }),
  );
});

it.each([
  ['press', true],
  ['longPress', false],
] as const)('maps the trigger %s to dropdownMenuMode %s', (trigger, isDropdown) => {
  render(createMenu([[createItem('Edit')]], trigger));

  expect(getMenu().props.dropdownMenuMode).toBe(isDropdown);
});

it('runs the chosen item even if the sections changed while the menu was open', () => {
  const [renameItem, deleteItem] = [createItem('Rename'), createItem('Delete')];
  render(createMenu([[renameItem]]));
  screen.rerender(createMenu([[deleteItem, renameItem]]));

  fireEvent(getMenu(), 'press', { nativeEvent: { index: 0, name: 'Rename' } });

  expect(renameItem.onSelect).toHaveBeenCalledTimes(1);
  expect(deleteItem.onSelect).not.toHaveBeenCalled();
});

it('ignores an item that became disabled while the menu was open', () => {
  const item = createItem('Upload', { isDisabled: true });
  render(createMenu([[item]]));

  fireEvent(getMenu(), 'press', { nativeEvent: { index: 0, name: 'Upload' } });

  expect(item.onSelect).not.toHaveBeenCalled();
});
