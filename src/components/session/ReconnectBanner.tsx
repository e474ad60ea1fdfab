import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppStore } from '@/hooks/useApp';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import { isConnecting, type Session } from '@/stores/sessions/sessionStore';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CONNECTION_STATE_LABELS } from './sessionLabels';

interface ReconnectBannerProps {
  session: Session;
  style?: StyleProp<ViewStyle>;
}

/** Offers Reconnect above content that stays on screen. It renders nothing while connected. */
export function ReconnectBanner({ session, style }: ReconnectBannerProps): ReactElement | null {
  const connect = useAppStore('sessions', (state) => state.connect);
  const disconnect = useAppStore('sessions', (state) => state.disconnect);
  const isOnline = useAppStore('network', (state) => state.isOnline);

  if (session.state === 'connected') return null;
  if (isConnecting(session)) {
    const message = `${CONNECTION_STATE_LABELS[session.state].label}…`;
    return (
      <Banner icon="refresh" color="accent" title="Reconnecting" message={message} style={style}>
        <Button
          label="Cancel"
          accessibilityLabel="Cancel reconnecting"
          variant="secondary"
          size="small"
          onPress={() => disconnect(session.id)}
        />
      </Banner>
    );
  }

  // The offline error outlives the outage, so the current network state decides what is said.
  const cause = session.error?.message === 'No network' ? 'The network was lost' : session.error?.message;
  const message = isOnline ? cause && escapeControlCharacters(cause) : 'No network';
  return (
    <Banner icon="offline" color="warning" title="Disconnected" message={message} style={style}>
      <Button label="Reconnect" size="small" isDisabled={!isOnline} onPress={() => connect(session.id)} />
    </Banner>
  );
}
