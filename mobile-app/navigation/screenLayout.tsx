import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from '../components/common/Button';
import { ScreenFrame } from '../components/common/Screen';
import { StateMessage } from '../components/common/StateMessage';
import { Freezable } from '../context/FreezeContext';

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

/** A navigator's `screenLayout`: a request freezes, and a crash takes down, one screen alone. */
export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={Crashed}>
      <Freezable>{children}</Freezable>
    </ErrorBoundary>
  );
}
