import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useApp';
import type { MenuViewProps } from '@/services/Services';

import { IconButton, type IconButtonProps } from './IconButton';

/** A native menu. Spread the render function's argument onto the Pressable that opens it. */
export function Menu({ sections, ...menuProps }: MenuViewProps): ReactElement {
  const { MenuView } = useServices();
  return <MenuView {...menuProps} sections={sections.filter((section) => section.length > 0)} />;
}

type MenuButtonProps = Omit<IconButtonProps, 'onPress' | 'isDisabled'> &
  Pick<MenuViewProps, 'sections' | 'title'>;

/** An icon button that opens a native menu. */
export function MenuButton({ sections, title, ...buttonProps }: MenuButtonProps): ReactElement {
  return (
    <Menu trigger="press" title={title} sections={sections}>
      {({ onPress }) => <IconButton {...buttonProps} onPress={onPress} />}
    </Menu>
  );
}
