import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { MenuViewProps } from '@/services/Services';

/** Stands in for the native menu. While open, it renders each item with the role `menuitem` and its label. */
export function TestMenuView({ sections, trigger, style, children }: MenuViewProps) {
  const [isOpen, setIsOpen] = useState(false);
  const openMenu = () => setIsOpen(true);
  return (
    <View style={style}>
      {children(trigger === 'press' ? { onPress: openMenu } : { onLongPress: openMenu })}
      {isOpen &&
        sections.flat().map((item) => (
          <Pressable
            key={item.label}
            role="menuitem"
            aria-label={item.label}
            aria-selected={item.isSelected}
            disabled={item.isDisabled}
            onPress={() => {
              setIsOpen(false);
              item.onSelect();
            }}
          />
        ))}
    </View>
  );
}
