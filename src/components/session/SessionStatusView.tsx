import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppStore, useStores } from '@/hooks/useApp';
import { useBottomInset } from '@/hooks/useBottomInset';
import { formatEndpoint } from '@/lib/ssh/SshTransport';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import { isConnecting, type Session } from '@/stores/sessions/sessionStore';

import { Button } from '../ui/Button';
import { ButtonStack } from '../ui/ButtonStack';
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
  const paddingBottom = useBottomInset() + spacing.gutter;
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
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <View style={styles.status}>
        <Hero {...hero} />
        {(session.error ?? isConnecting(session)) && <LoginSteps session={session} />}
      </View>
      {isConnecting(session) ? (
        <Button
          label="Cancel"
          accessibilityLabel="Cancel connecting"
          variant="secondary"
          onPress={cancelAttempt}
        />
      ) : (
        <ButtonStack>
          <Button
            label={isOnline ? retryLabel : 'No network'}
            isDisabled={!isOnline}
            onPress={() => sessions.getState().connect(session.id)}
          />
          <Button
            label={session.isSaved ? 'Edit connection' : 'Save as profile'}
            variant="secondary"
            onPress={editProfile}
          />
        </ButtonStack>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: spacing.section,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
  },
  status: { flexGrow: 1, justifyContent: 'center', gap: spacing.section },
});
