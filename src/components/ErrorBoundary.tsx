import { Component, type ReactElement, type ReactNode } from 'react';

import { useStores } from '@/hooks/useApp';
import { getErrorMessage } from '@/lib/errors';

import { Button } from './ui/Button';
import { DetailBox } from './ui/DetailBox';
import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';

function RecoveryScreen({
  errorMessage,
  onRetry,
}: {
  errorMessage: string;
  onRetry: () => void;
}): ReactElement {
  const stores = useStores();

  function returnToApp(): void {
    // Their screens were lost with their views, and one of those views may be what failed.
    const { terminals, closeTerminal } = stores.terminals.getState();
    Object.keys(terminals).forEach(closeTerminal);
    onRetry();
  }

  return (
    <Screen>
      <EmptyState
        icon="warning"
        iconColor="warning"
        title="This screen stopped working"
        message="Your connections are still open and your transfers are still running."
      >
        <DetailBox subject="Error details" text={errorMessage} />
        <Button label="Back to Twinport" onPress={returnToApp} />
      </EmptyState>
    </Screen>
  );
}

interface ErrorBoundaryState {
  errorMessage: string | null;
}

/** Replaces children that fail to render with a recovery screen, from which they can be mounted again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { errorMessage: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { errorMessage: getErrorMessage(error) };
  }

  override render(): ReactNode {
    const { errorMessage } = this.state;
    if (errorMessage === null) return this.props.children;
    return (
      <RecoveryScreen errorMessage={errorMessage} onRetry={() => this.setState({ errorMessage: null })} />
    );
  }
}
