import { useEffect, useEffectEvent } from 'react';
import { Alert, type AlertButton } from 'react-native';

import type { Dialog } from '@/stores/dialogStore';

/** A native alert, shown once when this component mounts. */
export function DialogView({ title, message, choices, cancelLabel = 'Cancel', respond }: Dialog): null {
  const showAlert = useEffectEvent(() => {
    const buttons = choices.map(({ label, value, isDestructive }): AlertButton => ({
      text: label,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => respond(value),
    }));
    buttons.push({ text: cancelLabel, style: 'cancel', onPress: () => respond(null) });
    Alert.alert(title, message, buttons, { userInterfaceStyle: 'dark' });
  });

  useEffect(() => showAlert(), []);
  return null;
}
