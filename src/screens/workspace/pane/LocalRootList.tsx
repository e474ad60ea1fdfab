import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';
import { DOCUMENTS_ROOT_ID } from '@/lib/files/LocalFileSystem';
import { getLocalRoots } from '@/lib/files/localPaths';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';

import { useBarClearance } from '../bar/useBarClearance';
import type { PaneController } from '../usePaneController';
import { ROW_ICON_SIZE } from './FileRow';

export const ACCESS_LOST_LABEL = 'Access lost — re-authorise';

/** The top level of the local pane: Documents and the authorised directories. */
export function LocalRootList({ controller }: { controller: PaneController }): ReactElement {
  const { directories, lostDirectoryIds, checkAccess } = useAppStore('directories', (state) => state);
  const paddingBottom = useBarClearance();

  useEffect(() => void checkAccess(), [checkAccess]);

  return (
    <ScrollView indicatorStyle="white" contentContainerStyle={{ paddingBottom }}>
      {getLocalRoots(directories).map(({ id, displayName }) => {
        const isLost = lostDirectoryIds.includes(id);
        const name = escapeControlCharacters(displayName);
        const origin = id === DOCUMENTS_ROOT_ID ? 'Twinport’s own folder' : 'Authorised folder';
        const subtitle = isLost ? ACCESS_LOST_LABEL : origin;
        return (
          <ListRow
            key={id}
            accessibilityLabel={`${name}, ${subtitle}`}
            minHeight={sizes.fileRow}
            leading={
              <Icon
                name={isLost ? 'directoryLost' : 'directory'}
                color={isLost ? 'warning' : 'local'}
                size={ROW_ICON_SIZE}
              />
            }
            trailing={<Icon name="chevronRight" size={18} color="textTertiary" />}
            onPress={() =>
              isLost
                ? controller.reauthoriseDirectory(id)
                : controller.pane.getState().openDirectory(`/${id}`)
            }
          >
            <Text variant="callout" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="metadata" color={isLost ? 'warning' : 'textTertiary'}>
              {subtitle}
            </Text>
          </ListRow>
        );
      })}
      <ListRow
        accessibilityLabel="Add folder"
        minHeight={sizes.fileRow}
        leading={<IconTile icon="add" color="accent" size={ROW_ICON_SIZE} />}
        onPress={controller.addDirectory}
      >
        <Text variant="callout" color="accent">
          Add folder
        </Text>
      </ListRow>
      <Text variant="metadata" color="textTertiary" style={styles.footer}>
        Twinport can reach only the folders that you add. You can revoke access in Settings.
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.gutter },
});
