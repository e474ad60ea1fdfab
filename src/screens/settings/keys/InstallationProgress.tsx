import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { StepCard } from '@/components/session/StepCard';
import { ErrorDetail } from '@/components/ui/DetailBox';
import { Hero, type HeroProps } from '@/components/ui/Hero';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';

import { INSTALLATION_STEPS, type InstallationStatus, type InstallationStep } from './useKeyInstallation';

type StartedStatus = Exclude<InstallationStatus, { type: 'idle' }>;

const STEP_LABELS: Record<InstallationStep, string> = {
  signIn: 'Sign in',
  install: 'Add to authorized_keys',
  verify: 'Sign in with the key',
};

function describeStatus(status: StartedStatus, keyLabel: string, profileName: string): HeroProps {
  if (status.type === 'running') {
    return {
      icon: 'key',
      iconColor: 'warning',
      title: 'Installing the key',
      message: `“${keyLabel}” on ${profileName}`,
    };
  }
  if (status.type === 'verified') {
    const message = `Use “${keyLabel}” for ${profileName} from now on? A saved password is then removed from this device.`;
    return { icon: 'check', iconColor: 'success', title: 'The key works', message };
  }
  const isKeyRefused = status.step === 'verify' && status.error.code === 'AUTH_FAILED';
  return {
    icon: 'keyRejected',
    iconColor: 'danger',
    title: escapeControlCharacters(status.error.message),
    message: isKeyRefused
      ? 'The key is in ~/.ssh/authorized_keys, but the server refused it. Check PubkeyAuthentication and AuthorizedKeysFile in sshd_config, and that only you can write to your home folder.'
      : 'The connection still signs in as before.',
  };
}

interface InstallationProgressProps {
  status: StartedStatus;
  keyLabel: string;
  profileName: string;
}

export function InstallationProgress({
  status,
  keyLabel,
  profileName,
}: InstallationProgressProps): ReactElement {
  const heroProps = describeStatus(status, keyLabel, profileName);
  const isAlreadyPresent = status.type === 'verified' && status.result === 'alreadyPresent';
  const steps = INSTALLATION_STEPS.map((step) => ({
    label: STEP_LABELS[step],
    result: step === 'install' && isAlreadyPresent ? 'Already there' : undefined,
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(heroProps.title);
  }, [heroProps.title]);

  return (
    <>
      <Hero {...heroProps} />
      <StepCard
        steps={steps}
        currentIndex={status.type === 'verified' ? steps.length : INSTALLATION_STEPS.indexOf(status.step)}
        hasFailed={status.type === 'failed'}
      >
        {status.type === 'failed' && <ErrorDetail error={status.error} />}
      </StepCard>
    </>
  );
}
