import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/constants/icons';
import { type ColorName, spacing } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';
import { useMessageText } from '@/hooks/useMessageText';
import type { Toast, ToastTone } from '@/stores/toastStore';

import { FloatingSurface } from './FloatingSurface';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES: Record<ToastTone, { icon: IconName; color: ColorName; durationMs: number }> = {
  success: { icon: 'checkCircle', color: 'success', durationMs: 2200 },
  info: { icon: 'info', color: 'accent', durationMs: 3000 },
  error: { icon: 'errorCircle', color: 'danger', durationMs: 5000 },
};

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const getMessageText = useMessageText();
  const hideToast = useAppStore('toasts', (state) => state.hideToast);
  const { top } = useSafeAreaInsets();
  const entryFraction = useSharedValue(0);
  const { icon, color, durationMs } = TONES[toast.tone];
  const message = getMessageText(toast.message);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    entryFraction.set(withTiming(1, { duration: 180 }));
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, entryFraction, hideToast, message]);

  // It slides rather than fades: glass is not drawn under a translucent parent.
  const entryStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (entryFraction.get() - 1) * 120 }],
  }));

  return (
    <Animated.View style={[styles.position, { top: top + spacing.small }, entryStyle]}>
      <FloatingSurface style={styles.toast}>
        <Icon name={icon} size={20} color={color} />
        <Text role="alert" variant="label" numberOfLines={3} style={styles.message}>
          {message}
        </Text>
      </FloatingSurface>
    </Animated.View>
  );
}

/** Shows the toast store's toast at the top, where neither the keyboard nor a sheet covers it. */
export function ToastHost(): ReactElement | null {
  const toast = useAppStore('toasts', (state) => state.toast);
  return toast && <ToastView key={toast.id} toast={toast} />;
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: 14,
    paddingRight: 18,
    paddingVertical: spacing.small,
  },
  message: { flexShrink: 1 },
});
