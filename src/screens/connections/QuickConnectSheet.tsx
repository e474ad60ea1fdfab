import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TextPromptSheet } from '@/components/ui/TextPromptSheet';
import { useAppStore } from '@/hooks/useApp';
import { parseQuickConnect } from '@/lib/profiles/parseQuickConnect';

export function QuickConnectSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const quickConnect = useAppStore('sessions', (state) => state.quickConnect);
  const isOnline = useAppStore('network', (state) => state.isOnline);

  return (
    <TextPromptSheet
      icon="quickConnect"
      title="Quick connect"
      message="Connect without saving. You can also paste an ssh command or an ssh:// link."
      field={{
        label: 'Address',
        placeholder: 'user@host:port',
        isMono: true,
        inputMode: 'email',
        returnKeyType: 'go',
      }}
      submitLabel="Connect"
      blockingError={isOnline ? undefined : 'No network'}
      onSubmit={(text) =>
        navigation.navigate('Workspace', { sessionId: quickConnect(parseQuickConnect(text)) })
      }
      onClose={onClose}
    />
  );
}
