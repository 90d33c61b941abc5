import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from './Button';
import { ScreenFrame } from './Screen';
import { StateMessage } from './StateMessage';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ScreenFrame>
      <StateMessage
        icon="alert-circle-outline"
        tone="red"
        title="Something went wrong"
        message="This screen hit a problem. Your rides are not affected."
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
      </StateMessage>
    </ScreenFrame>
  );
}

/** A navigator's `screenLayout`: a crash takes down one screen and not the app. */
export function withErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
