import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';

import { useAppStore } from '@/hooks/useApp';
import { useMessageText } from '@/hooks/useMessageText';

import { DialogView } from './DialogView';

/** Shows the dialog store's queue, one dialog at a time. */
export function DialogHost(): ReactElement | null {
  const getMessageText = useMessageText();
  const dialog = useAppStore('dialogs', (state) => state.queue[0]);

  useEffect(() => {
    if (dialog?.choices.some(({ isDestructive }) => isDestructive))
      void notificationAsync(NotificationFeedbackType.Warning);
  }, [dialog]);

  if (!dialog) return null;
  return (
    <DialogView
      key={dialog.id}
      {...dialog}
      title={getMessageText(dialog.title)}
      message={dialog.message && getMessageText(dialog.message, true)}
    />
  );
}
