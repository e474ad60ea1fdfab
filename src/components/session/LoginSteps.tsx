import type { ReactElement } from 'react';

import { formatHostKeyType } from '@/lib/ssh/hostKeyPolicy';
import type { ConnectStep } from '@/lib/ssh/SshTransport';
import type { Session } from '@/stores/sessions/sessionStore';

import { DetailBox, ErrorDetail } from '../ui/DetailBox';
import { StepCard } from './StepCard';

const STEP_INDEXES: Record<ConnectStep, number> = { connecting: 0, verifyingHost: 1, authenticating: 2 };

/** The three steps of a login, with the server's banner and the error that ended it. */
export function LoginSteps({ session: { progress, error } }: { session: Session }): ReactElement {
  const { step, jumpHostName, connectDurationMs, hostKeyType } = progress;
  const banner = progress.banner?.trim();
  const steps = [
    {
      label: jumpHostName === undefined ? 'Connect' : `Connect to ${jumpHostName}`,
      result: connectDurationMs === undefined ? undefined : `${connectDurationMs} ms`,
    },
    { label: 'Verify host key', result: hostKeyType && formatHostKeyType(hostKeyType) },
    { label: 'Authenticate' },
  ];

  return (
    <StepCard steps={steps} currentIndex={STEP_INDEXES[step]} hasFailed={error !== undefined}>
      {error && <ErrorDetail error={error} />}
      {!!banner && <DetailBox caption="Message from the server" subject="Message" text={banner} />}
    </StepCard>
  );
}
