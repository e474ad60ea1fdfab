import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppStore, useStores } from '@/hooks/useApp';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsLandscapePhone } from '@/hooks/useIsShortWindow';
import { formatEndpoint } from '@/lib/ssh/SshTransport';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import { isConnecting, type Session } from '@/stores/sessions/sessionStore';

import { Button } from '../ui/Button';
import { Hero, type HeroProps } from '../ui/Hero';
import { LoginSteps } from './LoginSteps';
import { getErrorPresentation } from './sessionLabels';

interface SessionStatusViewProps {
  session: Session;
  /** Called after Cancel has ended the attempt, to close the screen. */
  onCancel?: () => void;
}

function describeSession(session: Session): HeroProps {
  if (session.error) {
    const { icon, advice } = getErrorPresentation(session.error);
    return {
      icon,
      iconColor: 'danger',
      title: escapeControlCharacters(session.error.message),
      message: advice,
    };
  }
  const title = isConnecting(session) ? `Connecting to ${session.profile.name}` : 'Not connected';
  return { icon: 'server', iconColor: 'remote', title, message: formatEndpoint(session.profile) };
}

/** The body of a screen, below its Header, while `session` is connecting, has failed or was cancelled. */
export function SessionStatusView({ session, onCancel }: SessionStatusViewProps): ReactElement {
  const navigation = useNavigation();
  const { sessions, terminals } = useStores();
  const isOnline = useAppStore('network', (state) => state.isOnline);
  const paddingBottom = Math.max(useBottomInset(), spacing.gutter);
  const isLandscapePhone = useIsLandscapePhone();
  const hero = describeSession(session);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(hero.title);
  }, [hero.title]);

  function cancelAttempt(): void {
    sessions.getState().disconnect(session.id);
    onCancel?.();
  }

  function editProfile(): void {
    terminals.getState().hideTerminal();
    navigation.navigate('ProfileEditor', { profileId: session.id });
  }

  const retryLabel = session.error ? 'Try again' : 'Connect';
  const buttonStyle = isLandscapePhone && styles.fill;
  return (
    <View style={[styles.column, { paddingBottom }]}>
      <ScrollView contentContainerStyle={styles.status} indicatorStyle="white">
        <Hero {...hero} />
        {(session.error ?? isConnecting(session)) && <LoginSteps session={session} />}
      </ScrollView>
      <View style={[styles.buttons, isLandscapePhone && styles.buttonRow]}>
        {isConnecting(session) ? (
          <Button
            label="Cancel"
            accessibilityLabel="Cancel connecting"
            variant="secondary"
            onPress={cancelAttempt}
            style={buttonStyle}
          />
        ) : (
          <>
            <Button
              label={isOnline ? retryLabel : 'No network'}
              isDisabled={!isOnline}
              onPress={() => sessions.getState().connect(session.id)}
              style={buttonStyle}
            />
            <Button
              label={session.isSaved ? 'Edit connection' : 'Save as profile'}
              variant="secondary"
              onPress={editProfile}
              style={buttonStyle}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: 520, alignSelf: 'center' },
  status: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  buttons: { gap: 10, paddingHorizontal: spacing.gutter, paddingTop: spacing.small },
  buttonRow: { flexDirection: 'row-reverse' },
  fill: { flex: 1 },
});
