import { type ReactElement, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { fonts, MAX_CHROME_FONT_SCALE, PRESSED_OPACITY, sizes, spacing } from '@/constants/theme';
import { splitPath } from '@/lib/files/paths';

import { EdgeFade } from '../EdgeFade';
import { SIDES } from '../sides';
import type { PaneController } from '../usePaneController';
import { usePathSegments } from '../usePathSegments';

const TOP_LEVEL_LABELS = { local: 'All folders', remote: 'Root folder' };

export function Breadcrumb({ controller: { pane, side } }: { controller: PaneController }): ReactElement {
  const path = useStore(pane, (state) => state.path);
  const segments = usePathSegments(side, path);
  const scrollViewRef = useRef<ScrollView>(null);
  const [isOverflowing, setIsOverflowing] = useState(false);
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });

  function openAncestor(segmentCount: number): void {
    const names = splitPath(path ?? '').slice(0, segmentCount);
    pane.getState().openDirectory(`/${names.join('/')}`);
  }

  return (
    <View style={styles.breadcrumb}>
      <Pressable
        role="button"
        aria-label={TOP_LEVEL_LABELS[side]}
        hitSlop={ROOT_HIT_SLOP}
        onPress={() => openAncestor(0)}
        style={({ pressed }) => [styles.crumb, styles.root, pressed && styles.pressed]}
      >
        <Icon name={SIDES[side].icon} size={17} color={side} />
      </Pressable>
      <View style={styles.fill}>
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={scrollToEnd}
          onLayout={scrollToEnd}
          onScroll={({ nativeEvent }) => setIsOverflowing(nativeEvent.contentOffset.x > 1)}
          scrollEventThrottle={16}
          contentContainerStyle={styles.crumbs}
        >
          {path === '/' && (
            <Text
              variant="mono"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={[styles.text, styles.current]}
            >
              {side === 'local' ? TOP_LEVEL_LABELS.local : '/'}
            </Text>
          )}
          {segments.map((segment, index) => {
            const isCurrent = index === segments.length - 1;
            return (
              <Pressable
                key={index}
                role="button"
                aria-label={isCurrent ? `Current folder, ${segment}` : `Go to ${segment}`}
                disabled={isCurrent}
                onPress={() => openAncestor(index + 1)}
                style={({ pressed }) => [styles.crumb, pressed && styles.pressed]}
              >
                <Text
                  variant="mono"
                  color="textTertiary"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                  style={styles.text}
                >
                  {'/ '}
                  <Text
                    variant="mono"
                    color={isCurrent ? 'textPrimary' : 'textTertiary'}
                    maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                    style={[styles.text, isCurrent && styles.current]}
                  >
                    {segment}
                  </Text>
                </Text>
              </Pressable>
            );
          })}
        </ScrollView>
        {isOverflowing && <EdgeFade edge="left" style={styles.fade} />}
      </View>
    </View>
  );
}

const ROOT_HIT_SLOP = { right: spacing.tiny };

const styles = StyleSheet.create({
  breadcrumb: { flex: 1, flexDirection: 'row' },
  root: { paddingLeft: spacing.gutter },
  fill: { flex: 1 },
  fade: { right: 'auto', width: spacing.section },
  crumbs: { alignItems: 'center' },
  crumb: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingRight: 7 },
  text: { fontSize: 13 },
  current: { fontFamily: fonts.monoBold },
  pressed: { opacity: PRESSED_OPACITY },
});
