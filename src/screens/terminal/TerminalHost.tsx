import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useAppStore } from '@/hooks/useApp';

import { TerminalScreen } from './TerminalScreen';

const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

/** Slides over the app. While hidden, it keeps its size and its children, below the edge of the window. */
function SlidingLayer({ isVisible, children }: { isVisible: boolean; children: ReactNode }): ReactElement {
  const { height } = useWindowDimensions();
  const hiddenFraction = useSharedValue(1);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: hiddenFraction.get() * height }] }));

  useEffect(() => {
    hiddenFraction.set(withTiming(isVisible ? 0 : 1, SLIDE_TIMING));
  }, [hiddenFraction, isVisible]);

  return (
    <Animated.View
      aria-hidden={!isVisible}
      exiting={SlideOutDown.duration(SLIDE_TIMING.duration)}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      <Animated.View style={[styles.fill, slideStyle]}>{children}</Animated.View>
    </Animated.View>
  );
}

/** Keeps every terminal mounted, since a terminal's screen lives in its WebView. At most one is visible. */
export function TerminalHost(): ReactElement {
  const terminals = useAppStore('terminals', (state) => state.terminals);
  const visibleSessionId = useAppStore('terminals', (state) => state.visibleSessionId);

  return (
    <>
      {Object.values(terminals).map((terminal) => {
        const isVisible = terminal.sessionId === visibleSessionId;
        return (
          <SlidingLayer key={terminal.sessionId} isVisible={isVisible}>
            <TerminalScreen terminal={terminal} isVisible={isVisible} />
          </SlidingLayer>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { pointerEvents: 'none' },
});
