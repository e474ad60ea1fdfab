import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  KeyboardController,
  KeyboardEvents,
  useReanimatedKeyboardAnimation,
} from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, radii, spacing } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';

import type { SheetProps } from './Sheet';
import { SurfaceContext } from './SurfaceContext';

const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
/** Keeps the label of the focused field visible above it. */
const FIELD_LABEL_HEIGHT = 32;

interface SheetFrameProps extends SheetProps {
  isTop: boolean;
  isClosing: boolean;
  onExited: () => void;
}

/** The scrim, card, animation, drag gesture and keyboard avoidance of one Sheet. */
export function SheetFrame({
  accessibilityLabel,
  onClose,
  children,
  isTop,
  isClosing,
  onExited,
}: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const handleExited = useEffectEvent(onExited);
  const isDoubleTap = useDoubleTapGuard();

  useAndroidBack(isTop, onClose);

  useEffect(() => {
    openFraction.set(withTiming(isClosing ? 0 : 1, TIMING));
    if (!isClosing) return;
    const timer = setTimeout(handleExited, TIMING.duration);
    return () => clearTimeout(timer);
  }, [isClosing, openFraction]);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!isTop || !contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FIELD_LABEL_HEIGHT) }),
      );
    });
    return () => subscription.remove();
  }, [isTop]);

  function pressScrim(): void {
    // The keyboard of the terminal's WebView belongs to no input, and cannot be dismissed from here.
    if (KeyboardController.isVisible() && TextInput.State.currentlyFocusedInput()) Keyboard.dismiss();
    else onClose();
  }

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isDismissed = isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY);
      if (isDismissed) scheduleOnRN(onClose);
      // The owner may keep the sheet open. The delay keeps a card that does close from rising first.
      dragOffset.set(withDelay(isDismissed ? TIMING.duration : 0, withTiming(0, TIMING)));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const cardStyle = useAnimatedStyle(() => ({
    // `keyboardOffset` is negative while the keyboard is open.
    paddingBottom: Math.max(insets.bottom, -keyboardOffset.get()),
    transform: [{ translateY: (1 - openFraction.get()) * windowHeight + dragOffset.get() }],
  }));
  const margins = {
    paddingTop: insets.top + spacing.small,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View
      aria-hidden={!isTop}
      collapsable={false}
      onStartShouldSetResponderCapture={isDoubleTap}
      style={[styles.overlay, margins, isClosing && styles.closing]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable role="button" aria-label="Dismiss" onPress={pressScrim} style={styles.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={accessibilityLabel}
        onAccessibilityEscape={onClose}
        style={[styles.card, cardStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.handle}>
            <View style={styles.grabber} />
          </View>
        </GestureDetector>
        <ScrollView
          ref={scrollViewRef}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          persistentScrollbar
          onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            <SurfaceContext value>{children}</SurfaceContext>
          </View>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'flex-end' },
  closing: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  handle: { height: 32, alignItems: 'center', paddingTop: spacing.small },
  grabber: { width: 36, height: 5, borderRadius: radii.pill, backgroundColor: colors.grabber },
  content: { gap: spacing.gutter, paddingHorizontal: 20, paddingBottom: spacing.gutter },
});
