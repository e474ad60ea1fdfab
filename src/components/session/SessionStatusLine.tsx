import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_CHROME_FONT_SCALE, radii } from '@/constants/theme';
import { formatEndpoint } from '@/lib/ssh/SshTransport';
import type { Session } from '@/stores/sessions/sessionStore';

import { Text } from '../ui/Text';
import { CONNECTION_STATE_LABELS } from './sessionLabels';

interface SessionStatusLineProps {
  session: Session;
  /** `endpoint` shows user@host in place of the state while connected. */
  content?: 'state' | 'endpoint' | 'both';
}

/** The subtitle of a session's Header: a coloured dot and the connection state. */
export function SessionStatusLine({ session, content = 'state' }: SessionStatusLineProps): ReactElement {
  const { label, color } = CONNECTION_STATE_LABELS[session.state];
  const endpoint = formatEndpoint(session.profile);
  const texts = {
    state: label,
    endpoint: session.state === 'connected' ? endpoint : label,
    both: `${label} · ${endpoint}`,
  };

  return (
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text
        aria-live="polite"
        variant="metadata"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.text}
      >
        {texts[content]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  text: { flexShrink: 1 },
});
