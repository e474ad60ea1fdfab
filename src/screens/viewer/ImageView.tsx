import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

const MAX_ZOOM_SCALE = 6;

export function ImageView({ dataUri, name }: { dataUri: string; name: string }): ReactElement {
  const [dimensions, setDimensions] = useState(' ');
  const [hasFailed, setHasFailed] = useState(false);
  const paddingBottom = useBottomInset() + spacing.small;

  if (hasFailed) {
    return (
      <EmptyState
        icon="fileImage"
        iconColor="warning"
        title="Cannot show this image"
        message="The file is damaged, or this device does not support its format."
      />
    );
  }
  return (
    <>
      <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.fill}>
        <Image
          accessible
          accessibilityLabel={name}
          source={{ uri: dataUri }}
          contentFit="scale-down"
          // A file from a server must not stay behind in the image cache.
          cachePolicy="none"
          onLoad={({ source }) => setDimensions(`${source.width} × ${source.height}`)}
          onError={() => setHasFailed(true)}
          style={styles.fill}
        />
      </ScrollView>
      <Text
        variant="metadata"
        color="textTertiary"
        align="center"
        style={[styles.caption, { paddingBottom }]}
      >
        {dimensions}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  caption: { paddingTop: spacing.small },
});
