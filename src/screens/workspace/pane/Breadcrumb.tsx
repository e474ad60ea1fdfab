import { type ReactElement, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { fonts, MAX_CHROME_FONT_SCALE, PRESSED_OPACITY, sizes, spacing } from '@/constants/theme';
import { splitPath } from '@/lib/files/paths';

import { SIDES } from '../sides';
import type { PaneController } from '../usePaneController';
import { usePathSegments } from '../usePathSegments';

const TOP_LEVEL_LABELS = { local: 'All folders', remote: 'Root folder' };

export function Breadcrumb({ controller: { pane, side } }: { controller: PaneController }): ReactElement {
  const path = useStore(pane, (state) => state.path);
  const segments = usePathSegments(side, path);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });

  function openAncestor(segmentCount: number): void {
    const names = splitPath(path ?? '').slice(0, segmentCount);
    pane.getState().openDirectory(`/${names.join('/')}`);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={TOP_LEVEL_LABELS[side]}
        hitSlop={ROOT_HIT_SLOP}
        onPress={() => openAncestor(0)}
        style={({ pressed }) => [styles.crumb, styles.root, pressed && styles.pressed]}
      >
        <Icon name={SIDES[side].icon} size={17} color={side} />
      </Pressable>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
        style={styles.scrollView}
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
                {index === 0 && side === 'local' ? '' : '/ '}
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
    </>
  );
}

const ROOT_HIT_SLOP = { right: spacing.tiny };

const styles = StyleSheet.create({
  root: { paddingLeft: spacing.gutter },
  scrollView: { flex: 1 },
  crumbs: { alignItems: 'center' },
  crumb: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingRight: 7 },
  text: { fontSize: 13 },
  current: { fontFamily: fonts.monoBold },
  pressed: { opacity: PRESSED_OPACITY },
});
