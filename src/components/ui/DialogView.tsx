import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Dialog } from '@/stores/dialogStore';

import { Button } from './Button';
import { Text } from './Text';

/** A Material dialog card. */
export function DialogView({
  title,
  message,
  choices,
  cancelLabel = 'Cancel',
  respond,
}: Dialog): ReactElement {
  const isDoubleTap = useDoubleTapGuard();
  // The label of a small button does not reach the largest text sizes.
  const buttonSize = useIsLargeText() ? 'large' : 'small';
  const cancel = (): void => respond(null);
  const cancelButton = <Button label={cancelLabel} variant="plain" size={buttonSize} onPress={cancel} />;
  const isStacked = choices.length > 1;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={cancel}
    >
      <View onStartShouldSetResponderCapture={isDoubleTap} style={styles.overlay}>
        <Pressable accessible={false} focusable={false} onPress={cancel} style={StyleSheet.absoluteFill} />
        <View role="alertdialog" aria-label={title} style={styles.card}>
          <ScrollView contentContainerStyle={styles.texts}>
            <Text role="heading" variant="sheetTitle">
              {title}
            </Text>
            {message !== undefined && (
              <Text variant="callout" color="textSecondary">
                {message}
              </Text>
            )}
          </ScrollView>
          <View style={[styles.buttons, isStacked && styles.stackedButtons]}>
            {!isStacked && cancelButton}
            {choices.map(({ label, value, isDestructive }) => (
              <Button
                key={value}
                label={label}
                variant={isDestructive ? 'plainDanger' : 'plain'}
                size={buttonSize}
                onPress={() => respond(value)}
              />
            ))}
            {isStacked && cancelButton}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.section,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    borderRadius: radii.dialog,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { gap: spacing.gap, padding: spacing.section, paddingBottom: spacing.tiny },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.small,
    padding: spacing.gutter,
  },
  stackedButtons: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-end' },
});
