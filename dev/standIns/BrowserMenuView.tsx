import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Fragment, type ReactElement, useEffect, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { icons } from '@/constants/icons';
import { colors, typography } from '@/constants/theme';
import type { MenuItem, MenuViewProps } from '@/services/Services';

const MENU_WIDTH = 250;
const ITEM_HEIGHT = 44;
const TITLE_HEIGHT = 34;
const SECTION_GAP = 7;
const MARGIN = 8;

function MenuRow({ item, onClose }: { item: MenuItem; onClose: () => void }): ReactElement {
  const color = item.isDestructive ? colors.danger : colors.textPrimary;
  return (
    <Pressable
      role="menuitem"
      aria-label={item.label}
      disabled={item.isDisabled}
      onPress={() => {
        onClose();
        item.onSelect();
      }}
      style={({ pressed }) => [
        styles.item,
        pressed && styles.pressedItem,
        item.isDisabled && styles.disabledItem,
      ]}
    >
      {item.isSelected && <MaterialCommunityIcons name="check" size={16} color={color} />}
      <Text numberOfLines={1} style={[styles.label, { color }]}>
        {item.label}
      </Text>
      {item.icon && <MaterialCommunityIcons name={icons[item.icon].material} size={20} color={color} />}
    </Pressable>
  );
}

/** The browser's stand-in for the native menu. A right click also opens it. */
export function BrowserMenuView({ title, sections, trigger, style, children }: MenuViewProps): ReactElement {
  const [element, setElement] = useState<HTMLElement | null>(null);
  const [anchor, setAnchor] = useState<DOMRect | null>(null);
  const windowSize = useWindowDimensions();
  const openMenu = (): void => setAnchor(element?.getBoundingClientRect() ?? null);
  const closeMenu = (): void => setAnchor(null);
  const visibleSections = sections.filter((items) => items.length > 0);

  useEffect(() => {
    const handleRightClick = (event: MouseEvent): void => {
      event.preventDefault();
      event.stopPropagation();
      setAnchor(element?.getBoundingClientRect() ?? null);
    };
    element?.addEventListener('contextmenu', handleRightClick);
    return () => element?.removeEventListener('contextmenu', handleRightClick);
  }, [element]);

  function getMenuFrame({ top, bottom, left, width }: DOMRect): {
    top: number;
    left: number;
    maxHeight: number;
  } {
    const contentHeight =
      sections.flat().length * ITEM_HEIGHT +
      (visibleSections.length - 1) * SECTION_GAP +
      (title ? TITLE_HEIGHT : 0);
    const maxHeight = Math.min(contentHeight, windowSize.height - 2 * MARGIN);
    const isBelow = bottom + maxHeight + 2 * MARGIN <= windowSize.height;
    const preferredLeft = trigger === 'press' ? left + width - MENU_WIDTH : left + 2 * MARGIN;
    return {
      top: Math.max(MARGIN, isBelow ? bottom + MARGIN : top - maxHeight - MARGIN),
      left: Math.max(MARGIN, Math.min(preferredLeft, windowSize.width - MENU_WIDTH - MARGIN)),
      maxHeight,
    };
  }

  return (
    // In react-native-web, the ref of a View is its DOM element.
    <View ref={setElement as (view: unknown) => void} style={style}>
      {children(trigger === 'press' ? { onPress: openMenu } : { onLongPress: openMenu })}
      {anchor && (
        <Modal transparent onRequestClose={closeMenu}>
          <Pressable aria-label="Close menu" onPress={closeMenu} style={styles.backdrop} />
          <ScrollView role="menu" style={[styles.menu, getMenuFrame(anchor)]}>
            {title && (
              <Text numberOfLines={1} style={styles.title}>
                {title}
              </Text>
            )}
            {visibleSections.map((items, index) => (
              <Fragment key={index}>
                {index > 0 && <View style={styles.sectionGap} />}
                {items.map((item) => (
                  <MenuRow key={item.label} item={item} onClose={closeMenu} />
                ))}
              </Fragment>
            ))}
          </ScrollView>
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: '#00000066', outlineWidth: 0 },
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    borderRadius: 14,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 12px 40px #000000',
  },
  title: {
    ...typography.footnote,
    lineHeight: TITLE_HEIGHT,
    paddingHorizontal: 16,
    color: colors.textSecondary,
  },
  sectionGap: { height: SECTION_GAP, backgroundColor: colors.surface },
  item: {
    height: ITEM_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    boxShadow: `inset 0 0.5px ${colors.separatorOnSurface}`,
  },
  pressedItem: { backgroundColor: colors.surfaceSelected },
  disabledItem: { opacity: 0.4 },
  label: { ...typography.body, flex: 1 },
});
