import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CheckMark } from '@/components/ui/CheckMark';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Menu } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { canEnterEntry } from '@/lib/files/entryKinds';
import type { FileEntry } from '@/lib/files/FileSystem';
import { getFileType } from '@/lib/files/fileTypes';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import { formatBytes, formatShortDateTime } from '@/lib/text/format';

import { getEntryIcon } from '../getEntryIcon';
import type { PaneController } from '../usePaneController';
import { getEntryMenu } from './menus';

export const ROW_ICON_SIZE = 28;

interface FileRowProps {
  controller: PaneController;
  entry: FileEntry;
}

function getSubtitle({ kind, linkTarget, targetKind, modifiedAt }: FileEntry): string {
  if (kind !== 'symlink') return formatShortDateTime(modifiedAt);
  const target = `→ ${escapeControlCharacters(linkTarget ?? '?')}`;
  return targetKind === undefined ? `Broken link ${target}` : target;
}

/**
 * A refresh can recycle a row while its native menu is open, and the menu would then act on the new entry.
 * Returns a key for the menu that changes when a row that was pressed is given another `path`.
 */
function useMenuKey(path: string): { menuKey: number; onPressIn: () => void } {
  const [menuKey, setMenuKey] = useState(0);
  const [pressedPath, setPressedPath] = useState<string | null>(null);
  if (pressedPath !== null && pressedPath !== path) {
    setPressedPath(null);
    setMenuKey(menuKey + 1);
  }
  return { menuKey, onPressIn: () => setPressedPath(path) };
}

export const FileRow = memo(function FileRow({ controller, entry }: FileRowProps): ReactElement {
  const { pane, side } = controller;
  // Undefined outside selection mode.
  const isSelected = useStore(pane, (state) => state.selectedPaths?.has(entry.path));
  const isStacked = useIsLargeText();
  const { menuKey, onPressIn } = useMenuKey(entry.path);
  const { category, description } = getFileType(entry);
  const name = escapeControlCharacters(entry.name);
  const subtitle = getSubtitle(entry);
  const sizeText = entry.kind === 'file' ? formatBytes(entry.size) : undefined;

  const rowProps = {
    accessibilityLabel: [name, description, sizeText, subtitle].filter(Boolean).join(', '),
    testID: 'file-row',
    minHeight: sizes.fileRow,
    leading: (
      <View style={styles.leading}>
        {isSelected !== undefined && <CheckMark isChecked={isSelected} />}
        <Icon {...getEntryIcon(category, side)} size={ROW_ICON_SIZE} />
      </View>
    ),
    trailing: canEnterEntry(entry)
      ? isSelected === undefined && <Icon name="chevronRight" size={18} color="textTertiary" />
      : !isStacked && (
          <Text variant="footnote" color="textSecondary" isTabular>
            {sizeText}
          </Text>
        ),
    children: (
      <>
        <Text
          variant="callout"
          numberOfLines={isStacked ? 2 : 1}
          ellipsizeMode={isStacked ? 'tail' : 'middle'}
        >
          {name}
        </Text>
        <Text variant="metadata" color="textTertiary" numberOfLines={isStacked ? 2 : 1}>
          {isStacked && sizeText ? `${sizeText} · ${subtitle}` : subtitle}
        </Text>
      </>
    ),
  };

  if (isSelected !== undefined) {
    return (
      <ListRow
        {...rowProps}
        role="checkbox"
        aria-checked={isSelected}
        isHighlighted={isSelected}
        onPress={() => pane.getState().toggleSelection(entry.path)}
      />
    );
  }

  const sections = getEntryMenu(controller, entry);
  const items = sections.flat();
  return (
    <Menu key={menuKey} trigger="longPress" title={name} sections={sections}>
      {(triggerProps) => (
        <ListRow
          {...rowProps}
          {...triggerProps}
          accessibilityActions={items.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            items.find(({ label }) => label === nativeEvent.actionName)?.onSelect()
          }
          onPressIn={onPressIn}
          onPress={() => controller.openEntry(entry)}
        />
      )}
    </Menu>
  );
});

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
